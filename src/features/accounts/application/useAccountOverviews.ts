import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { EMPTY_ACCOUNT_DATA, type SyncStatus } from '../domain/accountData';
import type { AccountOverview } from '../domain/accountOverview';
import { useAccounts, useAccountServices } from './AccountsContext';

const INITIAL_SYNC_STATUS: SyncStatus = { isSyncing: false, failures: {} };

export function useAccountOverviews(): AccountOverview[] {
  const { cache, sync } = useAccountServices();
  const accounts = useAccounts();
  const cacheState = useStore(cache);
  const syncState = useStore(sync.status);
  return useMemo(
    () =>
      accounts.map((account) => ({
        account,
        data: cacheState[account.id] ?? EMPTY_ACCOUNT_DATA,
        ...(syncState[account.id] ?? INITIAL_SYNC_STATUS),
      })),
    [accounts, cacheState, syncState],
  );
}

/**
 * One card for a screen or sheet with its own chips. It starts as the card of the Account tab, and
 * is undefined only if no card is stored.
 */
export function useAccountChoice(): [AccountOverview | undefined, (accountId: string) => void] {
  const { view } = useAccountServices();
  const overviews = useAccountOverviews();
  const [accountId, setAccountId] = useState(view.getState().selectedId);
  return [overviews.find(({ account }) => account.id === accountId) ?? overviews[0], setAccountId];
}
