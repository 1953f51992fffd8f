import { useCallback, useEffect, useState } from 'react';

import { useApiRequest } from '@/hooks/useApiRequest';
import { useServices } from '@/hooks/useServices';
import type { RequestOptions } from '@/services/animeApi';
import {
  hasSearchCriteria,
  MAX_KEYWORD_LENGTH,
  type SearchFilters,
  type SearchResponse,
} from '@mitacho/core/catalogue/catalogueApi';

export const SEARCH_DEBOUNCE_MS = 400;

export interface SearchResults extends SearchResponse {
  keyword: string;
  filters: SearchFilters;
}

const getQueryKey = (keyword: string, filters: SearchFilters) => JSON.stringify([keyword, filters]);

/** @param keyword Trimmed. */
export function useSearchResults(keyword: string, filters: SearchFilters) {
  const { animeApi } = useServices();
  const queryKey = getQueryKey(keyword, filters);
  const [debouncedKey, setDebouncedKey] = useState<string>();
  if (debouncedKey !== undefined && debouncedKey !== queryKey) setDebouncedKey(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(queryKey), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [queryKey]);

  const sendRequest = useCallback(
    async (options: RequestOptions): Promise<SearchResults> => ({
      ...(await animeApi.searchAnime({ ...(keyword && { keyword }), ...filters }, options)),
      keyword,
      filters,
    }),
    [animeApi, filters, keyword],
  );
  const hasCriteria = hasSearchCriteria({ keyword, ...filters });
  const isKeywordTooLong = keyword.length > MAX_KEYWORD_LENGTH;
  const request = useApiRequest(
    hasCriteria && !isKeywordTooLong && debouncedKey === queryKey ? sendRequest : undefined,
  );

  // Rows stay while the viewer extends or shortens the keyword, so a keystroke does not flash the skeleton.
  const [lastResults, setLastResults] = useState<SearchResults>();
  const isRefinement =
    request.state.type === 'loading' &&
    hasCriteria &&
    lastResults?.filters === filters &&
    lastResults.results.length > 0 &&
    (keyword.startsWith(lastResults.keyword) || lastResults.keyword.startsWith(keyword));
  const staleResults = isRefinement ? lastResults : undefined;
  const results = request.state.type === 'loaded' ? request.state.data : staleResults;
  if (results !== lastResults) setLastResults(results);

  return {
    request,
    results,
    hasCriteria,
    isKeywordTooLong,
    skipDebounce: (nextKeyword: string) => setDebouncedKey(getQueryKey(nextKeyword, filters)),
  };
}
