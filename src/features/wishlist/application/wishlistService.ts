import { z } from 'zod';

import type { ApiClient } from '../../../core/api/apiClient';
import { zAvailabilityList } from '../../../core/api/generated/zod.gen';
import type { DeviceServices } from '../../../core/device/deviceServices';
import { logError } from '../../../core/logError';
import {
  createPersistedListStore,
  createPersistedStore,
} from '../../../core/storage/persistedStore';
import type { TitleSummary } from '../../catalog/domain/titles';
import {
  createWishlistEntry,
  mergeEntries,
  type WishlistEntry,
  wishlistEntrySchema,
} from '../domain/wishlist';

const availabilitySnapshotSchema = zAvailabilityList.extend({ checkedAt: z.iso.datetime() });

export type AvailabilitySnapshot = z.infer<typeof availabilitySnapshotSchema>;
export type WishlistService = ReturnType<typeof createWishlistService>;

interface WishlistDependencies {
  api: ApiClient;
  device: Pick<DeviceServices, 'storage' | 'clock' | 'ids'>;
}

/** Every mutation rejects, and changes nothing, if the list cannot be saved. */
export function createWishlistService({
  api,
  device: { storage, clock, ids },
}: WishlistDependencies) {
  const entries = createPersistedListStore({
    storage,
    key: 'wishlist',
    entrySchema: wishlistEntrySchema,
  });
  const availability = createPersistedStore<AvailabilitySnapshot | null>({
    storage,
    key: 'wishlist-availability',
    schema: availabilitySnapshotSchema.nullable(),
    defaultValue: null,
  });

  /** Resolves to the number of titles that were not listed before. */
  async function addEntries(additions: readonly WishlistEntry[]): Promise<number> {
    let addedCount = 0;
    await entries.update((current) => {
      const merged = mergeEntries(current, additions);
      addedCount = merged.length - current.length;
      return merged;
    });
    return addedCount;
  }

  return {
    entries,
    /** The last known availability, so that shelf marks remain readable offline. */
    availability,
    load: () => Promise.all([entries.load(), availability.load()]),
    addEntries,
    addTitle: (title: TitleSummary) =>
      addEntries([createWishlistEntry(title, ids.createUuid(), clock.now())]),
    removeTitle: (titleId: string) =>
      entries.update((current) => current.filter((entry) => entry.titleId !== titleId)),
    setWatched: (titleId: string, isWatched: boolean) =>
      entries.update((current) =>
        current.map((entry) => (entry.titleId === titleId ? { ...entry, isWatched } : entry)),
      ),

    /** Requests the availability of `titleIds`, which must not be empty, and stores the reply. */
    async refreshAvailability(
      titleIds: readonly string[],
      signal?: AbortSignal,
    ): Promise<AvailabilitySnapshot> {
      const reply = await api.listAvailability(titleIds, signal);
      const snapshot = { ...reply, checkedAt: clock.now().toISOString() };
      await availability.update(() => snapshot).catch(logError('store the wishlist availability'));
      return snapshot;
    },
  };
}
