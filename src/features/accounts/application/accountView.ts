import { createStore } from 'zustand/vanilla';

import type { AccountOverview } from '../domain/accountOverview';

/** Stands in place of an account id for the view of all cards together. */
export const HOUSEHOLD_ID = 'household';

export type ListSectionName = 'loans' | 'reservations' | 'fees';

export interface AccountViewState {
  /** An account id or `HOUSEHOLD_ID`. Any other value shows the first card. */
  selectedId: string | null;
  section: ListSectionName;
}

/** What the Account tab shows. Other screens and notification taps change it with `setState`. */
export function createAccountView() {
  return createStore<AccountViewState>(() => ({ selectedId: null, section: 'loans' }));
}

export function selectOverviews(
  overviews: AccountOverview[],
  selectedId: string | null,
): AccountOverview[] {
  if (selectedId === HOUSEHOLD_ID) {
    return overviews;
  }
  const selectedOverviews = overviews.filter(({ account }) => account.id === selectedId);
  return selectedOverviews.length > 0 ? selectedOverviews : overviews.slice(0, 1);
}
