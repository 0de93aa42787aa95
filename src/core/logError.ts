/**
 * Returns a rejection handler for work that no screen waits for and that a later run repeats.
 * `operation` names the work, as in `promise.catch(logError('reconcile reminders'))`.
 */
export function logError(operation: string): (error: unknown) => void {
  return (error) => console.warn(`failed to ${operation}:`, error);
}
