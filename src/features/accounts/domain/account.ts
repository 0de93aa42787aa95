import { z } from 'zod';

import { UserError } from '../../../core/userError';

export const MAX_ACCOUNT_COUNT = 6;

/** The keychain cannot list its keys, so secrets are stored under a fixed set of slot numbers. */
export const SECRET_SLOTS = Array.from({ length: MAX_ACCOUNT_COUNT }, (_, index) => index);

const signInProblemSchema = z.object({
  /** After `rejected` only the member starts a login, because failed logins lock the card. */
  kind: z.enum(['rejected', 'temporary', 'password_missing']),
  message: z.string(),
});

export const accountSchema = z.object({
  id: z.string(),
  cardNumber: z.string(),
  /** The nickname if there is one, else `memberName`. */
  displayName: z.string(),
  memberName: z.string(),
  secretSlot: z.int(),
  biometricLock: z.boolean(),
  /** Why the last silent login failed. */
  signInProblem: signInProblemSchema.nullable(),
  lastPickupBranch: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;
export type SignInProblem = z.infer<typeof signInProblemSchema>;

export function isLockEnabled(accounts: readonly Account[]): boolean {
  return accounts.some((account) => account.biometricLock);
}

/** False after an outage or a rate limit, because the next sync repeats that login. */
export function isPasswordRequired(problem: SignInProblem | null): boolean {
  return problem !== null && problem.kind !== 'temporary';
}

export function isCardStored(accounts: readonly Account[], cardNumber: string): boolean {
  return accounts.some((account) => account.cardNumber.toUpperCase() === cardNumber.toUpperCase());
}

export const DUPLICATE_CARD_MESSAGE = 'Dieser Ausweis ist bereits gespeichert.';
export const ACCOUNT_LIMIT_MESSAGE = `Sie können bis zu ${MAX_ACCOUNT_COUNT} Ausweise speichern.`;

/** Returns a free secret slot. Throws if the card is stored already or the limit is reached. */
export function allocateSecretSlot(accounts: readonly Account[], cardNumber: string): number {
  if (isCardStored(accounts, cardNumber)) {
    throw new UserError('cardNumber is stored already', DUPLICATE_CARD_MESSAGE);
  }
  const freeSlot = SECRET_SLOTS.find((slot) =>
    accounts.every((account) => account.secretSlot !== slot),
  );
  if (freeSlot === undefined) {
    throw new UserError(`${MAX_ACCOUNT_COUNT} accounts are stored already`, ACCOUNT_LIMIT_MESSAGE);
  }
  return freeSlot;
}
