import { createSelector } from '@reduxjs/toolkit';

import type { SyncErrorCode } from '@/sync/SyncClient';

import { selectIsOnline } from '../network/networkSlice';
import type { RootState } from '../storeTypes';
import type { SkipReason } from './syncProgressSlice';
import type { SyncConnection } from './syncStatusSlice';

export interface BlockedTitle {
  animeId: number;
  reason: SkipReason | 'refused';
}

export type SyncStatus =
  | { type: 'local' | 'signedOut' | 'connecting' | 'offline' | 'synced' }
  | { type: 'pending'; pendingCount: number; isOnline: boolean }
  | Extract<SyncConnection, { type: 'conflict' | 'missing' }>
  /** Every other title is synced. */
  | { type: 'incomplete'; blockedTitles: BlockedTitle[] }
  | { type: 'error'; errorCode: SyncErrorCode; pendingCount: number };

export const selectIsCloudMode = (state: RootState) => state.settings.storageMode === 'cloud';

/** True in local mode too, while a cloud copy from an earlier sync remains. */
export const selectHasCloudCopy = (state: RootState) => state.library.syncProgress.uid !== null;

export const selectPendingVersions = (state: RootState) => state.library.syncProgress.pendingVersions;

export const selectPendingCount = createSelector(
  [selectPendingVersions],
  (pendingVersions) => Object.keys(pendingVersions).length,
);

/** The titles that turning sync on would send, by the kind of their change. */
export const selectPendingChanges = createSelector(
  [selectPendingVersions, (state: RootState) => state.library.entries],
  (pendingVersions, entries) => {
    const changes: Record<'added' | 'changed' | 'removed', number[]> = {
      added: [],
      changed: [],
      removed: [],
    };
    for (const [key, { cloudEntry, isVersion1 }] of Object.entries(pendingVersions)) {
      const wasInCloud = isVersion1 ?? cloudEntry?.deleted === false;
      if (entries[Number(key)]?.deleted) changes.removed.push(Number(key));
      else changes[wasInCloud ? 'changed' : 'added'].push(Number(key));
    }
    return changes;
  },
);

const selectBlockedTitles = createSelector(
  [
    (state: RootState) => state.library.syncProgress.skippedTitles,
    (state: RootState) => state.syncStatus.refusals,
  ],
  (skippedTitles, refusals) =>
    Object.keys({ ...skippedTitles, ...refusals })
      .map(Number)
      .map((animeId): BlockedTitle => ({
        animeId,
        reason: skippedTitles[animeId] ?? (refusals[animeId]?.needsUpdate ? 'unreadable' : 'refused'),
      })),
);

export const selectSyncStatus = createSelector(
  [
    selectIsCloudMode,
    selectHasCloudCopy,
    (state: RootState) => selectIsOnline(state),
    (state: RootState) => state.syncStatus.connection,
    selectPendingCount,
    selectPendingVersions,
    selectBlockedTitles,
  ],
  (
    isCloudMode,
    hasCloudCopy,
    isOnline,
    connection,
    pendingCount,
    pendingVersions,
    blockedTitles,
  ): SyncStatus => {
    if (!isCloudMode) return { type: 'local' };
    const errorCode = connection.type === 'failed' ? connection.errorCode : null;
    if (!hasCloudCopy || errorCode === 'signedOut') return { type: 'signedOut' };
    if (connection.type === 'conflict' || connection.type === 'missing') return connection;
    if (errorCode && isOnline) return { type: 'error', errorCode, pendingCount };
    const blockedPendingCount = blockedTitles.filter(({ animeId }) => animeId in pendingVersions).length;
    if (blockedTitles.length > 0 && blockedPendingCount === pendingCount && connection.type === 'connected')
      return { type: 'incomplete', blockedTitles };
    if (pendingCount > 0) return { type: 'pending', pendingCount, isOnline };
    if (!isOnline) return { type: 'offline' };
    return { type: connection.type === 'connected' ? 'synced' : 'connecting' };
  },
);

const STOPPED_STATUS_TYPES = ['signedOut', 'error', 'conflict', 'missing', 'incomplete'] as const;
/** A connection that is cut once, as in the background, recovers within these attempts. */
const MAX_TRANSIENT_FAILURE_COUNT = 2;

/** Returns why sync has stopped, or undefined while it works, is off or only waits for a connection. */
export function selectStoppedSyncType(state: RootState) {
  const { type } = selectSyncStatus(state);
  const { connection } = state.syncStatus;
  const isTransient = connection.type === 'failed' && connection.failureCount <= MAX_TRANSIENT_FAILURE_COUNT;
  return type === 'error' && isTransient
    ? undefined
    : STOPPED_STATUS_TYPES.find((stoppedType) => stoppedType === type);
}

/** Returns why the library may lack the edits of other phones although sync has not stopped. */
export function selectSyncDelayType(state: RootState): 'offline' | 'connecting' | undefined {
  if (!selectIsCloudMode(state) || selectStoppedSyncType(state)) return undefined;
  if (!selectIsOnline(state)) return 'offline';
  return state.syncStatus.connection.type === 'connected' ? undefined : 'connecting';
}
