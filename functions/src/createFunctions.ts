import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { HOUR_MS, MINUTE_MS } from '@mitacho/core/duration';

import { type Environment, FUNCTIONS_REGION, loadConfig, validateSettings } from './config';
import { createBackend } from './createBackend';
import { runLoggedJob } from './logger';
import { createScheduleJob } from './schedule/createScheduleJob';
import { createSyncFunctions } from './sync/createSyncFunctions';

/** Leaves the rest of the job's 30 minutes for the name sources and for storing the index. */
const CRAWL_DURATION_MS = 18 * MINUTE_MS;

interface FunctionsOptions {
  /** Read when an instance starts, not at import: the CLI imports the code without the variables. */
  environment: Environment;
  /** The Secret Manager secrets that the platform adds to `process.env`. */
  secretNames?: string[];
}

export function createFunctions({ environment, secretNames = [] }: FunctionsOptions) {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, secrets: secretNames });
  const getBackend = once(() => createBackend(loadConfig(environment), getFirestore()));
  onInit(() => validateSettings(environment));

  return {
    // Each instance has its own provider queues, so `maxInstances` multiplies the request rates.
    serveApi: onRequest(
      { memory: '1GiB', concurrency: 250, maxInstances: 1, timeoutSeconds: 30 },
      (request, response) => {
        getBackend().apiApp(request, response);
      },
    ),
    serveCoverImage: onRequest(
      { memory: '512MiB', maxInstances: 10, timeoutSeconds: 30 },
      (request, response) => {
        getBackend().coverApp(request, response);
      },
    ),
    refreshCatalogue: onSchedule(
      {
        // The second and third runs only continue a crawl that the first did not finish.
        schedule: '17 4-6 * * *',
        timeZone: 'Asia/Tokyo',
        memory: '1GiB',
        maxInstances: 1,
        timeoutSeconds: 1_800,
      },
      () =>
        runLoggedJob('Catalogue refresh failed', () =>
          getBackend().refreshCatalogue({
            deadlineMs: Date.now() + CRAWL_DURATION_MS,
            minVersionAgeMs: 3 * HOUR_MS,
          }),
        ),
    ),
    refreshPrequels: onSchedule(
      {
        schedule: '37 5 * * *',
        timeZone: 'Asia/Tokyo',
        memory: '1GiB',
        maxInstances: 1,
        timeoutSeconds: 1_800,
      },
      () => runLoggedJob('Prequel refresh failed', () => getBackend().refreshPrequels()),
    ),
    refreshSchedule: createScheduleJob(() => getBackend().refreshSchedule()),
    ...createSyncFunctions(),
  };
}
