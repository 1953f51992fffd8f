import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AnimeCache } from '@mitacho/core/catalogue/anime';

/** A title to edit. `anime` is needed only when the library may not hold its metadata yet. */
export interface EditTarget {
  animeId: number;
  anime?: AnimeCache;
}

export type EditorOverlay =
  | { type: 'recentChanges' }
  | { type: 'entry'; target: EditTarget }
  | { type: 'status'; target: EditTarget }
  | { type: 'completionDate'; animeIds: number[]; rewatchIndex?: number }
  | { type: 'completionPrompt'; animeId: number }
  | { type: 'entryLimit' };

interface EntryEditorState {
  overlay: EditorOverlay | null;
  /** Text in a progress field that has not been applied yet. */
  progressDraft: { target: EditTarget; text: string } | null;
}

const initialState: EntryEditorState = { overlay: null, progressDraft: null };

const entryEditorSlice = createSlice({
  name: 'entryEditor',
  initialState,
  reducers: {
    overlayOpened(state, { payload }: PayloadAction<EditorOverlay>) {
      state.overlay = payload;
    },
    overlayClosed(state) {
      state.overlay = null;
    },
    progressDraftChanged(state, { payload }: PayloadAction<EntryEditorState['progressDraft']>) {
      state.progressDraft = payload;
    },
  },
});

export const { overlayOpened, overlayClosed, progressDraftChanged } = entryEditorSlice.actions;
export const entryEditorReducer = entryEditorSlice.reducer;
