import { sortBy } from 'es-toolkit';

import { getSeasonIndex } from '@mitacho/core/catalogue/season';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';

import { getJapanSeason } from './getJapanSeason';
import { getPrequelTableLookup, getTitlesBySeasonIndex, type PrequelTable } from './seasonRecords';
import type { ProviderCache } from '../cache/ProviderCache';
import type { CatalogueIndex, GetCatalogueIndex } from '../catalogue/CatalogueIndex';
import type { CatalogueProvider, CatalogueTitle } from '../catalogue/CatalogueProvider';
import { logWarning } from '../logger';
import { isProviderError } from '../providers/ProviderError';

export const MAX_REQUEST_COUNT = 800;
const MAX_DURATION_MS = 25 * MINUTE_MS;
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;
const UNFINISHED_TITLE_MAX_AGE_MS = 7 * DAY_MS;
/** Below the priority of every request that a viewer waits for. */
const REQUEST_OPTIONS = { priority: -2, timeoutMs: 30_000, maxQueueWaitMs: 2 * MINUTE_MS };

interface PrequelContext {
  cache: ProviderCache;
  catalogueProvider: Pick<CatalogueProvider, 'getFullTitle'>;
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

async function fetchPrequelIds({ catalogueProvider }: PrequelContext, animeId: number): Promise<number[]> {
  try {
    const { relations } = await catalogueProvider.getFullTitle(animeId, REQUEST_OPTIONS);
    return relations
      .filter(({ relation }) => relation.toLowerCase() === 'prequel')
      .map(({ relatedId }) => relatedId);
  } catch (error) {
    if (isProviderError(error, 'not-found')) return [];
    throw error;
  }
}

/**
 * The catalogue's list omits relations, so each title costs one request. A run has a fixed budget, and
 * the next run continues with the titles that are still missing.
 */
export async function refreshPrequels(context: PrequelContext, maxSeasonCount = Infinity): Promise<void> {
  const deadlineMs = Date.now() + MAX_DURATION_MS;
  const seasons = listSeasonsByPriority(await context.getCatalogueIndex(), Date.now());
  let requestCount = 0;
  let consecutiveFailureCount = 0;
  const hasBudget = () => requestCount < MAX_REQUEST_COUNT && Date.now() < deadlineMs;

  for (const { seasonIndex, titles } of seasons.slice(0, maxSeasonCount)) {
    if (!hasBudget()) return;
    const lookup = getPrequelTableLookup(seasonIndex);
    const storedTable = (await context.cache.getStored(lookup))?.value ?? {};
    const fetchedRows: PrequelTable = {};
    try {
      for (const { animeId } of titles.filter((title) => isDue(title, storedTable))) {
        if (!hasBudget()) break;
        requestCount += 1;
        try {
          fetchedRows[animeId] = {
            prequelIds: await fetchPrequelIds(context, animeId),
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
