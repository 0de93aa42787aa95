import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { ApiProvider } from '../core/api/ApiContext';
import { ConfigProvider } from '../core/config/ConfigContext';
import { DeviceProvider } from '../core/device/DeviceContext';
import { AccountsProvider } from '../features/accounts/application/AccountsContext';
import { RecentSearchProvider } from '../features/catalog/application/RecentSearchContext';
import { LibraryProvider } from '../features/library/application/LibraryContext';
import { RemindersProvider } from '../features/reminders/application/RemindersContext';
import { SettingsProvider } from '../features/settings/application/SettingsContext';
import { WishlistProvider } from '../features/wishlist/application/WishlistContext';
import type { Services } from './createServices';

export function ServiceProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return (
    <DeviceProvider value={services.device}>
      <ConfigProvider value={services.config}>
        <ApiProvider value={services.api}>
          <QueryClientProvider client={services.queryClient}>
            <SettingsProvider value={services.settings}>
              <AccountsProvider value={services.accounts}>
                <LibraryProvider value={services.library}>
                  <WishlistProvider value={services.wishlist}>
                    <RemindersProvider value={services.reminders}>
                      <RecentSearchProvider value={services.recentSearches}>
                        {children}
                      </RecentSearchProvider>
                    </RemindersProvider>
                  </WishlistProvider>
                </LibraryProvider>
              </AccountsProvider>
            </SettingsProvider>
          </QueryClientProvider>
        </ApiProvider>
      </ConfigProvider>
    </DeviceProvider>
  );
}
