import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import type { SortOrder } from '../../core/api/generated/types.gen';
import { zSortOrder } from '../../core/api/generated/zod.gen';
import { formatInteger } from '../../core/format/numbers';
import { joinParts } from '../../core/format/text';
import type { SearchQuery } from '../../features/catalog/application/catalogQueries';
import {
  countFilters,
  formatFilters,
  NO_FILTERS,
  type SearchCriteria,
  sortOrderNames,
} from '../../features/catalog/domain/searchCriteria';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { spacing } from '../../theme/metrics';
import { PagedTitleList } from './PagedTitleList';

const sortOptions = zSortOrder.options.map((sort) => ({
  value: sort,
  label: sortOrderNames[sort],
}));

interface SearchResultsProps {
  query: SearchQuery;
  criteria: SearchCriteria;
  onChangeCriteria: (changes: Partial<SearchCriteria>) => void;
  sort: SortOrder;
  onChangeSort: (sort: SortOrder) => void;
}

export function SearchResults({
  query,
  criteria,
  onChangeCriteria,
  sort,
  onChangeSort,
}: SearchResultsProps) {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const firstPage = query.data?.pages[0];
  const hitCountText = firstPage && `${formatInteger(firstPage.totalCount)} Treffer`;
  const correctionText =
    firstPage?.correctedQuery && `Ergebnisse für „${firstPage.correctedQuery}“`;
  useAnnouncement(joinParts([correctionText, hitCountText], '. '));

  const header = (
    <>
      {correctionText ? (
        <Banner
          tone="info"
          icon="sparkles-outline"
          title={correctionText}
          message={`Für „${criteria.query}“ gab es keine Treffer.`}
          style={styles.correction}
        />
      ) : null}
      <SectionHeader
        title={hitCountText ?? 'Suche läuft …'}
        action={{
          label: sortOrderNames[sort],
          accessibilityLabel: `Sortierung: ${sortOrderNames[sort]}`,
          icon: 'swap-vertical',
          onPress: () => setIsSortSheetOpen(true),
        }}
      />
    </>
  );

  return (
    <>
      <PagedTitleList
        // A new list starts at the top.
        key={JSON.stringify([criteria, sort])}
        query={query}
        header={query.isLoading || firstPage?.totalCount ? header : undefined}
        emptyState={<NoHits criteria={criteria} onChangeCriteria={onChangeCriteria} />}
      />
      <OptionSheet
        title="Sortierung"
        visible={isSortSheetOpen}
        onDismiss={() => setIsSortSheetOpen(false)}
        options={sortOptions}
        value={sort}
        onSelect={onChangeSort}
      />
    </>
  );
}

function NoHits({
  criteria,
  onChangeCriteria,
}: Pick<SearchResultsProps, 'criteria' | 'onChangeCriteria'>) {
  const library = useLibrary();
  if (countFilters(criteria.filters) > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Keine Treffer"
        message={`Entfernen Sie Filter, um mehr zu finden.\nAktiv: ${formatFilters(criteria.filters, library)}`}
        action={{
          label: 'Filter entfernen',
          onPress: () => onChangeCriteria({ filters: NO_FILTERS }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="Keine Treffer"
      message="Prüfen Sie die Schreibweise oder suchen Sie mit weniger Wörtern."
      action={
        criteria.type === 'all'
          ? undefined
          : { label: 'In allen Feldern suchen', onPress: () => onChangeCriteria({ type: 'all' }) }
      }
    />
  );
}

const styles = StyleSheet.create({
  correction: { marginTop: spacing.sm },
});
