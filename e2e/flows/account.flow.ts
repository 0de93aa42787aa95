import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';

import { createApiClient } from '../../src/core/api/apiClient';
import { systemClock } from '../../src/core/device/systemClock';
import { formatDate } from '../../src/core/format/dates';
import {
  addCards,
  type Login,
  renewSelectedLoans,
  submitLogin,
  toggleLoan,
} from '../harness/accountActions';
import { getByName, openTab, openTitle, press, searchFor, waitForText } from '../harness/actions';
import { setUpFlows } from '../harness/setUpFlows';

const { openApp, getStack } = setUpFlows();

const ANNA: Login = { cardNumber: 'A0048213', password: 'lindenau' };
const JONAS: Login = { cardNumber: 'K0048214', password: 'lindenau' };
const MIA: Login = { cardNumber: 'K0048215', password: 'lindenau' };
const NELE: Login = { cardNumber: 'A0060001', password: 'lindenau' };

/** Reads the member's account from the server, independently of the app under test. */
async function fetchAccount(login: Login) {
  const api = createApiClient({
    config: { apiUrl: getStack().apiUrl, requestTimeoutMs: 15_000 },
    clock: systemClock,
  });
  const { sessionToken } = await api.createSession(login);
  const [{ loans }, { reservations }] = await Promise.all([
    api.listLoans(sessionToken, []),
    api.listReservations(sessionToken),
  ]);
  return { loans, reservations };
}

/** Does what the staff would do at the desk. `dev/README.md` lists the actions. */
async function controlKoha(action: string, fields: Record<string, string>): Promise<void> {
  const response = await fetch(`${getStack().kohaUrl}/_control/${action}`, {
    method: 'POST',
    body: JSON.stringify(fields),
  });
  assert.ok(response.ok, await response.text());
}

async function assertRenewed(
  page: Page,
  login: Login,
  title: string,
  expectedRenewalCount: number,
) {
  const loan = (await fetchAccount(login)).loans.find((candidate) => candidate.title === title);
  assert.equal(loan?.renewalsUsed, expectedRenewalCount);
  await getByName(
    page,
    'button',
    new RegExp(`^${title},.*Verlängert bis ${formatDate(loan.dueDate)}`),
  ).waitFor();
}

test('a visitor searches, signs in and renews a loan', async (context) => {
  const page = await openApp(context);
  await searchFor(page, 'Weinberg');
  await getByName(page, 'button', /^Tod im Weinberg/)
    .first()
    .waitFor();
  await addCards(page, ANNA);

  await toggleLoan(page, 'Tod im Weinberg');
  await renewSelectedLoans(page);

  await waitForText(page, '1 Medium verlängert');
  await assertRenewed(page, ANNA, 'Tod im Weinberg', 1);
});

test('a visitor signs in to reserve, sees the fee and finds the reservation in the account', async (context) => {
  const page = await openApp(context);
  await openTitle(page, 'Nebel über dem Watt');
  await press(page, 'Vorbestellen');
  await submitLogin(page, NELE);
  await waitForText(page, /^Gebühr: 1,00\s€$/);

  await press(page, 'Stadtteilbibliothek Nord', 'radio');
  await press(page, 'Gebührenpflichtig bestätigen');

  await waitForText(page, 'Abholort: Stadtteilbibliothek Nord');
  await press(page, 'Zurück');
  await openTab(page, 'Konto');
  await press(page, 'Vorbestellt 1', 'tab');
  await getByName(page, 'button', /^Nebel über dem Watt, Vorbestellt/).waitFor();
  const { reservations } = await fetchAccount(NELE);
  assert.deepEqual(
    reservations.map(({ title, pickupBranch, fee }) => ({ title, pickupBranch, fee })),
    [{ title: 'Nebel über dem Watt', pickupBranch: 'NORD', fee: '1.00' }],
  );
});

test('a member cancels a reservation', async (context) => {
  const page = await openApp(context);
  await addCards(page, ANNA);
  await press(page, 'Vorbestellt 4', 'tab');

  await press(page, 'Eisvogel stornieren');
  await press(page, 'Stornieren');

  await getByName(page, 'tab', 'Vorbestellt 3').waitFor();
  const { reservations } = await fetchAccount(ANNA);
  assert.ok(reservations.every(({ title }) => title !== 'Eisvogel'));
});

test('a member resumes a reservation and pauses it again', async (context) => {
  const page = await openApp(context);
  await addCards(page, ANNA);
  await press(page, /^Vorbestellt/, 'tab');
  await press(page, 'Thron aus Glut fortsetzen');

  await press(page, 'Thron aus Glut pausieren');
  await press(page, /^4 Wochen/, 'radio');
  const expectedDate = await getByName(page, 'textbox', 'Pausieren bis').inputValue();
  await press(page, 'Pausieren');

  await waitForText(page, 'Vorbestellung pausiert');
  const reservation = (await fetchAccount(ANNA)).reservations.find(
    ({ title }) => title === 'Thron aus Glut',
  );
  assert.equal(formatDate(reservation?.pausedUntil ?? ''), expectedDate);
});

test('a chip switches the loans, reservations and fees to its card', async (context) => {
  const page = await openApp(context);
  await addCards(page, JONAS, ANNA);
  await getByName(page, 'tab', 'Ausleihen 5').waitFor();

  await press(page, /^Jonas Berger/);

  await getByName(page, 'button', /^Dinosaurier,/).waitFor();
  assert.equal(await getByName(page, 'checkbox', /zum Verlängern/).count(), 4);
  await getByName(page, 'tab', 'Vorbestellt 1').waitFor();
  await press(page, 'Gebühren', 'tab');
  await waitForText(page, 'Keine offenen Gebühren');
});

test('one confirmation renews loans of two cards', async (context) => {
  const page = await openApp(context);
  await addCards(page, ANNA, JONAS);
  await press(page, 'Alle Ausweise');

  await toggleLoan(page, 'Die stille Zeugin');
  await toggleLoan(page, 'Gleis an Gleis');
  await renewSelectedLoans(page);

  await waitForText(page, '2 Medien verlängert');
  await assertRenewed(page, ANNA, 'Die stille Zeugin', 2);
  await assertRenewed(page, JONAS, 'Gleis an Gleis', 1);
});

test('the account is shown as empty once the last loans are returned at the desk', async (context) => {
  const page = await openApp(context);
  await addCards(page, MIA);
  await getByName(page, 'tab', 'Ausleihen 2').waitFor();
  await controlKoha('check-in', { cardNumber: MIA.cardNumber });

  await page.reload();
  await openTab(page, 'Konto');

  await waitForText(page, 'Keine Ausleihen');
  assert.equal(await page.getByText('nicht vollständig geladen').count(), 0);
});

test('a collected reservation becomes a loan', async (context) => {
  const page = await openApp(context);
  const reservation = { cardNumber: MIA.cardNumber, titleId: '5' };
  await controlKoha('reserve', reservation);
  await controlKoha('ready-for-pickup', reservation);
  await addCards(page, MIA);
  await waitForText(page, '1 abholbereit');

  await controlKoha('check-out', reservation);
  await page.reload();
  await openTab(page, 'Konto');

  await getByName(page, 'button', /^Kalte Spur,/).waitFor();
  await getByName(page, 'tab', 'Vorbestellt').waitFor();
});
