import { useStore } from 'zustand';

import { createRequiredContext } from '../../../core/createRequiredContext';
import type { ReminderService } from './reminderService';

const [RemindersProvider, useReminderService] = createRequiredContext<ReminderService>('Reminders');

export { RemindersProvider };

/** `requestPermission` shows the system's dialog only while the permission is undetermined. */
export function useNotificationPermission() {
  const { permission } = useReminderService();
  return { permission: useStore(permission), requestPermission: permission.requestPermission };
}
