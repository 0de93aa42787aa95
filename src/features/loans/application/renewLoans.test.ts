import { buildLoan } from '../../../../dev/fake-api/builders';
import { createErrorReply } from '../../../../dev/fake-api/replies';
import { createEnvironmentWithCard, launchAccounts } from '../../../../test/launchAccounts';
import { renewLoans } from './renewLoans';

async function launchWithLoans(loanCount: number) {
  const environment = await createEnvironmentWithCard();
  environment.api.state.members.anna.loans = Array.from({ length: loanCount }, (_, index) =>
    buildLoan({ id: String(index), dueDate: '2027-03-10', renewalsUsed: 1, renewalFee: '0.50' }),
  );
  const { accounts, getAccount, getLoans } = await launchAccounts(environment);
  const loans = getLoans().map((item) => ({ account: getAccount(), item }));
  return { api: environment.api, accounts, loans, getLoans };
}

test('tells the server the renewal count and the fee that the member saw', async () => {
  const { api, accounts, loans } = await launchWithLoans(1);

  await renewLoans(accounts, loans);

  expect(api.getRequests('renewLoans')[0]?.body).toEqual({
    loanIds: ['0'],
    expectedLoans: [{ id: '0', renewalsUsed: 1, renewalFee: '0.50' }],
  });
});

test('renews 25 loans in three requests', async () => {
  const { api, accounts, loans, getLoans } = await launchWithLoans(25);

  await renewLoans(accounts, loans);

  expect(api.getRequests('renewLoans')).toHaveLength(3);
  expect(getLoans().filter((loan) => loan.dueDate === '2027-04-07')).toHaveLength(25);
});

test('keeps the results of the first batch when the second fails', async () => {
  const { api, accounts, loans } = await launchWithLoans(12);
  api.fail(
    ({ operationId }) => operationId === 'renewLoans' && api.getRequests('renewLoans').length > 0,
  );

  const outcomes = await renewLoans(accounts, loans);

  const statuses = Object.values(outcomes).map((outcome) => outcome.status);
  expect(statuses).toEqual([...Array(10).fill('renewed'), 'unconfirmed', 'unconfirmed']);
});

test('reports a declined request as refused, not as unconfirmed', async () => {
  const { api, accounts, loans } = await launchWithLoans(1);
  api.fail('renewLoans', createErrorReply(429, 'too_many_requests', 'Zu viele Anfragen.'));

  const outcomes = await renewLoans(accounts, loans);

  expect(Object.values(outcomes)).toEqual([{ status: 'refused', reason: 'Zu viele Anfragen.' }]);
});

test('reports a renewal as refused if the card cannot sign in', async () => {
  const { api, accounts, loans } = await launchWithLoans(1);
  api.state.sessions.clear();
  api.state.members.anna.password = 'changed';

  const outcomes = await renewLoans(accounts, loans);

  expect(Object.values(outcomes)).toEqual([
    { status: 'refused', reason: expect.stringMatching(/^Anmeldung nötig/) },
  ]);
});
