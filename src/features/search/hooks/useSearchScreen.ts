import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getPopularAnime } from '@/store/api/popularAnimeApi';
import { selectIsOnline } from '@/store/network/networkSlice';
import { searchRecorded } from '@/store/search/recentSearchesSlice';

import { useSearchFilters } from './useSearchFilters';
import { useSearchResults } from './useSearchResults';

export function useSearchScreen() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  // Kept exactly as typed: rewriting the value of an input ends an IME composition.
  const [inputText, setInputText] = useState('');
  const filterState = useSearchFilters();
  const { skipDebounce, ...search } = useSearchResults(inputText.trim(), filterState.filters);

  return {
    filterState,
    isOnline,
    inputText,
    setInputText,
    search,
    popularRequest: useOnlineQuery(getPopularAnime, undefined),
    submitKeyword: (text: string) => {
      Keyboard.dismiss();
      setInputText(text);
      skipDebounce(text.trim());
      if (search.request.state.type === 'failed') search.request.retry();
      dispatch(searchRecorded(text));
    },
  };
}
