import type { z } from 'zod';

import type { AppConfig } from '../config/appConfig';
import type { Clock } from '../device/deviceServices';
import {
  ApiError,
  CANCELLED_PROBLEM,
  CONNECTION_PROBLEM,
  INVALID_REPLY_PROBLEM,
  TIMEOUT_PROBLEM,
} from './apiError';
import { zError } from './generated/zod.gen';

const NO_CONTENT_STATUS = 204;

type Query = Record<string, string | number | boolean | readonly string[] | undefined>;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Query;
  body?: unknown;
  token?: string;
  signal?: AbortSignal;
}

export interface HttpClientDependencies {
  config: Pick<AppConfig, 'apiUrl' | 'requestTimeoutMs'>;
  clock: Clock;
}

interface HttpReply {
  status: number;
  ok: boolean;
  text: string;
}

/** Omits undefined values and empty lists. A list becomes one comma-separated value. */
function encodeQuery(query: Query): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    const text = String(value ?? '');
    if (text !== '') {
      parameters.set(name, text);
    }
  }
  const encodedQuery = parameters.toString();
  return encodedQuery === '' ? '' : `?${encodedQuery}`;
}

function createHeaders({ body, token }: HttpRequest): Record<string, string> {
  return {
    Accept: 'application/json',
    ...(body !== undefined && { 'Content-Type': 'application/json' }),
    ...(token !== undefined && { Authorization: `Bearer ${token}` }),
  };
}

/** Our server sends only JSON, so any other body comes from an intermediary. */
function parseJson(reply: HttpReply): unknown {
  try {
    return JSON.parse(reply.text);
  } catch (cause) {
    throw new ApiError(CONNECTION_PROBLEM, { cause });
  }
}

function createReplyError(reply: HttpReply): ApiError {
  const { data } = zError.safeParse(parseJson(reply));
  return new ApiError(
    data ? { kind: 'server', status: reply.status, ...data } : CONNECTION_PROBLEM,
  );
}

export function createHttpClient({ config, clock }: HttpClientDependencies) {
  /** Sends the request and reads the whole body within the timeout. */
  async function fetchReply(request: HttpRequest): Promise<HttpReply> {
    const timeout = new AbortController();
    const cancelTimer = clock.startTimer(() => timeout.abort(), config.requestTimeoutMs);
    try {
      const response = await fetch(
        config.apiUrl + request.path + encodeQuery(request.query ?? {}),
        {
          method: request.method ?? 'GET',
          headers: createHeaders(request),
          body: JSON.stringify(request.body),
          signal: request.signal
            ? AbortSignal.any([request.signal, timeout.signal])
            : timeout.signal,
        },
      );
      return { status: response.status, ok: response.ok, text: await response.text() };
    } catch (cause) {
      // Expo's fetch rejects with the same plain Error for an abort and for a network failure.
      if (request.signal?.aborted) {
        throw new ApiError(CANCELLED_PROBLEM, { cause });
      }
      throw new ApiError(timeout.signal.aborted ? TIMEOUT_PROBLEM : CONNECTION_PROBLEM, { cause });
    } finally {
      cancelTimer();
    }
  }

  async function requestJson<Reply>(schema: z.ZodType<Reply>, request: HttpRequest) {
    const reply = await fetchReply(request);
    if (!reply.ok) {
      throw createReplyError(reply);
    }
    const result = schema.safeParse(parseJson(reply));
    if (!result.success) {
      throw new ApiError(INVALID_REPLY_PROBLEM, { cause: result.error });
    }
    return result.data;
  }

  async function requestNoContent(request: HttpRequest): Promise<void> {
    const reply = await fetchReply(request);
    if (reply.status !== NO_CONTENT_STATUS) {
      throw createReplyError(reply);
    }
  }

  return { requestJson, requestNoContent };
}
