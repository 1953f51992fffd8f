import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { MAX_METADATA_BATCH_SIZE } from '@mitacho/core/catalogue/catalogueApi';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import { metadataEvicted, metadataReceived } from './metadataSlice';
import { baseApi } from '../api/baseApi';
import { createQueryFn, type QueryContext, selectRequestState } from '../api/queries';
import { selectEntries } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../storeTypes';

const METADATA_MAX_AGE_MS = 7 * DAY_MS;
const INCOMPLETE_METADATA_MAX_AGE_MS = DAY_MS;

/** The ids are in ascending order, which reveals nothing about status or recency. */
function findOutdatedAnimeIds(state: RootState, nowMs: number): number[] {
  const { byAnimeId, notFoundAtByAnimeId } = state.metadata;
  return selectEntries(state)
    .map((entry) => entry.animeId)
    .filter((animeId) => {
      const notFoundAt = notFoundAtByAnimeId[animeId];
      if (notFoundAt) return isExpired(notFoundAt, INCOMPLETE_METADATA_MAX_AGE_MS, nowMs);
      const anime = byAnimeId[animeId];
      if (!anime) return true;
      const maxAgeMs = anime.episodesTotal === null ? INCOMPLETE_METADATA_MAX_AGE_MS : METADATA_MAX_AGE_MS;
      return isExpired(anime.fetchedAt, maxAgeMs, nowMs);
    });
}

/** Ignores titles that are not in the library, which may have been erased during the request. */
export function storeLibraryMetadata(results: AnimeCache[], notFoundAnimeIds: number[] = []): AppThunk {
  return (dispatch, getState) => {
    const { entries } = getState().library;
    dispatch(
      metadataReceived({
        results: results.filter(({ animeId }) => animeId in entries),
        notFoundAnimeIds: notFoundAnimeIds.filter((animeId) => animeId in entries),
        receivedAt: formatTimestamp(Date.now()),
      }),
    );
  };
}

async function loadOutdatedMetadata({ animeApi, dispatch, getState, options, reportProgress }: QueryContext) {
  // Entries can be added while a batch is in flight, so the remaining ids are computed again after each.
  const requestedIds = new Set<number>();
  const findRemainingIds = () =>
    findOutdatedAnimeIds(getState(), Date.now()).filter((id) => !requestedIds.has(id));
  for (let animeIds = findRemainingIds(); animeIds.length > 0; animeIds = findRemainingIds()) {
    reportProgress({ loadedCount: requestedIds.size, totalCount: requestedIds.size + animeIds.length });
    const batch = animeIds.slice(0, MAX_METADATA_BATCH_SIZE);
    const { results } = await animeApi.getMetadata(batch, { signal: options.signal });
    batch.forEach((animeId) => requestedIds.add(animeId));
    const foundIds = new Set(results.map((anime) => anime.animeId));
    const notFoundIds = batch.filter((animeId) => !foundIds.has(animeId));
    dispatch(storeLibraryMetadata(results, notFoundIds));
  }
  return null;
}

export const metadataApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The persisted slice holds the metadata. The cache entry keeps the status of the latest refresh.
    loadLibraryMetadata: build.query({
      keepUnusedDataFor: Infinity,
      queryFn: createQueryFn(loadOutdatedMetadata),
    }),
    getAnime: build.query({
      // In seconds. A row inserts its title before Detail has mounted and subscribed.
      keepUnusedDataFor: 60,
      queryFn: createQueryFn(async ({ animeApi, options }, animeId: number) => {
        const { results } = await animeApi.getMetadata([animeId], options);
        return results[0] ?? null;
      }),
    }),
  }),
});

const { loadLibraryMetadata } = metadataApi.endpoints;
const selectRefreshQuery = loadLibraryMetadata.select(undefined);

export function selectMetadataRefresh(state: RootState) {
  return { loadedCount: 0, totalCount: 1, ...selectRequestState(state, selectRefreshQuery) };
}

/** Fetches missing and expired metadata of library titles in batches. Never rejects. */
export function refreshMetadata(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // After a failure, a refresh without outdated ids sends nothing and clears the error.
    const isDue = selectRefreshQuery(state).isError || findOutdatedAnimeIds(state, Date.now()).length > 0;
    if (state.network.isOnline && isDue)
      await dispatch(loadLibraryMetadata.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
}

/** Removes the metadata of titles whose tombstone has been purged. */
export function evictUnusedMetadata(): AppThunk {
  return (dispatch, getState) => {
    const { library, metadata } = getState();
    const unusedIds = [...Object.keys(metadata.byAnimeId), ...Object.keys(metadata.notFoundAtByAnimeId)]
      .filter((animeId) => !(animeId in library.entries))
      .map(Number);
    if (unusedIds.length > 0) dispatch(metadataEvicted(unusedIds));
  };
}
