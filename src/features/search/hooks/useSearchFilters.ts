import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnlineQuery } from '@/hooks/useOnlineQuery';
import type { SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

import { getSearchFacets } from '../searchApi';
import type { FilterName } from '../utils/searchFilters';

export function useSearchFilters() {
  const [filters, setFilters] = useState<SearchFilters>({});
  const [openFilterName, setOpenFilterName] = useState<FilterName>();
  const facetsRequest = useOnlineQuery(getSearchFacets, undefined);

  return {
    filters,
    openFilterName,
    facetsRequest,
    facets: facetsRequest.state.type === 'loaded' ? facetsRequest.state.data : undefined,
    changeFilters: (changes: SearchFilters) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(({ sort }) => ({ sort })),
    openFilter: (filterName: FilterName) => {
      Keyboard.dismiss();
      setOpenFilterName(filterName);
    },
    closeFilter: () => setOpenFilterName(undefined),
  };
}
