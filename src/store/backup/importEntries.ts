import { createSnapshotRecord } from '@mitacho/core/backup/importSnapshot';
import { runInTimeSlices } from '@mitacho/core/backup/incrementalTask';
import {
  type ImportMode,
  type ImportPlan,
  type ImportSource,
  planImport,
  planImportIncrementally,
} from '@mitacho/core/backup/planImport';
import { formatTimestamp } from '@mitacho/core/primitives';

import { selectImportUndo } from './backupSelectors';
import { importCompleted } from './backupSlice';
import { type ImportSnapshot, importSnapshotReplaced } from './importSnapshotSlice';
import { restoreEntries } from '../library/restoreEntries';
import { createRestorePoint } from '../storage/restorePoints';
import type { AppThunk, RootState } from '../storeTypes';

/** The present on the clock of edit times, to which an import lowers the times in its file. */
export function getImportTimeMs(state: RootState): number {
  return Date.now() + (state.library.syncProgress.clockOffsetMs ?? 0);
}

/**
 * `plan` must be for the current entries. Its actions are dispatched in one synchronous turn, so they are
 * stored in one atomic commit. A plan that changes no title leaves the previous import undoable.
 */
export function applyImportPlan(plan: ImportPlan): AppThunk<ImportPlan> {
  return (dispatch, getState) => {
    if (plan.exceedsEntryLimit) return plan;
    const changedTitles = [...plan.titles.added, ...plan.titles.updated, ...plan.titles.removed];
    const previousEntries = getState().library.entries;
    if (changedTitles.length > 0) void dispatch(createRestorePoint('import'));
    dispatch(restoreEntries(plan.changes));
    if (changedTitles.length === 0) return plan;

    const { entries } = getState().library;
    const snapshot: ImportSnapshot = {};
    for (const { animeId } of changedTitles)
      snapshot[animeId] = createSnapshotRecord(previousEntries[animeId] ?? null, entries[animeId]);
    dispatch(importSnapshotReplaced(snapshot));
    dispatch(importCompleted(formatTimestamp(Date.now())));
    return plan;
  };
}

export function importEntries(source: ImportSource, mode: ImportMode): AppThunk<ImportPlan> {
  return (dispatch, getState) =>
    dispatch(
      applyImportPlan(planImport(getState().library.entries, source, mode, getImportTimeMs(getState()))),
    );
}

/** Like `importEntries`, but the screen stays responsive while a large file is planned. */
export function importEntriesInTimeSlices(
  source: ImportSource,
  mode: ImportMode,
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState) => {
    const { entries } = getState().library;
    const plan = await runInTimeSlices(
      planImportIncrementally(entries, source, mode, getImportTimeMs(getState())),
    );
    // Sync can deliver an edit between two time slices.
    return dispatch(
      entries === getState().library.entries ? applyImportPlan(plan) : importEntries(source, mode),
    );
  };
}

/** Reverts the field groups that are unchanged since the last import. */
export function undoImport(): AppThunk {
  return (dispatch, getState) => {
    const { changes, removedCount, exceedsEntryLimit } = selectImportUndo(getState());
    if (exceedsEntryLimit) return;
    if (removedCount > 0) void dispatch(createRestorePoint('bulkRemoval'));
    dispatch(restoreEntries(changes));
    dispatch(importSnapshotReplaced({}));
  };
}
