import { screen, waitFor } from '@testing-library/react-native';

import { buildLoan } from '../dev/fake-api/builders';
import { openAccount, pullToRefresh, signIn, toggleLoan } from './accountActions';
import { openTitle, searchFor, selectOption } from './catalogActions';
import { openTab, press, renderApp, restartApp, setOnline } from './renderApp';
import { storeCards } from './storeCards';
import { createTestEnvironment } from './testEnvironment';

const ANNA_LOAN_TITLES = ['Der Garten der Stille', 'Brot backen mit Sauerteig', 'Sommer am Fluss'];

let environment;
let api;
let anna;

beforeEach(async () => {
  environment = await createTestEnvironment('2027-03-01T09:00:00Z');
  api = environment.api;
  anna = api.state.members.anna;
});

const getLabel = (element) => element.props.accessibilityLabel ?? element.props['aria-label'];

async function findLoanTitles() {
  const checkboxes = await screen.findAllByRole('checkbox');
  return checkboxes.map((checkbox) => getLabel(checkbox).split(' zum Verlängern')[0]);
}

test('1. Signed-out search', async () => {
  await renderApp(environment);
  await searchFor('Krimi');
  await screen.findByRole('button', { name: /^Kalte Spuren.*, Hörbuch,/ });

  await selectOption(/^Format/, /^E-Book/);

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /, 2025, / }).map(getLabel)).toEqual([
      expect.stringMatching(/^Nebel über der Förde.*, E-Book,/),
      expect.stringMatching(/^Die letzte Fähre.*, E-Book,/),
    ]),
  );
  expect(screen.queryByLabelText('Ausweisnummer')).toBeNull();
});

test('2. Local wishlist', async () => {
  await renderApp(environment);
  await openTitle('Tod im Weinberg');

  await press('Tod im Weinberg merken');
  await screen.findByRole('button', { name: /von der Merkliste entfernen$/ });
  await restartApp(environment);
  await openTab('Merkliste');

  expect(await screen.findByRole('heading', { name: 'Bücher' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Tod im Weinberg,/ })).toBeOnTheScreen();
});

test('3. Valid sign-in', async () => {
  const unsortedLoans = anna.loans.toReversed();
  api.respondWith('listLoans', { loans: unsortedLoans, error: false, returnedLoanIds: [] });
  await openAccount(environment);

  await press('Ausweis hinzufügen');
  await signIn(anna.cardNumber, anna.password);
  expect(await findLoanTitles()).toEqual(ANNA_LOAN_TITLES);

  api.clearRequests();
  await restartApp(environment);
  await openTab('Konto');
  await api.waitForRequests('listLoans');
  expect(await findLoanTitles()).toEqual(ANNA_LOAN_TITLES);
  expect(api.getRequests('listLoans')).toMatchObject([{ cardNumber: anna.cardNumber }]);
  expect(api.getRequests('createSession')).toEqual([]);
});

test('4. Invalid card number', async () => {
  await openAccount(environment);

  await press('Ausweis hinzufügen');
  await signIn('12', anna.password);

  expect(await screen.findByText(/4 bis 20/)).toBeOnTheScreen();
  expect(api.getRequests('createSession')).toEqual([]);
});

test('5. Tap does not renew', async () => {
  await openAccount(environment, 'anna');

  await press(/^Der Garten der Stille, Buch/);

  expect(await screen.findByText('Ausgeliehen am')).toBeOnTheScreen();
  expect(api.getRequests('renewLoans')).toEqual([]);
  expect(anna.loans[0].dueDate).toBe('2027-03-04');
});

test('6. Renew selected loans', async () => {
  anna.renewalRefusals[anna.loans[1].id] = 'Soeben von anderen vorbestellt';
  await openAccount(environment, 'anna');

  await toggleLoan('Der Garten der Stille');
  await toggleLoan('Brot backen mit Sauerteig');
  await press('Verlängern (2)');
  await press('Jetzt verlängern');

  expect(
    await screen.findByRole('button', { name: /^Der Garten.*Verlängert bis 01\.04\.2027/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Brot backen.*Soeben von anderen vorbestellt/ }),
  ).toBeOnTheScreen();
});

test('7. Reservation fee', async () => {
  await storeCards(environment, 'anna');
  await renderApp(environment);
  await openTitle('Tod im Weinberg');

  await press('Vorbestellen');
  expect(await screen.findByText('Gebühr: 1,00 €')).toBeOnTheScreen();

  await waitFor(() => expect(screen.getByRole('button', { name: /bestätigen$/ })).toBeEnabled());
  await press(/bestätigen$/);
  await screen.findByText('Vorbestellt');
  await press('Zurück');
  await openTab('Konto');
  await press(/^Vorbestellt/, 'tab');
  expect(
    await screen.findByRole('button', { name: 'Tod im Weinberg stornieren' }),
  ).toBeOnTheScreen();
  expect(anna.reservations.at(-1)).toMatchObject({ titleId: '1', status: 'waiting', fee: '1.00' });
});

test('8. Unknown fee', async () => {
  api.state.switches.feeFailure = true;
  await storeCards(environment, 'anna');
  await renderApp(environment);
  await openTitle('Tod im Weinberg');

  await press('Vorbestellen');
  await screen.findByRole('radio', { name: 'Zentralbibliothek', checked: true });

  expect(await screen.findByText('Gebühr nicht abrufbar')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bestätigen' })).toBeDisabled();
});

test('9. Account switch', async () => {
  await openAccount(environment, 'anna', 'jonas');
  await press(/^Anna Weber/);
  expect(await findLoanTitles()).toEqual(ANNA_LOAN_TITLES);

  await press(/^Jonas Weber/);

  expect(await findLoanTitles()).toEqual(['Inselbaumeister']);
  await press(/^Vorbestellt/, 'tab');
  expect(screen.getAllByRole('button', { name: /stornieren$/ }).map(getLabel)).toEqual([
    'Pia und der Drache stornieren',
  ]);
  await press('Gebühren', 'tab');
  expect(screen.getByText('Ersatzausweis')).toBeOnTheScreen();
  expect(screen.queryByText('Säumnisgebühr')).toBeNull();
});

test('10. Offline account', async () => {
  await storeCards(environment, 'anna');
  environment.device.clock.advanceTo('2027-03-02T15:00:00Z');
  await setOnline(environment, false);

  await renderApp(environment);
  await openTab('Konto');
  await toggleLoan('Der Garten der Stille');

  expect(await findLoanTitles()).toEqual(ANNA_LOAN_TITLES);
  expect(screen.getByText('Stand: 01.03.2027, 10:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Verlängern (1)' })).toBeDisabled();
});

test('11. Suspicious empty result', async () => {
  anna.loans.push(buildLoan({ id: '104', title: 'Momo', dueDate: '2027-03-30' }));
  await storeCards(environment, 'anna');
  const { accounts } = await renderApp(environment);
  // Joins the sync of the launch, which would otherwise absorb the refresh.
  await accounts.sync.syncAll();
  await openTab('Konto');
  api.state.switches.emptyWithError = true;

  await pullToRefresh();

  expect(
    await screen.findByText('Konto konnte nicht vollständig geladen werden'),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Erneut versuchen' })).toBeEnabled();
  expect(await findLoanTitles()).toEqual([...ANNA_LOAN_TITLES, 'Momo']);
});

test('12. Open e-lending portal', async () => {
  await renderApp(environment);
  await screen.findByText(api.state.library.name);
  await openTab('E-Medien');

  await press('Portal öffnen');

  expect(environment.device.browser.openedUrls).toEqual([api.state.library.portalUrl]);
});
