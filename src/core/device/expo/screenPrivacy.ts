import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../deviceServices';

const FULL_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      await (isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
      return;
    }
    // `preventScreenCaptureAsync` ignores a second call, but a recreated activity needs one.
    await allowScreenCaptureAsync();
    if (isEnabled) {
      await preventScreenCaptureAsync();
    }
  },
};
