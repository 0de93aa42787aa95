import type { WishlistEntry } from '../src/features/wishlist/domain/wishlist';

export function buildWishlistEntry(
  fields: Partial<WishlistEntry> & Pick<WishlistEntry, 'titleId'>,
): WishlistEntry {
  return {
    id: `entry-${fields.titleId}`,
    snapshotTitle: `Titel ${fields.titleId}`,
    authors: [],
    year: null,
    coverUrl: null,
    format: 'book',
    addedAt: '2027-02-01T10:00:00.000Z',
    isWatched: false,
    ...fields,
  };
}
