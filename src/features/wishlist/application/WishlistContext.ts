import { useStore } from 'zustand';

import { createRequiredContext } from '../../../core/createRequiredContext';
import type { PersistedState } from '../../../core/storage/persistedStore';
import type { WishlistEntry } from '../domain/wishlist';
import type { WishlistService } from './wishlistService';

export const [WishlistProvider, useWishlistService] =
  createRequiredContext<WishlistService>('Wishlist');

export function useWishlist(): PersistedState<WishlistEntry[]> {
  return useStore(useWishlistService().entries);
}

export function useWishlistEntry(titleId: string): WishlistEntry | undefined {
  return useStore(useWishlistService().entries, ({ value }) =>
    value.find((entry) => entry.titleId === titleId),
  );
}
