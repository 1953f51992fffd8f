import type { SearchFacets, SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

export const FILTER_NAMES = ['season', 'genre', 'studio'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

export const CLEARED_FILTERS: Record<FilterName, SearchFilters> = {
  season: { season: undefined, year: undefined },
  genre: { genreIds: undefined },
  studio: { studioId: undefined },
};

export interface FilterPickerProps {
  facets: SearchFacets;
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onClose: () => void;
}
