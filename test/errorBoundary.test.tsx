import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from './renderApp';
import { storeCards } from './storeCards';
import { createTestEnvironment } from './testEnvironment';

test('offers a restart after a rendering error and keeps the cards', async () => {
  const environment = await createTestEnvironment();
  await storeCards(environment, 'jonas');
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(environment.device.notifications, 'subscribeToTaps').mockImplementationOnce(() => {
    throw new Error('injected failure');
  });
  await renderApp(environment);

  await press('App neu starten');
  await openTab('Konto');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Inselbaumeister/);
});
