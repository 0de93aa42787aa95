import { z } from 'zod';

export const MIN_REMINDER_DAYS = 0;
export const MAX_REMINDER_DAYS = 7;

export const settingsSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderDays: z.int().min(MIN_REMINDER_DAYS).max(MAX_REMINDER_DAYS),
  theme: z.enum(['system', 'light', 'dark']),
  notifyReservationReady: z.boolean(),
  notifyRenewalBlocked: z.boolean(),
  notifyTitleAvailable: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = {
  reminderEnabled: true,
  reminderDays: 2,
  theme: 'system',
  notifyReservationReady: true,
  notifyRenewalBlocked: true,
  notifyTitleAvailable: true,
};
