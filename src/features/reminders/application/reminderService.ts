import { combineSubscriptions } from '../../../core/combineSubscriptions';
import { createCoalescedTask } from '../../../core/createCoalescedTask';
import type { DeviceServices, Unsubscribe } from '../../../core/device/deviceServices';
import type { NotificationContext } from '../domain/notificationContext';
import { getScheduleChanges } from '../domain/reminderPlan';
import { createPermissionStore } from './notificationPermission';
import type { NotificationSource } from './notificationSource';

interface ReminderDependencies {
  device: Pick<DeviceServices, 'appState' | 'notifications' | 'storage'>;
  source: NotificationSource;
}

export type ReminderService = ReturnType<typeof createReminderService>;

function hasLoansToRemindOf({ settings, cards }: NotificationContext): boolean {
  return settings.reminderEnabled && cards.some(({ loans }) => loans !== null && loans.length > 0);
}

/** Delivered notifications may name a removed card, or what a newly enabled lock must hide. */
function requiresDismissal(previous: NotificationContext, current: NotificationContext): boolean {
  return (
    current.cards.length < previous.cards.length ||
    (current.isLockEnabled && !previous.isLockEnabled)
  );
}

/** Keeps the system's queue of notifications in line with the cached loans. */
export function createReminderService({ device, source }: ReminderDependencies) {
  const { notifications } = device;
  const permission = createPermissionStore(device);
  let previousContext: NotificationContext | null = null;

  async function updatePermission(): Promise<boolean> {
    const context = source.getContext();
    const shouldAsk =
      device.appState.getStatus() === 'active' && context !== null && hasLoansToRemindOf(context);
    const status = await (shouldAsk
      ? permission.requestPermission()
      : permission.refreshPermission());
    return status === 'granted';
  }

  const reconcile = createCoalescedTask('reconcile reminders', async () => {
    const isPermitted = await updatePermission();
    const scheduled = await notifications.listScheduled();
    const context = source.getContext();
    if (context === null) {
      return;
    }
    const { idsToCancel, remindersToSchedule } = getScheduleChanges(scheduled, context);
    // Cancelling first keeps the queue below the system's limit.
    await Promise.all(idsToCancel.map((id) => notifications.cancel(id)));
    if (previousContext !== null && requiresDismissal(previousContext, context)) {
      await notifications.dismissAll();
    }
    previousContext = context;
    if (isPermitted) {
      await Promise.all(remindersToSchedule.map((reminder) => notifications.schedule(reminder)));
    }
  });

  function start(): Unsubscribe {
    void reconcile();
    return combineSubscriptions([source.subscribe(reconcile), permission.subscribe(reconcile)]);
  }

  return { permission, reconcile, start };
}
