import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time or time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** Formats `2027-03-10` as `10.03.2027`, independent of the device's time zone. */
export function formatDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Formats an instant as `11.01.2027, 09:41` in the device's time zone. */
export function formatDateTime(instant: Date | string): string {
  return lightFormat(new Date(instant), 'dd.MM.yyyy, HH:mm');
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** Returns `end - start` in calendar days; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
