import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '../../../core/device/deviceServices';
import type { NotificationPermission } from '../../../core/device/notifications';
import { createStoredValue } from '../../../core/storage/storedValue';

/** A read-only zustand store of the notification permission. The app asks for it only once. */
export function createPermissionStore({
  notifications,
  storage,
}: Pick<DeviceServices, 'notifications' | 'storage'>) {
  const { setState, ...store } = createStore<NotificationPermission>(() => 'undetermined');
  // Android reports a first refusal in the same way as a permission that was never requested.
  const wasRequested = createStoredValue({
    storage,
    key: 'notification-permission-requested',
    schema: z.boolean(),
  });

  async function refreshPermission(): Promise<NotificationPermission> {
    const permission = await notifications.getPermission();
    const wasRefused = permission === 'undetermined' && (await wasRequested.read());
    setState(wasRefused ? 'denied' : permission);
    return store.getState();
  }

  async function requestPermission(): Promise<NotificationPermission> {
    if ((await refreshPermission()) === 'undetermined') {
      await notifications.requestPermission();
      await wasRequested.write(true);
    }
    return refreshPermission();
  }

  return { ...store, refreshPermission, requestPermission };
}
