import type {
  Credentials,
  ListSuggestionsData,
  RenewalRequest,
  ReservationRequest,
  SearchCatalogData,
} from './generated/types.gen';
import {
  zAvailabilityList,
  zFeeList,
  zFeeQuote,
  zLibrary,
  zLoanHistoryPage,
  zLoanList,
  zPickupBranchList,
  zProfile,
  zRenewalResultList,
  zReservationList,
  zReservationReply,
  zSearchPage,
  zSession,
  zSuggestionList,
  zTitlePage,
  zTitleWithCopies,
} from './generated/zod.gen';
import { createHttpClient, type HttpClientDependencies } from './httpClient';

export type ApiClient = ReturnType<typeof createApiClient>;

/** A title, or one of its copies where they are different issues or volumes. */
export type ReservationTarget = { titleId: string; copyId?: string };

const getTitlePath = (id: string) => `/catalog/titles/${encodeURIComponent(id)}`;
const getReservationPath = (id: string) => `/account/reservations/${encodeURIComponent(id)}`;

/** Has one method for each operation of `openapi.yaml` that the app calls. */
export function createApiClient(dependencies: HttpClientDependencies) {
  const { requestJson, requestNoContent } = createHttpClient(dependencies);

  return {
    getLibrary: (signal?: AbortSignal) => requestJson(zLibrary, { path: '/library', signal }),

    searchCatalog: (query: SearchCatalogData['query'], signal?: AbortSignal) =>
      requestJson(zSearchPage, { path: '/catalog/search', query, signal }),
    listSuggestions: (query: ListSuggestionsData['query'], signal?: AbortSignal) =>
      requestJson(zSuggestionList, { path: '/catalog/suggestions', query, signal }),
    listNewTitles: (page: number, signal?: AbortSignal) =>
      requestJson(zTitlePage, { path: '/catalog/new-titles', query: { page }, signal }),
    listAvailability: (titleIds: readonly string[], signal?: AbortSignal) =>
      requestJson(zAvailabilityList, {
        path: '/catalog/availability',
        query: { titleIds },
        signal,
      }),
    getTitle: (titleId: string, signal?: AbortSignal) =>
      requestJson(zTitleWithCopies, { path: getTitlePath(titleId), signal }),

    createSession: (body: Credentials) =>
      requestJson(zSession, { method: 'POST', path: '/auth/login', body }),
    deleteSession: (token: string) =>
      requestNoContent({ method: 'POST', path: '/auth/logout', token }),

    getProfile: (token: string) => requestJson(zProfile, { path: '/account/profile', token }),
    listFees: (token: string) => requestJson(zFeeList, { path: '/account/fees', token }),

    listLoans: (token: string, knownLoanIds: readonly string[]) =>
      requestJson(zLoanList, { path: '/account/loans', query: { knownLoanIds }, token }),
    listLoanHistory: (token: string, page: number, signal?: AbortSignal) =>
      requestJson(zLoanHistoryPage, {
        path: '/account/loan-history',
        query: { page },
        token,
        signal,
      }),
    renewLoans: (token: string, body: RenewalRequest) =>
      requestJson(zRenewalResultList, { method: 'POST', path: '/account/renew', body, token }),

    getReservationFee: (token: string, target: ReservationTarget, signal?: AbortSignal) =>
      requestJson(zFeeQuote, {
        path: `${getTitlePath(target.titleId)}/fee`,
        query: { copyId: target.copyId },
        token,
        signal,
      }),
    listPickupBranches: (token: string, query: ReservationTarget, signal?: AbortSignal) =>
      requestJson(zPickupBranchList, { path: '/account/pickup-branches', query, token, signal }),
    listReservations: (token: string) =>
      requestJson(zReservationList, { path: '/account/reservations', token }),
    placeReservation: (token: string, body: ReservationRequest) =>
      requestJson(zReservationReply, {
        method: 'POST',
        path: '/account/reservations',
        body,
        token,
      }),
    cancelReservation: (token: string, reservationId: string) =>
      requestNoContent({ method: 'DELETE', path: getReservationPath(reservationId), token }),
    pauseReservation: (token: string, reservationId: string, until: string) =>
      requestJson(zReservationReply, {
        method: 'PUT',
        path: `${getReservationPath(reservationId)}/pause`,
        body: { until },
        token,
      }),
    resumeReservation: (token: string, reservationId: string) =>
      requestJson(zReservationReply, {
        method: 'DELETE',
        path: `${getReservationPath(reservationId)}/pause`,
        token,
      }),
  };
}
