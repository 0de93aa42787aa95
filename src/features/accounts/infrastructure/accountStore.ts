import type { KeyValueStorage } from '../../../core/device/deviceServices';
import { createPersistedListStore } from '../../../core/storage/persistedStore';
import { accountSchema, type Account } from '../domain/account';

export type AccountStore = ReturnType<typeof createAccountStore>;

/** The stored cards, in the order in which they were added. It holds no secret. */
export function createAccountStore(storage: KeyValueStorage) {
  const store = createPersistedListStore({ storage, key: 'accounts', entrySchema: accountSchema });

  return {
    ...store,
    findAccount: (accountId: string) => store.getState().value.find(({ id }) => id === accountId),
    /** Changes nothing if the account has been removed. */
    updateAccount: (accountId: string, changes: Partial<Account>) =>
      store.update((accounts) =>
        accounts.map((account) =>
          account.id === accountId ? { ...account, ...changes } : account,
        ),
      ),
  };
}
