import { buildMember } from '../../../../dev/fake-api/memberData';
import { createEnvironmentWithCard, launchAccounts } from '../../../../test/launchAccounts';
import { flushDeviceTasks } from '../../../../test/launchServices';
import { createTestEnvironment, type TestEnvironment } from '../../../../test/testEnvironment';

function registerMember({ api }: TestEnvironment, cardNumber: string) {
  const member = buildMember({ cardNumber, displayName: 'Mitglied' });
  api.state.members[cardNumber] = member;
  return { cardNumber, password: member.password, nickname: '' };
}

const getStoredText = ({ device }: TestEnvironment) => [...device.storage.items.values()].join();

test('stores the password and the token in the keychain only', async () => {
  const environment = await createEnvironmentWithCard();
  const { members, sessions } = environment.api.state;

  for (const secret of [members.anna.password, ...sessions.keys()]) {
    expect([...environment.device.secrets.items.values()].join()).toContain(secret);
    expect(getStoredText(environment)).not.toContain(secret);
  }
});

test('rejects a stored card number in another letter case without a request', async () => {
  const environment = await createTestEnvironment();
  const { accounts } = await launchAccounts(environment);
  const form = registerMember(environment, 'A12345');
  await accounts.manager.addAccount(form);

  await expect(accounts.manager.addAccount({ ...form, cardNumber: 'a12345' })).rejects.toThrow(
    'stored already',
  );

  expect(environment.api.getRequests('createSession')).toHaveLength(1);
});

test('stores 00012345 beside 12345', async () => {
  const environment = await createTestEnvironment();
  const { accounts } = await launchAccounts(environment);

  await accounts.manager.addAccount(registerMember(environment, '12345'));
  await accounts.manager.addAccount(registerMember(environment, '00012345'));

  expect(accounts.store.getState().value).toMatchObject([
    { cardNumber: '12345' },
    { cardNumber: '00012345' },
  ]);
});

test('accepts six of seven cards that are added at once', async () => {
  const environment = await createTestEnvironment();
  const { accounts } = await launchAccounts(environment);
  const forms = [...'1234567'].map((digit) => registerMember(environment, digit.repeat(4)));

  const results = await Promise.allSettled(forms.map(accounts.manager.addAccount));

  expect(results[6]).toMatchObject({
    reason: { userMessage: 'Sie können bis zu 6 Ausweise speichern.' },
  });
  expect(environment.device.secrets.items.size).toBe(6);
});

test('keeps the stored password when the library rejects a new one', async () => {
  const environment = await createEnvironmentWithCard();
  const { accounts, getAccount } = await launchAccounts(environment);
  const expected = new Map(environment.device.secrets.items);

  await expect(accounts.manager.replacePassword(getAccount(), 'wrong')).rejects.toThrow(
    'invalid_credentials',
  );

  expect(environment.device.secrets.items).toEqual(expected);
});

test('deletes the secret and the cache of a card that is removed offline', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.network.setOnline(false);
  const { accounts, getAccount } = await launchAccounts(environment);

  await accounts.manager.removeAccount(getAccount());

  expect(environment.device.secrets.items.size).toBe(0);
  expect(getStoredText(environment)).not.toMatch(/Anna|Garten/);
});

test('revokes the token of a removed card', async () => {
  const environment = await createEnvironmentWithCard();
  const { accounts, getAccount } = await launchAccounts(environment);

  await accounts.manager.removeAccount(getAccount());
  await environment.api.waitForRequests('deleteSession');

  expect(environment.api.state.sessions.size).toBe(0);
});

test('restores no cache and no reminder from a reply that arrives after the removal', async () => {
  const environment = await createEnvironmentWithCard();
  const { api, device } = environment;
  device.notifications.permission = 'granted';
  const { accounts, getAccount } = await launchAccounts(environment);
  api.clearRequests();
  const releaseReplies = api.hold('all');
  const sync = accounts.sync.syncAll();
  await api.waitForRequests('all', 4);
  await accounts.manager.removeAccount(getAccount());

  releaseReplies();
  await sync;
  await flushDeviceTasks();

  expect(accounts.cache.getState()).toEqual({});
  expect(getStoredText(environment)).not.toMatch(/Anna|Garten/);
  expect(device.notifications.getScheduled()).toEqual([]);
});

test('deletes the secrets that outlive a reinstall', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.storage.items.clear();

  const { accounts } = await launchAccounts(environment);

  expect(accounts.store.getState().value).toEqual([]);
  expect(environment.device.secrets.items.size).toBe(0);
});

test('deletes no secret while the list of cards is unreadable', async () => {
  const environment = await createEnvironmentWithCard();
  environment.device.storage.failNext('read', { key: 'accounts', count: Infinity });
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

  await launchAccounts(environment);

  warnSpy.mockRestore();
  expect(environment.device.secrets.items.size).toBe(1);
});
