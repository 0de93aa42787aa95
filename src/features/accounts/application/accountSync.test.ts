import { createEnvironmentWithCard, launchAccounts } from '../../../../test/launchAccounts';
import { flushDeviceTasks } from '../../../../test/launchServices';
import { renewLoans } from '../../loans/application/renewLoans';

test('sends the requests of all sections before any reply, and joins a running sync', async () => {
  const environment = await createEnvironmentWithCard();
  const { api } = environment;
  const { accounts } = await launchAccounts(environment);
  api.clearRequests();
  const releaseReplies = api.hold('all');

  const syncs = [accounts.sync.syncAll(), accounts.sync.syncAll()];
  await api.waitForRequests('all', 4);
  releaseReplies();
  await Promise.all(syncs);

  const operationIds = api.getRequests().map((request) => request.operationId);
  expect(operationIds.sort()).toEqual(['getProfile', 'listFees', 'listLoans', 'listReservations']);
});

test('updates the other sections when one fails', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.clock.advanceTo('2027-03-01T10:00:00Z');
  environment.api.fail('listFees');

  const { getData, getFailures } = await launchAccounts(environment);

  expect(getFailures()).toEqual({ fees: expect.objectContaining({ kind: 'request' }) });
  expect(getData()?.loans?.lastSyncAt).toBe('2027-03-01T10:00:00.000Z');
  expect(getData()?.fees?.lastSyncAt).toBe('2027-03-01T09:00:00.000Z');
});

test('keeps the loans and their sync time after an unexplained empty list', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.clock.advance(60_000);
  environment.api.respondWith('listLoans', { loans: [], error: false, returnedLoanIds: [] });

  const { getData, getFailures, getLoans } = await launchAccounts(environment);

  expect(getFailures()?.loans).toEqual({ kind: 'incomplete' });
  expect(getLoans()).toHaveLength(3);
  expect(getData()?.loans?.lastSyncAt).toBe('2027-03-01T09:00:00.000Z');
});

test('keeps cards, secrets and cache after an offline launch', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.network.setOnline(false);

  const { getLoans } = await launchAccounts(environment);

  expect(getLoans()).toHaveLength(3);
  expect(environment.device.secrets.items.size).toBe(1);
  expect(environment.api.getRequests()).toEqual([]);
});

test('syncs on reconnection', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.network.setOnline(false);
  const { accounts, getAccount } = await launchAccounts(environment);

  environment.device.network.setOnline(true);
  await flushDeviceTasks();

  expect(accounts.sync.status.getState()[getAccount().id]?.isSyncing).toBe(true);
});

test.each([
  ['background', true],
  ['inactive', false],
] as const)('a return from the status %s starts a sync: %s', async (appStatus, expected) => {
  const environment = await createEnvironmentWithCard();
  const { accounts, getAccount } = await launchAccounts(environment);

  environment.device.appState.setStatus(appStatus);
  environment.device.appState.setStatus('active');
  await flushDeviceTasks();

  expect(accounts.sync.status.getState()[getAccount().id]?.isSyncing).toBe(expected);
});

test('replaces a sync that the suspension of the app interrupted', async () => {
  const environment = await createEnvironmentWithCard();
  const { api, device } = environment;
  const { getFailures, refresh } = await launchAccounts(environment);
  api.clearRequests();
  api.hold(() => device.clock.now() < new Date('2027-03-01T09:00:10Z'));
  const interruptedSync = refresh();
  await api.waitForRequests('all', 4);
  device.appState.setStatus('background');
  device.clock.advance(10_000);

  device.appState.setStatus('active');
  const resumedSync = refresh();
  device.clock.advance(5_000);
  await Promise.all([interruptedSync, resumedSync]);

  expect(getFailures()).toEqual({});
});

test('does not overwrite a cache that could not be read', async () => {
  const environment = await createEnvironmentWithCard();
  const { storage } = environment.device;
  const key = [...storage.items.keys()].find((name) => name.startsWith('account-data.'));
  storage.failNext('read', { key, count: Infinity });
  const { getLoans, refresh } = await launchAccounts(environment);
  storage.clearFailures();
  environment.api.state.switches.emptyWithError = true;

  await refresh();

  expect(getLoans()).toHaveLength(3);
});

test('discards a loan list that was read before a renewal and arrives after it', async () => {
  const environment = await createEnvironmentWithCard();
  const { api } = environment;
  const { accounts, getAccount, getLoans } = await launchAccounts(environment);
  api.clearRequests();
  const releaseLoans = api.hold('listLoans');
  const outdatedSync = accounts.sync.syncAll();
  await api.waitForRequests('listLoans');
  api.fail('listLoans');
  await renewLoans(
    accounts,
    getLoans()
      .slice(0, 1)
      .map((item) => ({ account: getAccount(), item })),
  );

  releaseLoans();
  await outdatedSync;

  expect(getLoans()[0]).toMatchObject({ id: '101', dueDate: '2027-04-01' });
});
