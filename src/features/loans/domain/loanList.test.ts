import { buildLoan, RESERVED_BY_OTHERS } from '../../../../dev/fake-api/builders';
import { buildOverview, buildSection } from '../../../../test/accountBuilders';
import type { Loan } from '../../../core/api/generated/types.gen';
import { listLoans, listRenewableDueLoans } from './loanList';

const buildCard = (...loans: Loan[]) => buildOverview({ loans: buildSection(loans) });

test('sorts the loans of several cards by due date', () => {
  const cards = [
    buildCard(
      buildLoan({ id: 'last', dueDate: '2027-04-01' }),
      buildLoan({ id: 'first', dueDate: '2027-03-02' }),
    ),
    buildCard(buildLoan({ id: 'second', dueDate: '2027-03-10' })),
  ];

  expect(listLoans(cards).map(({ item }) => item.id)).toEqual(['first', 'second', 'last']);
});

test('selects the renewable loans that are overdue or due within seven days', () => {
  const card = buildCard(
    buildLoan({ id: 'overdue', dueDate: '2027-02-20' }),
    buildLoan({ id: 'reserved', dueDate: '2027-03-02', ...RESERVED_BY_OTHERS }),
    buildLoan({ id: 'day 7', dueDate: '2027-03-08' }),
    buildLoan({ id: 'day 8', dueDate: '2027-03-09' }),
  );

  const actual = listRenewableDueLoans(listLoans([card]), '2027-03-01');

  expect(actual.map(({ item }) => item.id)).toEqual(['overdue', 'day 7']);
});
