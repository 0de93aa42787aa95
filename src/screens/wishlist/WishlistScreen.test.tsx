import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildWishlistEntry } from '../../../test/buildWishlistEntry';
import { selectOption } from '../../../test/catalogActions';
import { openTab, press, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { createTestEnvironment, type TestEnvironment } from '../../../test/testEnvironment';
import { createServices } from '../../composition/createServices';
import type { WishlistEntry } from '../../features/wishlist/domain/wishlist';
import { createWishlistFile } from '../../features/wishlist/domain/wishlistFile';

const ON_LOAN = buildWishlistEntry({ titleId: '1', snapshotTitle: 'Tod im Weinberg' });
const ON_SHELF = buildWishlistEntry({ titleId: '6', snapshotTitle: 'Brot backen' });

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function openWishlist(...entries: WishlistEntry[]) {
  await createServices(environment).wishlist.addEntries(entries);
  await renderApp(environment);
  await openTab('Merkliste');
}

const findRow = (name: RegExp) => screen.findByRole('button', { name });

async function removeRow(name: RegExp) {
  const row = await findRow(name);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  );
}

async function importFile(content: string) {
  environment.device.sharing.pickedFileContent = content;
  await press(/^Merkliste sichern/);
  await press(/^Aus Datei importieren/);
}

it('leads from the empty list to the search', async () => {
  await openWishlist();
  await screen.findByText('Noch nichts gemerkt');

  await press('Zur Suche');

  expect(await screen.findByRole('tab', { name: 'Suche' })).toBeSelected();
});

it('shows an unreadable list as a failure, not as empty', async () => {
  environment.device.storage.failNext('read', { key: 'wishlist', count: Infinity });
  await renderApp(environment);

  await openTab('Merkliste');

  expect(await screen.findByText('Merkliste nicht geladen')).toBeOnTheScreen();
});

describe('availability', () => {
  it('is loaded for all titles in one request', async () => {
    await openWishlist(ON_LOAN, ON_SHELF);

    expect(await screen.findByText('2 Titel · 1 verfügbar')).toBeOnTheScreen();
    expect(environment.api.getRequests('listAvailability')).toHaveLength(1);
  });

  it('marks a title that left the catalog since the list was last open', async () => {
    await openWishlist(ON_SHELF);
    await findRow(/Verfügbar$/);
    await openTab('Suche');
    environment.api.state.titles = [];

    await openTab('Merkliste');

    expect(await findRow(/^Brot backen.*Nicht mehr im Katalog$/)).toBeOnTheScreen();
  });

  it('remains readable with its age after an offline restart', async () => {
    await openWishlist(ON_SHELF);
    await findRow(/Verfügbar$/);
    await setOnline(environment, false);
    await restartApp(environment);

    await openTab('Merkliste');

    expect(await findRow(/^Brot backen.*Verfügbar$/)).toBeOnTheScreen();
    expect(screen.getByText('Stand: 01.03.2027, 10:00')).toBeOnTheScreen();
  });

  it('leaves the titles listed when its request fails', async () => {
    environment.api.fail('listAvailability');

    await openWishlist(ON_SHELF);

    expect(await screen.findByText('Verfügbarkeit nicht aktualisiert')).toBeOnTheScreen();
    expect(screen.getByText('Brot backen')).toBeOnTheScreen();
  });

  it("narrows the list to one branch's shelf, with shelf marks", async () => {
    await openWishlist(ON_LOAN, ON_SHELF);

    await selectOption(/^Jetzt im Regal/, /Nord, 1 Titel/);

    expect(await findRow(/^Brot backen.*Xeo 21$/)).toBeOnTheScreen();
    expect(screen.queryByText('Tod im Weinberg')).toBeNull();
  });
});

describe('removal', () => {
  it('can be undone', async () => {
    await openWishlist(ON_SHELF);
    await removeRow(/^Brot backen/);
    await screen.findByText('Noch nichts gemerkt');

    await press('Rückgängig');

    expect(await findRow(/^Brot backen/)).toBeOnTheScreen();
  });

  it('keeps the title if the list cannot be saved', async () => {
    await openWishlist(ON_SHELF);
    environment.device.storage.failNext('write', { key: 'wishlist' });

    await removeRow(/^Brot backen/);

    expect(await screen.findByText('Nicht entfernt')).toBeOnTheScreen();
    expect(screen.getByText('Brot backen')).toBeOnTheScreen();
  });
});

describe('watching', () => {
  it('asks for the notification permission and sets the flag', async () => {
    await openWishlist(ON_LOAN);

    await press('Tod im Weinberg beobachten', 'switch');

    await screen.findByText('Titel wird beobachtet');
    expect(screen.getByRole('switch', { name: 'Tod im Weinberg beobachten' })).toBeChecked();
    expect(environment.device.notifications.permissionRequestCount).toBe(1);
  });

  it('warns if notifications are denied', async () => {
    environment.device.notifications.permission = 'denied';
    await openWishlist(ON_LOAN);

    await press('Tod im Weinberg beobachten', 'switch');

    expect(await screen.findByText('Mitteilungen sind aus')).toBeOnTheScreen();
  });
});

describe('sharing and files', () => {
  it('shares the list as text', async () => {
    await openWishlist(ON_SHELF);

    await press('Merkliste teilen');

    expect(environment.device.sharing.sharedTexts).toEqual([
      'Meine Merkliste\n\n• „Brot backen“ (Buch)',
    ]);
  });

  it('exports every entry', async () => {
    await openWishlist(ON_SHELF);
    await press(/^Merkliste sichern/);

    await press(/^Als Datei sichern/);

    const [file] = environment.device.sharing.sharedFiles;
    expect(JSON.parse(file.content).entries).toEqual([ON_SHELF]);
  });

  it('merges an imported file into the list', async () => {
    await openWishlist(ON_SHELF);

    await importFile(createWishlistFile([ON_SHELF, ON_LOAN], new Date(0)).content);

    expect(await screen.findByText('1 Titel hinzugefügt')).toBeOnTheScreen();
    expect(await screen.findByText(/^2 Titel/)).toBeOnTheScreen();
  });

  it('explains a wrong file and changes nothing', async () => {
    await openWishlist(ON_SHELF);

    await importFile('Milch, Brot');

    expect(await screen.findByText(/^Diese Datei ist keine Merkliste/)).toBeOnTheScreen();
    expect(await screen.findByText(/^1 Titel/)).toBeOnTheScreen();
  });
});
