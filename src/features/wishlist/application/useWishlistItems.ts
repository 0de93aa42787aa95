import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { joinAvailability } from '../domain/wishlistItems';
import { useWishlist, useWishlistService } from './WishlistContext';

/** Refreshes the availability in one request whenever `isVisible` turns true or the list changes. */
export function useWishlistItems(isVisible: boolean) {
  const service = useWishlistService();
  const { status, value: entries } = useWishlist();
  const storedSnapshot = useStore(service.availability, (state) => state.value);
  const titleIds = entries.map((entry) => entry.titleId);

  const query = useQuery({
    queryKey: ['wishlist-availability', titleIds],
    queryFn: ({ signal }) => service.refreshAvailability(titleIds, signal),
    enabled: isVisible && titleIds.length > 0,
    // A cached reply for an earlier list would be older than the stored snapshot.
    gcTime: 0,
  });
  const snapshot = query.data ?? storedSnapshot;
  const items = useMemo(() => joinAvailability(entries, snapshot), [entries, snapshot]);

  return { status, items, checkedAt: snapshot?.checkedAt, query };
}
