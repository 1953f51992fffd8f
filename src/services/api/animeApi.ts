import type { CoverSize } from '@mitacho/core/catalogue/anime';
import {
  type AnimeDetail,
  animeDetailSchema,
  type PreviewRequest,
  type ThemeSong,
  themeSongSchema,
} from '@mitacho/core/catalogue/animeDetail';
import {
  type MetadataResponse,
  metadataResponseSchema,
  type PopularAnime,
  popularAnimeSchema,
  type SearchFacets,
  searchFacetsSchema,
  type SearchRequest,
  type SearchResponse,
  searchResponseSchema,
} from '@mitacho/core/catalogue/catalogueApi';
import { type ScheduleResponse, scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

import { ApiError } from './ApiError';
import type { ApiConnection, ApiRequest } from './sendApiRequest';

export interface RequestOptions {
  /** Cancels the request and its remaining retries. */
  signal?: AbortSignal;
  /** Called when an HTTP 429 response starts a backoff delay. */
  onRateLimit?: () => void;
}

/** The app's own endpoints. Every request rejects with an `ApiError`. */
export interface AnimeApi {
  searchAnime: (request: SearchRequest, options?: RequestOptions) => Promise<SearchResponse>;
  getSearchFacets: (options?: RequestOptions) => Promise<SearchFacets>;
  getPopularAnime: (options?: RequestOptions) => Promise<PopularAnime>;
  getMetadata: (animeIds: number[], options?: RequestOptions) => Promise<MetadataResponse>;
  getDetail: (animeId: number, options?: RequestOptions) => Promise<AnimeDetail>;
  getPreview: (request: PreviewRequest, options?: RequestOptions) => Promise<ThemeSong>;
  getSchedule: (options?: RequestOptions) => Promise<ScheduleResponse>;
  /** Built from the app's configuration, so that no response can direct an image request to another host. */
  getCoverUrl: (animeId: number, size: CoverSize) => string;
}

export function createAnimeApi({ coverUrl, ...connection }: ApiConnection & { coverUrl: string }): AnimeApi {
  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    // The first screen needs no HTTP client. On web this import is a download, which can fail.
    const { sendApiRequest } = await import('./sendApiRequest').catch(() =>
      Promise.reject(new ApiError('network')),
    );
    return sendApiRequest(connection, request);
  }

  return {
    searchAnime: (body, options) =>
      sendRequest({ ...options, purpose: 'search', path: '/search', body, schema: searchResponseSchema }),
    getSearchFacets: (options) =>
      sendRequest({
        ...options,
        purpose: 'searchFacets',
        path: '/search-facets',
        schema: searchFacetsSchema,
      }),
    getPopularAnime: (options) =>
      sendRequest({
        ...options,
        purpose: 'popularAnime',
        path: '/popular-anime',
        schema: popularAnimeSchema,
      }),
    getMetadata: (animeIds, options) =>
      sendRequest({
        ...options,
        purpose: 'metadata',
        path: '/anime-metadata',
        body: { animeIds },
        schema: metadataResponseSchema,
      }),
    getDetail: (animeId, options) =>
      sendRequest({ ...options, purpose: 'detail', path: `/detail/${animeId}`, schema: animeDetailSchema }),
    getPreview: ({ animeId, kind, order, song }, options) =>
      sendRequest({
        ...options,
        purpose: 'previewLookup',
        path: '/preview',
        body: { animeId, kind, order, song },
        schema: themeSongSchema,
      }),
    getSchedule: (options) =>
      sendRequest({ ...options, purpose: 'schedule', path: '/schedule', schema: scheduleResponseSchema }),
    getCoverUrl: (animeId, size) => `${coverUrl}/${animeId}?size=${size}`,
  };
}
