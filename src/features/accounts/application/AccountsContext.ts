import { useStore } from 'zustand';

import { createRequiredContext } from '../../../core/createRequiredContext';
import { isLockEnabled, type Account } from '../domain/account';
import type { AccountServices } from './accountServices';

export const [AccountsProvider, useAccountServices] =
  createRequiredContext<AccountServices>('Accounts');

export function useAccounts(): Account[] {
  return useStore(useAccountServices().store, (state) => state.value);
}

export function useIsLockEnabled(): boolean {
  return useStore(useAccountServices().store, (state) => isLockEnabled(state.value));
}

/** While true, nothing of an account may be shown. */
export function useIsLocked(): boolean {
  const { lock } = useAccountServices();
  const isAuthenticated = useStore(lock.status, (state) => state.isAuthenticated);
  return useIsLockEnabled() && !isAuthenticated;
}
