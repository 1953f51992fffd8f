import { setMaxListeners } from 'node:events';

import { memoize, once } from 'es-toolkit';

import { canGainEpisodes } from '@mitacho/core/catalogue/animeDetail';
import { DAY_MS, HOUR_MS } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import { calendarRecordSchema, createCalendarRecord } from './calendarRecord';
import { createCatalogueRecord, getCatalogueRecordLookup } from './catalogueRecord';
import type { DetailContext } from './DetailContext';
import { HttpError } from '../api/HttpError';
import { createHashedKey } from '../cache/createHashedKey';
import type { CacheLookup } from '../cache/ProviderCache';
import { waitUnlessAborted } from '../cache/waitUnlessAborted';
import { convertToAnimeCache } from '../catalogue/convertToAnimeCache';
import type { CatalogueTitleReference } from '../idMapping/IdMapping';
import {
  catalogueEpisodeListSchema,
  creditListSchema,
  type CreditRecord,
  japaneseDetailSchema,
} from '../providers/detailRecords';
import { synopsisExcerptSchema } from '../providers/EncyclopediaProvider';
import { isProviderError } from '../providers/ProviderError';
import type { ProviderRequestOptions } from '../providers/ProviderTransport';

const MAX_AGE_MS = 7 * DAY_MS;
/** Well under the day for which the app keeps such a list, because the two ages add up. */
const GROWING_LIST_MAX_AGE_MS = 6 * HOUR_MS;
/** Leaves time to send the response within 8 seconds. */
const SOURCE_TIMEOUT_MS = 7_500;

type FetchValue<Value> = (options: ProviderRequestOptions) => Promise<Value>;

const createUnknownIdError = () => new HttpError('not-found', 'animeId: No title has this id');

/**
 * Returns a loader for each source of one title. Each source has its own cache entry, so a failed one is
 * requested again by the next request and the others are not. All loaders resolve to null when their
 * source is not configured or does not know the title. Their shared deadline cancels each load that no other
 * request waits for, because an instance gets almost no CPU time after its response.
 */
export function createSourceLoaders(context: DetailContext, animeId: number) {
  const {
    cache,
    idMapping,
    catalogueDetailProvider,
    communityProvider,
    broadcastProvider,
    encyclopediaProvider,
  } = context;
  const signal = AbortSignal.timeout(context.sourceTimeoutMs ?? SOURCE_TIMEOUT_MS);
  setMaxListeners(0, signal);

  async function loadCached<Value>(
    lookup: CacheLookup<Value>,
    fetchValue: FetchValue<Value>,
    maxAgeMs = MAX_AGE_MS,
  ): Promise<Value> {
    const loadValue = (loadSignal: AbortSignal) => fetchValue({ signal: loadSignal });
    return (await cache.getOrLoad({ ...lookup, maxAgeMs, loadValue, signal })).value;
  }

  async function fetchCatalogueRecord(requestOptions: ProviderRequestOptions) {
    try {
      const fullTitle = await context.catalogueProvider.getFullTitle(animeId, {
        ...requestOptions,
        priority: 1,
      });
      const options = { coverBaseUrl: context.config.coverBaseUrl, fetchedAt: formatTimestamp(Date.now()) };
      return createCatalogueRecord(fullTitle, convertToAnimeCache(fullTitle.title, options));
    } catch (error) {
      throw isProviderError(error, 'not-found') ? createUnknownIdError() : error;
    }
  }

  const loadIndex = once(() => waitUnlessAborted(context.getCatalogueIndex(), signal));
  const loadCatalogueRecord = once(() => loadCached(getCatalogueRecordLookup(animeId), fetchCatalogueRecord));

  /** The index decides whether the title exists, so an unknown id uses no quota. Without one, the catalogue does. */
  const loadMetadata = once(async () => {
    const index = await loadIndex().catch(() => undefined);
    const metadata = index ? index.getTitle(animeId) : (await loadCatalogueRecord()).anime;
    if (!metadata) throw createUnknownIdError();
    return metadata;
  });

  async function loadEpisodeSource<Value>(lookup: CacheLookup<Value>, fetchValue: FetchValue<Value>) {
    const metadata = await loadMetadata().catch(() => undefined);
    const isGrowing = metadata && canGainEpisodes(metadata, Date.now());
    return loadCached(lookup, fetchValue, isGrowing ? GROWING_LIST_MAX_AGE_MS : MAX_AGE_MS);
  }

  const titleReference: CatalogueTitleReference = {
    animeId,
    getMetadata: loadMetadata,
    getLinkedCalendarId: async () => (await loadCatalogueRecord()).calendarId,
  };

  return {
    loadIndex,
    loadMetadata,
    loadCatalogueRecord,

    loadCatalogueEpisodes: () =>
      loadEpisodeSource(
        { key: `catalogue-episodes-${animeId}`, schema: catalogueEpisodeListSchema },
        (options) => catalogueDetailProvider.getEpisodes(animeId, options),
      ),

    loadCatalogueCredits: (kind: CreditRecord['kind'], queueOptions?: ProviderRequestOptions) =>
      loadCached({ key: `catalogue-${kind}-${animeId}`, schema: creditListSchema }, (options) =>
        catalogueDetailProvider[kind === 'cast' ? 'getCast' : 'getStaff'](animeId, {
          ...queueOptions,
          ...options,
        }),
      ),

    loadCommunityRecord: async () => {
      const communityId = communityProvider && (await idMapping.findCommunityId(titleReference, signal));
      if (!communityId) return null;
      return loadEpisodeSource(
        { key: `community-work-${communityId}`, schema: japaneseDetailSchema.nullable() },
        (options) => communityProvider.getWorkDetail(communityId, options),
      );
    },

    loadCalendarRecord: async () => {
      const calendarId =
        broadcastProvider &&
        (await waitUnlessAborted(idMapping.findCalendarId(titleReference, signal), signal));
      if (!calendarId) return null;
      const lookup = { key: `calendar-title-${calendarId}`, schema: calendarRecordSchema.nullable() };
      const record = await loadEpisodeSource(lookup, async (options) => {
        const [title] = await broadcastProvider.getTitles([calendarId], options);
        return title ? createCalendarRecord(title) : null;
      });
      return record && { ...record, isShared: await idMapping.isCalendarIdShared(calendarId, animeId) };
    },

    loadSynopsis: memoize(async (articleTitle: string | null | undefined) => {
      if (!encyclopediaProvider || !articleTitle) return null;
      const lookup = {
        key: createHashedKey('synopsis', articleTitle),
        schema: synopsisExcerptSchema.nullable(),
      };
      return loadCached(lookup, (options) => encyclopediaProvider.getSynopsis(articleTitle, options));
    }),
  };
}
