import type { Firestore } from 'firebase-admin/firestore';

import { createApp } from './api/createApp';
import type { BackendContext } from './BackendContext';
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
import { createTitleSources } from './createTitleSources';
import { createDetailRouter } from './detail/createDetailRouter';
import { createPreviewRouter } from './preview/createPreviewRouter';
import { createJikanClient, createJikanProvider } from './providers/jikan/createJikanProvider';
import { createScheduleRouter } from './schedule/createScheduleRouter';
import { createScheduleService } from './schedule/createScheduleService';
import { createSearchRouter } from './search/createSearchRouter';
import { createSeasonRouter } from './season/createSeasonRouter';
import { refreshPrequels } from './season/refreshPrequels';

/** Connects the providers, stores and routers of one process. It performs no I/O. */
export function createBackend(config: FunctionsConfig, firestore: Firestore) {
  const catalogueStore = createFirestoreCatalogueStore(firestore);
  const catalogueClient = createJikanClient(config.providers.catalogue);
  const context: BackendContext = {
    config,
    firestore,
    catalogueClient,
    catalogueProvider: createJikanProvider(catalogueClient, config.cataloguePageSize),
    getCatalogueIndex: createCatalogueLoader(catalogueStore, 'titles', createCatalogueIndex),
  };
  const sources = {
    ...context,
    ...createTitleSources(context, createProviderCache(createFirestoreCacheStore(firestore))),
  };
  const scheduleService = createScheduleService({ ...sources, coverBaseUrl: context.config.coverBaseUrl });

  return {
    apiApp: createApp([
      createCatalogueRouter(context),
      createTitleListRouter(context),
      createSearchRouter(context),
      createSeasonRouter(sources),
      createDetailRouter(sources),
      createPreviewRouter(sources),
      createScheduleRouter(scheduleService),
    ]),
    coverApp: createApp([createCoverRouter(config, catalogueStore)]),
    refreshSchedule: scheduleService.refreshSchedule,
    refreshPrequels: (maxSeasonCount?: number) => refreshPrequels(sources, maxSeasonCount),
    refreshCatalogue: (options?: RefreshOptions) =>
      refreshCatalogue(context.catalogueProvider, catalogueStore, {
        ...options,
        nameSources: sources.nameSources,
        refreshIdTable: sources.refreshIdTable,
        checkpoint: createCrawlCheckpoint(createFirestoreCacheStore(firestore), config),
      }),
  };
}
