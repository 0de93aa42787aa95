import { useEffect, useState } from 'react';

import { useDevice } from '../../../core/device/DeviceContext';
import type { AccountOverview } from '../../accounts/domain/accountOverview';
import { createRenewalStore, type RenewalStore } from './renewalStore';

/**
 * The store of one loan list. The list can stay mounted for weeks, so its inline results are
 * discarded when the member leaves the app, and when a sign-in problem that they may name is solved.
 */
export function useRenewalStore(overviews: readonly AccountOverview[]): RenewalStore {
  const { appState } = useDevice();
  const [store] = useState(createRenewalStore);
  const areAllSignedIn = overviews.every(({ account }) => account.signInProblem === null);

  useEffect(
    () => appState.subscribe((status) => status === 'background' && store.clearOutcomes()),
    [appState, store],
  );
  useEffect(() => {
    if (areAllSignedIn) {
      store.clearOutcomes();
    }
  }, [areAllSignedIn, store]);

  return store;
}
