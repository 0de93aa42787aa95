import { screen, waitFor } from '@testing-library/react-native';

import { buildLoan, buildPastLoan } from '../../../dev/fake-api/builders';
import { openAccount, pressTwice, renewLoan, pullToRefresh } from '../../../test/accountActions';
import {
  advanceClock,
  enterText,
  leaveAndReturn,
  openTab,
  press,
  renderApp,
  setOnline,
} from '../../../test/renderApp';
import { storeCards } from '../../../test/storeCards';
import { createTestEnvironment } from '../../../test/testEnvironment';
import { setTimeZone } from '../../../test/timeZone';

const HOUR_MS = 60 * 60 * 1000;

describe('loans', () => {
  test('gives each checkbox a label with the title, the due date and the state', async () => {
    await openAccount(await createTestEnvironment(), 'anna');

    expect(
      screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel),
    ).toEqual([
      'Der Garten der Stille zum Verlängern auswählen, fällig am 04.03.2027, In 3 Tagen',
      'Brot backen mit Sauerteig zum Verlängern auswählen, fällig am 07.03.2027, In 6 Tagen',
      'Sommer am Fluss zum Verlängern auswählen, fällig am 21.03.2027, In 20 Tagen, Von anderen vorbestellt',
    ]);
  });

  test('marks a loan as overdue at midnight', async () => {
    const environment = await createTestEnvironment();
    environment.api.state.members.anna.loans = [buildLoan({ id: '1', dueDate: '2027-03-01' })];
    await openAccount(environment, 'anna');
    expect(screen.getByText('Heute fällig')).toBeOnTheScreen();

    await advanceClock(environment, 14 * HOUR_MS);

    expect(screen.getByText('1 Tag überfällig')).toBeOnTheScreen();
  });

  test('shows "Keine Ausleihen" after the last loan is returned', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'jonas');
    environment.api.state.members.jonas.loans = [];

    await renderApp(environment);
    await openTab('Konto');

    expect(await screen.findByText('Keine Ausleihen')).toBeOnTheScreen();
  });

  test('does not show an account as empty whose loans were never loaded', async () => {
    const environment = await createTestEnvironment();
    environment.api.fail('listLoans');

    await openAccount(environment, 'anna');

    expect(await screen.findByText('Ausleihen nicht geladen')).toBeOnTheScreen();
    expect(screen.queryByText(/Keine Ausleihen|Nichts fällig/)).toBeNull();
  });
});

describe('renewal', () => {
  test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    "shows the library's dates in %s",
    async (timeZone) => {
      setTimeZone(timeZone);
      const environment = await createTestEnvironment();
      environment.api.state.members.anna.loans = [
        buildLoan({ id: '1', dueDate: '2027-02-10' }),
        buildLoan({ id: '2', dueDate: '2027-03-10' }),
      ];
      await openAccount(environment, 'anna');
      expect(screen.getByText(/^bis 10\.03\.2027/)).toBeOnTheScreen();

      await renewLoan('Titel 1');

      expect(await screen.findByText('Verlängert bis 10.03.2027')).toBeOnTheScreen();
    },
  );

  test('sends one request for a double tap on confirm', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await press('Alle fälligen auswählen');
    await press('Verlängern (2)');

    await pressTwice('Jetzt verlängern');

    await screen.findByText('2 Medien verlängert');
    expect(environment.api.getRequests('renewLoans')).toHaveLength(1);
  });

  test('names the renewal fee before the member confirms', async () => {
    const environment = await createTestEnvironment();
    environment.api.state.members.anna.loans.forEach((loan) => (loan.renewalFee = '0.60'));
    await openAccount(environment, 'anna');

    await press('Alle fälligen auswählen');
    await press('Verlängern (2)');

    expect(await screen.findByText('Gebühr: 1,20 €')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gebührenpflichtig verlängern' })).toBeEnabled();
  });

  test('shows a renewal whose reply was lost as renewed', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await screen.findByText('1 Medium bald fällig');
    environment.api.hold('renewLoans');
    await renewLoan('Der Garten der Stille');
    await environment.api.waitForRequests('renewLoans');

    await advanceClock(environment, 15_000);

    expect(await screen.findByText('Verlängert bis 01.04.2027')).toBeOnTheScreen();
  });

  test('disables confirm if the connection is lost while the dialog is open', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await press('Alle fälligen auswählen');
    await press('Verlängern (2)');

    await setOnline(environment, false);

    expect(screen.getByRole('button', { name: 'Jetzt verlängern' })).toBeDisabled();
  });

  test('does not show an earlier result on the next visit', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await renewLoan('Der Garten der Stille');
    await screen.findByText('Verlängert bis 01.04.2027');

    await leaveAndReturn(environment, HOUR_MS);

    expect(screen.queryByText(/^Verlängert bis/)).toBeNull();
  });

  test('drops the refusal "Anmeldung nötig" once the new password is entered', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    environment.api.state.sessions.clear();
    environment.api.state.members.anna.password = 'changed';
    await renewLoan('Der Garten der Stille');
    await screen.findByText(/^Anmeldung nötig: /);

    await press('Passwort eingeben');
    await enterText('Passwort', 'changed');
    await press('Anmelden');

    await screen.findByText('1 Medium bald fällig');
    expect(screen.queryByText(/Anmeldung nötig/)).toBeNull();
  });

  test('hides the toast of an earlier renewal when the dialog opens', async () => {
    await openAccount(await createTestEnvironment(), 'anna');
    await renewLoan('Der Garten der Stille');
    await screen.findByText('1 Medium verlängert');

    await press('Alle fälligen auswählen');
    await press('Verlängern (1)');

    expect(screen.queryByText('1 Medium verlängert')).toBeNull();
  });
});

describe('notices', () => {
  test('shows the fees although the reservations fail', async () => {
    const environment = await createTestEnvironment();
    environment.api.fail('listReservations');
    await openAccount(environment, 'anna');
    await press(/^Vorbestellt/, 'tab');
    await screen.findByText('Vorbestellungen nicht geladen');

    await press('Gebühren', 'tab');

    expect(await screen.findByText('Säumnisgebühr')).toBeOnTheScreen();
    expect(screen.queryByText('Konto konnte nicht aktualisiert werden')).toBeNull();
  });

  test('removes the warning about an incomplete account after a successful retry', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'anna');
    environment.api.state.switches.emptyWithError = true;
    await renderApp(environment);
    await openTab('Konto');
    await screen.findByText('Konto konnte nicht vollständig geladen werden');
    environment.api.state.switches.emptyWithError = false;

    await press('Erneut versuchen');

    expect(await screen.findByText('1 Medium bald fällig')).toBeOnTheScreen();
    expect(screen.queryByText(/nicht vollständig geladen/)).toBeNull();
  });

  test('shows a new loan after a pull to refresh', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'mia');
    await advanceClock(environment, HOUR_MS);
    await renderApp(environment);
    await openTab('Konto');
    await screen.findByText('Stand: 01.03.2027, 11:00');
    environment.api.state.members.mia.loans = [buildLoan({ id: '1', dueDate: '2027-03-20' })];

    await pullToRefresh();

    expect(await screen.findByText('Titel 1')).toBeOnTheScreen();
  });

  test('warns 30 days before the card expires', async () => {
    const environment = await createTestEnvironment();
    environment.api.state.members.anna.expiryDate = '2027-03-31';

    await openAccount(environment, 'anna');

    expect(screen.getByText('Ausweis läuft bald ab')).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('loads page by page and stores nothing', async () => {
    const environment = await createTestEnvironment();
    const { api, device } = environment;
    const pastLoan = buildPastLoan({ id: '1', title: 'Früher gelesen', returnDate: '2027-01-10' });
    const endFirstPage = api.respondWith('listLoanHistory', {
      loans: [pastLoan],
      hasMore: true,
      historyKept: true,
    });
    await openAccount(environment, 'mia');
    await press('Frühere Ausleihen');
    await screen.findByText('Früher gelesen');
    endFirstPage();
    api.respondWith('listLoanHistory', {
      loans: [pastLoan, { ...pastLoan, id: '2' }],
      hasMore: false,
      historyKept: true,
    });

    await press('Mehr laden');

    await waitFor(() => expect(screen.getAllByText('Früher gelesen')).toHaveLength(2));
    expect(api.getRequests('listLoanHistory').map(({ query }) => query.page)).toEqual(['1', '2']);
    expect([...device.storage.items.values()].join()).not.toContain('Früher gelesen');
  });

  test('explains a privacy setting that keeps none', async () => {
    const environment = await createTestEnvironment();
    environment.api.state.members.mia.loanHistory = null;
    await openAccount(environment, 'mia');

    await press('Frühere Ausleihen');

    expect(await screen.findByText('Kein Verlauf gespeichert')).toBeOnTheScreen();
  });
});

test('hides the history and the pause where the library supports neither', async () => {
  const environment = await createTestEnvironment();
  environment.api.state.library.capabilities = {
    openingHours: true,
    loanHistory: false,
    reservationPause: false,
  };
  await openAccount(environment, 'anna');
  await press('Gebühren', 'tab');
  await screen.findByText('So bezahlen Sie');

  await press(/^Ausleihen/, 'tab');
  expect(screen.queryByText('Frühere Ausleihen')).toBeNull();
  await press(/^Vorbestellt/, 'tab');
  expect(screen.queryByText('Pausieren')).toBeNull();
});
