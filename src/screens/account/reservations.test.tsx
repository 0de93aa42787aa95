import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../../dev/fake-api/builders';
import { createErrorReply } from '../../../dev/fake-api/replies';
import { openAccount, pressTwice, signIn } from '../../../test/accountActions';
import { launchServices } from '../../../test/launchServices';
import { enterText, press, renderApp, restartApp, setOnline } from '../../../test/renderApp';
import { storeCards } from '../../../test/storeCards';
import { createTestEnvironment, type TestEnvironment } from '../../../test/testEnvironment';

const CONFIRM_LABEL = 'Gebührenpflichtig bestätigen';

async function pressReserve(): Promise<void> {
  await enterText('Suchbegriff', 'Weinberg');
  fireEvent(screen.getByLabelText('Suchbegriff'), 'submitEditing');
  await press(/^Tod im Weinberg/);
  await press('Vorbestellen');
}

async function openSheet(environment: TestEnvironment, ...memberKeys: string[]): Promise<void> {
  await storeCards(environment, ...memberKeys);
  await renderApp(environment);
  await pressReserve();
}

const findEnabledButton = (name: string) => screen.findByRole('button', { name, disabled: false });

async function confirmReservation(label = CONFIRM_LABEL): Promise<void> {
  await findEnabledButton(label);
  await press(label);
}

describe('reservation sheet', () => {
  test('shows the fee of the chosen card and reserves for that card', async () => {
    const environment = await createTestEnvironment();
    await openSheet(environment, 'anna', 'jonas');
    await screen.findByText('Gebühr: 1,00 €');

    await press('Jonas Weber');
    await screen.findByText('Gebühr: kostenlos');
    await confirmReservation('Bestätigen');

    await screen.findByText('Abholort: Zentralbibliothek');
    expect(environment.api.getRequests('placeReservation')).toMatchObject([
      { cardNumber: '10000002', body: { expectedFee: '0.00' } },
    ]);
  });

  test("disables confirm while the chosen card's fee is loading", async () => {
    const environment = await createTestEnvironment();
    await openSheet(environment, 'anna', 'jonas');
    await findEnabledButton(CONFIRM_LABEL);
    environment.api.hold('getReservationFee');

    await press('Jonas Weber');
    await screen.findByRole('radio', { checked: true });

    expect(screen.queryByText(/^Gebühr:/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Bestätigen' })).toBeDisabled();
  });

  test('sends one request for a double tap on confirm', async () => {
    const environment = await createTestEnvironment();
    await openSheet(environment, 'anna');
    await findEnabledButton(CONFIRM_LABEL);

    await pressTwice(CONFIRM_LABEL);

    await screen.findByText('Abholort: Zentralbibliothek');
    expect(environment.api.getRequests('placeReservation')).toHaveLength(1);
  });

  test('shows a changed fee and reserves only after a new confirmation', async () => {
    const environment = await createTestEnvironment();
    const { anna } = environment.api.state.members;
    await openSheet(environment, 'anna');
    await findEnabledButton(CONFIRM_LABEL);
    anna.reservationFee = '2.00';
    await press(CONFIRM_LABEL);
    await screen.findByText('Die Gebühr hat sich geändert');
    await screen.findByText('Gebühr: 2,00 €');
    expect(anna.reservations).toHaveLength(1);

    await confirmReservation();

    await waitFor(() => expect(anna.reservations[1]).toMatchObject({ fee: '2.00' }));
  });

  test("shows the library's refusal", async () => {
    const environment = await createTestEnvironment();
    environment.api.fail(
      'placeReservation',
      createErrorReply(422, 'refused', 'Zu viele Vorbestellungen.'),
    );
    await openSheet(environment, 'anna');

    await confirmReservation();

    expect(await screen.findByText('Zu viele Vorbestellungen.')).toBeOnTheScreen();
  });

  test('does not call a reservation refused when its reply is missing', async () => {
    const environment = await createTestEnvironment();
    environment.api.fail('placeReservation', 'disconnect');
    await openSheet(environment, 'anna');

    await confirmReservation();

    expect(await screen.findByText('Vorbestellung nicht bestätigt')).toBeOnTheScreen();
  });

  test('preselects the last pickup branch after a restart', async () => {
    const environment = await createTestEnvironment();
    await openSheet(environment, 'anna');
    await press('Stadtteilbibliothek Nord', 'radio');
    await confirmReservation();
    await screen.findByText('Abholort: Stadtteilbibliothek Nord');

    await restartApp(environment);
    await pressReserve();

    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
      'Stadtteilbibliothek Nord',
    );
  });

  test('requires the choice of an issue where the copies differ', async () => {
    const environment = await createTestEnvironment();
    environment.api.state.titles = [
      buildTitle({ id: '1', title: 'Tod im Weinberg', reservable: true, reservationFee: '1.00' }, [
        { volume: 'Band 1' },
        { volume: 'Band 2' },
      ]),
    ];
    await openSheet(environment, 'anna');
    expect(await screen.findByRole('button', { name: 'Bestätigen' })).toBeDisabled();

    await press(/^Band 2/, 'radio');
    await confirmReservation();

    await environment.api.waitForRequests('placeReservation');
    expect(environment.api.getRequests('placeReservation')).toMatchObject([
      { body: { copyId: '1-2' } },
    ]);
  });

  test('opens after a visitor has signed in', async () => {
    const environment = await createTestEnvironment();
    const { cardNumber, password } = environment.api.state.members.anna;
    await openSheet(environment);

    await signIn(cardNumber, password);

    expect(await screen.findByText('Gebühr: 1,00 €')).toBeOnTheScreen();
  });

  test('names no card until the member unlocks', async () => {
    const environment = await createTestEnvironment();
    await storeCards(environment, 'anna', 'jonas');
    const services = await launchServices(environment);
    await services.accounts.lock.setEnabled(true);
    services.stop();
    await openSheet(environment);
    await screen.findByText('Ihr Konto ist geschützt');
    expect(screen.queryByText(/Weber/, { includeHiddenElements: true })).toBeNull();

    await press('Entsperren');

    expect(await screen.findByRole('button', { name: 'Jonas Weber' })).toBeOnTheScreen();
  });
});

describe('reservation list', () => {
  async function openReservations() {
    const environment = await createTestEnvironment();
    await openAccount(environment, 'anna');
    await press(/^Vorbestellt/, 'tab');
    return environment;
  }

  test('cancels once after a confirmation that names the lost fee', async () => {
    const { api } = await openReservations();
    await press('Kalte Spuren stornieren');
    await screen.findByText('Die Gebühr von 1,00 € wird nicht erstattet.');

    await pressTwice('Stornieren');

    expect(await screen.findByText('Keine Vorbestellungen')).toBeOnTheScreen();
    expect(api.getRequests('cancelReservation')).toHaveLength(1);
  });

  test('pauses until a typed date', async () => {
    await openReservations();
    await press('Kalte Spuren pausieren');

    await enterText('Pausieren bis', '5.4.27');
    await press('Pausieren');

    expect(await screen.findByText('Pausiert bis 05.04.2027')).toBeOnTheScreen();
  });

  test('resumes a paused reservation', async () => {
    await openReservations();
    await press('Kalte Spuren pausieren');
    await press('Pausieren');

    await press('Kalte Spuren fortsetzen');

    expect(await screen.findByText('Vorbestellt · Platz 2')).toBeOnTheScreen();
  });

  test('disables the cancellation if the connection is lost while its dialog is open', async () => {
    const environment = await openReservations();
    await press('Kalte Spuren stornieren');

    await setOnline(environment, false);

    expect(screen.getByRole('button', { name: 'Stornieren' })).toBeDisabled();
  });

  test('disables its actions offline', async () => {
    const environment = await openReservations();
    await screen.findByText('Pausieren');

    await setOnline(environment, false);

    expect(screen.getByRole('button', { name: 'Kalte Spuren stornieren' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Kalte Spuren pausieren' })).toBeDisabled();
  });
});
