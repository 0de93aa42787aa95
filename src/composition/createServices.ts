import { createApiClient } from '../core/api/apiClient';
import type { AppConfig } from '../core/config/appConfig';
import type { DeviceServices } from '../core/device/deviceServices';
import { createAccountServices } from '../features/accounts/application/accountServices';
import { createBackgroundService } from '../features/background/application/backgroundService';
import { createRecentSearchStore } from '../features/catalog/application/recentSearchStore';
import { createLibraryStore } from '../features/library/application/libraryStore';
import { createNotificationSource } from '../features/reminders/application/notificationSource';
import { createReminderService } from '../features/reminders/application/reminderService';
import { createSettingsStore } from '../features/settings/application/settingsStore';
import { createWishlistService } from '../features/wishlist/application/wishlistService';
import { createQueryClient } from './queryClient';

export interface AppEnvironment {
  device: DeviceServices;
  config: AppConfig;
}

export type Services = ReturnType<typeof createServices>;

/** Builds the app's object graph without side effects. The background task uses it too. */
export function createServices({ device, config }: AppEnvironment) {
  const api = createApiClient({ config, clock: device.clock });
  const queryClient = createQueryClient();
  const accounts = createAccountServices({ api, device });
  const settings = createSettingsStore(device.storage);
  const library = createLibraryStore(device.storage);
  const recentSearches = createRecentSearchStore(device.storage);
  const wishlist = createWishlistService({ api, device });
  const source = createNotificationSource({ device, accounts, settings });
  const reminders = createReminderService({ device, source });
  const background = createBackgroundService({
    api,
    device,
    accounts,
    wishlist,
    reminders,
    source,
  });

  return {
    device,
    config,
    api,
    queryClient,
    accounts,
    settings,
    library,
    recentSearches,
    wishlist,
    reminders,
    background,
  };
}
