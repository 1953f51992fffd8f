import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { timestampSchema } from '@mitacho/core/primitives';

export const backupStateSchema = z.object({
  /** The time of the last JSON export. A MyAnimeList export omits fields, so it is not a backup. */
  lastExportAt: timestampSchema.nullable(),
  isSuggestionDismissed: z.boolean(),
  /** Absent until the first import. */
  titleLanguageOffer: z.enum(['open', 'answered']).optional(),
});

const initialState: z.infer<typeof backupStateSchema> = { lastExportAt: null, isSuggestionDismissed: false };

const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupExported(state, { payload: exportedAt }: PayloadAction<string>) {
      state.lastExportAt = exportedAt;
    },
    importCompleted(state) {
      state.titleLanguageOffer ??= 'open';
    },
    titleLanguageOfferAnswered(state) {
      state.titleLanguageOffer = 'answered';
    },
    backupSuggestionDismissed(state) {
      state.isSuggestionDismissed = true;
    },
  },
});

export const { backupExported, backupSuggestionDismissed, importCompleted, titleLanguageOfferAnswered } =
  backupSlice.actions;
export const backupReducer = backupSlice.reducer;
