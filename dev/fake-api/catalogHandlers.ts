import type {
  AvailabilityList,
  CatalogTitle,
  SearchPage,
  SuggestionList,
  TitlePage,
  TitleWithCopies,
} from '../../src/core/api/generated/types.gen';
import { zMediaFormat, zSearchType } from '../../src/core/api/generated/zod.gen';
import { summarizeCopies } from './builders';
import { ErrorReply, getPage, requireTitle, splitIds, type RequestContext } from './requestContext';

const MAX_SUGGESTION_COUNT = 8;

/** Derives the availability from the copies, so that a test needs to change only a copy. */
function toTitle({ title, copies }: TitleWithCopies): CatalogTitle {
  return { ...title, availability: summarizeCopies(copies, title.isDigital) };
}

function toListedTitle(record: TitleWithCopies): CatalogTitle {
  return { ...toTitle(record), details: undefined };
}

function matchesQuery(title: CatalogTitle, { query }: RequestContext): boolean {
  const fields = {
    title: [title.title, title.subtitle, ...(title.details?.series ?? []).map(({ name }) => name)],
    author: title.authors,
    subject: title.details?.subjects ?? [],
    isbn: [title.isbn],
  };
  const type = zSearchType.parse(query.type ?? 'all');
  const text = (type === 'all' ? Object.values(fields).flat() : fields[type]).join(' ');
  return text.toLowerCase().includes((query.q ?? '').toLowerCase());
}

function matchesCopyFilters({ title, copies }: TitleWithCopies, { query }: RequestContext) {
  const branchCopies = copies.filter(({ branch }) => branch === (query.branch ?? branch));
  if (query.branch && branchCopies.length === 0) {
    return false;
  }
  const isAvailable = title.isDigital || branchCopies.some(({ status }) => status === 'available');
  return isAvailable || query.available !== 'true';
}

export function searchCatalog(context: RequestContext): SearchPage {
  const { format: formatFilter, sort } = context.query;
  const hits = context.state.titles
    .filter((record) => matchesQuery(record.title, context) && matchesCopyFilters(record, context))
    .map(toListedTitle);
  const titles = hits.filter(({ format }) => format === (formatFilter ?? format));
  if (sort === 'title') {
    titles.sort((a, b) => a.title.localeCompare(b.title, 'de'));
  }
  if (sort === 'newest') {
    titles.sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
  }
  const { items, hasMore } = getPage(titles, context);
  const formatCounts = zMediaFormat.options
    .map((format) => ({ format, count: hits.filter((hit) => hit.format === format).length }))
    .filter(({ count }) => count > 0);
  return { titles: items, hasMore, totalCount: titles.length, formatCounts, correctedQuery: null };
}

export function listSuggestions({ state, query }: RequestContext): SuggestionList {
  const suggestions = state.titles
    .map(({ title }) => ({ text: title.title, type: 'title' as const }))
    .filter(({ text }) => text.toLowerCase().includes((query.q ?? '').toLowerCase()));
  return { suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT) };
}

export function listNewTitles(context: RequestContext): TitlePage {
  const { items, hasMore } = getPage(context.state.titles.map(toListedTitle).reverse(), context);
  return { titles: items, hasMore };
}

export function listAvailability({ state, query }: RequestContext): AvailabilityList {
  const titleIds = splitIds(query.titleIds);
  const records = state.titles.filter(({ title }) => titleIds.includes(title.id));
  return {
    titles: records.map((record) => ({
      titleId: record.title.id,
      availability: toTitle(record).availability,
      shelfLocations: record.copies
        .filter(({ status }) => status === 'available')
        .map(({ branch, shelfMark }) => ({ branch, shelfMark })),
    })),
    missingTitleIds: titleIds.filter((id) => !records.some(({ title }) => title.id === id)),
  };
}

export function getTitle({ state, id }: RequestContext): TitleWithCopies {
  const record = requireTitle(state, id);
  return { ...record, title: toTitle(record) };
}

export function getCover(): never {
  throw new ErrorReply(404, 'not_found', 'Zu diesem Titel gibt es kein Bild.');
}
