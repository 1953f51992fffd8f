import type { SearchFacets, SearchFilters } from '@mitacho/core/catalogue/catalogueApi';

export const FILTER_NAMES = ['season', 'genre', 'format', 'studio', 'sort'] as const;
export const GENRE_GROUPS = ['genres', 'themes', 'demographics'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

export const CLEARED_FILTERS: Record<FilterName, SearchFilters> = {
  season: { season: undefined, year: undefined },
  genre: { genreIds: undefined },
  format: { mediaType: undefined },
  studio: { studioId: undefined },
  sort: { sort: undefined },
};

export interface FilterPickerProps {
  facets: SearchFacets;
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onClose: () => void;
}
