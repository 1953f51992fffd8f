import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { libraryEntrySchema } from '@mitacho/core/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';

export const importSnapshotRecordSchema = z.object({
  previousEntry: libraryEntrySchema.nullable(),
  importedUpdatedAt: timestampSchema,
});

const initialState: Record<number, z.infer<typeof importSnapshotRecordSchema>> = {};

export const importSnapshotReducer = createSlice({
  name: 'importSnapshot',
  initialState,
  reducers: {},
}).reducer;
