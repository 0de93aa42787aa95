import { act, screen } from '@testing-library/react-native';

import { launchServices } from './launchServices';
import { press, renderApp } from './renderApp';
import { storeCards } from './storeCards';
import { createTestEnvironment } from './testEnvironment';

let environment;
let notifications;
let reminderOfSecondCard;

beforeEach(async () => {
  environment = await createTestEnvironment();
  notifications = environment.device.notifications;
  await storeCards(environment, 'anna', 'jonas');
  (await launchServices(environment)).stop();
  reminderOfSecondCard = notifications
    .getScheduled()
    .find(({ body }) => body === 'Inselbaumeister');
});

test("a reminder that launches the app opens its card's loans", async () => {
  notifications.tap(reminderOfSecondCard);

  await renderApp(environment);

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Inselbaumeister/);
});

test("a reminder leaves an open screen for its card's loans", async () => {
  await renderApp(environment);
  await press('Einstellungen');

  await act(async () => notifications.tap(reminderOfSecondCard));

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Inselbaumeister/);
});

test('the notice of a watched title opens that title', async () => {
  notifications.tap({ target: { screen: 'title', titleId: '1' } });

  await renderApp(environment);

  expect(await screen.findByRole('heading', { name: 'Tod im Weinberg' })).toBeOnTheScreen();
});
