import { Router } from 'express';

import {
  hasSearchCriteria,
  MAX_SEARCH_RESULT_COUNT,
  searchRequestSchema,
  type SearchResponse,
} from '@mitacho/core/catalogue/catalogueApi';

import { searchCatalogue } from './searchCatalogue';
import { parseRequest } from '../api/parseRequest';
import type { BackendContext } from '../BackendContext';
import { convertToAnimeCaches } from '../catalogue/convertToAnimeCache';

// A misspelled filter name is rejected, since ignoring it would return titles outside the filter.
const requestSchema = searchRequestSchema
  .strict()
  .refine(hasSearchCriteria, { path: ['keyword'], message: 'Required when no filter is set' });

export function createSearchRouter({
  config,
  getCatalogueIndex,
}: Pick<BackendContext, 'config' | 'getCatalogueIndex'>): Router {
  return Router().post('/search', async (request, response) => {
    const searchRequest = parseRequest(requestSchema, request.body);
    const titles = searchCatalogue(await getCatalogueIndex(), searchRequest);
    response.json({
      results: convertToAnimeCaches(titles.slice(0, MAX_SEARCH_RESULT_COUNT), config.coverBaseUrl),
      totalCount: titles.length,
    } satisfies SearchResponse);
  });
}
