import type { Loan, RenewalRequest, RenewalResult } from '../../../core/api/generated/types.gen';
import { formatDate, type CalendarDate } from '../../../core/format/dates';
import { parseCents } from '../../../core/format/money';
import { formatCount } from '../../../core/format/numbers';
import { getItemKey } from '../../accounts/domain/accountOverview';
import type { OwnedLoan } from './loanList';

export type RenewalOutcome =
  | { status: 'renewed'; dueDate: CalendarDate }
  | { status: 'refused'; reason: string }
  /** The request failed, so the library may or may not have renewed the loan. */
  | { status: 'unconfirmed'; reason: string; renewalsUsed: number };

/** By `getItemKey`. */
export type RenewalOutcomes = Record<string, RenewalOutcome>;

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

export function toRenewalOutcome(loan: Loan, result: RenewalResult): RenewalOutcome {
  return result.ok
    ? { status: 'renewed', dueDate: result.dueDate ?? loan.dueDate }
    : { status: 'refused', reason: result.reason ?? 'Die Bibliothek hat nicht verlängert.' };
}

/** Resolves an unconfirmed renewal once a sync shows that it took effect. */
export function resolveOutcome(outcome: RenewalOutcome, loan: Loan): RenewalOutcome {
  const isRenewed = outcome.status === 'unconfirmed' && loan.renewalsUsed > outcome.renewalsUsed;
  return isRenewed ? { status: 'renewed', dueDate: loan.dueDate } : outcome;
}

export interface RenewalSummary {
  tone: 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

/** A renewed loan moves down the list and often out of view, so the summary names the new date. */
export function summarizeOutcomes(outcomes: readonly RenewalOutcome[]): RenewalSummary {
  const dueDates = outcomes
    .flatMap((outcome) => (outcome.status === 'renewed' ? outcome.dueDate : []))
    .sort();
  const [earliestDate] = dueDates;
  if (earliestDate === undefined) {
    const isUnconfirmed = outcomes.some(({ status }) => status === 'unconfirmed');
    const title = isUnconfirmed ? 'Verlängerung nicht bestätigt' : 'Nicht verlängert';
    return { tone: 'error', title, message: 'Den Grund sehen Sie in der Liste.' };
  }
  const dateLabel = earliestDate === dueDates.at(-1) ? 'Neue Frist' : 'Früheste neue Frist';
  const message = `${dateLabel}: ${formatDate(earliestDate)}`;
  return dueDates.length === outcomes.length
    ? {
        tone: 'success',
        title: `${formatCount(dueDates.length, 'Medium', 'Medien')} verlängert`,
        message,
      }
    : { tone: 'warning', title: `${dueDates.length} von ${outcomes.length} verlängert`, message };
}
