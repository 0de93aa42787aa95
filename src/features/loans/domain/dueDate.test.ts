import { describeDueDate, getDueClass } from './dueDate';

// Daylight saving time starts on 2027-03-28, so the span to 2027-03-31 is an hour short.
test.each([
  ['2027-03-25', 'overdue', '2 Tage überfällig'],
  ['2027-03-26', 'overdue', '1 Tag überfällig'],
  ['2027-03-27', 'due_soon', 'Heute fällig'],
  ['2027-03-28', 'due_soon', 'Morgen fällig'],
  ['2027-03-30', 'due_soon', 'In 3 Tagen'],
  ['2027-03-31', 'not_due', 'In 4 Tagen'],
])('on 2027-03-27 a loan due %s is %s and reads "%s"', (dueDate, dueClass, text) => {
  expect(getDueClass(dueDate, '2027-03-27')).toBe(dueClass);
  expect(describeDueDate(dueDate, '2027-03-27')).toBe(text);
});
