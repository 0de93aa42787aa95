import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { logError } from '../../logError';
import type { HapticEffect, Haptics } from '../deviceServices';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(effect) {
    EFFECTS[effect]().catch(logError(`play the haptic effect "${effect}"`));
  },
};
