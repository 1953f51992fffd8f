import { Router } from 'express';

import { previewRequestSchema } from '@mitacho/core/animeDetail';

import { parseRequest } from '../api/parseRequest';
import { getPreview, type PreviewContext } from './getPreview';

export function createPreviewRouter(context: PreviewContext): Router {
  return Router().post('/preview', async (request, response) => {
    response.json(await getPreview(context, parseRequest(previewRequestSchema, request.body)));
  });
}
