import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/actions/IconButton';
import { SettingsButton, TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { SortOrder } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import { useSearchQuery } from '../../features/catalog/application/catalogQueries';
import { useSearchForm } from '../../features/catalog/application/useSearchForm';
import type { SearchCriteria } from '../../features/catalog/domain/searchCriteria';
import { useLibrary } from '../../features/library/application/LibraryContext';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { FilterBar } from './FilterBar';
import { SearchField } from './SearchField';
import { SearchHome } from './SearchHome';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

export function SearchScreen({ navigation }: TabScreenProps<'Search'>) {
  const library = useLibrary();
  const isOnline = useIsOnline();
  const form = useSearchForm();
  const { criteria } = form;
  const [sort, setSort] = useState<SortOrder>('relevance');
  const query = useSearchQuery(criteria, sort, criteria.query !== '');

  function submitSearch(changes?: Partial<SearchCriteria>) {
    Keyboard.dismiss();
    form.submitSearch(changes);
  }

  function submitTypedText() {
    if (form.isSubmitted && query.isError) {
      void query.refetch();
    }
    submitSearch();
  }

  function renderContent() {
    if (form.isSubmitted && (isOnline || query.data)) {
      return (
        <SearchResults
          query={query}
          criteria={criteria}
          onChangeCriteria={submitSearch}
          sort={sort}
          onChangeSort={setSort}
        />
      );
    }
    if (form.typedQuery !== '' && isOnline) {
      return (
        <Suggestions
          query={form.typedQuery}
          type={criteria.type}
          onSelect={(text) => submitSearch({ query: text })}
        />
      );
    }
    return <SearchHome filters={criteria.filters} onSelectSearch={submitSearch} />;
  }

  return (
    <Screen
      header={
        <TabHeader overline={library?.name} title="Suche">
          <IconButton
            icon="location-outline"
            accessibilityLabel="Öffnungszeiten und Kontakt"
            onPress={() => navigation.navigate('Branches')}
          />
          <SettingsButton />
        </TabHeader>
      }
    >
      <View style={styles.controls}>
        <SearchField
          text={form.text}
          type={criteria.type}
          onChangeText={form.changeText}
          onSubmit={submitTypedText}
        />
        <FilterBar
          criteria={criteria}
          formatCounts={form.isSubmitted ? query.data?.pages[0]?.formatCounts : undefined}
          onChange={submitSearch}
        />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
});
