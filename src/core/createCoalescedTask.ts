import { createSerialQueue } from './createSerialQueue';
import { logError } from './logError';

/**
 * Wraps `task` so that its runs never overlap. All calls made during one run share the next run,
 * which therefore sees every change that preceded them. A failure is logged under `operation`
 * and does not reject, so `task` must be one that its next run makes up for.
 */
export function createCoalescedTask(
  operation: string,
  task: () => Promise<void>,
): () => Promise<void> {
  const enqueue = createSerialQueue();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= enqueue(() => {
      nextRun = null;
      return task().catch(logError(operation));
    }));
}
