import { Router } from 'express';

import type { PopularAnime } from '@mitacho/core/catalogue/catalogueApi';

import { convertToAnimeCaches } from './convertToAnimeCache';
import { getPopularTitles } from './getPopularTitles';
import { getSearchFacets } from './getSearchFacets';
import { HttpError } from '../api/HttpError';
import { parseAnimeIdParameter } from '../api/parseRequest';
import type { BackendContext } from '../BackendContext';

export function createCatalogueRouter({
  config: { coverBaseUrl },
  getCatalogueIndex,
}: Pick<BackendContext, 'config' | 'getCatalogueIndex'>): Router {
  return Router()
    .get('/anime/:animeId', async (request, response) => {
      const animeId = parseAnimeIdParameter(request.params);
      const title = (await getCatalogueIndex()).getTitle(animeId);
      if (!title) throw new HttpError('not-found', 'animeId is not in the catalogue index');
      response.json(convertToAnimeCaches([title], coverBaseUrl)[0]);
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
