import { addRecentSearch, type RecentSearch } from './recentSearches';
import { EMPTY_CRITERIA, type SearchCriteria } from './searchCriteria';

function recordSearches(searches: Partial<SearchCriteria>[]): RecentSearch[] {
  return searches.reduce<RecentSearch[]>(
    (list, fields) => addRecentSearch(list, { ...EMPTY_CRITERIA, ...fields }, new Date(0)),
    [],
  );
}

it('keeps the ten newest searches', () => {
  const searches = recordSearches([...'abcdefghijk'].map((query) => ({ query })));

  expect(searches.map(({ query }) => query)).toEqual([...'kjihgfedcb']);
});

it('moves a repeated query to the top, whatever its case', () => {
  const searches = recordSearches([{ query: 'krimi' }, { query: 'Vulkane' }, { query: 'Krimi' }]);

  expect(searches.map(({ query }) => query)).toEqual(['Krimi', 'Vulkane']);
});

it('keeps one query under two search types', () => {
  const searches = recordSearches([
    { query: 'Mann', type: 'author' },
    { query: 'Mann', type: 'title' },
  ]);

  expect(searches.map(({ type }) => type)).toEqual(['title', 'author']);
});
