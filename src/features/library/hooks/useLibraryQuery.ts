import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import type { LibraryContext } from '@mitacho/core/library/libraryContext';
import { countActiveFilters, EMPTY_FILTER, matchesFilter } from '@mitacho/core/library/libraryFilter';
import { indexEntry, searchEntries } from '@mitacho/core/library/searchEntries';

const INDEX_BATCH_SIZE = 250;

/** Null means that no keyword or filter is set, so every title matches. */
export type MatchingIds = ReadonlySet<number> | null;

export function useLibraryQuery(context: LibraryContext) {
  const { t } = useTranslation();
  const entries = useAppSelector(selectEntries);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [keyword, setKeyword] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);

  // Normalizing every note takes too long for one keystroke, so it starts when the field opens.
  useEffect(() => {
    if (!isSearchOpen) return;
    const remainingEntries = [...entries];
    let timer = setTimeout(function indexBatch() {
      for (const entry of remainingEntries.splice(-INDEX_BATCH_SIZE)) indexEntry(entry);
      if (remainingEntries.length > 0) timer = setTimeout(indexBatch, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [entries, isSearchOpen]);

  const matchingIds = useMemo((): MatchingIds => {
    if (keyword.trim() === '' && countActiveFilters(filter) === 0) return null;
    const matches = searchEntries(entries, context.metadata, keyword, (animeId) =>
      t('common.unknownTitle', { animeId }),
    ).filter((entry) => matchesFilter(entry, filter, context));
    return new Set(matches.map((entry) => entry.animeId));
  }, [context, entries, filter, keyword, t]);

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
    /** Lets the filter follow a tag that was renamed, or deleted when `newTag` is null. */
    replaceFilterTag: (tag: string, newTag: string | null) =>
      setFilter({
        ...filter,
        tags: [...new Set(filter.tags.flatMap((name) => (name === tag ? (newTag ?? []) : name)))],
      }),
    toggleSearch: useCallback(() => {
      setIsSearchOpen((isOpen) => !isOpen);
      setKeyword('');
    }, []),
  };
}
