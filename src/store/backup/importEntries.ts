import {
  type ImportMode,
  type ImportPlan,
  type ImportSource,
  planImport,
} from '@mitacho/core/backup/planImport';
import type { EntryChange } from '@mitacho/core/library/libraryEntry';

import { selectImportUndo } from './backupSelectors';
import { type ImportSnapshot, importSnapshotReplaced } from './importSnapshotSlice';
import { type RestoredEntry, restoreEntries } from '../library/restoreEntries';
import type { AppThunk } from '../storeTypes';

function createSnapshot(changes: readonly EntryChange[]): ImportSnapshot {
  const snapshot: ImportSnapshot = {};
  for (const { previousEntry, entry } of changes) {
    snapshot[entry.animeId] = {
      previousEntry,
      importedUpdatedAt: entry.updatedAt,
      ...(entry.deleted ? { wasRemoved: true } : {}),
    };
  }
  return snapshot;
}

/** Actions dispatched in one synchronous turn are stored in one atomic commit. */
function commitEntries(entries: RestoredEntry[], snapshot: ImportSnapshot): AppThunk {
  return (dispatch) => {
    dispatch(restoreEntries(entries));
    dispatch(importSnapshotReplaced(snapshot));
    // The last edit's undo step holds entries from before this commit.
  };
}

/**
 * Plans against the current library, which sync can have changed since the preview.
 * A plan that is empty or exceeds the entry limit is not applied, so the previous import stays undoable.
 */
export function importEntries(source: ImportSource, mode: ImportMode): AppThunk<ImportPlan> {
  return (dispatch, getState) => {
    const plan = planImport(getState().library.entries, source, mode, Date.now());
    if (plan.changes.length > 0 && !plan.exceedsEntryLimit) {
      const entries = plan.changes.map(({ entry }) => ({
        animeId: entry.animeId,
        entry: entry.deleted ? null : entry,
      }));
      dispatch(commitEntries(entries, createSnapshot(plan.changes)));
    }
    return plan;
  };
}

/** Reverts the entries that are unchanged since the last import. */
export function undoImport(): AppThunk {
  return (dispatch, getState) => {
    const { changes, exceedsEntryLimit } = selectImportUndo(getState());
    if (exceedsEntryLimit) return;
    const entries = changes.map(({ previousEntry, entry }) => ({
      animeId: entry.animeId,
      entry: previousEntry,
    }));
    dispatch(commitEntries(entries, {}));
  };
}
