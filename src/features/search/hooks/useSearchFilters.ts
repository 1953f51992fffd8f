import { useState } from 'react';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import type { SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import { getSearchFacets } from '../searchApi';

export function useSearchFilters() {
  const [filters, setFilters] = useState<SearchFilters>({});
  const facetsRequest = useOnlineQuery(getSearchFacets, undefined);

  return {
    filters,
    facetsRequest,
    facets: facetsRequest.state.type === 'loaded' ? facetsRequest.state.data : undefined,
    changeFilters: (changes: SearchFilters) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(({ sort }) => ({ sort })),
  };
}

export type SearchFilterState = ReturnType<typeof useSearchFilters>;
