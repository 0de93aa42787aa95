import { useToday } from '../../../core/device/useToday';
import { countAttentionItems, summarizeAccounts } from '../domain/accountSummary';
import { useIsLocked } from './AccountsContext';
import { useAccountOverviews } from './useAccountOverviews';

/** The number on the Account tab, across all cards. It is 0 while the accounts are locked. */
export function useAttentionCount(): number {
  const overviews = useAccountOverviews();
  const today = useToday();
  return useIsLocked() ? 0 : countAttentionItems(summarizeAccounts(overviews, today));
}
