import { Router } from 'express';

import type { ScheduleService } from './createScheduleService';

/** The endpoint takes no parameter: every viewer receives the same response and filters it on the phone. */
export function createScheduleRouter({ getSchedule }: Pick<ScheduleService, 'getSchedule'>): Router {
  return Router().get('/schedule', async (_request, response) => {
    response.json(await getSchedule());
  });
}
