import type { ApiClient } from '../../../core/api/apiClient';
import { createSerialQueue } from '../../../core/createSerialQueue';
import type { IdGenerator } from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import { allocateSecretSlot, isLockEnabled, SECRET_SLOTS, type Account } from '../domain/account';
import type { SignInForm } from '../domain/signInForm';
import type { AccountCache } from '../infrastructure/accountCache';
import type { AccountStore } from '../infrastructure/accountStore';
import type { SecretVault } from '../infrastructure/secretVault';
import type { AccountSync } from './accountSync';

interface ManagerDependencies {
  api: ApiClient;
  ids: IdGenerator;
  store: AccountStore;
  vault: SecretVault;
  cache: AccountCache;
  sync: AccountSync;
}

/** Adds, changes and removes stored cards. */
export function createAccountManager({ api, ids, store, vault, cache, sync }: ManagerDependencies) {
  // Serializes the operations that allocate or free a secret slot.
  const enqueue = createSerialQueue();

  /** Rejects if the list is unreadable, because every slot would then appear to be free. */
  async function readAccounts(): Promise<Account[]> {
    await store.load();
    const { status, value } = store.getState();
    if (status !== 'ready') {
      throw new Error(`account store has status "${status}", expected "ready"`);
    }
    return value;
  }

  function addAccount({ cardNumber, password, nickname }: SignInForm): Promise<Account> {
    return enqueue(async () => {
      const accounts = await readAccounts();
      const secretSlot = allocateSecretSlot(accounts, cardNumber);
      const session = await api.createSession({ cardNumber, password });
      const memberName = session.displayName || cardNumber;
      const account: Account = {
        id: ids.createUuid(),
        cardNumber,
        displayName: nickname || memberName,
        memberName,
        secretSlot,
        biometricLock: isLockEnabled(accounts),
        signInProblem: null,
        lastPickupBranch: null,
      };
      await vault.writeSecret(account, password, session);
      await store.update((storedAccounts) => [...storedAccounts, account]);
      void sync.syncAccount(account.id);
      return account;
    });
  }

  /** Keeps the stored password unless the library accepts the new one. */
  function replacePassword(account: Account, password: string): Promise<void> {
    return enqueue(async () => {
      const session = await api.createSession({ cardNumber: account.cardNumber, password });
      if (store.findAccount(account.id)) {
        await vault.writeSecret(account, password, session);
        await retrySignIn(account.id);
      }
    });
  }

  /** Allows one more silent login with the stored password. Only the member may trigger it. */
  async function retrySignIn(accountId: string): Promise<void> {
    await store.updateAccount(accountId, { signInProblem: null });
    void sync.restartSync(accountId);
  }

  /** An empty nickname restores the member's name. */
  function renameAccount(account: Account, nickname: string): Promise<void> {
    return store.updateAccount(account.id, { displayName: nickname || account.memberName });
  }

  /** Deletes the secrets and cached data that belong to no stored card. */
  async function deleteOrphans(): Promise<void> {
    const accounts = await readAccounts();
    const orphanedSlots = SECRET_SLOTS.filter((slot) =>
      accounts.every((account) => account.secretSlot !== slot),
    );
    await Promise.all(orphanedSlots.map(vault.clearSlot));
    const storedIds = await cache.listStoredAccountIds();
    await Promise.all(storedIds.filter((id) => !store.findAccount(id)).map(cache.removeData));
  }

  /** Works offline. What a failing keychain or disk leaves behind is deleted at the next launch. */
  function removeAccount(account: Account): Promise<void> {
    return enqueue(async () => {
      const secret = await vault.readSecret(account).catch(logError('read secret'));
      await store.update((accounts) => accounts.filter(({ id }) => id !== account.id));
      sync.cancelSync(account.id);
      await cache.removeData(account.id).catch(logError('delete account data'));
      await vault.clearSlot(account.secretSlot).catch(logError('delete secret'));
      if (secret) {
        // Offline, the token cannot be revoked. Its only copy is deleted, and it expires.
        void Promise.allSettled([api.deleteSession(secret.sessionToken)]);
      }
    });
  }

  return {
    addAccount,
    replacePassword,
    retrySignIn,
    renameAccount,
    removeAccount,
    removeAllAccounts: () => Promise.all(store.getState().value.map(removeAccount)),
    deleteOrphans: () => enqueue(deleteOrphans),
  };
}
