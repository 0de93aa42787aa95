import type { Loan, Reservation } from '../../../core/api/generated/types.gen';
import type { Account } from '../../accounts/domain/account';
import type { Settings } from '../../settings/domain/settings';

export interface CardSnapshot {
  account: Pick<Account, 'id' | 'displayName' | 'signInProblem'>;
  /** False while the card's cache cannot be read. */
  isReadable: boolean;
  /** Null until the section has been loaded. */
  loans: readonly Loan[] | null;
  reservations: readonly Reservation[] | null;
}

/** All state from which reminders and notices are derived. */
export interface NotificationContext {
  cards: readonly CardSnapshot[];
  settings: Settings;
  /** While true, no notification may name a title or a person. */
  isLockEnabled: boolean;
  now: Date;
}
