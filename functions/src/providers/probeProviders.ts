import { type FunctionsConfig, PROVIDER_NAMES, type ProviderConfig, type ProviderName } from '../config';
import { createAnnictProvider } from './annict/createAnnictProvider';
import { createProviderClient } from './createProviderClient';
import { createItunesProvider } from './itunes/createItunesProvider';
import { createJikanClient, createJikanProvider } from './jikan/createJikanProvider';
import { createMediaWikiProvider } from './mediawiki/createMediaWikiProvider';
import { createSyoboiProvider } from './syoboi/createSyoboiProvider';

export interface ProbeResult {
  name: ProviderName;
  outcome: 'ok' | 'failed' | 'skipped';
  detail: string;
}

/** Resolves with a summary of a valid reply. */
type Probe = (provider: ProviderConfig, config: FunctionsConfig) => Promise<string>;

function describeItems(items: unknown[], itemName: string): string {
  if (items.length === 0) throw new Error(`The reply has no ${itemName}`);
  return `${itemName}: ${items.length}`;
}

const PROBES: Record<ProviderName, Probe> = {
  async catalogue(provider, { cataloguePageSize, coverOrigins }) {
    const page = await createJikanProvider(createJikanClient(provider), cataloguePageSize).getTitlePage(1);
    if (page.invalidRecordCount > 0)
      throw new Error(`The reply has invalidRecordCount=${page.invalidRecordCount}`);
    const unlistedOrigin = page.titles
      .flatMap(({ coverSources }) => (coverSources ? new URL(coverSources.small).origin : []))
      .find((origin) => !coverOrigins.includes(origin));
    if (unlistedOrigin) throw new Error(`COVER_HOSTS lacks ${unlistedOrigin}`);
    return `${describeItems(page.titles, 'titles')}, pages: ${page.pageCount}`;
  },
  community: async (provider) =>
    describeItems(
      await createAnnictProvider(provider).listSeasonWorks({ year: 2023, season: 'fall' }),
      'works',
    ),
  broadcast: async (provider) =>
    describeItems(await createSyoboiProvider(createProviderClient(provider)).getChannels(), 'channels'),
  async encyclopedia(provider) {
    const excerpt = await createMediaWikiProvider(provider).getSynopsis('葬送のフリーレン');
    return describeItems([...(excerpt?.text ?? '')], 'synopsis characters');
  },
  music: async (provider) =>
    describeItems(await createItunesProvider(provider).searchTracks('勇者 YOASOBI'), 'tracks'),
};

/** Sends one request to each configured provider, through the adapter that the functions use. */
export function probeProviders(config: FunctionsConfig): Promise<ProbeResult[]> {
  return Promise.all(
    PROVIDER_NAMES.map(async (name): Promise<ProbeResult> => {
      const provider = config.providers[name];
      if (!provider) return { name, outcome: 'skipped', detail: `${name.toUpperCase()}_BASE_URL is not set` };
      return PROBES[name](provider, config).then(
        (detail) => ({ name, outcome: 'ok', detail }),
        (error: Error) => ({ name, outcome: 'failed', detail: error.message }),
      );
    }),
  );
}
