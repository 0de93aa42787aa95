import { buildLoan } from '../../../../dev/fake-api/builders';
import { buildAccount } from '../../../../test/accountBuilders';
import { getSelectionKey, summarizeOutcomes, type RenewalOutcome } from './renewal';

const renewed = (dueDate: string): RenewalOutcome => ({ status: 'renewed', dueDate });
const refused: RenewalOutcome = { status: 'refused', reason: 'Vorbestellt' };
const unconfirmed: RenewalOutcome = {
  status: 'unconfirmed',
  reason: 'Keine Antwort',
  renewalsUsed: 0,
};

test.each([
  [
    '2 Medien verlängert',
    'Früheste neue Frist: 01.04.2027',
    [renewed('2027-04-09'), renewed('2027-04-01')],
  ],
  ['1 von 2 verlängert', 'Neue Frist: 01.04.2027', [refused, renewed('2027-04-01')]],
  ['Nicht verlängert', 'Den Grund sehen Sie in der Liste.', [refused]],
  ['Verlängerung nicht bestätigt', 'Den Grund sehen Sie in der Liste.', [refused, unconfirmed]],
])('summarizes outcomes as "%s"', (title, message, outcomes) => {
  expect(summarizeOutcomes(outcomes)).toMatchObject({ title, message });
});

test('gives a loan a new selection key once it has been renewed', () => {
  const account = buildAccount();
  const item = buildLoan({ id: '1', dueDate: '2027-03-10', renewalsUsed: 0 });

  expect(getSelectionKey({ account, item: { ...item, renewalsUsed: 1 } })).not.toBe(
    getSelectionKey({ account, item }),
  );
});
