import { createLibrary } from '../../../../dev/fake-api/catalogData';
import { formatFilters, MAX_QUERY_LENGTH, normalizeQuery } from './searchCriteria';

it('collapses pasted white space in a query', () => {
  expect(normalizeQuery(' Tod\u00A0im\n\tWeinberg ')).toBe('Tod im Weinberg');
});

it('truncates a long query without splitting a surrogate pair', () => {
  expect(normalizeQuery('📚'.repeat(MAX_QUERY_LENGTH + 1))).toBe('📚'.repeat(MAX_QUERY_LENGTH));
});

it('names each active filter', () => {
  const filters = { format: 'ebook', branchId: 'ZB', availableOnly: true } as const;

  expect(formatFilters(filters, createLibrary())).toBe(
    'E-Book · Zentralbibliothek · Nur verfügbar',
  );
});
