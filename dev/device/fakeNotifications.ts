import { createEmitter } from '../../src/core/createEmitter';
import type { Clock, Unsubscribe } from '../../src/core/device/deviceServices';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/core/device/notifications';

const IOS_SCHEDULE_LIMIT = 64;

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The permission after the user has answered the system's dialog. */
  permissionAnswer: NotificationPermission;
  permissionRequestCount: number;
  /** Every notification shown so far. A scheduled one is shown when the clock reaches its time. */
  readonly delivered: LocalNotification[];
  /** The delivered notifications that have not been dismissed. */
  visible: LocalNotification[];
  getScheduled(): ScheduledNotification[];
  /** Empties the system's queue. */
  clearScheduled(): void;
  /** A tap without a subscriber is reported to the next one, as on a cold start. */
  tap(notification: Pick<LocalNotification, 'target'>): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const queue = new Map<string, { notification: ScheduledNotification; stopTimer: Unsubscribe }>();
  const taps = createEmitter<void>();
  let pendingTarget: NotificationTarget | null = null;

  function removeFromQueue(id: string): void {
    queue.get(id)?.stopTimer();
    queue.delete(id);
  }

  function deliver(notification: LocalNotification): void {
    if (fake.permission === 'granted') {
      fake.delivered.push(notification);
      fake.visible.push(notification);
    }
  }

  const fake: FakeNotifications = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    delivered: [],
    visible: [],
    getScheduled: () =>
      [...queue.values()]
        .map(({ notification }) => notification)
        .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    clearScheduled: () => [...queue.keys()].forEach(removeFromQueue),
    tap({ target }) {
      pendingTarget = target;
      taps.emit();
    },

    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permissionRequestCount += 1;
      if (fake.permission === 'undetermined') {
        fake.permission = fake.permissionAnswer;
      }
      return fake.permission;
    },
    listScheduled: async () => fake.getScheduled(),
    async schedule(notification) {
      const { id, fireAt } = notification;
      const delayMs = fireAt.getTime() - clock.now().getTime();
      if (delayMs <= 0) {
        throw new Error(`notification "${id}" has the past fireAt ${fireAt.toISOString()}`);
      }
      removeFromQueue(id);
      if (queue.size >= IOS_SCHEDULE_LIMIT) {
        throw new Error(`notification "${id}" exceeds the limit of ${IOS_SCHEDULE_LIMIT}`);
      }
      const stopTimer = clock.startTimer(() => {
        queue.delete(id);
        deliver(notification);
      }, delayMs);
      queue.set(id, { notification, stopTimer });
    },
    cancel: async (id) => removeFromQueue(id),
    present: async (notification) => deliver(notification),
    async dismissAll() {
      fake.visible = [];
    },
    subscribeToTaps(listener) {
      function reportPendingTap(): void {
        const target = pendingTarget;
        pendingTarget = null;
        if (target) {
          listener(target);
        }
      }
      reportPendingTap();
      return taps.subscribe(reportPendingTap);
    },
  };
  return fake;
}
