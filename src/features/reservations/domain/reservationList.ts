import type { Reservation } from '../../../core/api/generated/types.gen';
import { type CalendarDate, formatDate } from '../../../core/format/dates';
import { formatMoney, parseCents } from '../../../core/format/money';
import { joinParts } from '../../../core/format/text';
import {
  listOwnedItems,
  type AccountOverview,
  type Owned,
} from '../../accounts/domain/accountOverview';

export type OwnedReservation = Owned<Reservation>;

const STAGE_ORDER = [
  'ready_for_pickup',
  'in_transit',
  'queued',
  'paused',
  'expired',
  'cancelled',
] as const;

/** Refines the API's status `waiting` into what the member needs to tell apart. */
export type ReservationStage = (typeof STAGE_ORDER)[number];

export function getReservationStage({ status, inTransit, paused }: Reservation): ReservationStage {
  if (status !== 'waiting') {
    return status;
  }
  if (inTransit) {
    return 'in_transit';
  }
  return paused ? 'paused' : 'queued';
}

/** Puts the reservations that are closest to pickup first. */
export function listReservations(overviews: readonly AccountOverview[]): OwnedReservation[] {
  const getRank = ({ item }: OwnedReservation) => STAGE_ORDER.indexOf(getReservationStage(item));
  return listOwnedItems(overviews, (data) => data.reservations?.value).sort(
    (a, b) => getRank(a) - getRank(b),
  );
}

export function describeReservationStage(reservation: Reservation): string {
  const { pickupDeadline, pausedUntil, queuePosition } = reservation;
  switch (getReservationStage(reservation)) {
    case 'ready_for_pickup':
      return pickupDeadline ? `Abholbereit bis ${formatDate(pickupDeadline)}` : 'Abholbereit';
    case 'in_transit':
      return 'Unterwegs zum Abholort';
    case 'queued':
      return joinParts(['Vorbestellt', queuePosition !== null && `Platz ${queuePosition}`]);
    case 'paused':
      return pausedUntil ? `Pausiert bis ${formatDate(pausedUntil)}` : 'Pausiert';
    case 'expired':
      return 'Abgelaufen';
    case 'cancelled':
      return 'Storniert';
  }
}

/** The ILS can keep the status `ready_for_pickup` after the deadline, until staff clear the shelf. */
export function isCollectable(
  { status, pickupDeadline }: Reservation,
  today: CalendarDate,
): boolean {
  return status === 'ready_for_pickup' && (pickupDeadline === null || pickupDeadline >= today);
}

/** Returns the text for a reservation that the ILS still holds after its deadline, else null. */
export function describeMissedPickup(reservation: Reservation, today: CalendarDate): string | null {
  const { status, pickupDeadline } = reservation;
  return status === 'ready_for_pickup' && pickupDeadline && !isCollectable(reservation, today)
    ? `Abholfrist endete am ${formatDate(pickupDeadline)}`
    : null;
}

export function describeReservationFee(fee: string): string {
  return parseCents(fee) === 0 ? 'kostenlos' : formatMoney(fee);
}

export function isCancellable(reservation: Reservation): boolean {
  return reservation.status === 'waiting' && reservation.cancellable;
}
