import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { enterText, openTab, press, renderApp } from '../../test/renderApp';
import { storeCards } from '../../test/storeCards';
import { createTestEnvironment, type TestEnvironment } from '../../test/testEnvironment';

const CONFIRM_LABEL = 'Gebührenpflichtig bestätigen';

async function emitNativeEvent(name: string, payload?: object): Promise<void> {
  await act(async () => DeviceEventEmitter.emit(name, payload));
}

async function openReservationSheet(environment: TestEnvironment): Promise<void> {
  await storeCards(environment, 'anna');
  await renderApp(environment);
  await enterText('Suchbegriff', 'Weinberg');
  fireEvent(screen.getByLabelText('Suchbegriff'), 'submitEditing');
  await press(/^Tod im Weinberg/);
  await press('Vorbestellen');
  await screen.findByRole('button', { name: CONFIRM_LABEL, disabled: false });
}

/** Uses the platform's way back: Android's back button, or VoiceOver's escape gesture. */
async function requestDismissal(): Promise<void> {
  if (Platform.OS === 'android') {
    await emitNativeEvent('hardwareBackPress');
  } else {
    fireEvent(screen.getByRole('heading', { name: 'Vorbestellen' }), 'accessibilityEscape');
  }
}

async function openSignInWithKeyboard(): Promise<void> {
  await renderApp(await createTestEnvironment());
  await openTab('Konto');
  await press('Ausweis hinzufügen');
  await screen.findByLabelText('Ausweisnummer');
  await emitNativeEvent('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } });
}

test("the system's way back closes a sheet and keeps the screen behind it", async () => {
  await openReservationSheet(await createTestEnvironment());

  await requestDismissal();

  await waitFor(() => expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull());
  expect(screen.getByRole('heading', { name: 'Tod im Weinberg' })).toBeOnTheScreen();
});

test("the system's way back keeps a sheet open while its request is in flight", async () => {
  const environment = await createTestEnvironment();
  await openReservationSheet(environment);
  environment.api.hold('placeReservation');
  await press(CONFIRM_LABEL);

  await requestDismissal();

  expect(screen.getByRole('button', { name: CONFIRM_LABEL, busy: true })).toBeOnTheScreen();
});

test('the sign-in button submits while the keyboard is open', async () => {
  await openSignInWithKeyboard();
  await enterText('Ausweisnummer', '12');

  await press('Anmelden');

  expect(await screen.findByText(/^Bitte 4 bis 20/)).toBeOnTheScreen();
});
