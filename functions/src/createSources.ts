import type { BackendContext } from './BackendContext';
import type { ProviderCache } from './cache/ProviderCache';
import { createTitleSources } from './createTitleSources';
import { createJikanClient, createJikanProvider } from './providers/jikan/createJikanProvider';

/** Creates every adapter. Their requests use the transport, and so the priority, of `config`. */
export function createSources(
  { config, getCatalogueIndex }: Pick<BackendContext, 'config' | 'getCatalogueIndex'>,
  cache: ProviderCache,
) {
  const catalogueClient = createJikanClient(config.providers.catalogue);
  const catalogueProvider = createJikanProvider(catalogueClient, config.cataloguePageSize);
  const context: BackendContext = { config, getCatalogueIndex, catalogueClient, catalogueProvider };
  return { ...context, ...createTitleSources(context, cache) };
}
