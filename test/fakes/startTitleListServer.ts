import { Router } from 'express';

import { startHttpServer } from './startHttpServer';
import { createApp } from '../../functions/src/api/createApp';
import { createCatalogueIndex } from '../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../functions/src/catalogue/CatalogueProvider';
import { createTitleListRouter } from '../../functions/src/catalogue/createTitleListRouter';
import { assignChangeDates } from '../../functions/src/catalogue/titleList';

/** Serves the public title list with the production router, from an index that the test replaces. */
export async function startTitleListServer(
  initialTitles: CatalogueTitle[],
  webOrigins?: string[],
  otherRouters: Router[] = [],
) {
  let index = createCatalogueIndex(assignChangeDates(initialTitles, undefined, 0));
  const requestedPaths: string[] = [];
  const recorder = Router().use((request, _response, next) => {
    requestedPaths.push(request.url);
    next();
  });
  const router = createTitleListRouter({ getCatalogueIndex: () => Promise.resolve(index) });
  return {
    ...(await startHttpServer(createApp([recorder, router, ...otherRouters], webOrigins))),
    requestedPaths,
    publishTitles(titles: CatalogueTitle[], nowMs = Date.now()) {
      index = createCatalogueIndex(assignChangeDates(titles, index, nowMs), nowMs);
    },
  };
}

export type TitleListServer = Awaited<ReturnType<typeof startTitleListServer>>;
