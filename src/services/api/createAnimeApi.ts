import { animeDetailSchema, themeSongSchema } from '@mitacho/core/animeDetail';
import {
  metadataResponseSchema,
  popularAnimeSchema,
  searchFacetsSchema,
  searchResponseSchema,
} from '@mitacho/core/catalogueApi';
import { scheduleResponseSchema } from '@mitacho/core/schedule';

import type { AnimeApi } from './AnimeApi';
import { ApiError } from './ApiError';
import type { ApiConnection, ApiRequest } from './sendApiRequest';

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
