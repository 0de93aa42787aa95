import { useRef, useState } from 'react';

/**
 * Runs a user's action at most once at a time. A second tap can arrive before `isPending` has been
 * rendered, so the guard is a ref. Unlike a TanStack mutation, an action is never queued offline.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function run(...parameters: Parameters): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    void action(...parameters)
      .catch(setError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
