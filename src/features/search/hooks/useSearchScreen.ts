import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getPopularAnime } from '@/store/api/popularAnimeApi';
import { selectIsOnline } from '@/store/network/networkSlice';
import { searchRecorded } from '@/store/search/recentSearchesSlice';
import type { SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import { useLinkedFilters } from './useLinkedFilters';
import { useSearchResults } from './useSearchResults';
import { getSearchFacets } from '../searchApi';
import type { FilterName } from '../utils/searchFilters';

export function useSearchScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  // Kept exactly as typed: rewriting the value of an input ends an IME composition.
  const [inputText, setInputText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [openFilterName, setOpenFilterName] = useState<FilterName>();
  const { skipDebounce, ...search } = useSearchResults(inputText.trim(), filters);
  useLinkedFilters((linkedFilters) => {
    setInputText('');
    setFilters(linkedFilters);
  });

  return {
    isOnline,
    inputText,
    setInputText,
    filters,
    openFilterName,
    search,
    facetsRequest: useOnlineQuery(getSearchFacets, undefined),
    popularRequest: useOnlineQuery(getPopularAnime, undefined),
    submitKeyword: (text: string) => {
      Keyboard.dismiss();
      setInputText(text);
      skipDebounce(text.trim());
      if (search.request.state.type === 'failed') search.request.retry();
      dispatch(searchRecorded(text));
    },
    changeFilters: (changes: SearchFilters) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(({ sort }) => ({ sort })),
    openFilter: (filterName: FilterName) => {
      Keyboard.dismiss();
      setOpenFilterName(filterName);
    },
    closeFilter: () => setOpenFilterName(undefined),
  };
}
