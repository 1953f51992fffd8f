import { slicesReplaced, initialRootState } from '@/store/rootReducer';
import { eraseStorage, flushStorage } from '@/store/storage/storageThunks';
import type { AppThunk } from '@/store/storeTypes';
import { eraseSyncData } from '@/sync/engine/syncAccount';

import { removeEvictableKeys } from '../storageKeys';

/** Rejects only after every removal has ended, so that one failure does not hide the others' results. */
async function waitForRemovals(removals: Promise<void>[]): Promise<void> {
  await Promise.allSettled(removals);
  await Promise.all(removals);
}

/** The metadata of library titles stays, because rows and statistics need it offline. */
export function clearCachedData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage, imageCache, files }) => {
    dispatch(slicesReplaced({ scheduleCache: initialRootState.scheduleCache }));
    return waitForRemovals([
      dispatch(flushStorage()),
      removeEvictableKeys(storage),
      imageCache.clearImages(),
      files.deleteTemporaryFiles(),
    ]);
  };
}

/** Stops sync first and creates no tombstone, so nothing is removed from another phone. */
export function eraseAllData(options: { deleteCloudCopy: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { imageCache, files, networkLog, installation }) => {
    await dispatch(eraseSyncData(options));
    networkLog.clearRecords();
    return waitForRemovals([
      dispatch(eraseStorage()),
      installation.removeOfflineFiles(),
      imageCache.clearImages(),
      files.deleteTemporaryFiles(),
    ]);
  };
}
