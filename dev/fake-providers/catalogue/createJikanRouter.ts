import { omit, sortBy } from 'es-toolkit';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod/v3';

import type { JikanRecord } from './JikanRecord';
import { getCoverImages } from '../covers/createCoverRouter';
import { getRequestOrigin } from '../getRequestOrigin';

const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).default(1),
  limit: z.coerce.number().int().min(1).max(100).default(25),
});

function sendError(response: Response, status: number, type: string, message: string) {
  response.status(status).json({ status, type, message, error: null });
}

/** Recorded titles get generated covers too, because their own are on an outside host. */
function addImages(record: JikanRecord, request: Request): JikanRecord {
  return { ...record, images: getCoverImages(getRequestOrigin(request), record.mal_id) };
}

export function createJikanRouter(recordsById: Map<number, JikanRecord>): Router {
  const sortedRecords = sortBy([...recordsById.values()], ['mal_id']);
  const router = Router();

  router.get('/anime', (request, response) => {
    const { data: query } = pageQuerySchema.safeParse(request.query);
    if (!query) return sendError(response, 400, 'ValidationException', 'Invalid page or limit');
    const { page, limit } = query;
    const records = sortedRecords.slice((page - 1) * limit, page * limit);
    const pageCount = Math.ceil(sortedRecords.length / limit);
    response.json({
      pagination: {
        last_visible_page: pageCount,
        has_next_page: page < pageCount,
        current_page: page,
        items: { count: records.length, total: sortedRecords.length, per_page: limit },
      },
      data: records.map((record) =>
        omit(addImages(record, request), ['relations', 'theme', 'external', 'streaming']),
      ),
    });
  });

  router.get('/anime/:animeId/:resource', (request, response) => {
    const record = recordsById.get(Number(request.params.animeId));
    if (!record) return sendError(response, 404, 'ResourceNotFoundException', 'Resource does not exist');
    if (request.params.resource === 'full') response.json({ data: addImages(record, request) });
    else response.json({ data: [], pagination: { last_visible_page: 1, has_next_page: false } });
  });

  return router;
}
