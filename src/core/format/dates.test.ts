import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  formatDateTime,
  toCalendarDate,
} from './dates';

it('formats a calendar date with padded day and month', () => {
  expect(formatDate('2027-03-05')).toBe('05.03.2027');
});

it('formats an instant in local time', () => {
  expect(formatDateTime(new Date(2027, 0, 5, 9, 4))).toBe('05.01.2027, 09:04');
});

it('keeps the local date one minute before midnight', () => {
  expect(toCalendarDate(new Date(2027, 0, 5, 23, 59))).toBe('2027-01-05');
});

it.each([
  ['2027-03-27', '2027-03-29', 2],
  ['2027-01-11', '2027-01-11', 0],
  ['2027-01-01', '2026-12-31', -1],
])('counts the days from %s to %s', (start, end, expected) => {
  expect(countDaysBetween(start, end)).toBe(expected);
});

it('adds days across the end of a month', () => {
  expect(addCalendarDays('2027-02-27', 2)).toBe('2027-03-01');
});
