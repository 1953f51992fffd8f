import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportSnapshotRecord } from '@mitacho/core/backup/importSnapshot';

/** One record, keyed by `animeId`, for each entry that the last import changed. */
export type ImportSnapshot = Record<number, ImportSnapshotRecord>;

const initialState: ImportSnapshot = {};

const importSnapshotSlice = createSlice({
  name: 'importSnapshot',
  initialState,
  reducers: {
    importSnapshotReplaced: (_state, { payload }: PayloadAction<ImportSnapshot>) => payload,
  },
});

export const { importSnapshotReplaced } = importSnapshotSlice.actions;
export const importSnapshotReducer = importSnapshotSlice.reducer;
