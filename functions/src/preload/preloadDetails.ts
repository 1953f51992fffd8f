import { partition } from 'es-toolkit';

import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';

import { runPreloadPass } from './runPreloadPass';
import type { CatalogueIndex } from '../catalogue/CatalogueIndex';
import { createBatchLoader, type FullTitleProvider } from '../catalogue/createBatchLoader';
import { createSourceLoaders } from '../detail/createSourceLoaders';
import { getAnimeDetail } from '../detail/getAnimeDetail';
import { mergeSongs } from '../detail/mergeSongs';
import type { PreviewContext } from '../preview/getPreview';
import { loadPreviewMatch } from '../preview/loadPreviewMatch';

const POPULAR_TITLE_COUNT = 5_000;
/** A long series has over a hundred songs, which would take the spare music quota for ten minutes. */
const MAX_SONG_COUNT = 8;
/** Renewing every match takes a day of instance time. A viewer's request renews one sooner, or falls back to it. */
const FINISHED_MATCH_MAX_AGE_MS = 30 * DAY_MS;
const SOURCE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface PreloadContext extends PreviewContext {
  catalogueProvider: FullTitleProvider;
}

/** Lists the airing and upcoming titles, then the most popular ones, each group by popularity. */
export function listPreloadIds({ titles }: CatalogueIndex): number[] {
  const selectedTitles = titles
    .filter(({ isExplicit }) => !isExplicit)
    .filter(({ airingStatus }, rank) => rank < POPULAR_TITLE_COUNT || airingStatus !== 'finished');
  return partition(selectedTitles, ({ airingStatus }) => airingStatus !== 'finished')
    .flat()
    .map(({ animeId }) => animeId);
}

/** Returns a context in which the first cache miss fetches the records of all `batchIds` in one request. */
function createBatchContext(context: PreloadContext, batchIds: number[]): PreviewContext {
  return {
    ...context,
    sourceTimeoutMs: SOURCE_TIMEOUT_MS,
    catalogueProvider: { getFullTitle: createBatchLoader(context.catalogueProvider, batchIds) },
  };
}

async function preloadDetail(context: PreviewContext, animeId: number): Promise<boolean> {
  return (await getAnimeDetail(context, animeId)).failedSections.length === 0;
}

async function preloadPreviews(context: PreviewContext, animeId: number): Promise<boolean> {
  const { cache, musicProvider } = context;
  if (!musicProvider) return true;
  const loaders = createSourceLoaders(context, animeId);
  const { airingStatus } = await loaders.loadMetadata();
  const maxAgeMs = airingStatus === 'finished' ? FINISHED_MATCH_MAX_AGE_MS : undefined;
  const songs = mergeSongs(await loaders.loadCatalogueRecord(), await loaders.loadCalendarRecord());
  for (const song of songs.slice(0, MAX_SONG_COUNT))
    await loadPreviewMatch({ cache, musicProvider }, song, { maxAgeMs });
  return true;
}

/**
 * Fills the cache for the titles that most viewers open, until `signal` aborts. The previews have their own
 * checkpoint, because the music quota is a sixth of the catalogue's.
 */
export async function preloadDetails(context: PreloadContext, signal: AbortSignal): Promise<void> {
  const animeIds = listPreloadIds(await context.getCatalogueIndex());
  const passes = [
    ['details', preloadDetail],
    ['previews', preloadPreviews],
  ] as const;
  await Promise.all(
    passes.map(([name, preloadTitle]) => {
      function createTitleLoader(batchIds: number[]) {
        const batchContext = createBatchContext(context, batchIds);
        return (animeId: number) => preloadTitle(batchContext, animeId);
      }
      return runPreloadPass(context.cache, { name, animeIds, createTitleLoader }, signal);
    }),
  );
}
