import {
  getOpeningStatus,
  listUpcomingClosures,
  listWeeklyHours,
  toLocalDateTime,
} from './openingHours';

const MONDAY = '2027-03-01';

const schedule = {
  openingHours: [
    { weekday: 1, opens: '14:00', closes: '18:00' },
    { weekday: 1, opens: '10:00', closes: '12:00' },
    { weekday: 2, opens: '09:00', closes: '13:00' },
  ],
  closingDays: [],
};

const closeBetween = (firstDate: string, lastDate: string) => ({
  ...schedule,
  closingDays: [{ firstDate, lastDate, reason: null }],
});

it.each([
  [MONDAY, '09:59', 'Öffnet heute um 10:00 Uhr'],
  [MONDAY, '10:00', 'Geöffnet bis 12:00 Uhr'],
  [MONDAY, '12:00', 'Öffnet heute um 14:00 Uhr'],
  [MONDAY, '18:00', 'Öffnet morgen um 09:00 Uhr'],
  ['2027-03-02', '13:00', 'Öffnet am Montag um 10:00 Uhr'],
])('on %s at %s reports "%s"', (date, time, expected) => {
  expect(getOpeningStatus(schedule, { date, time }).text).toBe(expected);
});

it('is closed during regular hours on a closing day', () => {
  const actual = getOpeningStatus(closeBetween(MONDAY, MONDAY), { date: MONDAY, time: '11:00' });

  expect(actual).toEqual({ isOpen: false, text: 'Öffnet morgen um 09:00 Uhr' });
});

it('names the date of an opening that is a week or more away', () => {
  const actual = getOpeningStatus(closeBetween(MONDAY, '2027-03-07'), {
    date: MONDAY,
    time: '11:00',
  });

  expect(actual.text).toBe('Öffnet am 08.03.2027 um 10:00 Uhr');
});

it('reports no opening during a closure of more than a year', () => {
  const actual = getOpeningStatus(closeBetween(MONDAY, '2029-01-01'), {
    date: MONDAY,
    time: '11:00',
  });

  expect(actual.text).toBe('Bis auf Weiteres geschlossen');
});

it("reads the time in the library's time zone", () => {
  expect(toLocalDateTime(new Date('2027-03-01T15:05:00Z'), 'Asia/Tokyo')).toEqual({
    date: '2027-03-02',
    time: '00:05',
  });
});

it("lists a day's periods in order", () => {
  expect(listWeeklyHours(schedule, MONDAY)[0]).toEqual({
    name: 'Montag',
    isToday: true,
    periods: ['10:00–12:00', '14:00–18:00'],
  });
});

it('omits a closure that has ended', () => {
  expect(listUpcomingClosures(closeBetween('2027-02-01', '2027-02-28'), MONDAY)).toEqual([]);
});
