import type {
  CatalogTitle,
  Copy,
  CopyStatus,
  TitleDetails,
} from '../../../core/api/generated/types.gen';
import { joinParts } from '../../../core/format/text';
import { formatNames } from './formats';

/** What a list knows of a title. */
export type TitleSummary = Pick<
  CatalogTitle,
  'id' | 'title' | 'authors' | 'format' | 'year' | 'coverUrl'
> &
  Partial<Pick<CatalogTitle, 'subtitle' | 'availability'>>;

const MAX_AUTHOR_LIST_LENGTH = 36;

/** Returns all authors if their list is short, else only the first. */
export function listNamedAuthors(authors: readonly string[]): readonly string[] {
  return authors.join(', ').length > MAX_AUTHOR_LIST_LENGTH ? authors.slice(0, 1) : authors;
}

export function formatAuthors(authors: readonly string[]): string {
  const namedAuthors = listNamedAuthors(authors);
  return namedAuthors.join(', ') + (namedAuthors.length < authors.length ? ' u.\u00A0a.' : '');
}

/** Concatenates pages. A title that a catalog update moved onto a later page is listed once. */
export function flattenPages(pages: readonly { titles: CatalogTitle[] }[]): CatalogTitle[] {
  return [
    ...new Map(pages.flatMap((page) => page.titles).map((title) => [title.id, title])).values(),
  ];
}

/** Describes a title in one line of plain text, for sharing. */
export function formatCitation({ title, authors, format, year }: TitleSummary): string {
  const byline = authors.length > 0 && `von ${formatAuthors(authors)}`;
  return joinParts(
    [`„${title}“`, byline, `(${joinParts([formatNames[format].singular, year], ', ')})`],
    ' ',
  );
}

export function formatShareText(
  title: TitleSummary & Partial<CatalogTitle>,
  libraryName: string | undefined,
): string {
  return joinParts(
    [formatCitation(title), title.isbn && `ISBN ${title.isbn}`, libraryName, title.portalUrl],
    '\n',
  );
}

/** Labels a bare volume number; a designation such as `Heft 3` has its own label. */
export function formatSeriesRole(volume: string | null): string {
  return joinParts(['Reihe', volume?.replace(/^\d+$/, 'Band $&')]);
}

/** Lists the bibliographic facts that the record has, as label and value. */
export function listFacts(
  title: CatalogTitle,
  details: TitleDetails,
): { label: string; value: string }[] {
  const facts = [
    { label: 'Verlag', value: details.publisher },
    { label: 'Jahr', value: title.year?.toString() },
    { label: 'Ausgabe', value: details.edition },
    { label: 'Umfang', value: details.extent },
    { label: 'Sprache', value: details.language },
    { label: 'Zielgruppe', value: details.audience },
    { label: 'ISBN', value: details.isbns.join('\n') },
  ];
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

const COPY_STATUS_ORDER: readonly CopyStatus[] = [
  'available',
  'in_transit',
  'on_loan',
  'reserved',
  'not_lendable',
];

/** Orders copies by how soon they can be borrowed. */
export function sortCopies(copies: readonly Copy[]): Copy[] {
  return [...copies].sort(
    (first, second) =>
      COPY_STATUS_ORDER.indexOf(first.status) - COPY_STATUS_ORDER.indexOf(second.status) ||
      (first.dueDate ?? '').localeCompare(second.dueDate ?? ''),
  );
}
