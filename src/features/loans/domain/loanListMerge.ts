import type { Loan, LoanList } from '../../../core/api/generated/types.gen';

export interface MergedLoanList {
  loans: Loan[];
  isComplete: boolean;
}

/**
 * Applies a reply to the cached loans. A flagged reply, or an empty one while cached loans remain
 * that the ILS has not confirmed as returned, is incomplete and removes only the returned loans.
 */
export function mergeLoanList(cachedLoans: readonly Loan[], reply: LoanList): MergedLoanList {
  const reportedIds = new Set([...reply.returnedLoanIds, ...reply.loans.map((loan) => loan.id)]);
  const unreportedLoans = cachedLoans.filter((loan) => !reportedIds.has(loan.id));
  const isComplete = !reply.error && (reply.loans.length > 0 || unreportedLoans.length === 0);
  return { loans: isComplete ? reply.loans : [...reply.loans, ...unreportedLoans], isComplete };
}
