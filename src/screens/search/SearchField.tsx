import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import type { SearchType } from '../../core/api/generated/types.gen';
import { MAX_QUERY_LENGTH } from '../../features/catalog/domain/searchCriteria';
import { radii } from '../../theme/metrics';
import { useColors, useColorSchemeName } from '../../theme/useColors';

const placeholders: Record<SearchType, string> = {
  all: 'Titel, Person, Thema, ISBN',
  title: 'Titel oder Reihe',
  author: 'Name der Person',
  subject: 'Thema oder Schlagwort',
  isbn: 'ISBN mit 10 oder 13 Stellen',
};

interface SearchFieldProps {
  text: string;
  type: SearchType;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, type, onChangeText, onSubmit }: SearchFieldProps) {
  const colors = useColors();
  return (
    <Searchbar
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      onIconPress={onSubmit}
      placeholder={placeholders[type]}
      placeholderTextColor={colors.onSurfaceVariant}
      aria-label="Suchbegriff"
      icon="search-outline"
      searchAccessibilityLabel="Suchen"
      clearIcon="close-circle"
      clearAccessibilityLabel="Eingabe löschen"
      // Paper keeps an invisible, focusable clear button in an empty field unless `right` is set.
      right={text === '' ? () => null : undefined}
      keyboardAppearance={useColorSchemeName()}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.6}
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
      inputStyle={[styles.input, { color: colors.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radii.control, borderWidth: 1 },
  input: { minHeight: 52, fontSize: 16, marginLeft: -4 },
});
