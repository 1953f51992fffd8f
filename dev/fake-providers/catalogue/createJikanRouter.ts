import { omit, sortBy } from 'es-toolkit';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';

import { createPage, createResourceBody } from './createResourceBody';
import type { JikanRecord } from './JikanRecord';
import { PRODUCER_RECORDS } from './producerRecords';
import { getCoverImages } from '../covers/createCoverRouter';
import { getRequestOrigin } from '../getRequestOrigin';
import type { SampleWork } from '../samples/loadSampleData';

const FULL_RECORD_FIELDS = ['relations', 'theme', 'external', 'streaming'];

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

/** Implements Tenrai's `ids` parameter, which names further titles. */
function createBatchFields(recordsById: Map<number, JikanRecord>, request: Request) {
  if (typeof request.query.ids !== 'string') return undefined;
  const ids = request.query.ids.split(',').map(Number);
  return {
    included: ids.flatMap((id) => recordsById.get(id) ?? []).map((record) => addImages(record, request)),
    missing_ids: ids.filter((id) => !recordsById.has(id)),
  };
}

export function createJikanRouter(recordsById: Map<number, JikanRecord>, works: SampleWork[]): Router {
  const sortedRecords = sortBy([...recordsById.values()], ['mal_id']);
  const worksById = new Map(works.map((work) => [work.animeId, work]));

  const router = Router().get('/producers', (request, response) => {
    const { page, limit } = pageQuerySchema.parse(request.query);
    response.json(createPage(PRODUCER_RECORDS, page, limit));
  });
  return router.get('/anime{/:animeId/:resource}', (request, response) => {
    const { data: query } = pageQuerySchema.safeParse(request.query);
    if (!query) return sendError(response, 400, 'ValidationException', 'Invalid page or limit');
    const { animeId, resource } = request.params;

    if (!resource) {
      const { pagination, data } = createPage(sortedRecords, query.page, query.limit);
      return void response.json({
        pagination,
        data: data.map((record) => omit(addImages(record, request), FULL_RECORD_FIELDS)),
      });
    }

    const record = recordsById.get(Number(animeId));
    const body =
      record &&
      (resource === 'full'
        ? { data: addImages(record, request), ...createBatchFields(recordsById, request) }
        : createResourceBody(resource, worksById.get(record.mal_id), query.page));
    if (!body) return sendError(response, 404, 'ResourceNotFoundException', 'Resource does not exist');
    response.json(body);
  });
}
