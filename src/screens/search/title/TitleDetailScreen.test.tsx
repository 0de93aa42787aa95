import { screen } from '@testing-library/react-native';

import { buildTitle } from '../../../../dev/fake-api/builders';
import { openTitle } from '../../../../test/catalogActions';
import { press, renderApp } from '../../../../test/renderApp';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
});

it('lists each copy with its branch and due date', async () => {
  await openTitle('Tod im Weinberg');

  expect(await screen.findByText('Stadtteilbibliothek Nord')).toBeOnTheScreen();
  expect(screen.getByText('bis 17.03.2027')).toBeOnTheScreen();
});

it('shows further copies on request', async () => {
  const copies = Array.from({ length: 7 }, () => ({ shelfMark: 'Cb 1' }));
  environment.api.state.titles.push(buildTitle({ id: 'atlas', title: 'Weltatlas' }, copies));
  await openTitle('Weltatlas');

  await press('Alle 7 Exemplare anzeigen');

  expect(await screen.findAllByText('Cb 1')).toHaveLength(7);
});

it('states the age of copies that come from the mirror', async () => {
  environment.api.state.titles.push({
    ...buildTitle({ id: 'atlas', title: 'Weltatlas' }),
    copiesLive: false,
    copiesUpdatedAt: '2027-03-01T07:30:00Z',
  });

  await openTitle('Weltatlas');

  expect(await screen.findByText(/^Stand: 01.03.2027, 08:30/)).toBeOnTheScreen();
});

it('offers no reservation for a title that is not reservable', async () => {
  await openTitle('Der Garten der Stille');

  await screen.findByText('2 Exemplare');
  expect(screen.queryByText('Vorbestellen')).toBeNull();
});

it("opens a digital title's page of the portal", async () => {
  await openTitle('Die letzte Fähre');

  await press('In E-Medien öffnen');

  expect(environment.device.browser.openedUrls).toEqual([
    'https://emedien.lindenau.example/titel/3',
  ]);
});

it.each([
  [/^Mehr von Katrin Berger/, { type: 'author', q: 'Katrin Berger' }],
  [/^Kommissarin Lenz ermittelt/, { type: 'title', q: 'Kommissarin Lenz ermittelt' }],
  [/^Mehr zum Thema Mosel/, { type: 'subject', q: 'Mosel' }],
])('starts a search from the link %s', async (name, expectedQuery) => {
  await openTitle('Tod im Weinberg');
  await screen.findByText('Angaben');

  await press(name);

  await environment.api.waitForRequests('searchCatalog', 2);
  expect(environment.api.getRequests('searchCatalog')[1]?.query).toMatchObject(expectedQuery);
});

it('shares the title as text', async () => {
  await openTitle('Tod im Weinberg');

  await press('Tod im Weinberg teilen');

  expect(environment.device.sharing.sharedTexts).toEqual([
    '„Tod im Weinberg“ von Katrin Berger (Buch, 2025)\nISBN 9783161484100\nStadtbibliothek Lindenau',
  ]);
});

it('reports that the wishlist could not be saved, and leaves the heart empty', async () => {
  await openTitle('Tod im Weinberg');
  environment.device.storage.failNext('write', { key: 'wishlist' });

  await press('Tod im Weinberg merken');

  expect(await screen.findByText('Merkliste nicht geändert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tod im Weinberg merken' })).toBeOnTheScreen();
});

it('loads the title on a retry', async () => {
  const stopFailing = environment.api.fail('getTitle');
  await openTitle('Tod im Weinberg');
  await screen.findByText('Titel nicht geladen');
  stopFailing();

  await press('Erneut versuchen');

  expect(await screen.findByText('2 Exemplare')).toBeOnTheScreen();
});
