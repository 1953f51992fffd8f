import { Router } from 'express';

import { seasonParametersSchema, type SeasonResponse } from '@mitacho/core/catalogue/catalogueApi';
import { getSeasonIndex } from '@mitacho/core/catalogue/season';

import { getPrequelTableLookup, getTitlesBySeasonIndex } from './seasonRecords';
import { parseRequest } from '../api/parseRequest';
import type { ProviderCache } from '../cache/ProviderCache';
import type { GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import { convertToAnimeCaches } from '../catalogue/convertToAnimeCache';
import type { FunctionsConfig } from '../config';

const CACHE_CONTROL = 'public, max-age=3600';

interface SeasonContext {
  config: Pick<FunctionsConfig, 'coverBaseUrl'>;
  cache: ProviderCache;
  getCatalogueIndex: GetCatalogueIndex;
}

/** Calls no provider. The response is the same for every viewer. */
export function createSeasonRouter({ config, cache, getCatalogueIndex }: SeasonContext): Router {
  return Router().get('/season/:year/:season', async (request, response) => {
    const seasonIndex = getSeasonIndex(parseRequest(seasonParametersSchema, request.params));
    const titles = getTitlesBySeasonIndex(await getCatalogueIndex()).get(seasonIndex);
    const prequelTable = titles && (await cache.getStored(getPrequelTableLookup(seasonIndex)))?.value;
    // A missing table can be a failed read, which no cache may prolong.
    if (prequelTable) response.set('Cache-Control', CACHE_CONTROL);
    response.json({
      results: convertToAnimeCaches(titles ?? [], config.coverBaseUrl).map((anime, index) => ({
        ...anime,
        isLateNightPremiere: titles?.[index]?.isLateNightPremiere,
        prequelIds: prequelTable?.[anime.animeId]?.prequelIds ?? [],
      })),
    } satisfies SeasonResponse);
  });
}
