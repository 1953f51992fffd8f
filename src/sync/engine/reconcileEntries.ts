import { entriesReconciled } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import type { AppThunk, RootState } from '@/store/storeTypes';
import { isPending, selectCloudEntry } from '@/store/sync/cloudVersions';
import {
  type ConfirmedVersion,
  type SkipReason,
  titlesSkipped,
  versionsConfirmed,
} from '@/store/sync/syncProgressSlice';
import { recordSyncChanges } from '@/store/undo/recordChange';
import {
  getEditTime,
  getLastEditTime,
  hasSameContent,
  isSameVersion,
} from '@mitacho/core/library/fieldGroups';
import { fillVersion2Fields } from '@mitacho/core/library/joinEntries';
import {
  type EntryChange,
  type LibraryEntry,
  MAX_SYNCED_ENTRY_COUNT,
} from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';
import { mergeVersion1Entry } from '@mitacho/core/library/mergeVersion1Entry';
import { supersedeCloudVersion, supersedeRestoredGroups } from '@mitacho/core/library/restoreVersion';
import { TOMBSTONE_RETENTION_MS } from '@mitacho/core/sync/syncProtocol';

import type { RemoteDocument } from '../SyncClient';

/** Removes `entries` without leaving tombstones, so no removal is sent. */
export function purgeEntries(entries: LibraryEntry[]): AppThunk {
  return (dispatch) => {
    if (entries.length === 0) return;
    dispatch(entriesReconciled({ entries: [], purgedAnimeIds: entries.map(({ animeId }) => animeId) }));
  };
}

function isExpiredTombstone(entry: LibraryEntry): boolean {
  return (
    entry.deleted && Date.parse(getLastEditTime(entry, getEditTime)) <= Date.now() - TOMBSTONE_RETENTION_MS
  );
}

export function purgeExpiredTombstones(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isPurgeable = (entry: LibraryEntry) =>
      isExpiredTombstone(entry) && !isPending(state, entry.animeId);
    dispatch(purgeEntries(Object.values(state.library.entries).filter(isPurgeable)));
  };
}

/** Returns the phone's side of a merge with `remoteEntry`. */
function selectLocalVersion(state: RootState, remoteEntry: LibraryEntry): LibraryEntry | null {
  const localEntry = state.library.entries[remoteEntry.animeId];
  const pendingVersion = state.library.syncProgress.pendingVersions[remoteEntry.animeId];
  // The two sides purge a tombstone at different times. Once expired, it removes nothing that was added since.
  if (!localEntry || (!pendingVersion && isExpiredTombstone(localEntry))) return null;
  if (!pendingVersion) return localEntry;
  if (pendingVersion.cloudEntry === null && isExpiredTombstone(remoteEntry))
    return supersedeCloudVersion(localEntry, remoteEntry);
  const entry = pendingVersion.isVersion1 ? fillVersion2Fields(localEntry, remoteEntry) : localEntry;
  return supersedeRestoredGroups(entry, pendingVersion.cloudEntry, remoteEntry);
}

function mergeDocument(state: RootState, remoteEntry: LibraryEntry, schemaVersion: number) {
  const localEntry = selectLocalVersion(state, remoteEntry);
  if (schemaVersion > 1)
    return { entry: mergeEntries(localEntry ?? undefined, remoteEntry), cloudEntry: remoteEntry };
  const baseEntry = localEntry && selectCloudEntry(state, remoteEntry.animeId);
  const cloudEntry = mergeVersion1Entry(baseEntry, baseEntry, remoteEntry);
  return {
    entry: mergeVersion1Entry(localEntry, baseEntry, remoteEntry),
    // Inferred edit times alone are not sent, because release 1.0 could then no longer write the title.
    cloudEntry: hasSameContent(cloudEntry, remoteEntry) ? cloudEntry : remoteEntry,
  };
}

/** Merges each document by field group. A title is pending exactly when the result holds more than its document. */
export function mergeRemoteDocuments(documents: Iterable<RemoteDocument>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const changes: EntryChange[] = [];
    const confirmedVersions: ConfirmedVersion[] = [];
    const skippedTitles: { animeId: number; reason: SkipReason }[] = [];
    let addedCount = 0;
    for (const { animeId, entry: remoteEntry, revision, schemaVersion } of documents) {
      if (!remoteEntry) {
        skippedTitles.push({ animeId, reason: 'unreadable' });
        continue;
      }
      const storedEntry = state.library.entries[animeId];
      const { entry, cloudEntry } = mergeDocument(state, remoteEntry, schemaVersion);
      if (!entry.deleted && storedEntry?.deleted !== false) {
        if (selectEntries(state).length + addedCount >= MAX_SYNCED_ENTRY_COUNT) {
          skippedTitles.push({ animeId, reason: 'libraryFull' });
          continue;
        }
        addedCount += 1;
      }
      if (!storedEntry || !isSameVersion(storedEntry, entry))
        changes.push({ previousEntry: storedEntry ?? null, entry });
      confirmedVersions.push({
        cloudEntry,
        revision,
        isPending: entry !== cloudEntry && !isSameVersion(entry, cloudEntry),
      });
    }
    if (changes.length > 0)
      dispatch(entriesReconciled({ entries: changes.map(({ entry }) => entry), purgedAnimeIds: [] }));
    if (confirmedVersions.length > 0) dispatch(versionsConfirmed(confirmedVersions));
    if (skippedTitles.length > 0) dispatch(titlesSkipped(skippedTitles));
    dispatch(recordSyncChanges(changes));
  };
}
