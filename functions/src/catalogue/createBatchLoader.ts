import { once } from 'es-toolkit';

import type { CatalogueProvider } from './CatalogueProvider';
import type { ProviderRequestOptions } from '../providers/ProviderTransport';

/** The number of full records that the catalogue returns for one request. */
export const FULL_TITLE_BATCH_SIZE = 25;

export type FullTitleProvider = Pick<CatalogueProvider, 'getFullTitle' | 'getFullTitles'>;

/** Returns a `getFullTitle` whose first call fetches the records of all `batchIds` in one request. */
export function createBatchLoader(
  { getFullTitle, getFullTitles }: FullTitleProvider,
  batchIds: number[],
  options?: ProviderRequestOptions,
) {
  // A server without the batch parameter returns one record, and a deleted first title fails the request.
  const loadBatch = once(() => getFullTitles(batchIds, options).catch(() => []));
  return async (animeId: number) =>
    (await loadBatch()).find(({ title }) => title.animeId === animeId) ?? getFullTitle(animeId, options);
}
