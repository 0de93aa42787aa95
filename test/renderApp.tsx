import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { createServices, type Services } from '../src/composition/createServices';
import type { TestEnvironment } from './testEnvironment';

type Name = string | RegExp;

/** Launches the app and resolves once it has hidden the splash screen. */
export async function renderApp(environment: TestEnvironment): Promise<Services> {
  const services = createServices(environment);
  const hideSplashScreen = jest.fn();
  environment.device.systemUi.hideSplashScreen = hideSplashScreen;
  render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  return services;
}

export async function restartApp(environment: TestEnvironment): Promise<void> {
  await screen.unmountAsync();
  await renderApp(environment);
}

/** Waits for the element with this role and accessible name, and presses it. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function openTab(name: 'Suche' | 'Merkliste' | 'Konto' | 'E-Medien'): Promise<void> {
  await press(new RegExp(`^${name}`), 'tab');
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setOnline({ device }: TestEnvironment, isOnline: boolean): Promise<void> {
  await act(async () => device.network.setOnline(isOnline));
}

export async function advanceClock({ device }: TestEnvironment, durationMs: number): Promise<void> {
  await act(async () => device.clock.advance(durationMs));
}

/** Sends the app to the background and returns to it after `durationMs`. */
export async function leaveAndReturn(environment: TestEnvironment, durationMs = 0): Promise<void> {
  await act(async () => environment.device.appState.setStatus('background'));
  await advanceClock(environment, durationMs);
  await act(async () => environment.device.appState.setStatus('active'));
}
