import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { getCurrentProgress, isReadyToComplete } from '@mitacho/core/library/progress';

import { editEntries } from './editEntries';
import { type EditTarget, overlayOpened } from './entryEditorSlice';
import { selectEntry } from './librarySelectors';
import { takeProgressDraft } from './takeProgressDraft';
import { getTitleContext } from './titleContext';
import type { AppThunk, RootState } from '../storeTypes';

function selectCurrentProgress(state: RootState, target: EditTarget): number {
  const entry = selectEntry(state, target.animeId);
  return entry ? getCurrentProgress(entry, getTitleContext(state, target).episodesTotal) : 0;
}

export function commitProgressDraft(): AppThunk {
  return (dispatch) => {
    const draft = dispatch(takeProgressDraft());
    if (draft) dispatch(setProgress(draft.target, draft.watchedEpisodes));
  };
}

/** Sets the progress, and asks "Mark completed?" when this edit is the one that reaches the total. */
function applyProgressEdit(target: EditTarget, edit: Extract<EntryEdit, { type: 'progress' }>): AppThunk {
  return (dispatch, getState) => {
    const previousEntry = selectEntry(getState(), target.animeId);
    dispatch(editEntries([target], edit));
    const entry = selectEntry(getState(), target.animeId);
    const { episodesTotal } = getTitleContext(getState(), target);
    if (entry && entry !== previousEntry && isReadyToComplete(entry, episodesTotal)) {
      dispatch(overlayOpened({ type: 'completionPrompt', animeId: target.animeId }));
    }
  };
}

export function setProgress(target: EditTarget, watchedEpisodes: number, isDated = false): AppThunk {
  return applyProgressEdit(target, { type: 'progress', watchedEpisodes, isDated });
}

/** Logs every episode up to `episodeNumber` as watched today. */
export function catchUpProgress(target: EditTarget, episodeNumber: number): AppThunk {
  return (dispatch, _getState, { haptics }) => {
    haptics.playImpact();
    dispatch(
      applyProgressEdit(target, {
        type: 'progress',
        watchedEpisodes: episodeNumber,
        isDated: true,
        isCatchUp: true,
      }),
    );
  };
}

/** A viewing stays unfinished at its total after "Not yet", or when the total arrived after the last episode. */
function offerFinish(target: EditTarget): AppThunk {
  return (dispatch, getState) => {
    if (selectEntry(getState(), target.animeId)?.status === 'watching')
      dispatch(overlayOpened({ type: 'completionPrompt', animeId: target.animeId }));
    else dispatch(editEntries([target], { type: 'rewatchEnd', state: 'finished' }));
  };
}

/** Reads the progress from the store, so that taps faster than a render are all counted. */
export function stepProgress(target: EditTarget, delta: 1 | -1): AppThunk {
  return (dispatch, getState, { haptics }) => {
    haptics.playImpact();
    const progress = selectCurrentProgress(getState(), target);
    dispatch(setProgress(target, progress + delta, true));
    if (delta === 1 && progress === getTitleContext(getState(), target).episodesTotal)
      dispatch(offerFinish(target));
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
