import * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';

import {
  notificationTargetSchema,
  type NotificationPermission,
  type Notifications,
  type ScheduledNotification,
} from '../notifications';

const CHANNEL_ID = 'library';

const tapDataSchema = z.object({ target: notificationTargetSchema });
// iOS reports a date trigger as an interval without its start, so the data repeats the time.
const scheduledDataSchema = tapDataSchema.extend({ fireAt: z.coerce.date() });

/** Android 13 reports `denied` before the first request, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function toScheduledNotification({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): ScheduledNotification[] {
  const { data } = scheduledDataSchema.safeParse(content.data);
  return data
    ? [{ id: identifier, title: content.title ?? '', body: content.body ?? '', ...data }]
    : [];
}

/** Android needs a channel before the permission request and before each notification. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Erinnerungen und Hinweise',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    listScheduled: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).flatMap(
        toScheduledNotification,
      ),
    async schedule({ id, title, body, target, fireAt }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target, fireAt: fireAt.toISOString() } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    async present({ id, title, body, target }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissAll: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const { data } = tapDataSchema.safeParse(response?.notification.request.content.data);
        if (data) {
          ExpoNotifications.clearLastNotificationResponse();
          listener(data.target);
        }
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
