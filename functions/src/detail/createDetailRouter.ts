import { Router } from 'express';

import type { DetailContext } from './DetailContext';
import { getAnimeDetail } from './getAnimeDetail';
import { parseAnimeIdParameter } from '../api/parseRequest';

export function createDetailRouter(context: DetailContext): Router {
  return Router().get('/detail/:animeId', async (request, response) => {
    response.json(await getAnimeDetail(context, parseAnimeIdParameter(request.params)));
  });
}
