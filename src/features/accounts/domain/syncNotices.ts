import { isPasswordRequired, type Account } from './account';
import type { SectionName } from './accountData';
import type { AccountOverview } from './accountOverview';

interface SyncProblem {
  /** A new password can solve `password_required`, but not `sign_in_failed`. */
  kind: 'password_required' | 'sign_in_failed' | 'incomplete' | 'request';
  reason: string | null;
}

export interface SyncNotice extends SyncProblem {
  key: string;
  accounts: [Account, ...Account[]];
  isRetrying: boolean;
}

/** Returns the one problem of a card that matters most to a member who looks at `section`. */
function getSyncProblem(
  { account, failures }: AccountOverview,
  section: SectionName,
): SyncProblem | null {
  if (account.signInProblem) {
    const kind = isPasswordRequired(account.signInProblem) ? 'password_required' : 'sign_in_failed';
    return { kind, reason: account.signInProblem.message };
  }
  // A failed loan list is reported in every section, because a missed due date costs money.
  const failure = failures[section] ?? failures.loans;
  if (failure === undefined) {
    return null;
  }
  return { kind: failure.kind, reason: failure.kind === 'request' ? failure.message : null };
}

/** Cards with the same problem share a notice, unless each needs its own password. */
export function listSyncNotices(
  overviews: readonly AccountOverview[],
  section: SectionName,
): SyncNotice[] {
  const notices = new Map<string, SyncNotice>();
  for (const overview of overviews) {
    const problem = getSyncProblem(overview, section);
    if (problem === null) {
      continue;
    }
    const { account, isSyncing } = overview;
    const key =
      problem.kind === 'password_required' ? account.id : `${problem.kind}/${problem.reason}`;
    const notice = notices.get(key);
    if (notice) {
      notice.accounts.push(account);
    } else {
      notices.set(key, { ...problem, key, accounts: [account], isRetrying: isSyncing });
    }
  }
  return [...notices.values()];
}

/** Returns the time of the oldest data shown in `section`. */
export function getLastSyncAt(
  overviews: readonly AccountOverview[],
  section: SectionName,
): string | undefined {
  return overviews.flatMap(({ data }) => data[section]?.lastSyncAt ?? []).sort()[0];
}

export type SectionAvailability = 'loaded' | 'loading' | 'unavailable';

/** `loaded` means that every card has data for `section`, fresh or cached. */
export function getSectionAvailability(
  overviews: readonly AccountOverview[],
  section: SectionName,
): SectionAvailability {
  const pendingOverviews = overviews.filter(({ data }) => data[section] === null);
  if (pendingOverviews.length === 0) {
    return 'loaded';
  }
  return pendingOverviews.some(({ isSyncing }) => isSyncing) ? 'loading' : 'unavailable';
}
