import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { DeviceServices, Unsubscribe } from '../core/device/deviceServices';

export function createQueryClient(): QueryClient {
  // An automatic retry would delay the error message beyond the request timeout.
  return new QueryClient({ defaultOptions: { queries: { retry: false } } });
}

/** Lets TanStack Query pause while offline and refetch on reconnection and in the foreground. */
export function connectQueryManagers({ network, appState }: DeviceServices): Unsubscribe[] {
  onlineManager.setOnline(network.isOnline());
  return [
    network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    appState.subscribe((status) => focusManager.setFocused(status === 'active')),
  ];
}
