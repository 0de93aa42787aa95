import type { Unsubscribe } from '../core/device/deviceServices';
import type { Services } from './createServices';
import { connectQueryManagers } from './queryClient';

/** Reads the stored state. It sends no request and does not reject. */
export async function loadServices(services: Services): Promise<void> {
  await Promise.all([
    services.accounts.load(),
    services.settings.load(),
    services.library.load(),
    services.wishlist.load(),
  ]);
}

/** Starts what runs for as long as the app is mounted. Call it after `loadServices`. */
export function startServices(services: Services): Unsubscribe {
  const subscriptions: Unsubscribe[] = [
    ...connectQueryManagers(services.device),
    services.accounts.start(),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    services.queryClient.clear();
  };
}
