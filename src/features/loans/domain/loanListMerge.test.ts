import { buildLoan } from '../../../../dev/fake-api/builders';
import { mergeLoanList } from './loanListMerge';

const buildLoans = (ids: string[]) => ids.map((id) => buildLoan({ id, dueDate: '2027-03-10' }));

test.each([
  {
    name: 'accepts an empty list without a cache',
    cached: [],
    listed: [],
    returned: [],
    error: false,
    expected: [],
    isComplete: true,
  },
  {
    name: 'accepts an empty list once every loan is returned',
    cached: ['1'],
    listed: [],
    returned: ['1'],
    error: false,
    expected: [],
    isComplete: true,
  },
  {
    name: 'replaces the cache with a list that has loans',
    cached: ['1'],
    listed: ['2'],
    returned: [],
    error: false,
    expected: ['2'],
    isComplete: true,
  },
  {
    name: 'keeps the unconfirmed loans after an empty list',
    cached: ['1', '2'],
    listed: [],
    returned: ['1'],
    error: false,
    expected: ['2'],
    isComplete: false,
  },
  {
    name: 'keeps the loans that a flagged list omits',
    cached: ['1', '2'],
    listed: ['2', '3'],
    returned: [],
    error: true,
    expected: ['2', '3', '1'],
    isComplete: false,
  },
  {
    name: 'distrusts a flagged empty list without a cache',
    cached: [],
    listed: [],
    returned: [],
    error: true,
    expected: [],
    isComplete: false,
  },
])('$name', ({ cached, listed, returned, error, expected, isComplete }) => {
  const reply = { loans: buildLoans(listed), returnedLoanIds: returned, error };

  expect(mergeLoanList(buildLoans(cached), reply)).toEqual({
    loans: buildLoans(expected),
    isComplete,
  });
});
