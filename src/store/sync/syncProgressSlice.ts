import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SyncCursor } from '@/sync/SyncClient';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';

import { entriesEdited } from '../library/entriesSlice';

export const syncProgressStateSchema = z.object({
  /** The linked account. It stays linked in local mode, so that sync can resume. */
  uid: z.string().nullable(),
  /** The `updatedAt` of each local version that the server has not acknowledged, by `animeId`. */
  pendingVersions: z.record(z.string(), timestampSchema),
  cursor: z.int().min(0),
  /** Null until the first complete read of the linked account. */
  lastReadAt: timestampSchema.nullable(),
  /** The server's clock minus the phone's, as last measured. */
  clockOffsetMs: z.int().optional(),
});

export type SyncProgress = z.infer<typeof syncProgressStateSchema>;

const initialState: SyncProgress = { uid: null, pendingVersions: {}, cursor: 0, lastReadAt: null };

const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState,
  reducers: {
    accountLinked(_state, { payload }: PayloadAction<{ uid: string; entries: LibraryEntry[] }>) {
      const pendingVersions = Object.fromEntries(
        payload.entries.map((entry) => [entry.animeId, entry.updatedAt]),
      );
      return { ...initialState, uid: payload.uid, pendingVersions };
    },
    accountUnlinked: () => initialState,
    /** Local versions that the server has stored or superseded. A later edit of the title stays pending. */
    versionsSettled(state, { payload }: PayloadAction<LibraryEntry[]>) {
      for (const { animeId, updatedAt } of payload) {
        if (state.pendingVersions[animeId] === updatedAt) delete state.pendingVersions[animeId];
      }
    },
    readCompleted(state, { payload }: PayloadAction<{ cursor: SyncCursor; readAt: string }>) {
      state.cursor = payload.cursor;
      state.lastReadAt = payload.readAt;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(entriesEdited, (state, { payload }) => {
      if (state.uid === null) return;
      for (const { animeId, updatedAt } of payload) state.pendingVersions[animeId] = updatedAt;
    }),
});

export const { accountLinked, accountUnlinked, versionsSettled, readCompleted } = syncProgressSlice.actions;
export const syncProgressReducer = syncProgressSlice.reducer;
