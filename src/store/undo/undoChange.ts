import { groupBy } from 'es-toolkit/array/groupBy';

import { revertChange, type RevertOutcome } from '@mitacho/core/library/revertChange';

import { changeRemoved, selectRecentChanges } from './recentChangesSlice';
import { undoToastDismissed } from './undoToastSlice';
import { progressDraftChanged } from '../library/entryEditorSlice';
import { checkEntryLimit } from '../library/entryLimit';
import { selectEntry } from '../library/librarySelectors';
import { restoreEntries } from '../library/restoreEntries';
import type { AppThunk } from '../storeTypes';

/**
 * Reverts one recent change and keeps every later edit. A change that is `superseded` stays in the list, since
 * undoing the later edit makes it revertible again. Returns null when it is not listed or the library is full.
 */
export function undoChange(changeId: number): AppThunk<RevertOutcome | null> {
  return (dispatch, getState) => {
    dispatch(progressDraftChanged(null));
    const state = getState();
    const recentChange = state.recentChanges.byId[changeId];
    if (state.undoToast?.change.id === changeId) dispatch(undoToastDismissed());
    if (!recentChange) return null;

    const laterChangesByAnimeId = groupBy(
      selectRecentChanges(state).flatMap(({ id, changes }) => (id > changeId ? changes : [])),
      ({ entry }) => entry.animeId,
    );
    const results = recentChange.changes.map((change) => {
      const { animeId } = change.entry;
      const laterChanges = laterChangesByAnimeId[animeId] ?? [];
      return {
        animeId,
        ...revertChange(recentChange.edit, change, state.library.entries[animeId], laterChanges),
      };
    });
    const restoredEntries = results.filter(({ outcome }) => outcome !== 'superseded');
    if (restoredEntries.length === 0) return 'superseded';
    const addedEntries = restoredEntries.filter(
      ({ animeId, entry }) => entry?.deleted === false && !selectEntry(state, animeId),
    );
    if (!dispatch(checkEntryLimit(addedEntries.length))) return null;

    dispatch(restoreEntries(restoredEntries));
    dispatch(changeRemoved(changeId));
    return results.every(({ outcome }) => outcome === 'reverted') ? 'reverted' : 'partial';
  };
}
