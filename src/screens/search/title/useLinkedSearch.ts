import { useNavigation } from '@react-navigation/native';

import type { SearchType } from '../../../core/api/generated/types.gen';
import { NO_FILTERS, normalizeQuery } from '../../../features/catalog/domain/searchCriteria';

/** Returns a function that pushes the results for a person, series or subject. */
export function useLinkedSearch(): (type: SearchType, text: string) => void {
  const navigation = useNavigation();
  return (type, text) =>
    navigation.navigate('LinkedSearch', {
      heading: text,
      criteria: { query: normalizeQuery(text), type, filters: NO_FILTERS },
    });
}
