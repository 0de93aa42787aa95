import { randomUUID } from 'node:crypto';

import type {
  FeeQuote,
  PickupBranchList,
  Reservation,
  ReservationList,
  ReservationReply,
} from '../../src/core/api/generated/types.gen';
import { zPauseRequest, zReservationRequest } from '../../src/core/api/generated/zod.gen';
import { buildReservation } from './builders';
import { ErrorReply, requireMember, requireTitle, type RequestContext } from './requestContext';

function quoteFee(context: RequestContext, titleId: string): string {
  const memberFee = context.token === null ? null : requireMember(context).reservationFee;
  const fee = memberFee ?? requireTitle(context.state, titleId).title.reservationFee;
  if (fee === null || context.state.switches.feeFailure) {
    throw new ErrorReply(503, 'fee_unknown', 'Die Gebühr ist zurzeit nicht bekannt.');
  }
  return fee;
}

function requireReservation(context: RequestContext): Reservation {
  const reservation = requireMember(context).reservations.find(({ id }) => id === context.id);
  if (!reservation) {
    throw new ErrorReply(404, 'not_found', 'Diese Vorbestellung gibt es nicht mehr.');
  }
  return reservation;
}

export function getReservationFee(context: RequestContext): FeeQuote {
  return { fee: quoteFee(context, context.id), chargedOnPickup: false };
}

export function listPickupBranches(context: RequestContext): PickupBranchList {
  requireMember(context);
  requireTitle(context.state, context.query.titleId);
  return { branches: context.state.library.branches.map(({ id, name }) => ({ id, name })) };
}

export function listReservations(context: RequestContext): ReservationList {
  return { reservations: requireMember(context).reservations };
}

export function placeReservation(context: RequestContext): ReservationReply {
  const { reservations } = requireMember(context);
  const request = zReservationRequest.parse(context.body);
  const { title, requiresCopyId } = requireTitle(context.state, request.titleId);
  const existingReservation = reservations.find(({ titleId }) => titleId === title.id);
  if (existingReservation) {
    return { reservation: existingReservation };
  }
  const branch = context.state.library.branches.find(({ id }) => id === request.branch);
  if (!branch || !title.reservable || (requiresCopyId && !request.copyId)) {
    throw new ErrorReply(422, 'refused', 'Dieser Titel kann so nicht vorbestellt werden.');
  }
  const fee = quoteFee(context, title.id);
  if (fee !== (request.expectedFee ?? fee)) {
    throw new ErrorReply(409, 'fee_changed', 'Die Gebühr hat sich geändert.');
  }
  const reservation = buildReservation({
    id: randomUUID(),
    titleId: title.id,
    title: title.title,
    authors: title.authors,
    format: title.format,
    pickupBranch: branch.id,
    pickupBranchName: branch.name,
    createdAt: context.now.toISOString(),
    fee,
    feeCharged: fee !== '0.00',
  });
  reservations.push(reservation);
  return { reservation };
}

export function cancelReservation(context: RequestContext): void {
  const reservation = requireReservation(context);
  if (!reservation.cancellable) {
    throw new ErrorReply(422, 'refused', 'Diese Vorbestellung kann nicht mehr storniert werden.');
  }
  const { reservations } = requireMember(context);
  reservations.splice(reservations.indexOf(reservation), 1);
}

export function pauseReservation(context: RequestContext): ReservationReply {
  const reservation = requireReservation(context);
  if (!reservation.pausable) {
    throw new ErrorReply(422, 'refused', 'Diese Vorbestellung kann nicht pausiert werden.');
  }
  const { until } = zPauseRequest.parse(context.body);
  return { reservation: Object.assign(reservation, { paused: true, pausedUntil: until }) };
}

export function resumeReservation(context: RequestContext): ReservationReply {
  const reservation = requireReservation(context);
  return { reservation: Object.assign(reservation, { paused: false, pausedUntil: null }) };
}
