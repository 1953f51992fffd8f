import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { timestampSchema } from '@mitacho/core/primitives';

export const backupStateSchema = z.object({
  /** The time of the last JSON export. A MyAnimeList export omits fields, so it is not a backup. */
  lastExportAt: timestampSchema.nullable(),
  isSuggestionDismissed: z.boolean(),
});

const initialState: z.infer<typeof backupStateSchema> = { lastExportAt: null, isSuggestionDismissed: false };

const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupExported(state, { payload: exportedAt }: PayloadAction<string>) {
      state.lastExportAt = exportedAt;
    },
    backupSuggestionDismissed(state) {
      state.isSuggestionDismissed = true;
    },
  },
});

export const { backupExported, backupSuggestionDismissed } = backupSlice.actions;
export const backupReducer = backupSlice.reducer;
