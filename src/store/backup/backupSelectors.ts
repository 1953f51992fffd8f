import { createSelector } from '@reduxjs/toolkit';

import { revertImport } from '@mitacho/core/backup/importSnapshot';
import { getLastEditTime, OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, MAX_SYNCED_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { selectEntries, selectEntriesByAnimeId } from '../library/librarySelectors';
import type { RestoredEntry } from '../library/restoreEntries';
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

export function selectIsTitleLanguageOffered(state: RootState): boolean {
  return state.backup.titleLanguageOffer === 'open' && state.settings.titleLang === 'ja';
}

/** Returns whether the library is empty and the viewer has removed none of `fileEntries` from it. */
export function selectIsFirstImport(state: RootState, fileEntries: readonly LibraryEntry[]): boolean {
  return (
    selectEntries(state).length === 0 &&
    fileEntries.every(({ animeId }) => {
      const tombstone = state.library.entries[animeId];
      return !tombstone || getLastEditTime(tombstone) === OLDEST_EDIT_TIME;
    })
  );
}

/** What undoing the last import stores, and the counts of titles that it removes and that were edited since. */
export const selectImportUndo = createSelector(
  [selectImportSnapshot, selectEntriesByAnimeId, selectEntries],
  (snapshot, storedEntries, currentEntries) => {
    const changes: RestoredEntry[] = [];
    let editedCount = 0;
    let removedCount = 0;
    let entryCountIncrease = 0;
    for (const [key, record] of Object.entries(snapshot)) {
      const animeId = Number(key);
      const storedEntry = storedEntries[animeId];
      const { entry, isEdited } = revertImport(record, storedEntry);
      if (isEdited) editedCount += 1;
      if (entry === undefined) continue;
      changes.push({ animeId, entry });
      if (storedEntry?.deleted === false && entry?.deleted !== false) removedCount += 1;
      entryCountIncrease += Number(entry?.deleted === false) - Number(storedEntry?.deleted === false);
    }
    return {
      changes,
      editedCount,
      removedCount,
      exceedsEntryLimit:
        entryCountIncrease > 0 && currentEntries.length + entryCountIncrease > MAX_SYNCED_ENTRY_COUNT,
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
