import type { Loan } from '../../../core/api/generated/types.gen';
import { countDaysBetween, type CalendarDate } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';
import {
  listOwnedItems,
  type AccountOverview,
  type Owned,
} from '../../accounts/domain/accountOverview';

const SELECT_DUE_DAYS = 7;

export type OwnedLoan = Owned<Loan>;

/** Sorts by due date. Loans with the same date keep the order of the cards and of the library. */
export function listLoans(overviews: readonly AccountOverview[]): OwnedLoan[] {
  return listOwnedItems(overviews, (data) => data.loans?.value).sort(
    (a, b) => Number(a.item.dueDate > b.item.dueDate) - Number(a.item.dueDate < b.item.dueDate),
  );
}

/** The loans that "Alle fälligen auswählen" selects. They include the overdue ones. */
export function listRenewableDueLoans(
  loans: readonly OwnedLoan[],
  today: CalendarDate,
): OwnedLoan[] {
  return loans.filter(
    ({ item }) => item.renewable && countDaysBetween(today, item.dueDate) <= SELECT_DUE_DAYS,
  );
}

export function describeRenewalCount({ renewalsUsed, renewalsMax }: Loan): string {
  return renewalsMax === null
    ? formatCount(renewalsUsed, 'Verlängerung', 'Verlängerungen')
    : `${renewalsUsed}/${renewalsMax}\u00A0Verlängerungen`;
}

export function getNotRenewableReason(loan: Loan): string | null {
  return loan.renewable ? null : (loan.notRenewableReason ?? 'Nicht verlängerbar');
}
