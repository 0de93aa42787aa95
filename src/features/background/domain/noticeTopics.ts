import type { Loan, Reservation } from '../../../core/api/generated/types.gen';
import { countDaysBetween, formatDate, toCalendarDate } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';
import { isPasswordRequired } from '../../accounts/domain/account';
import type { CardSnapshot, NotificationContext } from '../../reminders/domain/notificationContext';
import { getReminderTime } from '../../reminders/domain/reminderPlan';
import { isCollectable } from '../../reservations/domain/reservationList';
import type { Settings } from '../../settings/domain/settings';

const RENEWAL_BLOCKED_WINDOW_DAYS = 7;

/** A loan, reservation or sign-in problem, as one topic sees it. */
export interface NoticeSubject {
  key: string;
  /** A `pending` subject may be reported later. A `skipped` one never is. */
  state: 'pending' | 'reportable' | 'skipped';
  line: string;
}

export interface NoticeTopic {
  /** Part of a storage key. */
  name: string;
  screen: 'loans' | 'reservations';
  isEnabled(settings: Settings): boolean;
  getHeadline(subjectCount: number): string;
  /** Returns null while the card's data is unknown. */
  listSubjects(card: CardSnapshot, context: NotificationContext): NoticeSubject[] | null;
}

function describeLoan({ title, dueDate }: Loan): string {
  return `${title} – fällig am ${formatDate(dueDate)}`;
}

function describePickup({ title, pickupBranchName, pickupDeadline }: Reservation): string {
  const deadline = pickupDeadline === null ? '' : `, bis ${formatDate(pickupDeadline)}`;
  return `${title} – ${pickupBranchName}${deadline}`;
}

const reservationReady: NoticeTopic = {
  name: 'reservation-ready',
  screen: 'reservations',
  isEnabled: (settings) => settings.notifyReservationReady,
  getHeadline: (count) => `${formatCount(count, 'Vorbestellung', 'Vorbestellungen')} abholbereit`,
  listSubjects: ({ reservations }, { now }) =>
    reservations?.map((reservation) => ({
      key: reservation.id,
      state: isCollectable(reservation, toCalendarDate(now)) ? 'reportable' : 'pending',
      line: describePickup(reservation),
    })) ?? null,
};

const renewalBlocked: NoticeTopic = {
  name: 'renewal-blocked',
  screen: 'loans',
  isEnabled: (settings) => settings.notifyRenewalBlocked,
  getHeadline: (count) => `${formatCount(count, 'Ausleihe', 'Ausleihen')} nicht mehr verlängerbar`,
  listSubjects: ({ loans }, { now }) =>
    loans?.map((loan) => {
      const daysLeft = countDaysBetween(toCalendarDate(now), loan.dueDate);
      const isBlocked = loan.reservedByOthers && daysLeft <= RENEWAL_BLOCKED_WINDOW_DAYS;
      return {
        key: `${loan.id}.${loan.dueDate}`,
        state: isBlocked ? 'reportable' : 'pending',
        line: `${describeLoan(loan)}, von anderen vorbestellt`,
      };
    }) ?? null,
};

/** A loan that first appears before its reminder time gets the scheduled reminder instead. */
const missedReminder: NoticeTopic = {
  name: 'missed-reminder',
  screen: 'loans',
  isEnabled: (settings) => settings.reminderEnabled,
  getHeadline: (count) => `Rückgabetermin für ${formatCount(count, 'Ausleihe', 'Ausleihen')}`,
  listSubjects: ({ loans }, { settings, now }) =>
    loans?.map((loan) => ({
      key: `${loan.id}.${loan.dueDate}`,
      state: getReminderTime(loan.dueDate, settings.reminderDays) > now ? 'skipped' : 'reportable',
      line: describeLoan(loan),
    })) ?? null,
};

const signInRequired: NoticeTopic = {
  name: 'sign-in-required',
  screen: 'loans',
  isEnabled: () => true,
  getHeadline: () => 'Anmeldung nötig',
  listSubjects: ({ account: { signInProblem } }) =>
    signInProblem === null
      ? []
      : [
          {
            key: 'sign-in',
            state: isPasswordRequired(signInProblem) ? 'reportable' : 'pending',
            line: 'Bitte melden Sie den Ausweis erneut an, damit Ihre Erinnerungen aktuell bleiben.',
          },
        ],
};

export const NOTICE_TOPICS = [reservationReady, renewalBlocked, missedReminder, signInRequired];
