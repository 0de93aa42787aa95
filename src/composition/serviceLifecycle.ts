import { combineSubscriptions } from '../core/combineSubscriptions';
import type { Unsubscribe } from '../core/device/deviceServices';
import type { Services } from './createServices';
import { connectQueryManagers } from './queryClient';

/** Reads the stored state. It sends no request and does not reject. */
export async function loadServices(services: Services): Promise<void> {
  await Promise.all([
    services.accounts.load(),
    services.settings.load(),
    services.library.load(),
    services.recentSearches.load(),
    services.wishlist.load(),
  ]);
}

/** Starts what runs for as long as the app is mounted. Call it after `loadServices`. */
export function startServices(services: Services): Unsubscribe {
  return combineSubscriptions([
    ...connectQueryManagers(services.device),
    services.accounts.start(),
    services.reminders.start(),
    services.background.start(),
    // Repeats a read that failed, as one does when iOS launches the app before the first unlock.
    services.device.appState.subscribe((status) => status === 'active' && loadServices(services)),
    () => services.queryClient.clear(),
  ]);
}

export async function runBackgroundSync(services: Services): Promise<void> {
  await loadServices(services);
  await services.background.runSync();
}
