import type { ApiClient } from '../../../core/api/apiClient';
import type { DeviceServices, Unsubscribe } from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import { createAccountCache } from '../infrastructure/accountCache';
import { createAccountStore } from '../infrastructure/accountStore';
import { createSecretVault } from '../infrastructure/secretVault';
import { createAccountLock } from './accountLock';
import { createAccountManager } from './accountManager';
import { createAccountSync } from './accountSync';
import { createAccountView } from './accountView';
import { createSessionManager } from './sessionManager';

export type AccountServices = ReturnType<typeof createAccountServices>;

/** Wires the parts of the accounts feature. None of them needs React. */
export function createAccountServices({ api, device }: { api: ApiClient; device: DeviceServices }) {
  const store = createAccountStore(device.storage);
  const cache = createAccountCache(device.storage);
  const vault = createSecretVault(device.secrets);
  const sessions = createSessionManager({ api, clock: device.clock, store, vault });
  const sync = createAccountSync({ api, device, store, cache, sessions });
  const manager = createAccountManager({ api, ids: device.ids, store, vault, cache, sync });
  const lock = createAccountLock({ device, store });

  /** Does not reject. The next sync repeats a read that fails. */
  async function load(): Promise<void> {
    await store.load();
    await Promise.allSettled(store.getState().value.map((account) => cache.loadData(account.id)));
  }

  function start(): Unsubscribe {
    // iOS keeps the keychain when the app is uninstalled.
    manager.deleteOrphans().catch(logError('delete orphaned account data'));
    const stopLock = lock.start();
    const stopSync = sync.start();
    return () => {
      stopLock();
      stopSync();
    };
  }

  return {
    api,
    store,
    cache,
    sessions,
    sync,
    manager,
    lock,
    view: createAccountView(),
    load,
    start,
  };
}
