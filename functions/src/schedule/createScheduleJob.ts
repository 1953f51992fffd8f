import { delay, randomInt } from 'es-toolkit';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { MINUTE_MS } from '@mitacho/core/duration';

import { runLoggedJob } from '../logger';

/** The calendar asks its clients not to start at a fixed minute. */
const MAX_JITTER_MS = 5 * MINUTE_MS;

/**
 * Runs `refreshSchedule` every three hours, including shortly after the broadcast week starts on Monday at 05:00.
 * A failed run is not retried: the next one comes later than any `Retry-After`.
 */
export function createScheduleJob(refreshSchedule: () => Promise<void>) {
  return onSchedule(
    {
      schedule: '8 2-23/3 * * *',
      timeZone: 'Asia/Tokyo',
      memory: '1GiB',
      maxInstances: 1,
      timeoutSeconds: 900,
    },
    async () => {
      await delay(randomInt(MAX_JITTER_MS));
      await runLoggedJob('Schedule refresh failed', refreshSchedule);
    },
  );
}
