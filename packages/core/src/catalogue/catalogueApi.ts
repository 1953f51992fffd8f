import { z } from 'zod';

import { animeCacheSchema, namedResourceSchema } from './anime';
import { SEASONS } from './season';

export const MAX_KEYWORD_LENGTH = 200;
export const MAX_SEARCH_RESULT_COUNT = 50;

export const searchRequestSchema = z.object({
  keyword: z.string().trim().max(MAX_KEYWORD_LENGTH).optional(),
  season: z.enum(SEASONS).optional(),
  year: z.int().min(1900).max(2200).optional(),
  genreIds: z.array(z.int().positive()).max(100).optional(),
  studioId: z.int().positive().optional(),
});

export const searchResponseSchema = z.object({
  results: z.array(animeCacheSchema).max(MAX_SEARCH_RESULT_COUNT),
  totalCount: z.int().min(0),
  /** True when the search by Japanese reading failed, so `results` holds only the index's matches. */
  isPartial: z.boolean().optional(),
});

export const searchFacetsSchema = z.object({
  genres: z.array(namedResourceSchema),
  studios: z.array(namedResourceSchema),
  years: z.array(z.int()),
});

export const popularAnimeSchema = z.object({
  thisSeason: z.array(animeCacheSchema),
  allTime: z.array(animeCacheSchema),
});

export type SearchRequest = z.infer<typeof searchRequestSchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
export type SearchFacets = z.infer<typeof searchFacetsSchema>;
export type PopularAnime = z.infer<typeof popularAnimeSchema>;
export type SearchFilters = Omit<SearchRequest, 'keyword'>;

export function hasSearchFilter({ season, year, genreIds, studioId }: SearchFilters): boolean {
  return Boolean(season ?? year ?? studioId ?? genreIds?.length);
}

/** A request needs a keyword that is not blank, or a filter. */
export function hasSearchCriteria(request: SearchRequest): boolean {
  return Boolean(request.keyword?.trim()) || hasSearchFilter(request);
}
