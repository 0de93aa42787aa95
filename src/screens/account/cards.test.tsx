import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, ILS_UNAVAILABLE_REPLY } from '../../../dev/fake-api/replies';
import { openAccount, pressTwice, renewLoan, signIn } from '../../../test/accountActions';
import {
  advanceClock,
  enterText,
  leaveAndReturn,
  openTab,
  press,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import { storeCards } from '../../../test/storeCards';
import { createTestEnvironment } from '../../../test/testEnvironment';

async function toggleLock(): Promise<void> {
  await press('Ausweise verwalten');
  await press('Konto schützen', 'switch');
}

describe('sign-in', () => {
  test.each([
    ['Ausweisnummer oder Passwort ist falsch.', undefined],
    [
      'Ihr Ausweis ist gesperrt.',
      createErrorReply(403, 'card_blocked', 'Ihr Ausweis ist gesperrt.'),
    ],
    ['Zu viele Versuche.', createErrorReply(429, 'too_many_attempts', 'Zu viele Versuche.')],
    ['Das Bibliothekssystem ist zurzeit nicht erreichbar.', ILS_UNAVAILABLE_REPLY],
  ])('shows "%s" and keeps the input', async (message, reply) => {
    const environment = await createTestEnvironment();
    if (reply) {
      environment.api.fail('createSession', reply);
    }
    await openAccount(environment);
    await press('Ausweis hinzufügen');

    await signIn('10000001', 'wrong');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Passwort')).toHaveDisplayValue('wrong');
  });

  test('signs in once with a pasted number and a double tap, under the nickname', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment);
    await press('Ausweis hinzufügen');
    await enterText('Ausweisnummer', '10000003\u202C');
    await enterText('Passwort', environment.api.state.members.mia.password);
    await enterText('Name (optional)', 'Mia');

    await pressTwice('Anmelden');

    expect(await screen.findByRole('button', { name: 'Mia', selected: true })).toBeOnTheScreen();
    expect(environment.api.getRequests('createSession')).toHaveLength(1);
  });

  test('rejects a stored card without a request', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await press('Ausweis hinzufügen');

    await signIn('10000001', 'x');

    expect(await screen.findByText('Dieser Ausweis ist bereits gespeichert.')).toBeOnTheScreen();
    expect(environment.api.getRequests('createSession')).toEqual([]);
  });

  test('shows "Anmeldung nötig" above the cache until the new password is entered', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'anna');
    environment.api.state.sessions.clear();
    environment.api.state.members.anna.password = 'changed';
    await renderApp(environment);
    await openTab('Konto');
    await screen.findByText('Anmeldung nötig');
    expect(screen.getByText('Der Garten der Stille')).toBeOnTheScreen();

    await press('Passwort eingeben');
    await enterText('Passwort', 'changed');
    await press('Anmelden');

    expect(await screen.findByText('1 Medium bald fällig')).toBeOnTheScreen();
    expect(screen.queryByText('Anmeldung nötig')).toBeNull();
  });
});

describe('accounts manager', () => {
  test('renames a card', async () => {
    await openAccount(await createTestEnvironment(), 'anna');
    await press('Ausweise verwalten');

    await press('Anna Weber umbenennen');
    await enterText('Name', ' Mama ');
    await press('Speichern');

    expect(await screen.findByRole('button', { name: 'Mama umbenennen' })).toBeOnTheScreen();
  });

  test('asks for no password after a login that failed because of an outage', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'anna');
    environment.api.state.sessions.clear();
    environment.api.fail('createSession');
    await openAccount(environment);

    await press('Ausweise verwalten');

    expect(await screen.findByText('Zurzeit nicht abrufbar')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Passwort für/)).toBeNull();
  });

  test('shows the next card after the shown one is removed', async () => {
    await openAccount(await createTestEnvironment(), 'anna', 'jonas');
    await press('Ausweise verwalten');

    await press('Anna Weber entfernen');
    await press('Entfernen');
    await press('Zurück');

    expect(await screen.findByText('Inselbaumeister')).toBeOnTheScreen();
    expect(screen.queryByText('Anna Weber')).toBeNull();
  });
});

describe('lock', () => {
  async function openProtectedAccount() {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await toggleLock();
    await waitFor(() => expect(environment.device.screenPrivacy.isEnabled).toBe(true));
    await press('Zurück');
    return environment;
  }

  test('hides the data and the tab badge after a launch until the check succeeds', async () => {
    const environment = await openProtectedAccount();
    environment.device.authenticator.outcome = 'failure';
    await restartApp(environment);
    await openTab('Konto');
    await press('Entsperren');
    expect(screen.queryByText(/Anna|Garten/, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByRole('tab', { name: /^Konto/ })).toHaveAccessibleName('Konto');
    environment.device.authenticator.outcome = 'success';

    await press('Entsperren');

    expect(await screen.findByText('Der Garten der Stille')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /^Konto, 1 fällig/ })).toBeOnTheScreen();
  });

  test('hides an open barcode after a minute in the background', async () => {
    const environment = await openProtectedAccount();
    await press('Ausweis anzeigen');
    await screen.findByText('10000001');

    await leaveAndReturn(environment, 60_000);

    expect(screen.queryByText(/Anna|10000001/, { includeHiddenElements: true })).toBeNull();
    await waitFor(() => expect(environment.device.brightness.isMaximized).toBe(false));
  });

  test('removes the toast of a renewal when it engages', async () => {
    const environment = await openProtectedAccount();
    await renewLoan('Der Garten der Stille');
    await screen.findByText(/^Neue Frist/);

    await leaveAndReturn(environment, 60_000);

    expect(screen.queryByText(/Neue Frist/, { includeHiddenElements: true })).toBeNull();
  });

  test('shows no toast for a renewal that ends after it has engaged', async () => {
    const environment = await openProtectedAccount();
    environment.api.hold('renewLoans');
    await renewLoan('Der Garten der Stille');
    await environment.api.waitForRequests('renewLoans');

    // A clock that is set back engages the lock without a timeout of the request.
    await leaveAndReturn(environment, -1);
    await advanceClock(environment, 16_000);

    expect(environment.device.haptics.playedEffects).toContain('error');
    expect(screen.queryByText(/Verlängerung/, { includeHiddenElements: true })).toBeNull();
  });

  test('covers the app in the app switcher', async () => {
    const environment = await openProtectedAccount();

    await act(async () => environment.device.appState.setStatus('inactive'));

    expect(screen.getByText('Leselicht ist geschützt')).toBeOnTheScreen();
  });

  test('offers to remove all cards once the passcode is gone', async () => {
    const environment = await openProtectedAccount();
    environment.device.authenticator.isPasscodeSet = false;
    await leaveAndReturn(environment, 60_000);

    await press('Entsperren');
    await press('Alle Ausweise entfernen');
    await press('Entfernen');

    expect(await screen.findByText('Ihr Ausweis, immer dabei')).toBeOnTheScreen();
    await waitFor(() => expect(environment.device.secrets.items.size).toBe(0));
  });

  test('cannot be turned on without a passcode', async () => {
    const environment = await createTestEnvironment();
    environment.device.authenticator.isPasscodeSet = false;
    await openAccount(environment, 'anna');

    await toggleLock();

    expect(await screen.findByText('Kein Gerätecode eingerichtet')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Konto schützen' })).not.toBeChecked();
  });
});

describe('library card', () => {
  test('shows the barcode and the expiry date after an offline launch', async () => {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await screen.findByText('Frühere Ausleihen');
    await setOnline(environment, false);
    await restartApp(environment);
    await openTab('Konto');

    await press('Ausweis anzeigen');

    expect(await screen.findByRole('img', { name: /^Strichcode/ })).toBeOnTheScreen();
    expect(screen.getByText('Gültig bis 17.09.2027')).toBeOnTheScreen();
  });

  test('brightens the screen until the member leaves', async () => {
    const environment = await createTestEnvironment();
    const { brightness } = environment.device;
    await openAccount(environment, 'anna');
    await press('Ausweis anzeigen');
    await waitFor(() => expect(brightness.isMaximized).toBe(true));

    await press('Zurück');

    await waitFor(() => expect(brightness.isMaximized).toBe(false));
  });
});
