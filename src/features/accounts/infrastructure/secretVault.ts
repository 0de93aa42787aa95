import { z } from 'zod';

import type { Session } from '../../../core/api/generated/types.gen';
import { createSerialQueue } from '../../../core/createSerialQueue';
import type { SecretStore } from '../../../core/device/deviceServices';
import { createStoredValue } from '../../../core/storage/storedValue';
import type { Account } from '../domain/account';

const secretSchema = z.object({
  accountId: z.string(),
  password: z.string(),
  sessionToken: z.string(),
  tokenExpiresAt: z.string(),
});

export type AccountSecret = z.infer<typeof secretSchema>;
export type SecretVault = ReturnType<typeof createSecretVault>;

/** Keeps each account's password and token in the keychain. Calls run one at a time. */
export function createSecretVault(secrets: SecretStore) {
  const enqueue = createSerialQueue();
  const openSlot = (slot: number) =>
    createStoredValue({ storage: secrets, key: `account-secret.${slot}`, schema: secretSchema });

  /** A slot is reused after a removal, so it can hold the secret of another account. */
  async function readSecret(account: Account): Promise<AccountSecret | null> {
    const secret = await openSlot(account.secretSlot).read();
    return secret?.accountId === account.id ? secret : null;
  }

  function writeSecret(account: Account, password: string, session: Session): Promise<void> {
    return openSlot(account.secretSlot).write({
      accountId: account.id,
      password,
      sessionToken: session.sessionToken,
      tokenExpiresAt: session.expiresAt,
    });
  }

  return {
    readSecret: (account: Account) => enqueue(() => readSecret(account)),
    writeSecret: (account: Account, password: string, session: Session) =>
      enqueue(() => writeSecret(account, password, session)),
    /** Keeps the password. Writes nothing if the secret has been removed. */
    replaceSession: (account: Account, session: Session) =>
      enqueue(async () => {
        const secret = await readSecret(account);
        if (secret !== null) {
          await writeSecret(account, secret.password, session);
        }
      }),
    clearSlot: (slot: number) => enqueue(() => openSlot(slot).remove()),
  };
}
