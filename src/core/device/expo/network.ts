import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../../createEmitter';
import type { Network } from '../deviceServices';

export function createNetwork(): Network {
  const { emit, subscribe } = createEmitter<boolean>();
  let isOnline = true;

  // The reachability probe would send requests to a third party, so only `isConnected` is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe };
}
