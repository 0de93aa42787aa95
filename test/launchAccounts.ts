import { launchServices } from './launchServices';
import { storeCards } from './storeCards';
import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

export async function createEnvironmentWithCard(): Promise<TestEnvironment> {
  const environment = await createTestEnvironment();
  await storeCards(environment, 'anna');
  return environment;
}

/** Launches the app without its screens. The getters read the state of the first stored card. */
export async function launchAccounts(environment: TestEnvironment) {
  const services = await launchServices(environment);
  const { store, cache, sync } = services.accounts;

  function getAccount() {
    const [account] = store.getState().value;
    if (account === undefined) {
      throw new Error('no account is stored');
    }
    return account;
  }

  return {
    ...services,
    getAccount,
    getData: () => cache.getState()[getAccount().id],
    getLoans: () => cache.getState()[getAccount().id]?.loans?.value ?? [],
    getFailures: () => sync.status.getState()[getAccount().id]?.failures,
  };
}
