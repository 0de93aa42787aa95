import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Branch, ClosingPeriod, OpeningPeriod } from '../../../core/api/generated/types.gen';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  formatDate,
} from '../../../core/format/dates';

/** A wall-clock time in the library's time zone. `time` is `HH:mm`. */
export interface LocalDateTime {
  date: CalendarDate;
  time: string;
}

type Schedule = Pick<Branch, 'openingHours' | 'closingDays'>;

const WEEKDAY_NAMES = [
  'Montag',
  'Dienstag',
  'Mittwoch',
  'Donnerstag',
  'Freitag',
  'Samstag',
  'Sonntag',
];
const MAX_LOOKAHEAD_DAYS = 366;

export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const parts = new Intl.DateTimeFormat('de-DE', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function getWeekday(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

function listWeekdayPeriods({ openingHours }: Schedule, weekday: number): OpeningPeriod[] {
  return openingHours
    .filter((period) => period.weekday === weekday)
    .sort((first, second) => first.opens.localeCompare(second.opens));
}

/** Returns the period that is under way at `now`, or else the next one. */
function findUpcomingPeriod(schedule: Schedule, now: LocalDateTime) {
  for (let dayOffset = 0; dayOffset <= MAX_LOOKAHEAD_DAYS; dayOffset++) {
    const date = addCalendarDays(now.date, dayOffset);
    const isClosingDay = schedule.closingDays.some(
      ({ firstDate, lastDate }) => firstDate <= date && date <= lastDate,
    );
    const period = listWeekdayPeriods(schedule, getWeekday(date)).find(
      ({ closes }) => dayOffset > 0 || now.time < closes,
    );
    if (period && !isClosingDay) {
      return { date, ...period };
    }
  }
  return null;
}

function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'heute' : 'morgen';
  }
  return `am ${dayCount < 7 ? WEEKDAY_NAMES[getWeekday(date) - 1] : formatDate(date)}`;
}

export function getOpeningStatus(
  schedule: Schedule,
  now: LocalDateTime,
): { isOpen: boolean; text: string } {
  const period = findUpcomingPeriod(schedule, now);
  if (period === null) {
    return { isOpen: false, text: 'Bis auf Weiteres geschlossen' };
  }
  if (period.date === now.date && period.opens <= now.time) {
    return { isOpen: true, text: `Geöffnet bis ${period.closes} Uhr` };
  }
  return {
    isOpen: false,
    text: `Öffnet ${formatRelativeDay(period.date, now.date)} um ${period.opens} Uhr`,
  };
}

/** Lists the regular hours from Monday to Sunday. */
export function listWeeklyHours(schedule: Schedule, today: CalendarDate) {
  return WEEKDAY_NAMES.map((name, index) => ({
    name,
    isToday: getWeekday(today) === index + 1,
    periods: listWeekdayPeriods(schedule, index + 1).map(
      ({ opens, closes }) => `${opens}–${closes}`,
    ),
  }));
}

export function listUpcomingClosures(
  { closingDays }: Schedule,
  today: CalendarDate,
): ClosingPeriod[] {
  return closingDays
    .filter(({ lastDate }) => lastDate >= today)
    .sort((first, second) => first.firstDate.localeCompare(second.firstDate));
}

export function formatClosureDates({ firstDate, lastDate }: ClosingPeriod): string {
  return firstDate === lastDate
    ? formatDate(firstDate)
    : `${formatDate(firstDate)} bis ${formatDate(lastDate)}`;
}
