import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../../../core/createSerialQueue';
import type { KeyValueStorage } from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import { createStoredValue } from '../../../core/storage/storedValue';
import { accountDataSchema, EMPTY_ACCOUNT_DATA, type AccountData } from '../domain/accountData';

const KEY_PREFIX = 'account-data.';

/** By account id. An entry is absent until the stored value has been read. */
export type AccountCacheState = Partial<Record<string, AccountData>>;
export type AccountCache = ReturnType<typeof createAccountCache>;

/** A read-only zustand store of each account's last known data, with one stored value each. */
export function createAccountCache(storage: KeyValueStorage) {
  const enqueue = createSerialQueue();
  const { setState, ...store } = createStore<AccountCacheState>(() => ({}));
  const openValue = (accountId: string) =>
    createStoredValue({ storage, key: KEY_PREFIX + accountId, schema: accountDataSchema });

  async function loadData(accountId: string): Promise<void> {
    if (store.getState()[accountId] === undefined) {
      await enqueue(async () => {
        const data = (await openValue(accountId).read()) ?? EMPTY_ACCOUNT_DATA;
        setState((state) => ({ [accountId]: state[accountId] ?? data }));
      });
    }
  }

  /**
   * Publishes at once and stores afterwards, so that a full disk does not hide fresh data.
   * Ignores an account that is not loaded, which includes a removed one.
   */
  function updateData(accountId: string, transform: (data: AccountData) => AccountData): void {
    const currentData = store.getState()[accountId];
    if (currentData === undefined) {
      return;
    }
    // Unchanged loans keep their identity, so their rows do not render again.
    const data = replaceEqualDeep(currentData, transform(currentData));
    setState({ [accountId]: data });
    enqueue(() => openValue(accountId).write(data)).catch(logError('store account data'));
  }

  async function removeData(accountId: string): Promise<void> {
    setState(({ [accountId]: _removedData, ...remainingData }) => remainingData, true);
    await enqueue(() => openValue(accountId).remove());
  }

  async function listStoredAccountIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  return {
    ...store,
    loadData,
    updateData,
    removeData,
    listStoredAccountIds,
    waitForWrites: () => enqueue(async () => {}),
  };
}
