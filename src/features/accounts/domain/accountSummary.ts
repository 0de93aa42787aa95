import { formatDate, type CalendarDate } from '../../../core/format/dates';
import { formatCents } from '../../../core/format/money';
import { formatCount } from '../../../core/format/numbers';
import { joinParts } from '../../../core/format/text';
import { sumFeeCents } from '../../fees/domain/feeList';
import { getDueClass, type DueClass } from '../../loans/domain/dueDate';
import { isCollectable } from '../../reservations/domain/reservationList';
import type { AccountOverview } from './accountOverview';

export interface AccountSummary {
  loanCount: number;
  overdueCount: number;
  dueSoonCount: number;
  readyCount: number;
  nextDueDate: CalendarDate | undefined;
  feeCents: number;
}

export function summarizeAccounts(
  overviews: readonly AccountOverview[],
  today: CalendarDate,
): AccountSummary {
  const dueDates = overviews
    .flatMap(({ data }) => data.loans?.value ?? [])
    .map((loan) => loan.dueDate)
    .sort();
  const dueClasses = dueDates.map((dueDate) => getDueClass(dueDate, today));
  const countLoans = (dueClass: DueClass) =>
    dueClasses.filter((value) => value === dueClass).length;
  const reservations = overviews.flatMap(({ data }) => data.reservations?.value ?? []);
  return {
    loanCount: dueDates.length,
    overdueCount: countLoans('overdue'),
    dueSoonCount: countLoans('due_soon'),
    readyCount: reservations.filter((reservation) => isCollectable(reservation, today)).length,
    nextDueDate: dueDates[0],
    feeCents: sumFeeCents(overviews),
  };
}

/** The number on a chip and on the tab: what must be returned or collected now. */
export function countAttentionItems({
  overdueCount,
  dueSoonCount,
  readyCount,
}: AccountSummary): number {
  return overdueCount + dueSoonCount + readyCount;
}

export function describeAttentionItems({
  overdueCount,
  dueSoonCount,
  readyCount,
}: AccountSummary): string {
  return joinParts(
    [
      overdueCount > 0 && `${overdueCount} überfällig`,
      dueSoonCount > 0 && `${dueSoonCount} bald fällig`,
      readyCount > 0 && `${readyCount} abholbereit`,
    ],
    ', ',
  );
}

/** Names the most urgent fact. */
export function getSummaryHeadline(summary: AccountSummary): string {
  const countMedia = (count: number) => formatCount(count, 'Medium', 'Medien');
  if (summary.overdueCount > 0) {
    return `${countMedia(summary.overdueCount)} überfällig`;
  }
  if (summary.dueSoonCount > 0) {
    return `${countMedia(summary.dueSoonCount)} bald fällig`;
  }
  if (summary.readyCount > 0) {
    return `${countMedia(summary.readyCount)} abholbereit`;
  }
  return summary.nextDueDate
    ? `Nächste Frist: ${formatDate(summary.nextDueDate)}`
    : 'Nichts fällig';
}

export function listSummaryFacts({ loanCount, readyCount, feeCents }: AccountSummary): string[] {
  return [
    formatCount(loanCount, 'Ausleihe', 'Ausleihen'),
    readyCount > 0 && `${readyCount} abholbereit`,
    feeCents > 0 && `${formatCents(feeCents)} offen`,
    feeCents < 0 && `${formatCents(-feeCents)} Guthaben`,
  ].filter((fact) => fact !== false);
}
