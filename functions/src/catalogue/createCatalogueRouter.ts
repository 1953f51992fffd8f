import { uniq } from 'es-toolkit';
import { Router } from 'express';

import {
  metadataRequestSchema,
  type MetadataResponse,
  type PopularAnime,
} from '@mitacho/core/catalogue/catalogueApi';

import { convertToAnimeCaches } from './convertToAnimeCache';
import { getPopularTitles } from './getPopularTitles';
import { getSearchFacets } from './getSearchFacets';
import { parseRequest } from '../api/parseRequest';
import type { BackendContext } from '../BackendContext';

export function createCatalogueRouter({
  config: { coverBaseUrl },
  getCatalogueIndex,
}: Pick<BackendContext, 'config' | 'getCatalogueIndex'>): Router {
  return Router()
    .post('/anime-metadata', async (request, response) => {
      const { animeIds } = parseRequest(metadataRequestSchema, request.body);
      const index = await getCatalogueIndex();
      const titles = uniq(animeIds).flatMap((animeId) => index.getTitle(animeId) ?? []);
      response.json({ results: convertToAnimeCaches(titles, coverBaseUrl) } satisfies MetadataResponse);
    })
    .get('/search-facets', async (_request, response) => {
      response.json(getSearchFacets(await getCatalogueIndex()));
    })
    .get('/popular-anime', async (_request, response) => {
      const { thisSeason, allTime } = getPopularTitles(await getCatalogueIndex(), Date.now());
      response.json({
        thisSeason: convertToAnimeCaches(thisSeason, coverBaseUrl),
        allTime: convertToAnimeCaches(allTime, coverBaseUrl),
      } satisfies PopularAnime);
    });
}
