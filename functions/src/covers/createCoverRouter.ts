import { Router } from 'express';
import { z } from 'zod';

import { COVER_SIZES } from '@mitacho/core/catalogue/anime';

import { createCoverCache } from './createCoverCache';
import { HttpError } from '../api/HttpError';
import { parseAnimeIdParameter, parseRequest } from '../api/parseRequest';
import type { CatalogueStore } from '../catalogue/CatalogueStore';
import { createCatalogueLoader } from '../catalogue/createCatalogueLoader';
import type { FunctionsConfig } from '../config';

const COVER_MAX_AGE_SECONDS = 30 * 86_400;

const coverQuerySchema = z.object({ size: z.enum(COVER_SIZES).default('small') });

export function createCoverRouter(config: FunctionsConfig, catalogueStore: CatalogueStore): Router {
  const getSourcesById = createCatalogueLoader(catalogueStore, 'covers', (rows) => new Map(rows));
  const loadCoverImage = createCoverCache(config);

  return Router().get('/:animeId', async (request, response) => {
    // Lets the web app tell a sent request from a cache hit, for its request log.
    response.set('Timing-Allow-Origin', '*');
    const animeId = parseAnimeIdParameter(request.params);
    const { size } = parseRequest(coverQuerySchema, request.query);
    const sourceUrl = (await getSourcesById()).get(animeId)?.[size];
    const image = sourceUrl && (await loadCoverImage(sourceUrl));
    if (!image) throw new HttpError('not-found', 'animeId has no cover');
    response.set('Cache-Control', `public, max-age=${COVER_MAX_AGE_SECONDS}, immutable`);
    // Lets the web app store a displayed cover from the HTTP cache. A second request would reveal the addition.
    response.set('Access-Control-Allow-Origin', '*').removeHeader('Vary');
    response.type(image.contentType).send(image.bytes);
  });
}
