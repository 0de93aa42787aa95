import type { Library, TitleWithCopies } from '../../src/core/api/generated/types.gen';
import { createLibrary, createTitles } from './catalogData';
import { createMembers, type Member, type Members } from './memberData';

export interface Switches {
  /** The fee route answers 503. */
  feeFailure: boolean;
  /** Every reply takes longer than the app's request timeout. */
  slowReplies: boolean;
  /** The loan list is empty and carries `error: true`. */
  emptyWithError: boolean;
}

/** All data of the fake API. Tests change it directly. */
export interface FakeState {
  switches: Switches;
  library: Library;
  titles: TitleWithCopies[];
  members: Members & Record<string, Member>;
  sessions: Map<string, { cardNumber: string; expiresAt: Date }>;
}

export function toLibraryDate(time: Date): string {
  // The Swedish date format is YYYY-MM-DD.
  return time.toLocaleDateString('sv-SE', { timeZone: 'Europe/Berlin' });
}

export function createState(now: Date): FakeState {
  const today = toLibraryDate(now);
  return {
    switches: { feeFailure: false, slowReplies: false, emptyWithError: false },
    library: createLibrary(),
    titles: createTitles(today),
    members: createMembers(today),
    sessions: new Map(),
  };
}
