import { z } from 'zod';

import { jikanAnimeSchema, jikanFullAnimeSchema } from './jikanAnimeSchema';
import { mapJikanAnime, mapJikanFullAnime } from './mapJikanAnime';
import type { CatalogueProvider } from '../../catalogue/CatalogueProvider';
import type { ProviderConfig } from '../../config';
import { createProviderClient, type ProviderClient } from '../createProviderClient';

// Both schemas require `data`, because Jikan can replay an error body with status 200.
const fullAnimeResponseSchema = z.object({ data: jikanFullAnimeSchema });
const batchResponseSchema = fullAnimeResponseSchema.extend({
  included: z.array(jikanFullAnimeSchema.nullable().catch(null)).default([]),
});
const animePageSchema = z.object({
  // One malformed record must not block the refresh of the whole catalogue.
  data: z.array(jikanAnimeSchema.nullable().catch(null)),
  pagination: z.object({ last_visible_page: z.int().min(0) }),
});

export function createJikanClient(config: ProviderConfig): ProviderClient {
  return createProviderClient(config, {
    headers: config.token ? { 'X-Server-Key': config.token } : undefined,
    blockStatuses: [403],
  });
}

export function createJikanProvider(client: ProviderClient, pageSize: number): CatalogueProvider {
  return {
    async getTitlePage(pageNumber, options) {
      // In id order, a title added during a refresh does not shift the pages before it.
      const query = { page: pageNumber, limit: pageSize, order_by: 'mal_id', sort: 'asc' };
      const { data, pagination } = await client.requestJson(
        { ...options, path: '/anime', query },
        animePageSchema,
      );
      const titles = data.filter((record) => record !== null).map(mapJikanAnime);
      return {
        titles,
        invalidRecordCount: data.length - titles.length,
        pageCount: pagination.last_visible_page,
      };
    },

    async getFullTitle(animeId, options) {
      const { data } = await client.requestJson(
        { ...options, path: `/anime/${animeId}/full` },
        fullAnimeResponseSchema,
      );
      return mapJikanFullAnime(data);
    },

    async getFullTitles([firstId, ...otherIds], options) {
      if (firstId === undefined) return [];
      const { data, included } = await client.requestJson(
        { ...options, path: `/anime/${firstId}/full`, query: { ids: otherIds.join(',') || undefined } },
        batchResponseSchema,
      );
      return [data, ...included].filter((record) => record !== null).map(mapJikanFullAnime);
    },
  };
}
