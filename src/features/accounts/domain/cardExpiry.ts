import type { Profile } from '../../../core/api/generated/types.gen';
import { countDaysBetween, formatDate, type CalendarDate } from '../../../core/format/dates';

const EXPIRY_WARNING_DAYS = 30;

export type CardValidity = 'valid' | 'expiring' | 'expired';

/** A card is valid through its expiry date. The date also counts when the profile is outdated. */
export function getCardValidity(
  { expired, expiryDate }: Profile,
  today: CalendarDate,
): CardValidity {
  const daysLeft = expiryDate === null ? Infinity : countDaysBetween(today, expiryDate);
  if (expired || daysLeft < 0) {
    return 'expired';
  }
  return daysLeft <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

export function describeCardExpiry(profile: Profile, today: CalendarDate): string | null {
  if (profile.expiryDate === null) {
    return null;
  }
  const prefix = getCardValidity(profile, today) === 'expired' ? 'Abgelaufen am' : 'Gültig bis';
  return `${prefix} ${formatDate(profile.expiryDate)}`;
}
