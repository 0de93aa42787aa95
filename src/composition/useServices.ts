import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../core/device/deviceServices';
import { createServices, type AppEnvironment, type Services } from './createServices';
import { loadServices, startServices } from './serviceLifecycle';

/** Creates, loads and starts the services. Returns null until the stored state is loaded. */
export function useServices({ device, config }: AppEnvironment): Services | null {
  const [loadedServices, setLoadedServices] = useState<Services | null>(null);

  useEffect(() => {
    const services = createServices({ device, config });
    let isMounted = true;
    let stopServices: Unsubscribe | undefined;
    void loadServices(services).then(() => {
      if (isMounted) {
        stopServices = startServices(services);
        setLoadedServices(services);
      }
    });
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [device, config]);

  return loadedServices;
}
