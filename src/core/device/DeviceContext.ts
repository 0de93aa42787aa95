import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../createRequiredContext';
import type { AppStatus, DeviceServices } from './deviceServices';

export const [DeviceProvider, useDevice] = createRequiredContext<DeviceServices>('Device');

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useAppStatus(): AppStatus {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
