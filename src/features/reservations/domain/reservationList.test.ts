import { buildReservation } from '../../../../dev/fake-api/builders';
import type { Reservation } from '../../../core/api/generated/types.gen';
import { describeMissedPickup, describeReservationStage, isCancellable } from './reservationList';

test.each<[string, Partial<Reservation>]>([
  ['Vorbestellt · Platz 2', { queuePosition: 2 }],
  ['Vorbestellt', { queuePosition: null }],
  ['Unterwegs zum Abholort', { inTransit: true }],
  ['Pausiert bis 15.03.2027', { paused: true, pausedUntil: '2027-03-15' }],
  ['Abholbereit bis 08.03.2027', { status: 'ready_for_pickup', pickupDeadline: '2027-03-08' }],
  ['Abgelaufen', { status: 'expired' }],
])('describes a reservation as "%s"', (expected, fields) => {
  expect(describeReservationStage(buildReservation({ id: '1', ...fields }))).toBe(expected);
});

test.each<[Partial<Reservation>, boolean]>([
  [{ status: 'waiting', cancellable: true }, true],
  [{ status: 'waiting', cancellable: false }, false],
  [{ status: 'ready_for_pickup', cancellable: true }, false],
])('a reservation with %j is cancellable: %s', (fields, expected) => {
  expect(isCancellable(buildReservation({ id: '1', ...fields }))).toBe(expected);
});

test.each([
  ['2027-03-08', null],
  ['2027-03-09', 'Abholfrist endete am 08.03.2027'],
])('describes a pickup deadline of 8 March on %s as %s', (today, expected) => {
  const reservation = buildReservation({
    id: '1',
    status: 'ready_for_pickup',
    pickupDeadline: '2027-03-08',
  });

  expect(describeMissedPickup(reservation, today)).toBe(expected);
});
