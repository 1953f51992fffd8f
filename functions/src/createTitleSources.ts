import type { BackendContext } from './BackendContext';
import type { ProviderCache } from './cache/ProviderCache';
import type { NameSources } from './catalogue/addJapaneseNames';
import { createIdMapping } from './idMapping/createIdMapping';
import { createAnnictProvider } from './providers/annict/createAnnictProvider';
import { createProviderClient } from './providers/createProviderClient';
import { createItunesProvider } from './providers/itunes/createItunesProvider';
import { createJikanDetailProvider } from './providers/jikan/createJikanDetailProvider';
import { fetchStudioNames } from './providers/jikan/fetchStudioNames';
import { createMediaWikiProvider } from './providers/mediawiki/createMediaWikiProvider';
import { createSyoboiProvider } from './providers/syoboi/createSyoboiProvider';
import { fetchCalendarNames } from './providers/syoboi/fetchCalendarNames';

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
  const broadcastClient = broadcast && createProviderClient(broadcast);
  const nameSources: NameSources = {
    listCommunityWorks: communityProvider && ((options) => communityProvider.listWorkNames(options)),
    fetchCalendarNames:
      broadcastClient &&
      ((calendarIds, options) => fetchCalendarNames(broadcastClient, calendarIds, options)),
    fetchStudioNames: (options) => fetchStudioNames(catalogueClient, config.cataloguePageSize, options),
  };
  return {
    nameSources,
    cache,
    idMapping: createIdMapping({ cache, communityProvider, getCatalogueIndex }),
    catalogueDetailProvider: createJikanDetailProvider(catalogueClient),
    communityProvider,
    broadcastProvider: broadcastClient && createSyoboiProvider(broadcastClient),
    encyclopediaProvider: encyclopedia && createMediaWikiProvider(encyclopedia),
    musicProvider: music && createItunesProvider(music),
  };
}
