import type { Reservation, ReservationRequest } from '../../../core/api/generated/types.gen';
import type { CalendarDate } from '../../../core/format/dates';
import { logError } from '../../../core/logError';
import type { AccountServices } from '../../accounts/application/accountServices';
import type { OwnedReservation } from '../domain/reservationList';

/** Syncs after a failure too: the reply may have been lost, or the cache may be outdated. */
async function sendWrite<Reply>(
  { sessions, sync }: AccountServices,
  accountId: string,
  request: (token: string) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await sessions.runWithSession(accountId, request);
  } catch (error) {
    void sync.restartSync(accountId);
    throw error;
  }
}

async function saveReservation(
  services: AccountServices,
  accountId: string,
  request: (token: string) => Promise<{ reservation: Reservation }>,
): Promise<Reservation> {
  const { reservation } = await sendWrite(services, accountId, request);
  services.sync.applyWrite(accountId, 'reservations', (reservations) =>
    reservations.some(({ id }) => id === reservation.id)
      ? reservations.map((cached) => (cached.id === reservation.id ? reservation : cached))
      : [...reservations, reservation],
  );
  return reservation;
}

export async function placeReservation(
  services: AccountServices,
  accountId: string,
  request: ReservationRequest & { expectedFee: string },
): Promise<Reservation> {
  const reservation = await saveReservation(services, accountId, (token) =>
    services.api.placeReservation(token, request),
  );
  await services.store
    .updateAccount(accountId, { lastPickupBranch: request.branch })
    .catch(logError('store pickup branch'));
  return reservation;
}

export async function cancelReservation(
  services: AccountServices,
  { account, item }: OwnedReservation,
) {
  await sendWrite(services, account.id, (token) => services.api.cancelReservation(token, item.id));
  services.sync.applyWrite(account.id, 'reservations', (reservations) =>
    reservations.filter(({ id }) => id !== item.id),
  );
}

export function pauseReservation(
  services: AccountServices,
  { account, item }: OwnedReservation,
  until: CalendarDate,
) {
  return saveReservation(services, account.id, (token) =>
    services.api.pauseReservation(token, item.id, until),
  );
}

export function resumeReservation(services: AccountServices, { account, item }: OwnedReservation) {
  return saveReservation(services, account.id, (token) =>
    services.api.resumeReservation(token, item.id),
  );
}
