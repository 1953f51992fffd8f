import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntriesByAnimeId, LibraryEntry } from '@mitacho/core/library/libraryEntry';

const initialState: EntriesByAnimeId = {};

const entriesSlice = createSlice({
  name: 'entries',
  initialState,
  reducers: {
    /** Edits made on this phone, imports and undo included. Sync sends these. */
    entriesEdited(state, { payload }: PayloadAction<LibraryEntry[]>) {
      for (const entry of payload) state[entry.animeId] = entry;
    },
    /** Changes that are not edits, such as remote versions and purged tombstones. Sync does not send these. */
    entriesReconciled(
      state,
      { payload }: PayloadAction<{ entries: LibraryEntry[]; purgedAnimeIds: number[] }>,
    ) {
      for (const animeId of payload.purgedAnimeIds) delete state[animeId];
      for (const entry of payload.entries) state[entry.animeId] = entry;
    },
  },
});

export const { entriesEdited, entriesReconciled } = entriesSlice.actions;
export const entriesReducer = entriesSlice.reducer;
