import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { HOUR_MS, MINUTE_MS } from '@mitacho/core/duration';

import {
  type Environment,
  FUNCTIONS_REGION,
  type FunctionsConfig,
  loadConfig,
  validateSettings,
} from './config';
import { createBackend, JOB_TIMEOUT_SECONDS } from './createBackend';
import { createGatewayApp } from './gateway/createGatewayApp';
import { createLocalGateway, type ProviderGateway } from './gateway/ProviderGateway';
import { runLoggedJob } from './logger';
import { createScheduleJob } from './schedule/createScheduleJob';
import { createSyncFunctions } from './sync/createSyncFunctions';

/** Leaves time to finish the current title within the job's timeout. */
const PRELOAD_DURATION_MS = 25 * MINUTE_MS;
/** Leaves the rest of the job's 30 minutes for the name sources and for storing the index. */
const CRAWL_DURATION_MS = 18 * MINUTE_MS;

interface FunctionsOptions {
  /** Read when an instance starts, not at import: the CLI imports the code without the variables. */
  environment: Environment;
  /** The Secret Manager secrets that the platform adds to `process.env`. */
  secretNames?: string[];
  /** Returns the connection to the one process that calls the providers. */
  connectGateway: (config: FunctionsConfig) => ProviderGateway;
}

export function createFunctions({ environment, secretNames = [], connectGateway }: FunctionsOptions) {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, secrets: secretNames });
  const getConfig = once(() => loadConfig(environment));
  const getBackend = once(() => createBackend(getConfig(), getFirestore(), connectGateway(getConfig())));
  const getGatewayApp = once(() => createGatewayApp(createLocalGateway(getConfig())));
  onInit(() => validateSettings(environment));

  return {
    // Its one instance holds every provider's queue. Only principals with roles/run.invoker reach it.
    callProvider: onRequest(
      { invoker: 'private', memory: '512MiB', concurrency: 1_000, maxInstances: 1, timeoutSeconds: 300 },
      (request, response) => {
        getGatewayApp()(request, response);
      },
    ),
    serveApi: onRequest(
      { memory: '1GiB', concurrency: 250, maxInstances: 10, timeoutSeconds: 30 },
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
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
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
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      () => runLoggedJob('Prequel refresh failed', () => getBackend().refreshPrequels()),
    ),
    preloadDetails: onSchedule(
      { schedule: '47 * * * *', memory: '1GiB', maxInstances: 1, timeoutSeconds: JOB_TIMEOUT_SECONDS },
      () =>
        runLoggedJob('Detail preload failed', () =>
          getBackend().preloadDetails(AbortSignal.timeout(PRELOAD_DURATION_MS)),
        ),
    ),
    refreshSchedule: createScheduleJob(() => getBackend().refreshSchedule()),
    ...createSyncFunctions(),
  };
}
