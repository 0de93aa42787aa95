import type { DeviceServices, HapticEffect } from '../../src/core/device/deviceServices';
import { createFakeClock } from './fakeClock';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSecretStore, createFakeStorage } from './fakeStorage';
import {
  createFakeAppState,
  createFakeAuthenticator,
  createFakeBackgroundTasks,
  createFakeBrightness,
  createFakeNetwork,
  createFakeScreenPrivacy,
  createFakeSharing,
} from './fakeSystem';

/** Monday, 10:00 in Berlin. */
export const DEFAULT_START_TIME = '2027-03-01T09:00:00Z';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function createUrlRecorder() {
  const openedUrls: string[] = [];
  return { openedUrls, open: async (url: string) => void openedUrls.push(url) };
}

/** An in-memory phone. Its clock stands still until it is advanced. */
export function createFakeDevice(startTime: Date | string = DEFAULT_START_TIME) {
  const clock = createFakeClock(startTime);
  const links = createUrlRecorder();
  const playedEffects: HapticEffect[] = [];
  let uuidCount = 0;

  const device = {
    storage: createFakeStorage(),
    secrets: createFakeSecretStore(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    clock,
    ids: { createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}` },
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),
    notifications: createFakeNotifications(clock),
    browser: createUrlRecorder(),
    linking: {
      openedUrls: links.openedUrls,
      openUrl: links.open,
      openAppSettings: () => links.open('app-settings:'),
    },
    haptics: { playedEffects, play: (effect: HapticEffect) => void playedEffects.push(effect) },
    brightness: createFakeBrightness(),
    sharing: createFakeSharing(),
    backgroundTasks: createFakeBackgroundTasks(),
    systemUi: { hideSplashScreen() {}, async setBackgroundColor() {} },
  };
  return device satisfies DeviceServices;
}
