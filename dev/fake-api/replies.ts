import type { ServerResponse } from 'node:http';
import { ZodError } from 'zod';

import { ErrorReply, type RequestContext } from './requestContext';
import { ROUTES, type OperationId } from './routes';

/** `disconnect` closes the connection without a reply. */
export type Reply = { status: number; contentType?: string; text?: string } | 'disconnect';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
};

export const NO_CONTENT_REPLY: Reply = { status: 204 };

export function createJsonReply(body: unknown, status = 200): Reply {
  return { status, contentType: 'application/json', text: JSON.stringify(body) };
}

export function createErrorReply(status: number, code: string, message: string): Reply {
  return createJsonReply({ code, message }, status);
}

export const ILS_UNAVAILABLE_REPLY = createErrorReply(
  503,
  'ils_unavailable',
  'Das Bibliothekssystem ist zurzeit nicht erreichbar.',
);

/** What a Wi-Fi login page or a proxy sends. */
export const PROXY_HTML_REPLY: Reply = {
  status: 403,
  contentType: 'text/html',
  text: '<!doctype html><title>WLAN-Anmeldung</title>',
};

export function runHandler(operationId: OperationId, context: RequestContext): Reply {
  try {
    const body = ROUTES[operationId][1](context);
    return body === undefined ? NO_CONTENT_REPLY : createJsonReply(body);
  } catch (error) {
    if (error instanceof ErrorReply) {
      return createErrorReply(error.status, error.code, error.message);
    }
    if (error instanceof ZodError) {
      return createErrorReply(400, 'invalid_request', 'Die Anfrage ist ungültig.');
    }
    throw error;
  }
}

export function sendReply(response: ServerResponse, reply: Reply): void {
  if (reply === 'disconnect') {
    response.destroy();
    return;
  }
  const contentHeaders = reply.contentType ? { 'Content-Type': reply.contentType } : {};
  response.writeHead(reply.status, { ...CORS_HEADERS, ...contentHeaders }).end(reply.text);
}
