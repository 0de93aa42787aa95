import { createApiClient } from '../core/api/apiClient';
import type { AppConfig } from '../core/config/appConfig';
import type { DeviceServices } from '../core/device/deviceServices';
import { createAccountServices } from '../features/accounts/application/accountServices';
import { createLibraryStore } from '../features/library/application/libraryStore';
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
  const wishlist = createWishlistService({ api, device });

  return {
    device,
    config,
    api,
    queryClient,
    accounts,
    settings,
    library,
    wishlist,
  };
}
