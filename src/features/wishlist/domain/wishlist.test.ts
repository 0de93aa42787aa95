import { buildWishlistEntry } from '../../../../test/buildWishlistEntry';
import { UserError } from '../../../core/userError';
import { MAX_WISHLIST_LENGTH, mergeEntries } from './wishlist';

const fullList = Array.from({ length: MAX_WISHLIST_LENGTH }, (_, index) =>
  buildWishlistEntry({ titleId: String(index) }),
);

it('keeps the existing entry of a title that is added again', () => {
  const existing = buildWishlistEntry({ titleId: '1', isWatched: true });

  expect(mergeEntries([existing], [buildWishlistEntry({ titleId: '1' })])).toEqual([existing]);
});

it('orders entries newest first', () => {
  const older = buildWishlistEntry({ titleId: '1', addedAt: '2027-01-01T00:00:00Z' });
  const newer = buildWishlistEntry({ titleId: '2', addedAt: '2027-01-02T00:00:00Z' });

  expect(mergeEntries([newer], [older])).toEqual([newer, older]);
});

it('refuses a title beyond the maximum length', () => {
  expect(() => mergeEntries(fullList, [buildWishlistEntry({ titleId: 'new' })])).toThrow(UserError);
});

it('accepts a listed title when the list is full', () => {
  expect(mergeEntries(fullList, [buildWishlistEntry({ titleId: '0' })])).toHaveLength(
    MAX_WISHLIST_LENGTH,
  );
});
