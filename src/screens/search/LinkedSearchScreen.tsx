import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { SortOrder } from '../../core/api/generated/types.gen';
import { useSearchQuery } from '../../features/catalog/application/catalogQueries';
import type { SearchCriteria } from '../../features/catalog/domain/searchCriteria';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';

export function LinkedSearchScreen({ route, navigation }: StackScreenProps<'LinkedSearch'>) {
  const { heading, criteria } = route.params;
  const [sort, setSort] = useState<SortOrder>(criteria.query === '' ? 'newest' : 'relevance');
  const query = useSearchQuery(criteria, sort);
  const changeCriteria = (changes: Partial<SearchCriteria>) =>
    navigation.setParams({ criteria: { ...criteria, ...changes } });

  return (
    <Screen header={<StackHeader title={heading} />}>
      <View style={styles.controls}>
        <FilterBar
          hidesSearchType
          criteria={criteria}
          formatCounts={query.data?.pages[0]?.formatCounts}
          onChange={changeCriteria}
        />
      </View>
      <SearchResults
        query={query}
        criteria={criteria}
        onChangeCriteria={changeCriteria}
        sort={sort}
        onChangeSort={setSort}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
