import { Router } from 'express';

import type { SampleWork } from './samples/loadSampleData';

/** Serves the ids of the sample titles in the format of arm's `arm.json`. */
export function createIdTableRouter(works: SampleWork[]): Router {
  const rows = works.map((work) => ({
    mal_id: work.animeId,
    annict_id: work.communityId,
    syobocal_tid: work.calendarId,
  }));
  return Router().get('/arm.json', (_request, response) => void response.json(rows));
}
