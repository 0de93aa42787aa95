import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { enterText, openTab, press, renderApp } from './renderApp';
import { storeCards } from './storeCards';
import type { TestEnvironment } from './testEnvironment';

/** Launches the app with the cards of these members stored, and opens the Account tab. */
export async function openAccount(
  environment: TestEnvironment,
  ...memberKeys: string[]
): Promise<void> {
  await storeCards(environment, ...memberKeys);
  await renderApp(environment);
  await openTab('Konto');
}

/** Fills in the open sign-in form and submits it. */
export async function signIn(cardNumber: string, password: string): Promise<void> {
  await enterText('Ausweisnummer', cardNumber);
  await enterText('Passwort', password);
  await press('Anmelden');
}

export async function pullToRefresh(): Promise<void> {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

export function toggleLoan(title: string): Promise<void> {
  return press(new RegExp(`^${title} zum Verlängern auswählen`), 'checkbox');
}

/** Selects the loan and confirms its renewal. It does not wait for the reply. */
export async function renewLoan(title: string): Promise<void> {
  await toggleLoan(title);
  await press('Verlängern (1)');
  await press('Jetzt verlängern');
}

/** Delivers both presses before React renders again. */
export async function pressTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
