import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { createEmitter } from '../../src/core/createEmitter';
import {
  createOverrides,
  isSelected,
  type ReceivedRequest,
  type RequestSelector,
} from './overrides';
import { createErrorReply, NO_CONTENT_REPLY, runHandler, sendReply, type Reply } from './replies';
import { matchRoute } from './routes';
import { createState } from './state';

const HOST = '127.0.0.1';
const SLOW_REPLY_DELAY_MS = 16_000;

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

export interface FakeApiOptions {
  /** Defaults to a free port. */
  port?: number;
  /** The source of the time. Due dates are relative to its value at the start. */
  getNow?: () => Date;
}

export async function startFakeApi({ port = 0, getNow = () => new Date() }: FakeApiOptions = {}) {
  const state = createState(getNow());
  const { controls, findOverrides } = createOverrides();
  const requests: ReceivedRequest[] = [];
  const arrivals = createEmitter<void>();

  async function handleRequest(message: IncomingMessage): Promise<Reply> {
    const url = new URL(message.url ?? '/', `http://${HOST}`);
    const route = matchRoute(message.method ?? 'GET', url.pathname);
    if (route === null) {
      return message.method === 'OPTIONS'
        ? NO_CONTENT_REPLY
        : createErrorReply(404, 'not_found', 'Diese Adresse gibt es nicht.');
    }
    const token = message.headers.authorization?.replace('Bearer ', '') ?? null;
    const request: ReceivedRequest = {
      ...route,
      query: Object.fromEntries(url.searchParams),
      body: JSON.parse((await text(message)) || 'null'),
      cardNumber: state.sessions.get(token ?? '')?.cardNumber ?? null,
    };
    const overrides = findOverrides(request);
    const reply =
      overrides.findLast((override) => override.reply)?.reply ??
      runHandler(route.operationId, { ...request, state, token, now: getNow() });
    requests.push(request);
    arrivals.emit();

    await Promise.all(overrides.flatMap(({ wait }) => wait?.() ?? []));
    if (state.switches.slowReplies) {
      await setTimeout(SLOW_REPLY_DELAY_MS, undefined, { ref: false });
    }
    return reply;
  }

  const server = createServer((message, response) => {
    handleRequest(message).then(
      (reply) => sendReply(response, reply),
      (error) => sendReply(response, createErrorReply(500, 'internal', String(error))),
    );
  });
  await once(server.listen(port, HOST), 'listening');

  function getRequests(selector: RequestSelector = 'all'): ReceivedRequest[] {
    return requests.filter((request) => isSelected(request, selector));
  }

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    state,
    ...controls,
    getRequests,
    clearRequests: () => void requests.splice(0),
    /** Resolves once `count` selected requests have arrived since `clearRequests`. */
    waitForRequests: (selector: RequestSelector, count = 1) =>
      new Promise<void>((resolve) => {
        const checkCount = () => {
          if (getRequests(selector).length >= count) {
            unsubscribe();
            resolve();
          }
        };
        const unsubscribe = arrivals.subscribe(checkCount);
        checkCount();
      }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
