import { parseWholeNumber } from '@mitacho/core/library/parseWholeNumber';

import { type EditTarget, progressDraftChanged } from './entryEditorSlice';
import type { AppThunk } from '../storeTypes';

/** Clears the text of the progress field and returns its value, or null when it is not a whole number. */
export function takeProgressDraft(): AppThunk<{ target: EditTarget; watchedEpisodes: number } | null> {
  return (dispatch, getState) => {
    const draft = getState().entryEditor.progressDraft;
    if (!draft) return null;
    dispatch(progressDraftChanged(null));
    const watchedEpisodes = parseWholeNumber(draft.text);
    return watchedEpisodes === null ? null : { target: draft.target, watchedEpisodes };
  };
}
