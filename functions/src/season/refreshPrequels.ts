import { chunk, sortBy } from 'es-toolkit';

import { getSeasonIndex } from '@mitacho/core/catalogue/season';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';

import { getJapanSeason } from './getJapanSeason';
import { getPrequelTableLookup, getTitlesBySeasonIndex, type PrequelTable } from './seasonRecords';
import type { ProviderCache } from '../cache/ProviderCache';
import type { CatalogueIndex, GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueTitle, FullCatalogueTitle } from '../catalogue/CatalogueProvider';
import {
  createBatchLoader,
  FULL_TITLE_BATCH_SIZE,
  type FullTitleProvider,
} from '../catalogue/createBatchLoader';
import { logWarning } from '../logger';
import { isProviderError } from '../providers/ProviderError';

export const MAX_REQUEST_COUNT = 800;
const MAX_DURATION_MS = 25 * MINUTE_MS;
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;
const UNFINISHED_TITLE_MAX_AGE_MS = 7 * DAY_MS;
const REQUEST_OPTIONS = { timeoutMs: 30_000 };

interface PrequelContext {
  cache: ProviderCache;
  catalogueProvider: FullTitleProvider;
  getCatalogueIndex: GetCatalogueIndex;
}

/** The current season, the next one, and then the others by their distance. */
function listSeasonsByPriority(index: CatalogueIndex, nowMs: number) {
  const currentIndex = getSeasonIndex(getJapanSeason(nowMs));
  return sortBy(
    [...getTitlesBySeasonIndex(index)].map(([seasonIndex, titles]) => ({ seasonIndex, titles })),
    [({ seasonIndex }) => Math.abs(seasonIndex - currentIndex), ({ seasonIndex }) => -seasonIndex],
  );
}

function isDue({ animeId, airingStatus }: CatalogueTitle, table: PrequelTable): boolean {
  const row = table[animeId];
  return !row || (airingStatus !== 'finished' && Date.now() - row.checkedAtMs > UNFINISHED_TITLE_MAX_AGE_MS);
}

function listTitleLoaders(provider: FullTitleProvider, animeIds: number[]) {
  return chunk(animeIds, FULL_TITLE_BATCH_SIZE).flatMap((batchIds) => {
    const getFullTitle = createBatchLoader(provider, batchIds, REQUEST_OPTIONS);
    return batchIds.map((animeId) => ({ animeId, loadTitle: () => getFullTitle(animeId) }));
  });
}

async function fetchPrequelIds(loadTitle: () => Promise<FullCatalogueTitle>): Promise<number[]> {
  try {
    const { relations } = await loadTitle();
    return relations
      .filter(({ relation }) => relation.toLowerCase() === 'prequel')
      .map(({ relatedId }) => relatedId);
  } catch (error) {
    if (isProviderError(error, 'not-found')) return [];
    throw error;
  }
}

/**
 * The catalogue's list omits relations, so each title needs its full record. A run has a fixed budget, and
 * the next run continues with the titles that are still missing.
 */
export async function refreshPrequels(context: PrequelContext, maxSeasonCount = Infinity): Promise<void> {
  const deadlineMs = Date.now() + MAX_DURATION_MS;
  const seasons = listSeasonsByPriority(await context.getCatalogueIndex(), Date.now());
  let requestCount = 0;
  let consecutiveFailureCount = 0;
  function countRequest<Value>(request: Promise<Value>) {
    requestCount += 1;
    return request;
  }
  const provider: FullTitleProvider = {
    getFullTitle: (...args) => countRequest(context.catalogueProvider.getFullTitle(...args)),
    getFullTitles: (...args) => countRequest(context.catalogueProvider.getFullTitles(...args)),
  };
  const hasBudget = () => requestCount < MAX_REQUEST_COUNT && Date.now() < deadlineMs;

  for (const { seasonIndex, titles } of seasons.slice(0, maxSeasonCount)) {
    if (!hasBudget()) return;
    const lookup = getPrequelTableLookup(seasonIndex);
    const storedTable = (await context.cache.getStored(lookup))?.value ?? {};
    const dueIds = titles.filter((title) => isDue(title, storedTable)).map(({ animeId }) => animeId);
    const fetchedRows: PrequelTable = {};
    try {
      for (const { animeId, loadTitle } of listTitleLoaders(provider, dueIds)) {
        if (!hasBudget()) break;
        try {
          fetchedRows[animeId] = {
            prequelIds: await fetchPrequelIds(loadTitle),
            checkedAtMs: Date.now(),
          };
          consecutiveFailureCount = 0;
        } catch (error) {
          consecutiveFailureCount += 1;
          if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
          logWarning('Loading prequels failed', error);
        }
      }
    } finally {
      if (Object.keys(fetchedRows).length > 0)
        await context.cache.setValue(lookup.key, { ...storedTable, ...fetchedRows });
    }
  }
}
