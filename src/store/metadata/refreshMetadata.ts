import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { MAX_METADATA_BATCH_SIZE } from '@mitacho/core/catalogue/catalogueApi';
import { DAY_MS, isExpired } from '@mitacho/core/duration';
import { formatTimestamp } from '@mitacho/core/primitives';

import { metadataRefreshChanged } from './metadataRefreshSlice';
import { metadataEvicted, metadataReceived } from './metadataSlice';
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

/** Fetches missing and expired metadata of library titles in batches. Never rejects. */
export function refreshMetadata(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { animeApi }) => {
    if (getState().metadataRefresh.phase === 'loading' || !getState().network.isOnline) return;
    // Entries can be added while a batch is in flight, so the remaining ids are computed again after each.
    const requestedIds = new Set<number>();
    const findRemainingIds = () =>
      findOutdatedAnimeIds(getState(), Date.now()).filter((id) => !requestedIds.has(id));
    try {
      for (let animeIds = findRemainingIds(); animeIds.length > 0; animeIds = findRemainingIds()) {
        const loadedCount = requestedIds.size;
        dispatch(
          metadataRefreshChanged({
            phase: 'loading',
            loadedCount,
            totalCount: loadedCount + animeIds.length,
          }),
        );
        const batch = animeIds.slice(0, MAX_METADATA_BATCH_SIZE);
        const { results } = await animeApi.getMetadata(batch);
        batch.forEach((animeId) => requestedIds.add(animeId));
        const foundIds = new Set(results.map((anime) => anime.animeId));
        dispatch(
          storeLibraryMetadata(
            results,
            batch.filter((animeId) => !foundIds.has(animeId)),
          ),
        );
      }
      if (getState().metadataRefresh.phase !== 'idle') dispatch(metadataRefreshChanged({ phase: 'idle' }));
    } catch {
      dispatch(metadataRefreshChanged({ phase: 'failed' }));
    }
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
