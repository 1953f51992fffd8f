import { getAiredDate } from '@mitacho/core/library/completionDate';
import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import { type EntryChange, MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';
import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';
import { getCurrentProgress, isReadyToComplete } from '@mitacho/core/library/progress';
import { formatTimestamp } from '@mitacho/core/primitives';

import { entriesEdited } from './entriesSlice';
import {
  type EditTarget,
  overlayOpened,
  progressDraftChanged,
  undoStepDiscarded,
  undoStepRecorded,
} from './entryEditorSlice';
import { selectEntries, selectEntry } from './librarySelectors';
import { restoreEntries } from './restoreEntries';
import { selectMetadata } from '../metadata/metadataSelectors';
import { metadataReceived } from '../metadata/metadataSlice';
import type { AppThunk, RootState } from '../storeTypes';

function getTitleContext(state: RootState, target: EditTarget) {
  const anime = target.anime ?? selectMetadata(state, target.animeId);
  return {
    animeId: target.animeId,
    episodesTotal: anime?.episodesTotal ?? null,
    airedDate: anime && getAiredDate(anime),
  };
}

function selectCurrentProgress(state: RootState, target: EditTarget): number {
  const entry = selectEntry(state, target.animeId);
  return entry ? getCurrentProgress(entry, getTitleContext(state, target).episodesTotal) : 0;
}

function exceedsEntryLimit(state: RootState, changes: EntryChange[]): boolean {
  const addedCount = changes.filter(({ previousEntry }) => previousEntry === null).length;
  return addedCount > 0 && selectEntries(state).length + addedCount > MAX_LIBRARY_ENTRY_COUNT;
}

/** A score or a step of one episode is reverted with its own control, unless it also changed the status. */
function needsUndoStep(edit: EntryEdit, changes: EntryChange[]): boolean {
  if (edit.type !== 'progress' && edit.type !== 'score') return true;
  return changes.some(
    ({ previousEntry, entry }) =>
      previousEntry?.status !== entry.status ||
      previousEntry.inactiveReason !== entry.inactiveReason ||
      Math.abs(previousEntry.watchedEpisodes - entry.watchedEpisodes) > 1,
  );
}

/** The one path by which every screen changes entries. All `targets` form one undo step. */
export function editEntries(targets: readonly EditTarget[], edit: EntryEdit): AppThunk {
  return (dispatch, getState, { writerId }) => {
    // On phones a tap on another control does not blur the progress field, so its text is applied here.
    dispatch(commitProgressDraft(editProgress));
    const state = getState();
    const nowMs = Date.now();
    const clockOffsetMs = state.library.syncProgress.clockOffsetMs ?? 0;
    const changes = targets.flatMap((target): EntryChange[] => {
      const { animeId } = target;
      const entry = applyEntryEdit(state.library.entries[animeId], edit, {
        ...getTitleContext(state, target),
        nowMs,
        clockOffsetMs,
        writerId,
      });
      return entry ? [{ previousEntry: selectEntry(state, animeId) ?? null, entry }] : [];
    });
    if (changes.length === 0) return;
    if (exceedsEntryLimit(state, changes)) {
      dispatch(overlayOpened({ type: 'entryLimit' }));
      return;
    }

    const results = targets.flatMap(({ animeId, anime }) =>
      anime && anime.episodesTotal !== selectMetadata(state, animeId)?.episodesTotal ? [anime] : [],
    );
    if (results.length > 0) dispatch(metadataReceived({ results, receivedAt: formatTimestamp(nowMs) }));
    dispatch(entriesEdited(changes.map(({ entry }) => entry)));
    if (needsUndoStep(edit, changes)) dispatch(undoStepRecorded({ edit, changes }));
  };
}

function editProgress(target: EditTarget, watchedEpisodes: number, isDated = false): AppThunk {
  return editEntries([target], { type: 'progress', watchedEpisodes, isDated });
}

/** Discards a draft that is not a whole number. */
export function commitProgressDraft(applyProgress = setProgress): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().entryEditor.progressDraft;
    if (!draft) return;
    dispatch(progressDraftChanged(null));
    const watchedEpisodes = parseWholeNumber(draft.text);
    if (watchedEpisodes !== null) dispatch(applyProgress(draft.target, watchedEpisodes));
  };
}

/** Sets the progress, and asks "Mark completed?" when this edit is the one that reaches the total. */
export function setProgress(target: EditTarget, watchedEpisodes: number, isDated = false): AppThunk {
  return (dispatch, getState) => {
    const previousEntry = selectEntry(getState(), target.animeId);
    dispatch(editProgress(target, watchedEpisodes, isDated));
    const entry = selectEntry(getState(), target.animeId);
    const { episodesTotal } = getTitleContext(getState(), target);
    if (entry && entry !== previousEntry && isReadyToComplete(entry, episodesTotal)) {
      dispatch(overlayOpened({ type: 'completionPrompt', animeId: target.animeId }));
    }
  };
}

/** Reads the progress from the store, so that taps faster than a render are all counted. */
export function stepProgress(target: EditTarget, delta: 1 | -1): AppThunk {
  return (dispatch, getState, { haptics }) => {
    haptics.playImpact();
    dispatch(setProgress(target, selectCurrentProgress(getState(), target) + delta, true));
  };
}

/** Marks every episode up to `episodeNumber` as watched, or unmarks it when it is the last watched one. */
export function toggleEpisode(target: EditTarget, episodeNumber: number): AppThunk {
  return (dispatch, getState, { haptics }) => {
    haptics.playImpact();
    const isLastWatched = selectCurrentProgress(getState(), target) === episodeNumber;
    dispatch(setProgress(target, isLastWatched ? episodeNumber - 1 : episodeNumber, true));
  };
}

/** Restores each entry of the last undo step in full. */
export function undoLastEdit(): AppThunk {
  return (dispatch, getState) => {
    dispatch(progressDraftChanged(null));
    const changes = getState().entryEditor.undoStep?.changes ?? [];
    dispatch(
      restoreEntries(
        changes.map(({ previousEntry, entry }) => ({ animeId: entry.animeId, entry: previousEntry })),
      ),
    );
    dispatch(undoStepDiscarded());
  };
}
