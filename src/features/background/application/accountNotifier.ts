import { replaceEqualDeep } from '@tanstack/react-query';

import { createCoalescedTask } from '../../../core/createCoalescedTask';
import type { DeviceServices } from '../../../core/device/deviceServices';
import type { LocalNotification } from '../../../core/device/notifications';
import { createPersistedStore } from '../../../core/storage/persistedStore';
import type { NotificationSource } from '../../reminders/application/notificationSource';
import { collectAccountNotices, noticeLogSchema } from '../domain/accountNotices';

interface NotifierDependencies {
  device: Pick<DeviceServices, 'notifications' | 'storage'>;
  source: NotificationSource;
}

/** Returns the task that presents what has changed in the cached accounts, each change once. */
export function createAccountNotifier({ device, source }: NotifierDependencies) {
  const noticeLog = createPersistedStore({
    storage: device.storage,
    key: 'notice-log',
    schema: noticeLogSchema,
    defaultValue: {},
  });

  return createCoalescedTask('report account changes', async () => {
    const context = source.getContext();
    if (context === null) {
      return;
    }
    let notices: LocalNotification[] = [];
    // The log is stored first: after a failed write, every later run would repeat the notices.
    await noticeLog.update((previousLog) => {
      const result = collectAccountNotices(previousLog, context);
      notices = result.notices;
      return replaceEqualDeep(previousLog, result.log);
    });
    if (notices.length > 0 && (await device.notifications.getPermission()) === 'granted') {
      await Promise.all(notices.map((notice) => device.notifications.present(notice)));
    }
  });
}
