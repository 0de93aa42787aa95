import { createServices } from '../src/composition/createServices';
import { loadServices } from '../src/composition/serviceLifecycle';
import format1 from './fixtures/phoneStorageFormat1.json';
import { launchServices } from './launchServices';
import { createTestEnvironment } from './testEnvironment';

const CORRUPT_TEXT = '{"version":1,"val';

const [anna, jonas] = format1.storage.accounts.value;

/** Where the app holds each stored value that a member would miss. */
const VALUE_READERS = {
  accounts: (services) => services.accounts.store.getState().value,
  [`account-data.${anna.id}`]: (services) => services.accounts.cache.getState()[anna.id],
  [`account-data.${jonas.id}`]: (services) => services.accounts.cache.getState()[jonas.id],
  library: (services) => services.library.getState().value,
  'recent-searches': (services) => services.recentSearches.getState().value,
  settings: (services) => services.settings.getState().value,
  wishlist: (services) => services.wishlist.entries.getState().value,
  'wishlist-availability': (services) => services.wishlist.availability.getState().value,
};

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment('2027-03-02T09:00:00Z');
  for (const storeName of ['storage', 'secrets']) {
    for (const [key, envelope] of Object.entries(format1[storeName])) {
      environment.device[storeName].items.set(key, JSON.stringify(envelope));
    }
  }
});

async function loadValues(keys) {
  const services = createServices(environment);
  await loadServices(services);
  return Object.fromEntries(keys.map((key) => [key, VALUE_READERS[key](services)]));
}

function getFixtureValues(keys) {
  return Object.fromEntries(keys.map((key) => [key, format1.storage[key].value]));
}

describe('format 1', () => {
  test.each(Object.keys(VALUE_READERS))('opens the value "%s"', async (key) => {
    expect(await loadValues([key])).toMatchObject(getFixtureValues([key]));
  });

  test('signs both cards in with their stored passwords', async () => {
    await launchServices(environment);

    const cardNumbers = environment.api
      .getRequests('listLoans')
      .map(({ cardNumber }) => cardNumber);
    expect(cardNumbers.sort()).toEqual([anna.cardNumber, jonas.cardNumber]);
  });

  test('reports only the reservation that its notice log does not record', async () => {
    const { members } = environment.api.state;
    members.anna.reservations[0].status = 'ready_for_pickup';
    members.jonas.reservations[0].status = 'ready_for_pickup';
    environment.device.notifications.permission = 'granted';

    await launchServices(environment);

    expect(environment.device.notifications.delivered).toMatchObject([
      { target: { screen: 'reservations', accountId: anna.id } },
    ]);
  });

  test('does not ask for the notification permission again', async () => {
    await launchServices(environment);

    expect(environment.device.notifications.permissionRequestCount).toBe(0);
  });
});

test.each(Object.keys(format1.storage))(
  'the other values survive a launch with a corrupt value "%s"',
  async (corruptKey) => {
    environment.device.storage.items.set(corruptKey, CORRUPT_TEXT);
    environment.device.network.setOnline(false);
    const keys = Object.keys(VALUE_READERS).filter((key) => key !== corruptKey);

    (await launchServices(environment)).stop();

    expect(await loadValues(keys)).toMatchObject(getFixtureValues(keys));
  },
);

test.each(['accounts', 'wishlist'])(
  'restores the corrupt list "%s" from its backup',
  async (key) => {
    environment.device.storage.items.set(key, CORRUPT_TEXT);

    expect(await loadValues([key])).toEqual(getFixtureValues([key]));
  },
);

test('deletes no password on a launch with a corrupt list of cards', async () => {
  const { storage, secrets, network } = environment.device;
  const expected = new Map(secrets.items);
  storage.items.set('accounts', CORRUPT_TEXT);
  network.setOnline(false);

  await launchServices(environment);

  expect(secrets.items).toEqual(expected);
});
