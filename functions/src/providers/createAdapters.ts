import type { NameSources } from '../catalogue/addJapaneseNames';
import type { FunctionsConfig } from '../config';
import { createAnnictProvider } from './annict/createAnnictProvider';
import { createProviderClient, type ProviderClient } from './createProviderClient';
import { createItunesProvider } from './itunes/createItunesProvider';
import { createJikanDetailProvider } from './jikan/createJikanDetailProvider';
import { fetchStudioNames } from './jikan/fetchStudioNames';
import { createMediaWikiProvider } from './mediawiki/createMediaWikiProvider';
import { createSyoboiProvider } from './syoboi/createSyoboiProvider';
import { fetchCalendarNames } from './syoboi/fetchCalendarNames';

/** Creates the adapter of each configured provider. Each of their methods needs a probe in `createProbes`. */
export function createAdapters(config: FunctionsConfig, catalogueClient: ProviderClient) {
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
    catalogueDetailProvider: createJikanDetailProvider(catalogueClient),
    communityProvider,
    broadcastProvider: broadcastClient && createSyoboiProvider(broadcastClient),
    encyclopediaProvider: encyclopedia && createMediaWikiProvider(encyclopedia),
    musicProvider: music && createItunesProvider(music),
  };
}
