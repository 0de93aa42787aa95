import { createEnvironmentWithCard, launchAccounts } from '../../../../test/launchAccounts';

async function launchWithLock() {
  const environment = await createEnvironmentWithCard();
  const services = await launchAccounts(environment);
  await services.accounts.lock.setEnabled(true);
  return { ...services, device: environment.device, api: environment.api };
}

test.each([
  [59_999, true],
  [60_000, false],
  [-1, false],
])(
  'after %d ms in the background the member is authenticated: %s',
  async (durationMs, expected) => {
    const { accounts, device } = await launchWithLock();

    device.appState.setStatus('background');
    device.clock.advance(durationMs);
    device.appState.setStatus('active');

    expect(accounts.lock.status.getState().isAuthenticated).toBe(expected);
  },
);

test('stays enabled when the check to turn it off fails', async () => {
  const { accounts, device, getAccount } = await launchWithLock();
  device.authenticator.outcome = 'failure';

  await accounts.lock.setEnabled(false);

  expect(getAccount().biometricLock).toBe(true);
});

test('applies to a card that is added later', async () => {
  const { accounts, api } = await launchWithLock();

  const account = await accounts.manager.addAccount({ ...api.state.members.jonas, nickname: '' });

  expect(account.biometricLock).toBe(true);
});

test('hides the app switcher preview only while it is enabled', async () => {
  const { accounts, device } = await launchWithLock();
  expect(device.screenPrivacy.isEnabled).toBe(true);

  await accounts.lock.setEnabled(false);

  expect(device.screenPrivacy.isEnabled).toBe(false);
});
