import { z } from 'zod';

import type { Library, SearchType, SortOrder } from '../../../core/api/generated/types.gen';
import { zMediaFormat, zSearchType } from '../../../core/api/generated/zod.gen';
import { joinParts } from '../../../core/format/text';
import { getBranchName } from '../../library/domain/branches';
import { formatNames } from './formats';

/** The server refuses longer queries. */
export const MAX_QUERY_LENGTH = 200;

const searchFiltersSchema = z.object({
  format: zMediaFormat.nullable(),
  branchId: z.string().nullable(),
  availableOnly: z.boolean(),
});

export const searchCriteriaSchema = z.object({
  query: z.string(),
  type: zSearchType,
  filters: searchFiltersSchema,
});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const NO_FILTERS: SearchFilters = { format: null, branchId: null, availableOnly: false };
export const EMPTY_CRITERIA: SearchCriteria = { query: '', type: 'all', filters: NO_FILTERS };

export const searchTypeNames: Record<SearchType, string> = {
  all: 'Alle Felder',
  title: 'Titel',
  author: 'Autor:in',
  subject: 'Thema',
  isbn: 'ISBN',
};

export const sortOrderNames: Record<SortOrder, string> = {
  relevance: 'Relevanz',
  newest: 'Neueste zuerst',
  title: 'Titel A–Z',
};

/** Collapses white space and truncates to `MAX_QUERY_LENGTH` code points. */
export function normalizeQuery(text: string): string {
  return [...text.replace(/\s+/g, ' ').trim()].slice(0, MAX_QUERY_LENGTH).join('');
}

export function countFilters({ format, branchId, availableOnly }: SearchFilters): number {
  return [format, branchId, availableOnly].filter(Boolean).length;
}

/** Names the active filters, such as `E-Book · Nur verfügbar`. */
export function formatFilters(
  { format, branchId, availableOnly }: SearchFilters,
  library: Library | null,
): string {
  return joinParts([
    format && formatNames[format].singular,
    branchId && getBranchName(library, branchId),
    availableOnly && 'Nur verfügbar',
  ]);
}
