import { z } from 'zod';

import type { KeyValueStorage } from '../../../core/device/deviceServices';
import { createPersistedStore, type PersistedStore } from '../../../core/storage/persistedStore';
import { type RecentSearch, recentSearchSchema } from '../domain/recentSearches';

export type RecentSearchStore = PersistedStore<RecentSearch[]>;

export function createRecentSearchStore(storage: KeyValueStorage): RecentSearchStore {
  return createPersistedStore({
    storage,
    key: 'recent-searches',
    schema: z.array(recentSearchSchema),
    defaultValue: [],
  });
}
