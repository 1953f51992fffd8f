import { useMemo } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsOnline } from '@/store/network/networkSlice';
import { listAllGenres } from '@mitacho/core/catalogue/anime';

import { useSearchFilters } from './useSearchFilters';
import { useSearchResults } from './useSearchResults';

export interface BrowseTarget {
  kind: 'genre' | 'studio';
  id: number;
}

export function useBrowseScreen({ kind, id }: BrowseTarget) {
  const { t } = useTranslation();
  const { formatGenre, formatStudio } = useFormatters();
  const filterState = useSearchFilters();
  const { filters, facets } = filterState;
  const allFilters = useMemo(
    () => ({ ...filters, ...(kind === 'studio' ? { studioId: id } : { genreIds: [id] }) }),
    [filters, id, kind],
  );
  const resources = facets && (kind === 'studio' ? facets.studios : listAllGenres(facets));
  const resource = resources?.find((candidate) => candidate.id === id);
  const formatResource = kind === 'studio' ? formatStudio : formatGenre;

  return {
    filterState,
    title: resource ? formatResource(resource) : t(`search.filter.${kind}`),
    isOnline: useAppSelector(selectIsOnline),
    search: useSearchResults('', allFilters),
  };
}
