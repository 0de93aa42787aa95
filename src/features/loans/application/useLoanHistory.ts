import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import type { LoanHistoryPage } from '../../../core/api/generated/types.gen';
import { useAccountServices } from '../../accounts/application/AccountsContext';

/** A return between two requests shifts the pages, so a loan can be on two of them. */
function mergePages({ pages }: InfiniteData<LoanHistoryPage>) {
  const loansById = new Map(pages.flatMap((page) => page.loans).map((loan) => [loan.id, loan]));
  return { loans: [...loansById.values()], isKept: pages.every((page) => page.historyKept) };
}

/** The pages exist only in memory, and only while a component shows them. */
export function useLoanHistory(accountId: string) {
  const { api, sessions } = useAccountServices();
  return useInfiniteQuery({
    queryKey: ['account', accountId, 'loan-history'],
    queryFn: ({ pageParam, signal }) =>
      sessions.runWithSession(accountId, (token) => api.listLoanHistory(token, pageParam, signal)),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : undefined),
    select: mergePages,
    gcTime: 0,
  });
}
