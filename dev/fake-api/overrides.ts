import { setTimeout } from 'node:timers/promises';

import { createJsonReply, ILS_UNAVAILABLE_REPLY, type Reply } from './replies';
import type { OperationId } from './routes';

export interface ReceivedRequest {
  operationId: OperationId;
  /** The `{id}` parameter of the path. */
  id: string;
  query: Record<string, string | undefined>;
  body: unknown;
  /** The card to which the request's token belongs. */
  cardNumber: string | null;
}

/** One operation, every operation, or the requests for which a predicate holds. */
export type RequestSelector = OperationId | 'all' | ((request: ReceivedRequest) => boolean);

interface Override {
  selector: RequestSelector;
  /** Replaces the handler, so the request changes no state. */
  reply?: Reply;
  /** Postpones the reply after the handler has run. */
  wait?: () => Promise<void>;
}

export function isSelected(request: ReceivedRequest, selector: RequestSelector): boolean {
  return typeof selector === 'function'
    ? selector(request)
    : selector === 'all' || selector === request.operationId;
}

/** Each control returns the function that ends it. */
export function createOverrides() {
  const overrides = new Set<Override>();

  function addOverride(override: Override): () => void {
    overrides.add(override);
    return () => overrides.delete(override);
  }

  const controls = {
    fail: (selector: RequestSelector, reply: Reply = ILS_UNAVAILABLE_REPLY) =>
      addOverride({ selector, reply }),
    respondWith: (selector: RequestSelector, body: unknown) =>
      addOverride({ selector, reply: createJsonReply(body) }),
    delay: (selector: RequestSelector, delayMs: number) =>
      addOverride({ selector, wait: () => setTimeout(delayMs, undefined, { ref: false }) }),
    /** Processes requests on arrival and withholds their replies until it is ended. */
    hold(selector: RequestSelector): () => void {
      let releaseReplies = () => {};
      const released = new Promise<void>((resolve) => (releaseReplies = resolve));
      const removeOverride = addOverride({ selector, wait: () => released });
      return () => {
        removeOverride();
        releaseReplies();
      };
    },
  };

  return {
    controls,
    findOverrides: (request: ReceivedRequest) =>
      [...overrides].filter(({ selector }) => isSelected(request, selector)),
  };
}
