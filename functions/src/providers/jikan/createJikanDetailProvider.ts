import { range, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { MINUTE_MS } from '@mitacho/core/duration';
import { calendarDateSchema } from '@mitacho/core/primitives';

import type { CatalogueDetailProvider } from '../CatalogueDetailProvider';
import type { ProviderClient, ProviderRequestOptions } from '../createProviderClient';
import type { CatalogueEpisode } from '../detailRecords';
import { optionalTextSchema } from './jikanAnimeSchema';
import { charactersResponseSchema, mapJikanCast, mapJikanStaff, staffResponseSchema } from './jikanCredits';

/** At 100 episodes a page, this covers the longest series and bounds what one title takes of the quota. */
const MAX_EPISODE_PAGE_COUNT = 40;
/** The later pages of a long series have a lower priority than requests for other titles. */
const LATER_PAGE_OPTIONS = { priority: -1, maxQueueWaitMs: 30_000 };
/** Outlasts the app's repeated requests for one detail. */
const RECEIVED_PAGE_LIMITS = { max: 10 * MAX_EPISODE_PAGE_COUNT, ttl: 10 * MINUTE_MS };

const episodeSchema = z
  .object({
    mal_id: z.int(),
    title: optionalTextSchema,
    title_japanese: optionalTextSchema,
    aired: optionalTextSchema,
    filler: z.boolean().catch(false),
    recap: z.boolean().catch(false),
  })
  .transform(({ mal_id, title, title_japanese, aired, filler, recap }): CatalogueEpisode => {
    // `aired` is a calendar date in the form of a timestamp; applying its offset could change the day.
    const airedDate = calendarDateSchema.safeParse(aired?.slice(0, 10)).data;
    return {
      number: mal_id,
      titleJa: title_japanese,
      titleEn: title,
      airedAt: airedDate ? `${airedDate}T00:00:00.000Z` : null,
      ...(filler && { isFiller: true }),
      ...(recap && { isRecap: true }),
    };
  });

const episodePageSchema = z.object({
  data: z.array(episodeSchema),
  pagination: z.object({ last_visible_page: z.int() }),
});

export function createJikanDetailProvider(client: ProviderClient): CatalogueDetailProvider {
  /** The pages of lists that are still incomplete. A long list needs more quota than one request gets. */
  const receivedPages = new LRUCache<string, z.infer<typeof episodePageSchema>>(RECEIVED_PAGE_LIMITS);
  const getPageKey = (animeId: number, page: number) => `${animeId}/${page}`;

  async function getEpisodePage(animeId: number, page: number, options?: ProviderRequestOptions) {
    const receivedPage = receivedPages.get(getPageKey(animeId, page));
    if (receivedPage) return receivedPage;
    const body = await client.requestJson(
      { ...options, path: `/anime/${animeId}/episodes`, query: { page } },
      episodePageSchema,
    );
    receivedPages.set(getPageKey(animeId, page), body);
    return body;
  }

  return {
    async getEpisodes(animeId, options) {
      const firstPage = await getEpisodePage(animeId, 1, options);
      const pageCount = Math.min(firstPage.pagination.last_visible_page, MAX_EPISODE_PAGE_COUNT);
      const laterPages = await Promise.all(
        range(2, pageCount + 1).map((page) =>
          getEpisodePage(animeId, page, { ...options, ...LATER_PAGE_OPTIONS }),
        ),
      );
      for (const page of range(1, laterPages.length + 2)) receivedPages.delete(getPageKey(animeId, page));
      const episodes = [firstPage, ...laterPages].flatMap(({ data }) => data);
      return uniqBy(episodes, ({ number }) => number);
    },

    async getCast(animeId, options) {
      const { data } = await client.requestJson(
        { ...options, path: `/anime/${animeId}/characters` },
        charactersResponseSchema,
      );
      return mapJikanCast(data);
    },

    async getStaff(animeId, options) {
      const { data } = await client.requestJson(
        { ...options, path: `/anime/${animeId}/staff` },
        staffResponseSchema,
      );
      return mapJikanStaff(data);
    },
  };
}
