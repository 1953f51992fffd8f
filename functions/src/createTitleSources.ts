import type { BackendContext } from './BackendContext';
import type { ProviderCache } from './cache/ProviderCache';
import { createIdMapping } from './idMapping/createIdMapping';
import { createIdTableSource } from './idMapping/idTableSource';
import { createAdapters } from './providers/createAdapters';

/** Creates the adapter of each configured provider, and the id mapping between them. */
export function createTitleSources(
  {
    config,
    catalogueClient,
    getCatalogueIndex,
  }: Pick<BackendContext, 'config' | 'catalogueClient' | 'getCatalogueIndex'>,
  cache: ProviderCache,
) {
  const adapters = createAdapters(config, catalogueClient);
  const { communityProvider } = adapters;
  const { getIdTable, refreshIdTable } = createIdTableSource(cache, config.idTableUrl);
  return {
    ...adapters,
    cache,
    refreshIdTable,
    idMapping: createIdMapping({ cache, communityProvider, getCatalogueIndex, getIdTable }),
  };
}
