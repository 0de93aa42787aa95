import {
  createErrorReply,
  ILS_UNAVAILABLE_REPLY,
  PROXY_HTML_REPLY,
  type Reply,
} from '../../../../dev/fake-api/replies';
import { createEnvironmentWithCard, launchAccounts } from '../../../../test/launchAccounts';
import { flushDeviceTasks } from '../../../../test/launchServices';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createRevokedSession() {
  const environment = await createEnvironmentWithCard();
  environment.api.state.sessions.clear();
  return environment;
}

async function createChangedPassword() {
  const environment = await createRevokedSession();
  environment.api.state.members.anna.password = 'changed';
  return environment;
}

test('reuses the stored token after a restart', async () => {
  const environment = await createEnvironmentWithCard();

  await launchAccounts(environment);

  expect(environment.api.getRequests('createSession')).toHaveLength(0);
});

test('logs in once, and before any other request, when the token has expired', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.clock.advance(DAY_MS);

  await launchAccounts(environment);

  const operationIds = environment.api.getRequests().map((request) => request.operationId);
  expect(operationIds[0]).toBe('createSession');
  expect(operationIds).toHaveLength(5);
});

test('shares one login among parallel requests that receive 401', async () => {
  const environment = await createRevokedSession();

  const { getFailures } = await launchAccounts(environment);

  expect(environment.api.getRequests('createSession')).toHaveLength(1);
  expect(getFailures()).toEqual({});
});

test('starts no second login for a 401 that arrives after the first has failed', async () => {
  const environment = await createEnvironmentWithCard();
  const { api } = environment;
  const { accounts, getAccount } = await launchAccounts(environment);
  api.state.sessions.clear();
  api.fail('createSession');
  const releaseFees = api.hold('listFees');
  const lateRequest = accounts.sessions.runWithSession(getAccount().id, accounts.api.listFees);
  await Promise.allSettled([
    accounts.sessions.runWithSession(getAccount().id, accounts.api.getProfile),
  ]);

  releaseFees();

  await expect(lateRequest).rejects.toThrow('needs a sign-in');
  expect(api.getRequests('createSession')).toHaveLength(1);
});

test('does not repeat a login with a wrong password, also after a restart', async () => {
  const environment = await createChangedPassword();
  const firstLaunch = await launchAccounts(environment);
  await firstLaunch.refresh();
  firstLaunch.stop();

  const { getAccount, getLoans } = await launchAccounts(environment);

  expect(environment.api.getRequests('createSession')).toHaveLength(1);
  expect(getAccount().signInProblem?.kind).toBe('rejected');
  expect(getLoans()).toHaveLength(3);
});

test('does not repeat a login with a wrong password while the disk is full', async () => {
  const environment = await createChangedPassword();
  environment.device.storage.failNext('write', { key: 'accounts', count: Infinity });
  const { refresh } = await launchAccounts(environment);

  await refresh();

  expect(environment.api.getRequests('createSession')).toHaveLength(1);
});

test('signs a card in again with the stored password when the member retries', async () => {
  const environment = await createRevokedSession();
  environment.api.state.members.anna.isBlocked = true;
  const { accounts, getAccount, getFailures, refresh } = await launchAccounts(environment);
  environment.api.state.members.anna.isBlocked = false;

  await accounts.manager.retrySignIn(getAccount().id);
  await refresh();

  expect(getAccount().signInProblem).toBeNull();
  expect(getFailures()).toEqual({});
});

test.each([
  [429, createErrorReply(429, 'too_many_attempts', 'Zu viele Versuche.')],
  [503, ILS_UNAVAILABLE_REPLY],
])(
  'tries again at the next refresh after a login that was answered with %d',
  async (_status, reply) => {
    const environment = await createRevokedSession();
    const endFailure = environment.api.fail('createSession', reply);
    const { getAccount, refresh } = await launchAccounts(environment);
    expect(getAccount().signInProblem?.kind).toBe('temporary');
    endFailure();

    await refresh();

    expect(getAccount().signInProblem).toBeNull();
  },
);

test.each<[string, Reply]>([
  ['a proxy that answers 403 with HTML', PROXY_HTML_REPLY],
  ['a server that is down', 'disconnect'],
])('keeps the card signed in and its cache behind %s', async (_description, reply) => {
  const environment = await createEnvironmentWithCard();
  environment.device.clock.advance(DAY_MS);
  environment.api.fail('all', reply);

  const { getAccount, getFailures, getLoans } = await launchAccounts(environment);

  expect(getAccount().signInProblem).toBeNull();
  expect(getFailures()?.loans).toMatchObject({
    message: expect.stringContaining('Internetverbindung'),
  });
  expect(getLoans()).toHaveLength(3);
  expect(environment.device.secrets.items.size).toBe(1);
});

test('asks for the password and keeps the cache when the secret is gone', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.secrets.items.clear();

  const { getAccount, getLoans } = await launchAccounts(environment);

  expect(getAccount().signInProblem?.kind).toBe('password_missing');
  expect(getLoans()).toHaveLength(3);
});

test('deletes nothing while the keychain throws, and then syncs again', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.secrets.failNext('read');
  const { getAccount, getFailures, refresh } = await launchAccounts(environment);
  expect(getFailures()).not.toEqual({});

  await refresh();

  expect(getAccount().signInProblem).toBeNull();
  expect(getFailures()).toEqual({});
});

test('does not store the token of a login that ends after the card was removed', async () => {
  const environment = await createEnvironmentWithCard();
  const { api, device } = environment;
  const { accounts, getAccount } = await launchAccounts(environment);
  device.clock.advance(DAY_MS);
  const releaseLogin = api.hold('createSession');
  const sync = accounts.sync.syncAll();
  await api.waitForRequests('createSession');
  await accounts.manager.removeAccount(getAccount());

  releaseLogin();
  await sync;
  await flushDeviceTasks();

  expect(device.secrets.items.size).toBe(0);
});
