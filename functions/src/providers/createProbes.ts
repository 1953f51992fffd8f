import { once, uniqBy } from 'es-toolkit';

import { DAY_MS } from '@mitacho/core/duration';

import type { FunctionsConfig, ProviderName } from '../config';
import { createAdapters } from './createAdapters';
import { fetchCoverImage } from '../covers/fetchCoverImage';
import { fetchIdRows } from '../idMapping/idTableSource';
import { createJikanClient, createJikanProvider } from './jikan/createJikanProvider';

/** A title for which every provider has complete data. */
const SAMPLE = { animeId: 52991, communityId: 10079, calendarId: 6776, title: '葬送のフリーレン' };
/** The limits with which the scheduled jobs send their queries. */
const JOB_OPTIONS = { timeoutMs: 30_000, maxQueueWaitMs: 120_000 };

/** `countItems` resolves with the number of usable items in the reply, or with undefined when not configured. */
export type Probe = [source: ProviderName | 'idTable', countItems: () => Promise<number | undefined>];

type ProbesByMethod<Adapters> = {
  [Name in keyof Adapters]: Record<keyof NonNullable<Adapters[Name]>, Probe>;
};

/** Returns a probe for each kind of query that the functions send, by adapter and method. */
export function createProbes(config: FunctionsConfig): Record<string, Record<string, Probe>> {
  const catalogueClient = createJikanClient(config.providers.catalogue);
  const adapters = {
    ...createAdapters(config, catalogueClient),
    catalogueProvider: createJikanProvider(catalogueClient, config.cataloguePageSize),
  };
  const { catalogueProvider, catalogueDetailProvider, communityProvider, broadcastProvider, nameSources } =
    adapters;
  const { animeId, communityId, calendarId, title } = SAMPLE;
  const getFirstPage = once(() => catalogueProvider.getTitlePage(1, JOB_OPTIONS));
  const countWorkNames = once(async () => (await nameSources.listCommunityWorks?.(JOB_OPTIONS))?.length);
  const nowMs = Date.now();

  async function countPageTitles() {
    const { titles, invalidRecordCount } = await getFirstPage();
    if (invalidRecordCount > 0) throw new Error(`The reply has invalidRecordCount=${invalidRecordCount}`);
    return titles.length;
  }

  async function countCoverHosts() {
    const urls = (await getFirstPage()).titles.flatMap(({ coverSources }) =>
      coverSources ? new URL(coverSources.small) : [],
    );
    const sampleUrls = uniqBy(urls, ({ origin }) => origin);
    for (const { origin, href } of sampleUrls) {
      if (!config.coverOrigins.includes(origin)) throw new Error(`COVER_HOSTS lacks ${origin}`);
      if (!(await fetchCoverImage(href, config))) throw new Error(`No image exists at ${href}`);
    }
    return sampleUrls.length;
  }

  async function countDirectors() {
    const work = await communityProvider?.getWorkDetail(communityId);
    return work === null ? 0 : work?.staff.filter(({ role }) => role === '監督').length;
  }

  /** A valid reply can list no change. */
  async function countChangeReplies(method: 'getProgramChanges' | 'getChangedTitleIds') {
    return broadcastProvider?.[method](nowMs - DAY_MS, JOB_OPTIONS).then(() => 1);
  }

  async function countPlotCharacters() {
    const excerpt = await adapters.encyclopediaProvider?.getSynopsis(title);
    return excerpt === null ? 0 : excerpt?.text.length;
  }

  const adapterProbes: ProbesByMethod<typeof adapters> = {
    catalogueProvider: {
      getTitlePage: ['catalogue', countPageTitles],
      getFullTitle: [
        'catalogue',
        async () => (await catalogueProvider.getFullTitle(animeId)).relations.length,
      ],
      getFullTitles: ['catalogue', async () => (await catalogueProvider.getFullTitles([animeId, 1])).length],
    },
    catalogueDetailProvider: {
      getEpisodes: ['catalogue', async () => (await catalogueDetailProvider.getEpisodes(animeId)).length],
      getCast: ['catalogue', async () => (await catalogueDetailProvider.getCast(animeId)).length],
      getStaff: ['catalogue', async () => (await catalogueDetailProvider.getStaff(animeId)).length],
    },
    communityProvider: {
      listWorkNames: ['community', countWorkNames],
      listSeasonWorks: [
        'community',
        async () => (await communityProvider?.listSeasonWorks({ year: 2023, season: 'fall' }))?.length,
      ],
      getWorkDetail: ['community', countDirectors],
    },
    broadcastProvider: {
      getChannels: ['broadcast', async () => (await broadcastProvider?.getChannels(JOB_OPTIONS))?.length],
      getPrograms: [
        'broadcast',
        async () =>
          (await broadcastProvider?.getPrograms({ startMs: nowMs, endMs: nowMs + DAY_MS }, JOB_OPTIONS))
            ?.length,
      ],
      getProgramChanges: ['broadcast', () => countChangeReplies('getProgramChanges')],
      getChangedTitleIds: ['broadcast', () => countChangeReplies('getChangedTitleIds')],
      getTitles: ['broadcast', async () => (await broadcastProvider?.getTitles([calendarId]))?.length],
    },
    nameSources: {
      listCommunityWorks: ['community', countWorkNames],
      fetchCalendarNames: [
        'broadcast',
        async () => (await nameSources.fetchCalendarNames?.([calendarId], JOB_OPTIONS))?.size,
      ],
      fetchStudioNames: ['catalogue', async () => (await nameSources.fetchStudioNames?.(JOB_OPTIONS))?.size],
    },
    encyclopediaProvider: { getSynopsis: ['encyclopedia', countPlotCharacters] },
    musicProvider: {
      searchTracks: [
        'music',
        async () => (await adapters.musicProvider?.searchTracks('勇者 YOASOBI'))?.length,
      ],
    },
  };

  return {
    ...adapterProbes,
    downloads: {
      fetchCoverImage: ['catalogue', countCoverHosts],
      fetchIdRows: [
        'idTable',
        async () => (config.idTableUrl ? (await fetchIdRows(config.idTableUrl)).length : undefined),
      ],
    },
  };
}
