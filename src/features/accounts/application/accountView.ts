import { createStore } from 'zustand/vanilla';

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
