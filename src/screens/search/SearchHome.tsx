import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { OfflineBanner } from '../../components/feedback/Banner';
import { CardList } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useScrollContentStyle } from '../../components/layout/Screen';
import { useIsOnline } from '../../core/device/DeviceContext';
import {
  countFilters,
  EMPTY_CRITERIA,
  formatFilters,
  type SearchCriteria,
  type SearchFilters,
} from '../../features/catalog/domain/searchCriteria';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { spacing } from '../../theme/metrics';
import { FormatTiles } from './FormatTiles';
import { NewTitlesShelf } from './NewTitlesShelf';
import { RecentSearches } from './RecentSearches';

interface SearchHomeProps {
  filters: SearchFilters;
  onSelectSearch: (criteria: SearchCriteria) => void;
}

/** The search tab's content while there is no query, and while offline. */
export function SearchHome({ filters, onSelectSearch }: SearchHomeProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const library = useLibrary();
  const contentStyle = useScrollContentStyle();
  const browseCatalog = (changes?: Partial<SearchFilters>) =>
    navigation.navigate('LinkedSearch', {
      heading: 'Stöbern',
      criteria: { ...EMPTY_CRITERIA, filters: { ...filters, ...changes } },
    });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    >
      {!isOnline && (
        <OfflineBanner message="Suchen ist gerade nicht möglich." style={styles.first} />
      )}
      {isOnline && countFilters(filters) > 0 && (
        <CardList style={styles.first}>
          <ListRow
            icon="funnel-outline"
            title="Alle passenden Titel anzeigen"
            description={formatFilters(filters, library)}
            onPress={() => browseCatalog()}
          />
        </CardList>
      )}
      <RecentSearches onSelect={onSelectSearch} />
      <NewTitlesShelf />
      {isOnline && <FormatTiles onSelect={(format) => browseCatalog({ format })} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  first: { marginTop: spacing.sm },
});
