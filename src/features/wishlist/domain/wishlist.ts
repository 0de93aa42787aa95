import { z } from 'zod';

import { zMediaFormat } from '../../../core/api/generated/zod.gen';
import { UserError } from '../../../core/userError';
import type { TitleSummary } from '../../catalog/domain/titles';

/** Keeps the URL of the availability request below the limits of common proxies. */
export const MAX_WISHLIST_LENGTH = 500;

export const wishlistEntrySchema = z.object({
  id: z.string(),
  // The availability request separates ids with commas.
  titleId: z.string().regex(/^[^,]{1,255}$/),
  snapshotTitle: z.string(),
  authors: z.array(z.string()),
  year: z.int().nullable(),
  coverUrl: z.string().nullable(),
  format: zMediaFormat,
  addedAt: z.iso.datetime(),
  /** Whether the member is notified when the title is back on the shelf. */
  isWatched: z.boolean(),
});

export type WishlistEntry = z.infer<typeof wishlistEntrySchema>;

export function createWishlistEntry(title: TitleSummary, id: string, now: Date): WishlistEntry {
  return {
    id,
    titleId: title.id,
    snapshotTitle: title.title,
    authors: title.authors,
    year: title.year,
    coverUrl: title.coverUrl,
    format: title.format,
    addedAt: now.toISOString(),
    isWatched: false,
  };
}

export function toTitleSummary({
  titleId,
  snapshotTitle,
  authors,
  format,
  year,
  coverUrl,
}: WishlistEntry): TitleSummary {
  return { id: titleId, title: snapshotTitle, authors, format, year, coverUrl };
}

/**
 * Adds the `additions` whose titles are not listed yet, and orders the result newest first.
 * Throws a `UserError` if the result would exceed `MAX_WISHLIST_LENGTH`.
 */
export function mergeEntries(
  entries: readonly WishlistEntry[],
  additions: readonly WishlistEntry[],
): WishlistEntry[] {
  const entriesByTitleId = new Map(
    [...additions, ...entries].map((entry) => [entry.titleId, entry]),
  );
  if (entriesByTitleId.size > MAX_WISHLIST_LENGTH) {
    throw new UserError(
      `wishlist length ${entriesByTitleId.size} exceeds ${MAX_WISHLIST_LENGTH}`,
      `Die Merkliste fasst höchstens ${MAX_WISHLIST_LENGTH} Titel. Bitte entfernen Sie zuerst einige.`,
    );
  }
  return [...entriesByTitleId.values()].sort(
    (first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt),
  );
}
