import { countDaysBetween, type CalendarDate } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';

const DUE_SOON_DAYS = 3;

export type DueClass = 'overdue' | 'due_soon' | 'not_due';

export function getDueClass(dueDate: CalendarDate, today: CalendarDate): DueClass {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) {
    return 'overdue';
  }
  return daysLeft <= DUE_SOON_DAYS ? 'due_soon' : 'not_due';
}

export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) {
    return `${formatCount(-daysLeft, 'Tag', 'Tage')} überfällig`;
  }
  if (daysLeft === 0) {
    return 'Heute fällig';
  }
  return daysLeft === 1 ? 'Morgen fällig' : `In ${daysLeft} Tagen`;
}
