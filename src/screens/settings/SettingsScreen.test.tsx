import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  openTab,
  press,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import {
  createTestEnvironment,
  FALLBACK_PORTAL_URL,
  type TestEnvironment,
} from '../../../test/testEnvironment';
import { darkColors } from '../../theme/colors';

const HOUR_MS = 3_600_000;

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function openSettings() {
  await renderApp(environment);
  await press('Einstellungen');
}

describe('settings', () => {
  it('keeps the reminder days across a restart', async () => {
    await openSettings();
    await press('Einen Tag früher erinnern');
    await restartApp(environment);

    await press('Einstellungen');

    expect(await screen.findByText('3 Tage vorher')).toBeOnTheScreen();
  });

  it('stops the reminder days at 0', async () => {
    await openSettings();

    await press('Einen Tag später erinnern');
    await screen.findByText('1 Tag vorher');
    await press('Einen Tag später erinnern');

    await screen.findByText('Am Rückgabetag');
    expect(screen.getByRole('button', { name: 'Einen Tag später erinnern' })).toBeDisabled();
  });

  it('replaces the switches with a hint when the permission is denied', async () => {
    environment.device.notifications.permission = 'denied';

    await openSettings();

    expect(await screen.findByText('Mitteilungen sind nicht erlaubt')).toBeOnTheScreen();
    expect(screen.queryAllByRole('switch')).toEqual([]);
  });

  it('reports a setting that could not be saved', async () => {
    await openSettings();
    environment.device.storage.failNext('write', { key: 'settings' });

    await press('An Rückgabe erinnern', 'switch');

    expect(await screen.findByText('Einstellung nicht gespeichert')).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await openSettings();

    await press('Dunkel', 'tab');

    await screen.findByRole('tab', { name: 'Dunkel', selected: true });
    expect(screen.getByText('Darstellung')).toHaveStyle({ color: darkColors.onSurface });
  });
});

describe('about', () => {
  it("opens the library's imprint", async () => {
    await openSettings();
    await press('Über Leselicht');

    await press('Impressum');

    expect(environment.device.browser.openedUrls).toEqual([
      environment.api.state.library.links.imprintUrl,
    ]);
  });

  it('shows the text of a license', async () => {
    await openSettings();
    await press('Über Leselicht');
    await press('Open-Source-Lizenzen');

    const [firstMitPackage] = await screen.findAllByText(/· MIT$/);
    await act(async () => fireEvent.press(firstMitPackage));

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('branches', () => {
  it('follows the clock past closing time', async () => {
    await openSettings();
    await press('Standorte und Öffnungszeiten');
    await screen.findByText('Geöffnet bis 18:00 Uhr');

    await advanceClock(environment, 8 * HOUR_MS);

    expect(await screen.findAllByText('Öffnet morgen um 10:00 Uhr')).toHaveLength(2);
  });

  it('shows the hours after an offline restart', async () => {
    await renderApp(environment);
    await screen.findByText('Stadtbibliothek Lindenau');
    await setOnline(environment, false);
    await restartApp(environment);
    await press('Einstellungen');

    await press('Standorte und Öffnungszeiten');

    expect(await screen.findByText('Geöffnet bis 18:00 Uhr')).toBeOnTheScreen();
  });

  it('hides the hours if the library system does not support them', async () => {
    environment.api.state.library.capabilities.openingHours = false;
    await openSettings();

    await press('Standorte');

    await screen.findByText('Zentralbibliothek');
    expect(screen.queryByText('Montag')).toBeNull();
  });

  it('calls a branch', async () => {
    await openSettings();
    await press(/^Standorte/);

    await press(/^Zentralbibliothek anrufen/);

    expect(environment.device.linking.openedUrls).toEqual(['tel:03023125100']);
  });
});

describe('e-media', () => {
  it('opens the portal on a first launch with the server down', async () => {
    environment.api.fail('all', 'disconnect');
    await renderApp(environment);
    await openTab('E-Medien');

    await press('Portal öffnen');

    expect(environment.device.browser.openedUrls).toEqual([FALLBACK_PORTAL_URL]);
  });
});
