import { useStore } from 'zustand';

import { createRequiredContext } from '../../../core/createRequiredContext';
import { useDevice } from '../../../core/device/DeviceContext';
import { addRecentSearch } from '../domain/recentSearches';
import type { SearchCriteria } from '../domain/searchCriteria';
import type { RecentSearchStore } from './recentSearchStore';

const [RecentSearchProvider, useRecentSearchStore] =
  createRequiredContext<RecentSearchStore>('RecentSearch');

export { RecentSearchProvider };

export function useRecentSearches() {
  const store = useRecentSearchStore();
  const { clock } = useDevice();
  return {
    searches: useStore(store, (state) => state.value),
    addSearch: (criteria: SearchCriteria) =>
      store.update((searches) => addRecentSearch(searches, criteria, clock.now())),
    clearSearches: () => store.update(() => []),
  };
}
