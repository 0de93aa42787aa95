import { parseISO } from 'date-fns/parseISO';

import type { ScheduledNotification } from '../../../core/device/notifications';
import { addCalendarDays, formatDate, type CalendarDate } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';
import type { CardSnapshot, NotificationContext } from './notificationContext';
import { createNotificationText, isConcealedText } from './notificationText';

/** iOS holds 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 60;

const REMINDER_TIME = '09:00';

export interface ScheduleChanges {
  idsToCancel: string[];
  remindersToSchedule: ScheduledNotification[];
}

/** Returns 09:00 in the device's time zone, `reminderDays` before `dueDate`. */
export function getReminderTime(dueDate: CalendarDate, reminderDays: number): Date {
  return parseISO(`${addCalendarDays(dueDate, -reminderDays)}T${REMINDER_TIME}`);
}

function createCardReminders(
  card: CardSnapshot,
  context: NotificationContext,
): ScheduledNotification[] {
  const { reminderDays } = context.settings;
  const loans = card.loans ?? [];
  return [...new Set(loans.map((loan) => loan.dueDate))].map((dueDate) => {
    const lines = loans.filter((loan) => loan.dueDate === dueDate).map((loan) => loan.title);
    const headline = `${formatCount(lines.length, 'Ausleihe', 'Ausleihen')} am ${formatDate(dueDate)} fällig`;
    return {
      id: `reminder.${card.account.id}.${dueDate}.${reminderDays}`,
      ...createNotificationText({ headline, lines, card }, context),
      target: { screen: 'loans', accountId: card.account.id },
      fireAt: getReminderTime(dueDate, reminderDays),
    };
  });
}

function hasSameText(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

function planReminders(
  scheduled: readonly ScheduledNotification[],
  context: NotificationContext,
): ScheduledNotification[] {
  if (!context.settings.reminderEnabled) {
    return [];
  }
  const reminders = context.cards.flatMap((card) => {
    if (!card.isReadable) {
      return scheduled
        .filter(({ target }) => target.screen === 'loans' && target.accountId === card.account.id)
        .filter((reminder) => !context.isLockEnabled || isConcealedText(reminder));
    }
    // A reminder whose time has passed is never scheduled, but one that is still pending stays:
    // Android delivers late, and a change of the time zone can move 09:00 into the past.
    return createCardReminders(card, context).flatMap((reminder) =>
      reminder.fireAt > context.now
        ? [reminder]
        : scheduled.filter((pending) => hasSameText(pending, reminder)),
    );
  });
  return reminders
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

/** Compares the system's queue with the reminders that the cached loans require. */
export function getScheduleChanges(
  scheduled: readonly ScheduledNotification[],
  context: NotificationContext,
): ScheduleChanges {
  const planned = planReminders(scheduled, context);
  const isMissingFrom = (list: readonly ScheduledNotification[]) => (item: ScheduledNotification) =>
    !list.some(
      (other) => hasSameText(item, other) && item.fireAt.getTime() === other.fireAt.getTime(),
    );
  return {
    idsToCancel: scheduled.filter(isMissingFrom(planned)).map(({ id }) => id),
    remindersToSchedule: planned.filter(isMissingFrom(scheduled)),
  };
}
