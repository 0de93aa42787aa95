import { z } from 'zod';

import type { Unsubscribe } from './deviceServices';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a tap opens. The system stores it, so it can outlive an app version. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['loans', 'reservations']), accountId: z.string() }),
  z.object({ screen: z.literal('title'), titleId: z.string() }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface NotificationText {
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationText {
  id: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Lists the notifications that have not fired yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same `id`. `fireAt` must be in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows a notification immediately. It does not count towards the scheduled ones. */
  present(notification: LocalNotification): Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
