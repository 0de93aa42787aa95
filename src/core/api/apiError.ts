/** Why a request failed. `message` is German text for the member. */
export type ApiProblem =
  /** No reply arrived, or the reply did not come from our server (a proxy, a Wi-Fi login page). */
  | { kind: 'connection'; message: string }
  | { kind: 'timeout'; message: string }
  | { kind: 'cancelled'; message: string }
  /** The reply is JSON that violates the route's schema. */
  | { kind: 'invalid_reply'; message: string }
  /** Our server answered with its error JSON. `code` is an open set, listed in `openapi.yaml`. */
  | { kind: 'server'; message: string; status: number; code: string };

export const CONNECTION_PROBLEM: ApiProblem = {
  kind: 'connection',
  message: 'Die Bibliothek ist nicht erreichbar. Bitte prüfen Sie Ihre Internetverbindung.',
};

export const TIMEOUT_PROBLEM: ApiProblem = {
  kind: 'timeout',
  message: 'Die Bibliothek hat nicht rechtzeitig geantwortet.',
};

export const CANCELLED_PROBLEM: ApiProblem = {
  kind: 'cancelled',
  message: 'Die Anfrage wurde abgebrochen.',
};

export const INVALID_REPLY_PROBLEM: ApiProblem = {
  kind: 'invalid_reply',
  message: 'Die Antwort der Bibliothek konnte nicht gelesen werden.',
};

/** The only error with which a method of the API client rejects. */
export class ApiError extends Error {
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem, options?: ErrorOptions) {
    const detail = problem.kind === 'server' ? ` ${problem.status} ${problem.code}` : '';
    super(`API request failed: ${problem.kind}${detail}`, options);
    this.name = 'ApiError';
    this.problem = problem;
  }
}

export type ServerProblem = Extract<ApiProblem, { kind: 'server' }>;

/** Returns the server's own error reply, or null for every other kind of error. */
export function getServerProblem(error: unknown): ServerProblem | null {
  return error instanceof ApiError && error.problem.kind === 'server' ? error.problem : null;
}

/** True if the server declined the request. After any other failure a write may have been applied. */
export function isRefusal(error: unknown): boolean {
  const problem = getServerProblem(error);
  return problem !== null && problem.status < 500;
}
