import { z } from 'zod';

import { animeCacheSchema, MEDIA_TYPES, namedResourceSchema } from './anime';
import { SEASONS } from './season';
import { animeIdSchema } from '../primitives';

export const MAX_KEYWORD_LENGTH = 200;
export const MAX_SEARCH_RESULT_COUNT = 50;
export const SEARCH_SORT_KEYS = ['relevance', 'popularity', 'score', 'date'] as const;
/** The hosting platform logs a malformed `application/json` body, but passes this type on as bytes. */
export const SEARCH_CONTENT_TYPE = 'application/octet-stream';

export const searchRequestSchema = z.object({
  keyword: z.string().trim().max(MAX_KEYWORD_LENGTH).optional(),
  season: z.enum(SEASONS).optional(),
  year: z.int().min(1900).max(2200).optional(),
  /** Genres, themes and demographics. A title must have all of them. */
  genreIds: z.array(z.int().positive()).max(100).optional(),
  studioId: z.int().positive().optional(),
  mediaType: z.enum(MEDIA_TYPES).optional(),
  /** Descending. The default is relevance, which without a keyword is popularity. */
  sort: z.enum(SEARCH_SORT_KEYS).optional(),
});

export const searchResponseSchema = z.object({
  results: z.array(animeCacheSchema).max(MAX_SEARCH_RESULT_COUNT),
  totalCount: z.int().min(0),
});

export const searchFacetsSchema = z.object({
  genres: z.array(namedResourceSchema),
  themes: z.array(namedResourceSchema).optional(),
  demographics: z.array(namedResourceSchema).optional(),
  studios: z.array(namedResourceSchema),
  years: z.array(z.int()),
});

export const popularAnimeSchema = z.object({
  thisSeason: z.array(animeCacheSchema),
  allTime: z.array(animeCacheSchema),
});

/** The path parameters of a season, in the API and in the app's route. */
export const seasonParametersSchema = z.object({
  year: z
    .string()
    .regex(/^(19|2[01])\d\d$/, 'Expected a year from 1900 to 2199')
    .transform(Number),
  season: z.enum(SEASONS),
});

const seasonTitleSchema = animeCacheSchema.extend({
  prequelIds: z.array(animeIdSchema),
  /** It airs before 05:00 on `airedFrom`, and so belongs to the previous broadcast day. */
  isLateNightPremiere: z.boolean().optional(),
});

/** `results` is in descending order of popularity. */
export const seasonResponseSchema = z.object({ results: z.array(seasonTitleSchema) });

export type SeasonTitle = z.infer<typeof seasonTitleSchema>;
export type SeasonResponse = z.infer<typeof seasonResponseSchema>;
export type SearchRequest = z.infer<typeof searchRequestSchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
export type SearchFacets = z.infer<typeof searchFacetsSchema>;
export type PopularAnime = z.infer<typeof popularAnimeSchema>;
export type SearchFilters = Omit<SearchRequest, 'keyword'>;

export function hasSearchFilter({ season, year, genreIds, studioId, mediaType }: SearchFilters): boolean {
  return Boolean(season ?? year ?? studioId ?? mediaType ?? genreIds?.length);
}

/** A request needs a keyword that is not blank, or a filter. */
export function hasSearchCriteria(request: SearchRequest): boolean {
  return Boolean(request.keyword?.trim()) || hasSearchFilter(request);
}
