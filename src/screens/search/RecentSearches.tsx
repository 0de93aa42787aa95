import { showErrorToast } from '../../components/feedback/showErrorToast';
import { CardList } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { joinParts } from '../../core/format/text';
import { useRecentSearches } from '../../features/catalog/application/RecentSearchContext';
import { getSearchKey } from '../../features/catalog/domain/recentSearches';
import {
  formatFilters,
  type SearchCriteria,
  searchTypeNames,
} from '../../features/catalog/domain/searchCriteria';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { QueryRow } from './QueryRow';

export function RecentSearches({ onSelect }: { onSelect: (criteria: SearchCriteria) => void }) {
  const { searches, clearSearches } = useRecentSearches();
  const library = useLibrary();
  if (searches.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title="Zuletzt gesucht"
        action={{
          label: 'Löschen',
          accessibilityLabel: 'Letzte Suchen löschen',
          onPress: () => void clearSearches().catch(showErrorToast('Nicht gelöscht')),
        }}
      />
      <CardList>
        {searches.map((search) => (
          <QueryRow
            key={getSearchKey(search)}
            icon="time-outline"
            query={search.query}
            detail={joinParts([
              search.type !== 'all' && searchTypeNames[search.type],
              formatFilters(search.filters, library),
            ])}
            onPress={() => onSelect(search)}
          />
        ))}
      </CardList>
    </>
  );
}
