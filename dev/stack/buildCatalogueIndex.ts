import { throttle } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from './addresses';
import type { FunctionsConfig } from '../../functions/src/config';
import { createBackend } from '../../functions/src/createBackend';
import { OperatorError } from '../../functions/src/OperatorError';
import { ProviderError } from '../../functions/src/providers/ProviderError';

const PROGRESS_INTERVAL_MS = 5_000;
/** The current season and the next. */
const PREQUEL_SEASON_COUNT = 2;

/** Runs the `refreshCatalogue` job in this process, which can report progress, unless an index exists. */
export async function buildCatalogueIndex(config: FunctionsConfig): Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID }, 'catalogue-index');
  const firestore = getFirestore(app);
  const logProgress = throttle(console.log, PROGRESS_INTERVAL_MS, { edges: ['leading'] });
  try {
    if ((await firestore.doc('catalogue/manifest').get()).exists)
      return console.log('Using the catalogue index of the previous run.');
    const backend = createBackend(config, firestore);
    await backend.refreshCatalogue({
      onProgress: ({ fetchedPageCount, pageCount }) =>
        logProgress(`Building the catalogue index: page ${fetchedPageCount} of ${pageCount}…`),
    });
    await backend.refreshPrequels(PREQUEL_SEASON_COUNT);
  } catch (error) {
    throw error instanceof ProviderError
      ? new OperatorError(`The catalogue index was not built: ${error.message}`)
      : error;
  } finally {
    await deleteApp(app);
  }
}
