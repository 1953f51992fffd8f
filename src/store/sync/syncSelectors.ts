import { createSelector } from '@reduxjs/toolkit';

import type { SyncErrorCode } from '@/sync/SyncClient';

import { selectIsOnline } from '../network/networkSlice';
import type { RootState } from '../storeTypes';

export type SyncStatus =
  | { type: 'local' | 'signedOut' | 'connecting' | 'offline' | 'synced' }
  | { type: 'pending'; pendingCount: number; isOnline: boolean }
  | { type: 'conflict'; conflictCount: number }
  | { type: 'error'; errorCode: SyncErrorCode; pendingCount: number };

export const selectIsCloudMode = (state: RootState) => state.settings.storageMode === 'cloud';

/** True in local mode too, while a cloud copy from an earlier sync remains. */
export const selectHasCloudCopy = (state: RootState) => state.library.syncProgress.uid !== null;

export const selectPendingVersions = (state: RootState) => state.library.syncProgress.pendingVersions;

export const selectPendingCount = createSelector(
  [selectPendingVersions],
  (pendingVersions) => Object.keys(pendingVersions).length,
);

export const selectSyncStatus = createSelector(
  [
    selectIsCloudMode,
    selectHasCloudCopy,
    (state: RootState) => selectIsOnline(state),
    (state: RootState) => state.syncStatus.connection,
    selectPendingCount,
  ],
  (isCloudMode, hasCloudCopy, isOnline, connection, pendingCount): SyncStatus => {
    if (!isCloudMode) return { type: 'local' };
    const errorCode = connection.type === 'failed' ? connection.errorCode : null;
    if (!hasCloudCopy || errorCode === 'signedOut') return { type: 'signedOut' };
    if (connection.type === 'conflict') return connection;
    if (errorCode && isOnline) return { type: 'error', errorCode, pendingCount };
    if (pendingCount > 0) return { type: 'pending', pendingCount, isOnline };
    if (!isOnline) return { type: 'offline' };
    return { type: connection.type === 'connected' ? 'synced' : 'connecting' };
  },
);
