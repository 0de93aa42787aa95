import { buildLoan, buildReservation } from '../../../../dev/fake-api/builders';
import { buildOverview, buildSection } from '../../../../test/accountBuilders';
import {
  countAttentionItems,
  getSummaryHeadline,
  listSummaryFacts,
  summarizeAccounts,
} from './accountSummary';

const TODAY = '2027-03-01';

function buildCard(dueDates: string[], readyCount = 0, totalAmount = '0.00') {
  const readyReservation = buildReservation({ id: '1', status: 'ready_for_pickup' });
  return buildOverview({
    loans: buildSection(dueDates.map((dueDate) => buildLoan({ id: dueDate, dueDate }))),
    reservations: buildSection(Array.from({ length: readyCount }, () => readyReservation)),
    fees: buildSection({ fees: [], totalAmount }),
  });
}

test.each([
  ['1 Medium überfällig', buildCard(['2027-02-28', '2027-03-02'], 1)],
  ['2 Medien bald fällig', buildCard(['2027-03-01', '2027-03-04'], 1)],
  ['1 Medium abholbereit', buildCard(['2027-03-20'], 1)],
  ['Nächste Frist: 10.03.2027', buildCard(['2027-03-20', '2027-03-10'])],
  ['Nichts fällig', buildCard([])],
])('leads with the most urgent fact: %s', (expected, card) => {
  expect(getSummaryHeadline(summarizeAccounts([card], TODAY))).toBe(expected);
});

test('counts what is overdue, due soon or ready across cards', () => {
  const cards = [buildCard(['2027-02-28', '2027-03-20']), buildCard(['2027-03-04'], 1)];

  expect(countAttentionItems(summarizeAccounts(cards, TODAY))).toBe(3);
});

test.each([
  [TODAY, 1],
  ['2027-02-28', 0],
])('counts a reservation with the pickup deadline %s as %d ready', (pickupDeadline, expected) => {
  const reservation = buildReservation({ id: '1', status: 'ready_for_pickup', pickupDeadline });
  const card = buildOverview({ reservations: buildSection([reservation]) });

  expect(summarizeAccounts([card], TODAY).readyCount).toBe(expected);
});

test('adds the fees of cards without a rounding error', () => {
  const cards = [buildCard([], 0, '0.10'), buildCard([], 0, '0.20'), buildCard([], 0, '-0.30')];

  expect(listSummaryFacts(summarizeAccounts(cards, TODAY))).toEqual(['0 Ausleihen']);
});
