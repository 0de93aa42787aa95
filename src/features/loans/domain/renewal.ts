import type { Loan, RenewalRequest, RenewalResult } from '../../../core/api/generated/types.gen';
import { parseCents } from '../../../core/format/money';
import { formatCount } from '../../../core/format/numbers';
import { getItemKey } from '../../accounts/domain/accountOverview';
import type { OwnedLoan } from './loanList';

export type RenewalOutcome =
  | { status: 'renewed' }
  | { status: 'refused'; reason: string }
  /** The request failed, so the library may or may not have renewed the loan. */
  | { status: 'unconfirmed'; reason: string; renewalsUsed: number };

/** By `getItemKey`. */
export type RenewalOutcomes = Partial<Record<string, RenewalOutcome>>;

/**
 * Includes the renewal count, so a loan leaves the selection as soon as a sync shows it renewed.
 * Otherwise a retry after a lost reply would renew it a second time.
 */
export function getSelectionKey(loan: OwnedLoan): string {
  return `${getItemKey(loan)}/${loan.item.renewalsUsed}`;
}

export function createRenewalRequest(loans: readonly Loan[]): RenewalRequest {
  return {
    loanIds: loans.map((loan) => loan.id),
    expectedLoans: loans.map(({ id, renewalsUsed, renewalFee }) => ({
      id,
      renewalsUsed,
      renewalFee,
    })),
  };
}

export function sumRenewalFeeCents(loans: readonly OwnedLoan[]): number {
  return loans.reduce((sum, { item }) => sum + parseCents(item.renewalFee), 0);
}

/** Takes the new due date from the library's result. It is never computed on the device. */
export function applyRenewalResult(loan: Loan, result: RenewalResult | undefined): Loan {
  if (!result?.ok) {
    return loan;
  }
  const { dueDate = loan.dueDate, renewalsUsed = loan.renewalsUsed } = result;
  return { ...loan, dueDate, renewalsUsed };
}

export function toRenewalOutcome(result: RenewalResult): RenewalOutcome {
  return result.ok
    ? { status: 'renewed' }
    : { status: 'refused', reason: result.reason ?? 'Die Bibliothek hat nicht verlängert.' };
}

/** Resolves an unconfirmed renewal once a sync shows that it took effect. */
export function resolveOutcome(outcome: RenewalOutcome, loan: Loan): RenewalOutcome {
  const isRenewed = outcome.status === 'unconfirmed' && loan.renewalsUsed > outcome.renewalsUsed;
  return isRenewed ? { status: 'renewed' } : outcome;
}

export interface RenewalSummary {
  tone: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

export function summarizeOutcomes(outcomes: RenewalOutcomes): RenewalSummary {
  const statuses = Object.values(outcomes).map((outcome) => outcome?.status);
  const renewedCount = statuses.filter((status) => status === 'renewed').length;
  if (renewedCount === statuses.length) {
    const title = `${formatCount(renewedCount, 'Medium', 'Medien')} verlängert`;
    return { tone: 'success', title, message: 'Die neue Frist steht in der Liste.' };
  }
  const message = 'Den Grund sehen Sie in der Liste.';
  if (renewedCount > 0) {
    return { tone: 'warning', title: `${renewedCount} von ${statuses.length} verlängert`, message };
  }
  const title = statuses.includes('unconfirmed')
    ? 'Verlängerung nicht bestätigt'
    : 'Nicht verlängert';
  return { tone: 'error', title, message };
}
