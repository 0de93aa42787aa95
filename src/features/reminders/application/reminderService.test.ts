import { addDays, buildLoan } from '../../../../dev/fake-api/builders';
import { buildMember } from '../../../../dev/fake-api/memberData';
import { flushDeviceTasks, launchServices } from '../../../../test/launchServices';
import { storeCards } from '../../../../test/storeCards';
import { createTestEnvironment } from '../../../../test/testEnvironment';
import { setTimeZone } from '../../../../test/timeZone';

let environment;
let device;
let anna;

beforeEach(async () => {
  environment = await createTestEnvironment('2027-03-01T09:00:00Z');
  device = environment.device;
  anna = environment.api.state.members.anna;
  anna.loans = [buildLoan({ id: '1', title: 'Momo', dueDate: '2027-03-10' })];
});

async function launchWithCards(memberKeys = ['anna']) {
  await storeCards(environment, ...memberKeys);
  return launchServices(environment);
}

async function updateSettings(app, changes) {
  await app.settings.update((settings) => ({ ...settings, ...changes }));
  await flushDeviceTasks();
}

async function returnToForeground(app) {
  device.appState.setStatus('background');
  device.appState.setStatus('active');
  await app.refresh();
}

const getFireTimes = () => device.notifications.getScheduled().map(({ fireAt }) => fireAt.toJSON());
const getFirstAccount = (app) => app.accounts.store.getState().value[0];

describe('time', () => {
  test('is 09:00 two days before the due date by default', async () => {
    await launchWithCards();

    expect(getFireTimes()).toEqual(['2027-03-08T08:00:00.000Z']);
  });

  test('follows the start of daylight saving time', async () => {
    device.clock.advanceTo('2027-03-20T12:00:00Z');
    anna.loans[0].dueDate = '2027-03-30';

    await launchWithCards();

    expect(getFireTimes()).toEqual(['2027-03-28T07:00:00.000Z']);
  });

  test('moves to 09:00 in New York when the app resumes there', async () => {
    const app = await launchWithCards();

    setTimeZone('America/New_York');
    await returnToForeground(app);

    expect(getFireTimes()).toEqual(['2027-03-08T14:00:00.000Z']);
  });

  test('stays pending when a new time zone moves 09:00 into the past', async () => {
    const app = await launchWithCards();
    device.clock.advanceTo('2027-03-08T05:00:00Z');

    setTimeZone('Asia/Tokyo');
    await returnToForeground(app);

    expect(getFireTimes()).toEqual(['2027-03-08T08:00:00.000Z']);
  });

  test('follows the reminder days setting', async () => {
    await updateSettings(await launchWithCards(), { reminderDays: 0 });

    expect(getFireTimes()).toEqual(['2027-03-10T08:00:00.000Z']);
  });

  test('is skipped if it has passed', async () => {
    anna.loans.push(buildLoan({ id: '2', dueDate: '2027-03-03' }));

    await launchWithCards();

    expect(getFireTimes()).toEqual(['2027-03-08T08:00:00.000Z']);
  });
});

describe('text', () => {
  test('names all loans of a card that are due on the same date', async () => {
    anna.loans.push(buildLoan({ id: '2', title: 'Krabat', dueDate: '2027-03-10' }));

    await launchWithCards();

    expect(device.notifications.getScheduled()).toMatchObject([
      { title: '2 Ausleihen am 10.03.2027 fällig', body: 'Momo\nKrabat' },
    ]);
  });

  test('names the card if several are stored', async () => {
    await launchWithCards(['anna', 'jonas']);

    expect(device.notifications.getScheduled().map(({ title }) => title)).toEqual([
      'Anna Weber: 1 Ausleihe am 10.03.2027 fällig',
      'Jonas Weber: 1 Ausleihe am 13.03.2027 fällig',
    ]);
  });

  test('names no title and no person once the lock is enabled', async () => {
    const app = await launchWithCards(['anna', 'mia']);

    await app.accounts.lock.setEnabled(true);
    await flushDeviceTasks();

    expect(device.notifications.getScheduled()).toMatchObject([
      {
        title: '1 Ausleihe am 10.03.2027 fällig',
        body: 'Öffnen Sie die App, um die Einzelheiten zu sehen.',
      },
    ]);
  });

  test('leaves the notification centre when the lock is enabled', async () => {
    const app = await launchWithCards();
    device.clock.advanceTo('2027-03-08T10:00:00Z');

    await app.accounts.lock.setEnabled(true);
    await flushDeviceTasks();

    expect(device.notifications).toMatchObject({ delivered: [{ body: 'Momo' }], visible: [] });
  });
});

describe('schedule', () => {
  test('keeps the earliest 60 reminders of 6 cards with 20 loans each on 70 dates', async () => {
    const dueDates = Array.from({ length: 120 }, (_, index) => addDays('2027-04-10', index % 70));
    const memberKeys = ['0', '1', '2', '3', '4', '5'];
    memberKeys.forEach((key, cardIndex) => {
      environment.api.state.members[key] = buildMember({
        cardNumber: `2000${key}`,
        displayName: key,
        loans: dueDates
          .slice(cardIndex * 20, cardIndex * 20 + 20)
          .map((dueDate) => buildLoan({ id: `${key}-${dueDate}`, dueDate })),
      });
    });

    await launchWithCards(memberKeys);

    const expected = dueDates
      .toSorted()
      .slice(0, 60)
      .map((date) => `${addDays(date, -2)}T07:00:00.000Z`);
    expect(getFireTimes()).toEqual(expected);
  });

  test('is restored from the cache on an offline launch', async () => {
    (await launchWithCards()).stop();
    device.notifications.clearScheduled();
    device.network.setOnline(false);

    await launchServices(environment);

    expect(getFireTimes()).toEqual(['2027-03-08T08:00:00.000Z']);
  });

  test('repeats nothing after three concurrent syncs on the reminder day', async () => {
    const app = await launchWithCards();
    device.clock.advanceTo('2027-03-08T10:00:00Z');

    await Promise.all([app.refresh(), app.background.runSync(), returnToForeground(app)]);
    device.clock.advanceTo('2027-03-11T10:00:00Z');

    expect(device.notifications.delivered).toHaveLength(1);
  });

  test('replaces the reminder of a renewed loan', async () => {
    const app = await launchWithCards();

    anna.loans[0].dueDate = '2027-04-07';
    await app.refresh();

    expect(getFireTimes()).toEqual(['2027-04-05T07:00:00.000Z']);
  });

  test('is empty after the last loan is returned', async () => {
    const app = await launchWithCards();

    anna.loans = [];
    await app.refresh();

    expect(getFireTimes()).toEqual([]);
  });

  test('is empty after the card is removed offline', async () => {
    const app = await launchWithCards();
    device.network.setOnline(false);

    await app.accounts.manager.removeAccount(getFirstAccount(app));
    await flushDeviceTasks();

    expect(getFireTimes()).toEqual([]);
  });

  test('stays empty when a reply arrives after the card was removed', async () => {
    const app = await launchWithCards();
    const releaseReplies = environment.api.hold('listLoans');
    const pendingSync = app.refresh();
    await environment.api.waitForRequests('listLoans', 2);

    await app.accounts.manager.removeAccount(getFirstAccount(app));
    releaseReplies();
    await pendingSync;

    expect(getFireTimes()).toEqual([]);
  });

  test('is empty while reminders are turned off', async () => {
    await updateSettings(await launchWithCards(), { reminderEnabled: false });

    expect(getFireTimes()).toEqual([]);
  });

  test.each(['accounts', 'settings', 'account-data'])(
    'is kept while the stored value "%s" cannot be read',
    async (keyPrefix) => {
      const app = await launchWithCards();
      await updateSettings(app, { reminderDays: 1 });
      app.stop();
      const key = [...device.storage.items.keys()].find((name) => name.startsWith(keyPrefix));
      device.storage.failNext('read', { key, count: Infinity });
      jest.spyOn(console, 'warn').mockImplementation();

      await launchServices(environment);

      expect(getFireTimes()).toEqual(['2027-03-09T08:00:00.000Z']);
    },
  );

  test('keeps no title under a new lock while the cache cannot be read', async () => {
    const app = await launchWithCards();
    app.stop();
    const key = `account-data.${getFirstAccount(app).id}`;
    device.storage.failNext('read', { key, count: Infinity });
    const { accounts } = await launchServices(environment);

    await accounts.lock.setEnabled(true);
    await flushDeviceTasks();

    expect(JSON.stringify(device.notifications.getScheduled())).not.toContain('Momo');
  });
});

describe('permission', () => {
  test('is not requested while no card has loans', async () => {
    await launchWithCards(['mia']);

    expect(device.notifications.permissionRequestCount).toBe(0);
  });

  test('is not requested in the background', async () => {
    device.appState.setStatus('background');

    await launchWithCards();

    expect(device.notifications.permissionRequestCount).toBe(0);
  });

  test('is requested once, although Android allows a second request after a refusal', async () => {
    device.notifications.permissionAnswer = 'undetermined';
    (await launchWithCards()).stop();

    const app = await launchServices(environment);

    expect(device.notifications.permissionRequestCount).toBe(1);
    expect(app.reminders.permission.getState()).toBe('denied');
  });

  test('takes effect on the return from the system settings', async () => {
    device.notifications.permissionAnswer = 'denied';
    const app = await launchWithCards();

    device.notifications.permission = 'granted';
    await returnToForeground(app);

    expect(getFireTimes()).toEqual(['2027-03-08T08:00:00.000Z']);
  });
});
