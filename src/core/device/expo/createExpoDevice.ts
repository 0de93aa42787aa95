import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { logError } from '../../logError';
import type { DeviceServices } from '../deviceServices';
import { systemClock } from '../systemClock';
import { appState } from './appState';
import { authenticator } from './authenticator';
import { backgroundTasks } from './backgroundTasks';
import { brightness } from './brightness';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { screenPrivacy } from './screenPrivacy';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { reloadOnTimeZoneChange } from './timeZoneReload';

/** Call it once, in the entry's global scope: later, the splash screen is already hidden. */
export function createExpoDevice(): DeviceServices {
  SplashScreen.preventAutoHideAsync().catch(logError('keep the splash screen visible'));
  reloadOnTimeZoneChange(appState);

  return {
    storage: AsyncStorage,
    secrets,
    network: createNetwork(),
    appState,
    clock: systemClock,
    ids: { createUuid: randomUUID },
    authenticator,
    screenPrivacy,
    notifications: createNotifications(),
    browser: {
      async open(url) {
        await openBrowserAsync(url);
      },
    },
    linking: {
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    haptics,
    brightness,
    sharing,
    backgroundTasks,
    systemUi: { hideSplashScreen: SplashScreen.hide, setBackgroundColor: setBackgroundColorAsync },
  };
}
