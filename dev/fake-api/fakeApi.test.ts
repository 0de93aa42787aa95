import { readFileSync } from 'node:fs';

import * as schemas from '../../src/core/api/generated/zod.gen';
import { matchRoute, ROUTES } from './routes';
import { startFakeApi } from './startFakeApi';

let api;
let token;

async function sendRequest(route, body?) {
  const [method, path] = route.split(' ');
  const response = await fetch(api.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
}

const CREDENTIALS = { cardNumber: '10000001', password: 'lesen123' };

beforeEach(async () => {
  api = await startFakeApi();
  token = (await sendRequest('POST /auth/login', CREDENTIALS)).body.sessionToken;
});

afterEach(() => api.close());

test('implements every operation of openapi.yaml', () => {
  const document = readFileSync('server/openapi.yaml', 'utf8');
  const expected = [...document.matchAll(/operationId: (\w+)/g)].map((match) => match[1]);

  expect(Object.keys(ROUTES).sort()).toEqual(expected.sort());
});

test.each([
  ['GET /healthz', null],
  ['GET /readyz', null],
  ['GET /library', null],
  ['GET /catalog/search?q=Krimi', null],
  ['GET /catalog/suggestions?q=Tod', null],
  ['GET /catalog/new-titles', null],
  ['GET /catalog/availability?titleIds=1,2,5,unknown', null],
  ['GET /catalog/titles/1', null],
  ['GET /catalog/titles/1/fee', null],
  ['POST /auth/login', CREDENTIALS],
  ['GET /account/profile', null],
  ['GET /account/loans?knownLoanIds=101,99', null],
  ['GET /account/loan-history', null],
  ['POST /account/renew', { loanIds: ['101', '103', '99'] }],
  ['GET /account/fees', null],
  ['GET /account/pickup-branches?titleId=1', null],
  ['GET /account/reservations', null],
  ['POST /account/reservations', { titleId: '1', branch: 'ZB', expectedFee: '1.00' }],
  ['PUT /account/reservations/201/pause', { until: '2027-04-01' }],
  ['DELETE /account/reservations/201/pause', null],
])('the reply to %s passes its generated schema', async (route, body) => {
  const [method, path] = route.split(/[ ?]/);
  const { operationId } = matchRoute(method, path);
  const schema = schemas[`z${operationId[0].toUpperCase()}${operationId.slice(1)}Response`];

  const reply = await sendRequest(route, body ?? undefined);

  expect(schema.parse(reply.body)).toEqual(reply.body);
});

test.each(['POST /auth/logout', 'DELETE /account/reservations/201'])(
  '%s answers 204',
  async (route) => {
    expect(await sendRequest(route)).toEqual({ status: 204, body: null });
  },
);

test('the fee failure switch answers with the error JSON', async () => {
  api.state.switches.feeFailure = true;

  const reply = await sendRequest('GET /catalog/titles/1/fee');

  expect(schemas.zError.parse(reply.body).code).toBe('fee_unknown');
});

test('a held reply describes the state at the arrival of its request', async () => {
  const releaseReplies = api.hold('listLoans');
  const pendingReply = sendRequest('GET /account/loans');
  await api.waitForRequests('listLoans');
  api.state.members.anna.loans = [];

  releaseReplies();

  expect((await pendingReply).body.loans).toHaveLength(3);
});
