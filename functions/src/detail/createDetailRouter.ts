import { Router } from 'express';

import { parseAnimeIdParameter } from '../api/parseRequest';
import type { DetailContext } from './DetailContext';
import { getAnimeDetail } from './getAnimeDetail';

export function createDetailRouter(context: DetailContext): Router {
  return Router().get('/detail/:animeId', async (request, response) => {
    response.json(await getAnimeDetail(context, parseAnimeIdParameter(request.params)));
  });
}
