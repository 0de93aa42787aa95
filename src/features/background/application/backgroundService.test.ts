import { addDays, buildLoan, RESERVED_BY_OTHERS } from '../../../../dev/fake-api/builders';
import {
  flushDeviceTasks,
  launchServices,
  runBackgroundTask,
} from '../../../../test/launchServices';
import { storeCards } from '../../../../test/storeCards';
import { createTestEnvironment } from '../../../../test/testEnvironment';

let environment;
let api;
let device;
let anna;

beforeEach(async () => {
  environment = await createTestEnvironment('2027-03-01T09:00:00Z');
  ({ api, device } = environment);
  anna = api.state.members.anna;
  device.notifications.permission = 'granted';
});

/** Stores two cards, watches "Tod im Weinberg", runs `configure` and closes the app. */
async function launchAndCloseApp(configure?) {
  await storeCards(environment, 'anna', 'mia');
  const app = await launchServices(environment);
  await app.wishlist.addTitle(api.state.titles[0].title);
  await app.wishlist.setWatched('1', true);
  await configure?.(app);
  await flushDeviceTasks();
  app.stop();
}

const updateSettings = (changes) => (app) =>
  app.settings.update((settings) => ({ ...settings, ...changes }));

const RESERVATION_READY = {
  name: 'a reservation is ready',
  setting: 'notifyReservationReady',
  change: () =>
    Object.assign(anna.reservations[0], {
      status: 'ready_for_pickup',
      pickupDeadline: '2027-03-08',
    }),
  expected: {
    title: 'Anna Weber: 1 Vorbestellung abholbereit',
    body: 'Kalte Spuren – Zentralbibliothek, bis 08.03.2027',
    target: { screen: 'reservations' },
  },
};

const EVENTS = [
  RESERVATION_READY,
  {
    name: 'someone reserves a loan that is due within seven days',
    setting: 'notifyRenewalBlocked',
    change: () => Object.assign(anna.loans[1], RESERVED_BY_OTHERS),
    expected: {
      title: 'Anna Weber: 1 Ausleihe nicht mehr verlängerbar',
      body: 'Brot backen mit Sauerteig – fällig am 07.03.2027, von anderen vorbestellt',
      target: { screen: 'loans' },
    },
  },
  {
    name: 'a watched title is back on the shelf',
    setting: 'notifyTitleAvailable',
    change: () => Object.assign(api.state.titles[0].copies[0], { status: 'available' }),
    expected: {
      title: 'Gemerkter Titel wieder verfügbar',
      body: 'Tod im Weinberg',
      target: { screen: 'title', titleId: '1' },
    },
  },
  {
    name: 'a loan first appears after its reminder time',
    setting: 'reminderEnabled',
    change: () => anna.loans.push(buildLoan({ id: '9', title: 'Momo', dueDate: '2027-03-02' })),
    expected: {
      title: 'Anna Weber: Rückgabetermin für 1 Ausleihe',
      body: 'Momo – fällig am 02.03.2027',
      target: { screen: 'loans' },
    },
  },
  {
    name: 'the stored password is rejected',
    setting: null,
    change() {
      anna.password = 'changed';
      api.state.sessions.clear();
    },
    expected: { title: 'Anna Weber: Anmeldung nötig', target: { screen: 'loans' } },
  },
];

test.each(EVENTS)('notifies once when $name', async ({ change, expected }) => {
  await launchAndCloseApp();
  change();

  await runBackgroundTask(environment);
  await runBackgroundTask(environment);
  await launchServices(environment);

  expect(device.notifications.delivered).toMatchObject([expected]);
});

test.each(EVENTS)('names nothing under the lock when $name', async ({ change }) => {
  await launchAndCloseApp((app) => app.accounts.lock.setEnabled(true));
  change();

  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toMatchObject([
    {
      title: expect.not.stringContaining('Weber'),
      body: 'Öffnen Sie die App, um die Einzelheiten zu sehen.',
    },
  ]);
});

test.each(EVENTS.filter(({ setting }) => setting))(
  'is silent with $setting off when $name',
  async ({ change, setting }) => {
    await launchAndCloseApp(updateSettings({ [setting]: false }));
    change();

    await runBackgroundTask(environment);

    expect(device.notifications.delivered).toEqual([]);
  },
);

test('delivers every notice while 60 reminders are scheduled', async () => {
  for (let index = 0; index < 70; index += 1) {
    anna.loans.push(buildLoan({ id: `extra-${index}`, dueDate: addDays('2027-04-01', index) }));
  }
  await launchAndCloseApp();
  EVENTS.filter(({ setting }) => setting).forEach(({ change }) => change());

  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toHaveLength(4);
  expect(device.notifications.getScheduled()).toHaveLength(60);
});

test('schedules the reminder of a loan that was borrowed at the desk', async () => {
  await launchAndCloseApp();
  anna.loans.push(buildLoan({ id: '9', title: 'Momo', dueDate: '2027-03-25' }));

  await runBackgroundTask(environment);

  expect(device.notifications.getScheduled().at(-1)).toMatchObject({
    body: 'Momo',
    fireAt: new Date('2027-03-23T08:00:00Z'),
  });
});

test('reports a reserved loan when it comes within seven days of its due date', async () => {
  await launchAndCloseApp(updateSettings({ reminderEnabled: false }));

  device.clock.advanceTo('2027-03-13T12:00:00Z');
  await runBackgroundTask(environment);
  const countAtEightDays = device.notifications.delivered.length;
  device.clock.advanceTo('2027-03-14T12:00:00Z');
  await runBackgroundTask(environment);

  expect([countAtEightDays, device.notifications.delivered.length]).toEqual([0, 1]);
});

test('notifies once when the task and the open app sync at the same time', async () => {
  await launchAndCloseApp();
  const app = await launchServices(environment);
  RESERVATION_READY.change();

  await Promise.all([app.background.runSync(), app.refresh(), app.background.runSync()]);

  expect(device.notifications.delivered).toHaveLength(1);
});

test('is silent about what a card shows when it is added', async () => {
  RESERVATION_READY.change();
  await launchAndCloseApp();

  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toEqual([]);
});

test('does not call a reservation ready whose pickup deadline has passed', async () => {
  await launchAndCloseApp();
  Object.assign(anna.reservations[0], { status: 'ready_for_pickup', pickupDeadline: '2027-02-28' });

  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toEqual([]);
});

test('is silent when a login fails because of an outage', async () => {
  await launchAndCloseApp();
  api.state.sessions.clear();
  api.fail('createSession');

  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toEqual([]);
});

test('postpones a notice until it can be recorded', async () => {
  await launchAndCloseApp();
  RESERVATION_READY.change();
  device.storage.failNext('write', { key: 'notice-log' });
  jest.spyOn(console, 'warn').mockImplementation();

  await runBackgroundTask(environment);
  await runBackgroundTask(environment);

  expect(device.notifications.delivered).toHaveLength(1);
});

test('only reads from the library', async () => {
  await launchAndCloseApp();
  api.clearRequests();

  await runBackgroundTask(environment);

  expect(new Set(api.getRequests().map(({ operationId }) => operationId))).toEqual(
    new Set(['listLoans', 'listReservations', 'listFees', 'getProfile', 'listAvailability']),
  );
});

test('unregisters the task when no card and no watched title remains', async () => {
  await launchAndCloseApp(async (app) => {
    await app.accounts.manager.removeAllAccounts();
    await app.wishlist.setWatched('1', false);
  });

  expect(device.backgroundTasks.isEnabled).toBe(false);
});
