import type { Firestore } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@mitacho/core/duration';

import { createApp } from './api/createApp';
import { createFirestoreCacheStore } from './cache/createFirestoreCacheStore';
import { createProviderCache } from './cache/createProviderCache';
import { createCatalogueIndex } from './catalogue/CatalogueIndex';
import { createCatalogueLoader } from './catalogue/createCatalogueLoader';
import { createCatalogueRouter } from './catalogue/createCatalogueRouter';
import { createCrawlCheckpoint } from './catalogue/createCrawlCheckpoint';
import { createFirestoreCatalogueStore } from './catalogue/createFirestoreCatalogueStore';
import { createTitleListRouter } from './catalogue/createTitleListRouter';
import { refreshCatalogue, type RefreshOptions } from './catalogue/refreshCatalogue';
import type { FunctionsConfig } from './config';
import { createCoverRouter } from './covers/createCoverRouter';
import { createSources } from './createSources';
import { createDetailRouter } from './detail/createDetailRouter';
import { connectProviders, createLocalGateway } from './gateway/ProviderGateway';
import { createHealthRouter } from './health/createHealthRouter';
import { preloadDetails } from './preload/preloadDetails';
import { createPreviewRouter } from './preview/createPreviewRouter';
import { JOB_OPTIONS, PRELOAD_OPTIONS, type ProviderRequestOptions } from './providers/ProviderTransport';
import { createScheduleRouter } from './schedule/createScheduleRouter';
import { createScheduleService } from './schedule/createScheduleService';
import { createSearchRouter } from './search/createSearchRouter';
import { createSeasonRouter } from './season/createSeasonRouter';
import { refreshPrequels } from './season/refreshPrequels';

/** The platform's maximum for a scheduled function. */
export const JOB_TIMEOUT_SECONDS = 1_800;
/** Cancels a job's provider requests while it still has time to store its results. */
const JOB_REQUESTS_TIMEOUT_MS = JOB_TIMEOUT_SECONDS * 1_000 - 3 * MINUTE_MS;

/**
 * Connects the providers, stores and routers of one process. It performs no I/O.
 *
 * @param gateway The default suits a process that is the only one to call the providers.
 */
export function createBackend(
  config: FunctionsConfig,
  firestore: Firestore,
  gateway = createLocalGateway(config),
) {
  const catalogueStore = createFirestoreCatalogueStore(firestore);
  const cache = createProviderCache(createFirestoreCacheStore(firestore));
  const getCatalogueIndex = createCatalogueLoader(catalogueStore, 'titles', createCatalogueIndex);
  const connectSources = (overrides?: ProviderRequestOptions) =>
    createSources({ config: connectProviders(config, gateway, overrides), getCatalogueIndex }, cache);
  const sources = connectSources();
  const connectJobSources = (options: ProviderRequestOptions = JOB_OPTIONS) =>
    connectSources({ ...options, signal: AbortSignal.timeout(JOB_REQUESTS_TIMEOUT_MS) });
  const scheduleService = createScheduleService({ ...sources, coverBaseUrl: config.coverBaseUrl });

  return {
    apiApp: createApp(
      [
        createCatalogueRouter(sources),
        createTitleListRouter(sources),
        createSearchRouter(sources),
        createSeasonRouter(sources),
        createDetailRouter(sources),
        createPreviewRouter(sources),
        createScheduleRouter(scheduleService),
        createHealthRouter({ ...sources, gateway }),
      ],
      config.webOrigins,
    ),
    coverApp: createApp([createCoverRouter(config, catalogueStore)], config.webOrigins),
    preloadDetails: (signal: AbortSignal) => preloadDetails(connectJobSources(PRELOAD_OPTIONS), signal),
    refreshSchedule: scheduleService.refreshSchedule,
    refreshPrequels: (maxSeasonCount?: number) => refreshPrequels(connectJobSources(), maxSeasonCount),
    refreshCatalogue: (options?: RefreshOptions) => {
      const { catalogueProvider, nameSources } = connectJobSources();
      return refreshCatalogue(catalogueProvider, catalogueStore, {
        ...options,
        nameSources,
        refreshIdTable: sources.refreshIdTable,
        checkpoint: createCrawlCheckpoint(createFirestoreCacheStore(firestore), config),
      });
    },
  };
}
