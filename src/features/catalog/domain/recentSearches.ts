import { z } from 'zod';

import { type SearchCriteria, searchCriteriaSchema } from './searchCriteria';

const MAX_RECENT_SEARCH_COUNT = 10;

export const recentSearchSchema = searchCriteriaSchema.extend({ at: z.iso.datetime() });

export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Searches with the same key are one entry, which keeps the filters that were used last. */
export function getSearchKey({ type, query }: SearchCriteria): string {
  return `${type}:${query.toLowerCase()}`;
}

export function addRecentSearch(
  searches: readonly RecentSearch[],
  criteria: SearchCriteria,
  now: Date,
): RecentSearch[] {
  const otherSearches = searches.filter(
    (search) => getSearchKey(search) !== getSearchKey(criteria),
  );
  return [{ ...criteria, at: now.toISOString() }, ...otherSearches].slice(
    0,
    MAX_RECENT_SEARCH_COUNT,
  );
}
