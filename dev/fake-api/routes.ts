import * as account from './accountHandlers';
import * as catalog from './catalogHandlers';
import type { RequestContext } from './requestContext';
import * as reservation from './reservationHandlers';

/** Returns the body of a 200 reply, or nothing for 204. */
type Handler = (context: RequestContext) => object | void;

const getStatus = () => ({ status: 'ok' });

/** The routes of `openapi.yaml` by operation id. */
export const ROUTES = {
  getHealth: ['GET /healthz', getStatus],
  getReadiness: ['GET /readyz', getStatus],
  getLibrary: ['GET /library', ({ state }) => state.library],
  searchCatalog: ['GET /catalog/search', catalog.searchCatalog],
  listSuggestions: ['GET /catalog/suggestions', catalog.listSuggestions],
  listNewTitles: ['GET /catalog/new-titles', catalog.listNewTitles],
  listAvailability: ['GET /catalog/availability', catalog.listAvailability],
  getTitle: ['GET /catalog/titles/{id}', catalog.getTitle],
  getCover: ['GET /catalog/titles/{id}/cover', catalog.getCover],
  getReservationFee: ['GET /catalog/titles/{id}/fee', reservation.getReservationFee],
  createSession: ['POST /auth/login', account.createSession],
  deleteSession: ['POST /auth/logout', account.deleteSession],
  getProfile: ['GET /account/profile', account.getProfile],
  listLoans: ['GET /account/loans', account.listLoans],
  listLoanHistory: ['GET /account/loan-history', account.listLoanHistory],
  renewLoans: ['POST /account/renew', account.renewLoans],
  listFees: ['GET /account/fees', account.listFees],
  listPickupBranches: ['GET /account/pickup-branches', reservation.listPickupBranches],
  listReservations: ['GET /account/reservations', reservation.listReservations],
  placeReservation: ['POST /account/reservations', reservation.placeReservation],
  cancelReservation: ['DELETE /account/reservations/{id}', reservation.cancelReservation],
  pauseReservation: ['PUT /account/reservations/{id}/pause', reservation.pauseReservation],
  resumeReservation: ['DELETE /account/reservations/{id}/pause', reservation.resumeReservation],
} satisfies Record<string, [string, Handler]>;

export type OperationId = keyof typeof ROUTES;

export interface RouteMatch {
  operationId: OperationId;
  id: string;
}

export function matchRoute(method: string, path: string): RouteMatch | null {
  for (const operationId of Object.keys(ROUTES) as OperationId[]) {
    const pattern = new RegExp(`^${ROUTES[operationId][0].replace('{id}', '([^/]+)')}$`);
    const match = pattern.exec(`${method} ${path}`);
    if (match) {
      return { operationId, id: decodeURIComponent(match[1] ?? '') };
    }
  }
  return null;
}
