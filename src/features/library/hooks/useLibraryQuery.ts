import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { countActiveFilters, EMPTY_FILTER, matchesFilter } from '@mitacho/core/library/libraryFilter';
import { createKeywordMatcher, getSearchText } from '@mitacho/core/search/keywordMatcher';

const INDEX_BATCH_SIZE = 250;

/** Null means that no keyword or filter is set, so every title matches. */
export type MatchingIds = ReadonlySet<number> | null;

export function useLibraryQuery() {
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [keyword, setKeyword] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);

  // Normalizing every title takes too long for one keystroke, so it starts when the field opens.
  useEffect(() => {
    if (!isSearchOpen) return;
    const remainingAnime = Object.values(metadata);
    let timer = setTimeout(function indexBatch() {
      remainingAnime.splice(-INDEX_BATCH_SIZE).forEach(getSearchText);
      if (remainingAnime.length > 0) timer = setTimeout(indexBatch, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [isSearchOpen, metadata]);

  const matchingIds = useMemo((): MatchingIds => {
    if (keyword.trim() === '' && countActiveFilters(filter) === 0) return null;
    const matchesKeyword = createKeywordMatcher(keyword);
    const matches = Object.values(metadata).filter(
      (anime) => matchesFilter(anime, filter) && matchesKeyword(anime),
    );
    return new Set(matches.map((anime) => anime.animeId));
  }, [filter, keyword, metadata]);

  const clearQuery = useCallback(() => {
    setKeyword('');
    setFilter(EMPTY_FILTER);
  }, []);

  return {
    isSearchOpen,
    keyword,
    filter,
    matchingIds,
    /** Changes when the viewer edits the query, and not when metadata arrives. */
    queryKey: JSON.stringify([keyword, filter]),
    setKeyword,
    setFilter,
    clearQuery,
    toggleSearch: useCallback(() => {
      setIsSearchOpen((isOpen) => !isOpen);
      setKeyword('');
    }, []),
  };
}
