import type {
  Availability,
  AvailabilityList,
  MediaFormat,
  ShelfLocation,
} from '../../../core/api/generated/types.gen';
import { joinParts } from '../../../core/format/text';
import { MEDIA_FORMATS } from '../../catalog/domain/formats';
import { formatCitation } from '../../catalog/domain/titles';
import { toTitleSummary, type WishlistEntry } from './wishlist';

/** An entry with what the catalog last reported about its title. */
export interface WishlistItem {
  entry: WishlistEntry;
  /** Undefined until the catalog has reported it, and for a title that left the catalog. */
  availability: Availability | undefined;
  isMissing: boolean;
  shelfLocations: ShelfLocation[];
}

export function joinAvailability(
  entries: readonly WishlistEntry[],
  reply: AvailabilityList | null,
): WishlistItem[] {
  const titlesById = new Map(reply?.titles.map((title) => [title.titleId, title]));
  const missingTitleIds = new Set(reply?.missingTitleIds);
  return entries.map((entry) => ({
    entry,
    availability: titlesById.get(entry.titleId)?.availability,
    shelfLocations: titlesById.get(entry.titleId)?.shelfLocations ?? [],
    isMissing: missingTitleIds.has(entry.titleId),
  }));
}

export function formatShelfMarks({ shelfLocations }: WishlistItem): string {
  return joinParts([...new Set(shelfLocations.map(({ shelfMark }) => shelfMark))], ', ');
}

/** Keeps the items on the shelf at `branchId`, with that branch's locations only, in shelf order. */
export function filterByBranch(items: readonly WishlistItem[], branchId: string): WishlistItem[] {
  return items
    .map((item) => ({
      ...item,
      shelfLocations: item.shelfLocations.filter(({ branch }) => branch === branchId),
    }))
    .filter((item) => item.shelfLocations.length > 0)
    .sort((first, second) => formatShelfMarks(first).localeCompare(formatShelfMarks(second), 'de'));
}

export function groupByFormat(
  items: readonly WishlistItem[],
): { format: MediaFormat; data: WishlistItem[] }[] {
  return MEDIA_FORMATS.map((format) => ({
    format,
    data: items.filter(({ entry }) => entry.format === format),
  })).filter((group) => group.data.length > 0);
}

export function countAvailableItems(items: readonly WishlistItem[]): number {
  return items.filter(({ availability }) => availability?.status === 'available').length;
}

/** Formats the list as plain text. With `branchName`, each line ends in its shelf marks. */
export function formatListText(items: readonly WishlistItem[], branchName: string | null): string {
  const lines = groupByFormat(items)
    .flatMap((group) => group.data)
    .map((item) =>
      joinParts(
        [`• ${formatCitation(toTitleSummary(item.entry))}`, branchName && formatShelfMarks(item)],
        ' – ',
      ),
    );
  return [joinParts(['Meine Merkliste', branchName], ': '), '', ...lines].join('\n');
}
