import { attempt } from 'es-toolkit';
import { raw, Router } from 'express';

import {
  hasSearchCriteria,
  MAX_SEARCH_RESULT_COUNT,
  SEARCH_CONTENT_TYPE,
  searchRequestSchema,
  type SearchResponse,
} from '@mitacho/core/catalogue/catalogueApi';

import { searchCatalogue } from './searchCatalogue';
import { MAX_BODY_BYTES } from '../api/createApp';
import { HttpError } from '../api/HttpError';
import { parseRequest } from '../api/parseRequest';
import type { BackendContext } from '../BackendContext';
import { convertToAnimeCaches } from '../catalogue/convertToAnimeCache';

// A misspelled filter name is rejected, since ignoring it would return titles outside the filter.
const requestSchema = searchRequestSchema
  .strict()
  .refine(hasSearchCriteria, { path: ['keyword'], message: 'Required when no filter is set' });

/** The message of a `SyntaxError` quotes the body, so it is discarded. */
function decodeBody(body: unknown): unknown {
  if (!Buffer.isBuffer(body)) return body;
  const [error, json] = attempt((): unknown => JSON.parse(body.toString()));
  if (error) throw new HttpError('invalid-request', 'body: Expected JSON in UTF-8');
  return json;
}

export function createSearchRouter({
  config,
  getCatalogueIndex,
}: Pick<BackendContext, 'config' | 'getCatalogueIndex'>): Router {
  const readBytes = raw({ type: SEARCH_CONTENT_TYPE, limit: MAX_BODY_BYTES });
  return Router().post('/search', readBytes, async (request, response) => {
    const searchRequest = parseRequest(requestSchema, decodeBody(request.body));
    const titles = searchCatalogue(await getCatalogueIndex(), searchRequest);
    response.json({
      results: convertToAnimeCaches(titles.slice(0, MAX_SEARCH_RESULT_COUNT), config.coverBaseUrl),
      totalCount: titles.length,
    } satisfies SearchResponse);
  });
}
