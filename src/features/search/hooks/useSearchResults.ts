import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import {
  hasSearchCriteria,
  MAX_KEYWORD_LENGTH,
  type SearchFilters,
  type SearchResponse,
} from '@mitacho/core/catalogue/catalogueApi';

import { searchAnime } from '../searchApi';

export const SEARCH_DEBOUNCE_MS = 400;

export interface SearchResults extends SearchResponse {
  keyword: string;
  filters: SearchFilters;
}

const getQueryKey = (keyword: string, filters: SearchFilters) => JSON.stringify([keyword, filters]);

/** @param keyword Trimmed. */
export function useSearchResults(keyword: string, filters: SearchFilters) {
  const queryKey = getQueryKey(keyword, filters);
  const [debouncedKey, setDebouncedKey] = useState<string | undefined>(queryKey);
  if (debouncedKey !== undefined && debouncedKey !== queryKey) setDebouncedKey(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(queryKey), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [queryKey]);

  const hasCriteria = hasSearchCriteria({ keyword, ...filters });
  const isKeywordTooLong = keyword.length > MAX_KEYWORD_LENGTH;
  const canSend = hasCriteria && !isKeywordTooLong && debouncedKey === queryKey;
  const request = useOnlineQuery(
    searchAnime,
    canSend ? { ...(keyword && { keyword }), ...filters } : skipToken,
  );
  const response = request.state.type === 'loaded' ? request.state.data : undefined;
  const freshResults = useMemo(
    () => response && { ...response, keyword, filters },
    [response, keyword, filters],
  );

  // Rows stay while the viewer extends or shortens the keyword, so a keystroke does not flash the skeleton.
  const [lastResults, setLastResults] = useState<SearchResults>();
  const isRefinement =
    request.state.type === 'loading' &&
    hasCriteria &&
    lastResults?.filters === filters &&
    lastResults.results.length > 0 &&
    (keyword.startsWith(lastResults.keyword) || lastResults.keyword.startsWith(keyword));
  const results = isRefinement ? lastResults : freshResults;
  if (results !== lastResults) setLastResults(results);

  return {
    request,
    results,
    hasCriteria,
    isKeywordTooLong,
    skipDebounce: (nextKeyword: string) => setDebouncedKey(getQueryKey(nextKeyword, filters)),
  };
}
