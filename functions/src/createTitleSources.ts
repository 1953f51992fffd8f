import type { BackendContext } from './BackendContext';
import type { ProviderCache } from './cache/ProviderCache';
import { createIdMapping } from './idMapping/createIdMapping';
import { createAnnictProvider } from './providers/annict/createAnnictProvider';
import { createProviderClient } from './providers/createProviderClient';
import { createItunesProvider } from './providers/itunes/createItunesProvider';
import { createJikanDetailProvider } from './providers/jikan/createJikanDetailProvider';
import { createMediaWikiProvider } from './providers/mediawiki/createMediaWikiProvider';
import { createSyoboiProvider } from './providers/syoboi/createSyoboiProvider';

/** Creates the adapter of each configured provider, and the id mapping between them. */
export function createTitleSources(
  {
    config,
    catalogueClient,
    getCatalogueIndex,
  }: Pick<BackendContext, 'config' | 'catalogueClient' | 'getCatalogueIndex'>,
  cache: ProviderCache,
) {
  const { community, broadcast, encyclopedia, music } = config.providers;
  const communityProvider = community && createAnnictProvider(community);
  return {
    cache,
    idMapping: createIdMapping({ cache, communityProvider, getCatalogueIndex }),
    catalogueDetailProvider: createJikanDetailProvider(catalogueClient),
    communityProvider,
    broadcastProvider: broadcast && createSyoboiProvider(createProviderClient(broadcast)),
    encyclopediaProvider: encyclopedia && createMediaWikiProvider(encyclopedia),
    musicProvider: music && createItunesProvider(music),
  };
}
