import { useState } from 'react';

import { logError } from '../../../core/logError';
import { EMPTY_CRITERIA, normalizeQuery, type SearchCriteria } from '../domain/searchCriteria';
import { useRecentSearches } from './RecentSearchContext';

/** Holds the text being typed and the criteria that were submitted last. */
export function useSearchForm() {
  const { addSearch } = useRecentSearches();
  const [text, setText] = useState('');
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);

  /** Runs a search with the typed text and the current criteria, as overridden by `changes`. */
  function submitSearch(changes: Partial<SearchCriteria> = {}) {
    const submitted = {
      query: normalizeQuery(changes.query ?? text),
      type: changes.type ?? criteria.type,
      filters: changes.filters ?? criteria.filters,
    };
    setText(submitted.query);
    setCriteria(submitted);
    if (submitted.query !== '') {
      addSearch(submitted).catch(logError('store the recent search'));
    }
  }

  function changeText(newText: string) {
    setText(newText);
    if (newText === '') {
      setCriteria({ ...criteria, query: '' });
    }
  }

  const typedQuery = normalizeQuery(text);
  return {
    text,
    typedQuery,
    criteria,
    isSubmitted: typedQuery !== '' && typedQuery === criteria.query,
    changeText,
    submitSearch,
  };
}
