import { createServices } from '../src/composition/createServices';
import { loadServices } from '../src/composition/serviceLifecycle';
import type { TestEnvironment } from './testEnvironment';

/**
 * Leaves the device as after an earlier launch that signed in and synced the cards of these
 * members of the fake API. It also clears the log of received requests.
 */
export async function storeCards(
  environment: TestEnvironment,
  ...memberKeys: string[]
): Promise<void> {
  const services = createServices(environment);
  await loadServices(services);
  for (const memberKey of memberKeys) {
    const member = environment.api.state.members[memberKey];
    if (member === undefined) {
      throw new Error(`the fake API has no member with the key "${memberKey}"`);
    }
    const { cardNumber, password } = member;
    await services.accounts.manager.addAccount({ cardNumber, password, nickname: '' });
  }
  await services.accounts.sync.syncAll();
  environment.api.clearRequests();
}
