import { createSelector } from '@reduxjs/toolkit';

import {
  type EntryChange,
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
} from '@mitacho/core/library/libraryEntry';

import type { ImportSnapshotRecord } from './importSnapshotSlice';
import { selectEntries, selectEntriesByAnimeId } from '../library/librarySelectors';
import type { RootState } from '../storeTypes';

const BACKUP_SUGGESTION_ENTRY_COUNT = 20;

const selectImportSnapshot = (state: RootState) => state.library.importSnapshot;

export const selectLastExportAt = (state: RootState) => state.backup.lastExportAt;

export function selectIsBackupSuggested(state: RootState): boolean {
  return (
    state.settings.storageMode === 'local' &&
    state.backup.lastExportAt === null &&
    !state.backup.isSuggestionDismissed &&
    selectEntries(state).length >= BACKUP_SUGGESTION_ENTRY_COUNT
  );
}

function recreateTombstone(record: ImportSnapshotRecord): LibraryEntry | undefined {
  if (!record.wasRemoved || !record.previousEntry) return undefined;
  return { ...record.previousEntry, deleted: true, updatedAt: record.importedUpdatedAt };
}

/** The changes of the last import that undo reverts, and the count of entries edited since. */
export const selectImportUndo = createSelector(
  [selectImportSnapshot, selectEntriesByAnimeId, selectEntries],
  (snapshot, storedEntries, currentEntries) => {
    const records = Object.entries(snapshot);
    const changes = records.flatMap(([animeId, record]): EntryChange[] => {
      const entry = storedEntries[Number(animeId)] ?? recreateTombstone(record);
      return entry?.updatedAt === record.importedUpdatedAt
        ? [{ previousEntry: record.previousEntry, entry }]
        : [];
    });
    const entryCountIncrease =
      changes.filter(({ entry }) => entry.deleted).length -
      changes.filter(({ previousEntry }) => previousEntry === null).length;
    return {
      changes,
      editedCount: records.length - changes.length,
      exceedsEntryLimit:
        entryCountIncrease > 0 && currentEntries.length + entryCountIncrease > MAX_LIBRARY_ENTRY_COUNT,
    };
  },
);

/** Counts the titles that the last import added or updated, by the state of their metadata. */
export const selectImportedMetadataCounts = createSelector(
  [selectImportSnapshot, selectEntries, (state: RootState) => state.metadata],
  (snapshot, entries, { byAnimeId, notFoundAtByAnimeId }) => {
    const importedEntries = entries.filter(({ animeId }) => animeId in snapshot);
    const missingEntries = importedEntries.filter(({ animeId }) => !(animeId in byAnimeId));
    const notFoundCount = missingEntries.filter(({ animeId }) => animeId in notFoundAtByAnimeId).length;
    return {
      totalCount: importedEntries.length,
      pendingCount: missingEntries.length - notFoundCount,
      notFoundCount,
    };
  },
);
