import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';

export const importSnapshotRecordSchema = z.object({
  /** Null when the title was absent or removed before the import. */
  previousEntry: libraryEntrySchema.nullable(),
  /** The `updatedAt` that the import wrote. Another value on the entry means a later edit. */
  importedUpdatedAt: timestampSchema,
  /** Set when the import wrote a tombstone, which can be purged before the import is undone. */
  wasRemoved: z.literal(true).optional(),
});

export type ImportSnapshotRecord = z.infer<typeof importSnapshotRecordSchema>;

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
