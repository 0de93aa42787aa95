import { useEffect, useState } from 'react';

import type { Services } from './createServices';
import { loadServices, startServices } from './serviceLifecycle';

/** Runs the services while the component is mounted. Returns false until their state is loaded. */
export function useRunningServices(services: Services): boolean {
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let stopServices: (() => void) | undefined;
    void loadServices(services).then(() => {
      if (isMounted) {
        stopServices = startServices(services);
        setIsRunning(true);
      }
    });
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [services]);

  return isRunning;
}
