import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '../../../core/api/ApiContext';
import type { SearchType, SortOrder, Suggestion } from '../../../core/api/generated/types.gen';
import { useDebouncedValue } from '../../../core/device/useDebouncedValue';
import type { SearchCriteria } from '../domain/searchCriteria';

const LIST_STALE_TIME_MS = 60_000;
const SUGGESTION_DELAY_MS = 150;
const MIN_SUGGESTION_QUERY_LENGTH = 2;

const pagingOptions = {
  staleTime: LIST_STALE_TIME_MS,
  initialPageParam: 1,
  getNextPageParam: (lastPage: { hasMore: boolean }, pages: readonly unknown[]) =>
    lastPage.hasMore ? pages.length + 1 : undefined,
};

export type SearchQuery = ReturnType<typeof useSearchQuery>;

export function useSearchQuery(
  { query, type, filters }: SearchCriteria,
  sort: SortOrder,
  enabled = true,
) {
  const api = useApi();
  const parameters = {
    q: query,
    type,
    format: filters.format ?? undefined,
    branch: filters.branchId ?? undefined,
    available: filters.availableOnly || undefined,
    sort,
  };
  return useInfiniteQuery({
    queryKey: ['catalog', 'search', parameters],
    queryFn: ({ pageParam, signal }) =>
      api.searchCatalog({ ...parameters, page: pageParam }, signal),
    enabled,
    ...pagingOptions,
  });
}

export function useNewTitlesQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['catalog', 'new-titles'],
    queryFn: ({ pageParam, signal }) => api.listNewTitles(pageParam, signal),
    ...pagingOptions,
  });
}

export function useTitleQuery(titleId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['catalog', 'title', titleId],
    queryFn: ({ signal }) => api.getTitle(titleId, signal),
  });
}

/** Suggestions are optional, so a failed request yields none. */
export function useSuggestions(query: string, type: SearchType): Suggestion[] {
  const api = useApi();
  const debouncedQuery = useDebouncedValue(query, SUGGESTION_DELAY_MS) ?? '';
  const enabled = debouncedQuery.length >= MIN_SUGGESTION_QUERY_LENGTH;
  const { data } = useQuery({
    queryKey: ['catalog', 'suggestions', debouncedQuery, type],
    queryFn: ({ signal }) => api.listSuggestions({ q: debouncedQuery, type }, signal),
    enabled,
    staleTime: LIST_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  return enabled && data ? data.suggestions : [];
}
