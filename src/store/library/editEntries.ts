import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import type { RevertibleChange } from '@mitacho/core/library/revertChange';
import { formatTimestamp } from '@mitacho/core/primitives';

import { entriesEdited } from './entriesSlice';
import type { EditTarget } from './entryEditorSlice';
import { checkEntryLimit } from './entryLimit';
import { takeProgressDraft } from './takeProgressDraft';
import { getTitleContext } from './titleContext';
import { selectMetadata } from '../metadata/metadataSelectors';
import { metadataReceived } from '../metadata/metadataSlice';
import { createRestorePoint } from '../storage/restorePoints';
import type { AppThunk } from '../storeTypes';
import { recordChange } from '../undo/recordChange';

/** The one path by which every screen changes entries. All `targets` form one recent change. */
export function editEntries(targets: readonly EditTarget[], edit: EntryEdit): AppThunk {
  return (dispatch, getState, { writerId }) => {
    // On phones a tap on another control does not blur the progress field, so its text is applied here.
    const draft = dispatch(takeProgressDraft());
    if (draft)
      dispatch(editEntries([draft.target], { type: 'progress', watchedEpisodes: draft.watchedEpisodes }));

    const state = getState();
    const nowMs = Date.now();
    const clockOffsetMs = state.library.syncProgress.clockOffsetMs ?? 0;
    const changes = targets.flatMap((target): RevertibleChange[] => {
      const storedEntry = state.library.entries[target.animeId];
      const entry = applyEntryEdit(storedEntry, edit, {
        ...getTitleContext(state, target),
        nowMs,
        clockOffsetMs,
        writerId,
      });
      if (!entry) return [];
      return storedEntry?.deleted
        ? [{ previousEntry: null, previousTombstone: storedEntry, entry }]
        : [{ previousEntry: storedEntry ?? null, entry }];
    });
    const addedCount = changes.filter(({ previousEntry }) => previousEntry === null).length;
    if (changes.length === 0 || !dispatch(checkEntryLimit(addedCount))) return;

    const results = targets.flatMap(({ animeId, anime }) =>
      anime && anime.episodesTotal !== selectMetadata(state, animeId)?.episodesTotal ? [anime] : [],
    );
    if (results.length > 0) dispatch(metadataReceived({ results, receivedAt: formatTimestamp(nowMs) }));
    if (edit.type === 'remove' && changes.length > 1) void dispatch(createRestorePoint('bulkRemoval'));
    dispatch(entriesEdited(changes.map(({ entry }) => entry)));
    dispatch(recordChange(edit, changes));
  };
}
