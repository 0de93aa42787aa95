import { ScrollView, StyleSheet } from 'react-native';

import { CardList } from '../../components/layout/Card';
import { useScrollContentStyle } from '../../components/layout/Screen';
import type { IconName } from '../../components/text/Icon';
import type { SearchType } from '../../core/api/generated/types.gen';
import { useSuggestions } from '../../features/catalog/application/catalogQueries';
import { searchTypeNames } from '../../features/catalog/domain/searchCriteria';
import { spacing } from '../../theme/metrics';
import { QueryRow } from './QueryRow';

const typeIcons: Record<SearchType, IconName> = {
  all: 'search-outline',
  title: 'book-outline',
  author: 'person-outline',
  subject: 'pricetag-outline',
  isbn: 'barcode-outline',
};

interface SuggestionsProps {
  query: string;
  type: SearchType;
  onSelect: (query: string) => void;
}

/** Selecting a suggestion keeps the member's search type, so that it does not narrow later searches. */
export function Suggestions({ query, type, onSelect }: SuggestionsProps) {
  const suggestions = useSuggestions(query, type);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useScrollContentStyle()}
    >
      <CardList style={styles.list}>
        <QueryRow
          icon="search-outline"
          query={query}
          detail="Alle Treffer"
          onPress={() => onSelect(query)}
        />
        {suggestions.map((suggestion) => (
          <QueryRow
            key={`${suggestion.type}:${suggestion.text}`}
            icon={typeIcons[suggestion.type]}
            query={suggestion.text}
            detail={suggestion.type === 'all' ? undefined : searchTypeNames[suggestion.type]}
            onPress={() => onSelect(suggestion.text)}
          />
        ))}
      </CardList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm },
});
