import { buildWishlistEntry } from '../../../../test/buildWishlistEntry';
import type { ShelfLocation } from '../../../core/api/generated/types.gen';
import {
  filterByBranch,
  formatListText,
  formatShelfMarks,
  groupByFormat,
  joinAvailability,
  type WishlistItem,
} from './wishlistItems';

function buildItem(titleId: string, shelfLocations: ShelfLocation[]): WishlistItem {
  return {
    entry: buildWishlistEntry({ titleId }),
    availability: undefined,
    isMissing: false,
    shelfLocations,
  };
}

it('marks only the titles that the reply names as missing', () => {
  const entries = [
    buildWishlistEntry({ titleId: 'gone' }),
    buildWishlistEntry({ titleId: 'unchecked' }),
  ];

  const items = joinAvailability(entries, { titles: [], missingTitleIds: ['gone'] });

  expect(items.map(({ isMissing }) => isMissing)).toEqual([true, false]);
});

it("lists one branch's shelf marks in shelf order", () => {
  const items = [
    buildItem('1', [
      { branch: 'ZB', shelfMark: 'Xeo 21' },
      { branch: 'NORD', shelfMark: 'Kochen' },
    ]),
    buildItem('2', [{ branch: 'NORD', shelfMark: 'Krimi' }]),
    buildItem('3', [
      { branch: 'ZB', shelfMark: 'SL Mau' },
      { branch: 'ZB', shelfMark: 'SL Mau' },
    ]),
  ];

  expect(filterByBranch(items, 'ZB').map(formatShelfMarks)).toEqual(['SL Mau', 'Xeo 21']);
});

it('groups by format in display order, without empty groups', () => {
  const entries = [
    buildWishlistEntry({ titleId: '1', format: 'game' }),
    buildWishlistEntry({ titleId: '2', format: 'book' }),
  ];

  expect(groupByFormat(joinAvailability(entries, null)).map(({ format }) => format)).toEqual([
    'book',
    'game',
  ]);
});

it("adds shelf marks to the text of one branch's list", () => {
  const items = [buildItem('1', [{ branch: 'ZB', shelfMark: 'SL Mau' }])];

  expect(formatListText(items, 'Zentralbibliothek')).toBe(
    'Meine Merkliste: Zentralbibliothek\n\n• „Titel 1“ (Buch) – SL Mau',
  );
});
