import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '../deviceServices';

export const brightness: Brightness = {
  async maximize() {
    const previousBrightness = await getBrightnessAsync();
    await setBrightnessAsync(1);
    // Android overrides the brightness for the activity, whereas iOS changes the system's value.
    return Platform.OS === 'android'
      ? restoreSystemBrightnessAsync
      : () => setBrightnessAsync(previousBrightness);
  },
};
