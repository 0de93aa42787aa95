import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../../src/core/device/deviceServices';
import { appState } from '../../src/core/device/expo/appState';
import { systemClock } from '../../src/core/device/systemClock';
import { createFakeDevice } from './createFakeDevice';
import type { PreviewControls } from './previewControls';

/** Browser storage is not encrypted, so the preview is for the demo logins only. */
const SECRET_KEY_PREFIX = 'preview-secret.';

/** Uses what a browser has and stand-ins for the rest. */
export function createPreviewDevice(): DeviceServices {
  const fakeDevice = createFakeDevice(new Date());
  const controls: PreviewControls = fakeDevice;

  fakeDevice.network.setOnline(navigator.onLine);
  window.addEventListener('online', () => fakeDevice.network.setOnline(true));
  window.addEventListener('offline', () => fakeDevice.network.setOnline(false));
  window.previewControls = controls;
  window.configurePreview?.(controls);

  return {
    ...fakeDevice,
    storage: AsyncStorage,
    secrets: {
      getItem: (key) => AsyncStorage.getItem(SECRET_KEY_PREFIX + key),
      setItem: (key, value) => AsyncStorage.setItem(SECRET_KEY_PREFIX + key, value),
      removeItem: (key) => AsyncStorage.removeItem(SECRET_KEY_PREFIX + key),
    },
    appState,
    clock: systemClock,
    ids: { createUuid: randomUUID },
    browser: { open: async (url) => void window.open(url, '_blank', 'noopener') },
  };
}
