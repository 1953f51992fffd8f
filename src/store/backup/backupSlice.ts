import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { timestampSchema } from '@mitacho/core/primitives';

export const backupStateSchema = z.object({
  /** The time of the last JSON export. A MyAnimeList export omits fields, so it is not a backup. */
  lastExportAt: timestampSchema.nullable(),
  isSuggestionDismissed: z.boolean(),
  /** The time of the last import that changed a title. Release 2.0 did not record it. */
  lastImportAt: timestampSchema.optional(),
  /** Absent until the first import or join. */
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
    importCompleted(state, { payload: importedAt }: PayloadAction<string>) {
      state.lastImportAt = importedAt;
      state.titleLanguageOffer ??= 'open';
    },
    libraryJoined(state) {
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

export const {
  backupExported,
  backupSuggestionDismissed,
  importCompleted,
  libraryJoined,
  titleLanguageOfferAnswered,
} = backupSlice.actions;
export const backupReducer = backupSlice.reducer;
