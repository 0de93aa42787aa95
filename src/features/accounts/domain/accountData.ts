import { z } from 'zod';

import { zFeeList, zLoan, zProfile, zReservation } from '../../../core/api/generated/zod.gen';

function createSectionSchema<Value>(value: z.ZodType<Value>) {
  return z.object({ value, lastSyncAt: z.iso.datetime() }).nullable();
}

/** The cached data of one account. A section is null until it has been loaded once. */
export const accountDataSchema = z.object({
  loans: createSectionSchema(z.array(zLoan)),
  reservations: createSectionSchema(z.array(zReservation)),
  fees: createSectionSchema(zFeeList),
  profile: createSectionSchema(zProfile),
});

export type AccountData = z.infer<typeof accountDataSchema>;
export type SectionName = keyof AccountData;

export const EMPTY_ACCOUNT_DATA: AccountData = {
  loans: null,
  reservations: null,
  fees: null,
  profile: null,
};

/** `incomplete` is a loan list that cannot be trusted; `request` is a failed request. */
export type SyncFailure = { kind: 'incomplete' } | { kind: 'request'; message: string };

export interface SyncStatus {
  isSyncing: boolean;
  failures: Partial<Record<SectionName, SyncFailure>>;
}
