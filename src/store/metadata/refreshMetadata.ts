import { groupBy } from 'es-toolkit/array/groupBy';

import { readTitlePage } from '@/storage/titlePageCache';
import { getPageIndex, readTitleRows, type TitleListManifest } from '@mitacho/core/catalogue/titlePage';
import { HOUR_MS, isExpired } from '@mitacho/core/duration';

import { applyTitleChanges } from './applyTitleChanges';
import { selectHasMissingMetadata, selectMissingMetadataIds } from './metadataSelectors';
import { fullReadNeedChanged, metadataEvicted } from './metadataSlice';
import { readAllTitlePages } from './readAllTitlePages';
import { runExclusive, storeTitleRows } from './titleListContext';
import { baseApi } from '../api/baseApi';
import { createQueryFn, type QueryContext, selectRequestState } from '../api/queries';
import { selectEntries } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../storeTypes';

/** Half the interval of the change files, so that a viewer who opens the app once a day gets each one. */
const CHECK_INTERVAL_MS = 12 * HOUR_MS;

function isUpdateDue(state: RootState): boolean {
  if (!state.network.isOnline || selectEntries(state).length === 0) return false;
  const { titleList } = state.metadata;
  return (
    !titleList ||
    titleList.needsFullRead ||
    isExpired(titleList.checkedAt, CHECK_INTERVAL_MS, Date.now()) ||
    selectHasMissingMetadata(state)
  );
}

function groupMissingIdsByPageIndex(state: RootState, pageCount: number) {
  return groupBy(selectMissingMetadataIds(state), (animeId) => getPageIndex(animeId, pageCount));
}

/** Gives a title that arrived by sync or import its metadata without a request. */
async function readMissingTitlesFromStorage(context: QueryContext): Promise<void> {
  const state = context.getState();
  if (!state.metadata.titleList) return;
  const idsByPageIndex = groupMissingIdsByPageIndex(state, state.metadata.titleList.pageCount);
  for (const [pageIndex, animeIds] of Object.entries(idsByPageIndex)) {
    const page = await readTitlePage(context.storage, 'complete', Number(pageIndex));
    const missingIds = new Set(animeIds);
    if (page)
      await storeTitleRows(
        context,
        readTitleRows(page, (animeId) => missingIds.has(animeId)),
        animeIds,
      );
  }
}

async function readFullList(context: QueryContext, manifest: TitleListManifest): Promise<void> {
  const { dispatch, getState, reportProgress } = context;
  const missingIdsByPageIndex = groupMissingIdsByPageIndex(getState(), manifest.pageCount);
  // Persisted, so that an interrupted download resumes even when every library title has been found.
  dispatch(fullReadNeedChanged(true));
  await readAllTitlePages(context, manifest, async (page, pageIndex) => {
    const { entries } = getState().library;
    await storeTitleRows(
      context,
      readTitleRows(page, (animeId) => animeId in entries),
      missingIdsByPageIndex[pageIndex],
    );
    reportProgress({ loadedCount: pageIndex + 1, totalCount: manifest.pageCount });
  });
  dispatch(fullReadNeedChanged(false));
}

function loadOutdatedMetadata(context: QueryContext) {
  const { getState } = context;
  return runExclusive(context, async () => {
    await readMissingTitlesFromStorage(context);
    if (!isUpdateDue(getState())) return null;
    const manifest = await applyTitleChanges(context);
    if (getState().metadata.titleList?.needsFullRead || selectHasMissingMetadata(getState()))
      await readFullList(context, manifest);
    // Entries can arrive after their page was read.
    await readMissingTitlesFromStorage(context);
    return null;
  });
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
      queryFn: createQueryFn(({ animeApi, options }, animeId: number) => animeApi.getAnime(animeId, options)),
    }),
  }),
});

const { loadLibraryMetadata } = metadataApi.endpoints;
const selectRefreshQuery = loadLibraryMetadata.select(undefined);

export function selectMetadataRefresh(state: RootState) {
  return { loadedCount: 0, totalCount: 1, ...selectRequestState(state, selectRefreshQuery) };
}

/** Keeps the metadata of library titles current from the public title list. Never rejects. */
export function refreshMetadata(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // After a failure, a refresh with nothing due sends nothing and clears the error.
    const isRetry = state.network.isOnline && selectRefreshQuery(state).isError;
    if (isRetry || isUpdateDue(state) || (state.metadata.titleList && selectHasMissingMetadata(state)))
      await dispatch(loadLibraryMetadata.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
}

/** Removes the covers of removed titles, and the metadata of those whose tombstone has been purged. */
export function evictUnusedMetadata(): AppThunk {
  return (dispatch, getState, { covers }) => {
    const { library, metadata } = getState();
    // The next edit or launch repeats a failed deletion.
    covers.retainCovers((animeId) => library.entries[animeId]?.deleted === false).catch(() => undefined);
    const unusedIds = [...Object.keys(metadata.byAnimeId), ...Object.keys(metadata.notFoundAtByAnimeId)]
      .filter((animeId) => !(animeId in library.entries))
      .map(Number);
    if (unusedIds.length > 0) dispatch(metadataEvicted(unusedIds));
  };
}
