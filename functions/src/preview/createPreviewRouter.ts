import { Router } from 'express';

import { previewRequestSchema } from '@mitacho/core/catalogue/animeDetail';

import { getPreview, type PreviewContext } from './getPreview';
import { parseRequest } from '../api/parseRequest';

export function createPreviewRouter(context: PreviewContext): Router {
  return Router().post('/preview', async (request, response) => {
    response.json(await getPreview(context, parseRequest(previewRequestSchema, request.body)));
  });
}
