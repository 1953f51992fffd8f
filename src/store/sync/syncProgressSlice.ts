import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SyncCursor } from '@/sync/SyncClient';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';

export const FIRST_REVISION = 1;

/** Every table is keyed by `animeId`. */
export const syncProgressStateSchema = z.object({
  /** The linked account. It stays linked in local mode, so that sync can resume. */
  uid: z.string().nullable(),
  /** The titles to send, each with the last version that the server confirmed, or null for none. */
  pendingVersions: z.record(z.string(), z.object({ cloudEntry: libraryEntrySchema.nullable() })),
  /** The version of a pending title that was sent without a response, and so may be in the cloud. */
  sentEntries: z.record(z.string(), libraryEntrySchema),
  /** The revision of each cloud document. `FIRST_REVISION` is omitted, which keeps the table small. */
  revisions: z.record(z.string(), z.int().min(0)),
  /** The titles whose cloud document this release could not read. They are never overwritten. */
  unreadableTitles: z.record(z.string(), z.literal(true)),
  cursor: z.int().min(0),
  /** Null until the first complete read of the linked account. */
  lastReadAt: timestampSchema.nullable(),
  /** How many tombstones the server had purged before the last complete read. */
  purgedCount: z.int().optional(),
  /** The server's clock minus the phone's, as last measured. */
  clockOffsetMs: z.int().optional(),
});

export type SyncProgress = z.infer<typeof syncProgressStateSchema>;

/** What the server is known to hold for one title. */
export interface ConfirmedVersion {
  cloudEntry: LibraryEntry;
  revision: number;
  /** Whether the phone's version holds more than `cloudEntry`. */
  isPending: boolean;
}

const initialState: SyncProgress = {
  uid: null,
  pendingVersions: {},
  sentEntries: {},
  revisions: {},
  unreadableTitles: {},
  cursor: 0,
  lastReadAt: null,
};

const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState,
  reducers: {
    accountLinked(_state, { payload }: PayloadAction<{ uid: string; entries: LibraryEntry[] }>) {
      const pendingVersions = Object.fromEntries(
        payload.entries.map(({ animeId }) => [animeId, { cloudEntry: null }]),
      );
      return { ...initialState, uid: payload.uid, pendingVersions };
    },
    accountUnlinked: () => initialState,
    /** A title that is already pending keeps its `cloudEntry`. */
    titlesQueued(state, { payload }: PayloadAction<{ animeId: number; cloudEntry: LibraryEntry | null }[]>) {
      for (const { animeId, cloudEntry } of payload) state.pendingVersions[animeId] ??= { cloudEntry };
    },
    /** The titles again equal their cloud version. */
    titlesDequeued(state, { payload }: PayloadAction<number[]>) {
      for (const animeId of payload) delete state.pendingVersions[animeId];
    },
    writesStarted(state, { payload }: PayloadAction<LibraryEntry[]>) {
      for (const entry of payload) state.sentEntries[entry.animeId] = entry;
    },
    versionsConfirmed(state, { payload }: PayloadAction<ConfirmedVersion[]>) {
      const { pendingVersions, sentEntries, revisions, unreadableTitles } = state;
      for (const { cloudEntry, revision, isPending } of payload) {
        const { animeId } = cloudEntry;
        delete unreadableTitles[animeId];
        if (revision === FIRST_REVISION) delete revisions[animeId];
        else revisions[animeId] = revision;
        if (isPending) {
          pendingVersions[animeId] = { cloudEntry };
        } else {
          delete pendingVersions[animeId];
          delete sentEntries[animeId];
        }
      }
    },
    readabilityChanged(state, { payload }: PayloadAction<{ animeIds: number[]; isReadable: boolean }>) {
      for (const animeId of payload.animeIds) {
        if (payload.isReadable) delete state.unreadableTitles[animeId];
        else state.unreadableTitles[animeId] = true;
      }
    },
    readCompleted(
      state,
      { payload }: PayloadAction<{ cursor: SyncCursor; readAt: string; purgedCount: number }>,
    ) {
      state.cursor = payload.cursor;
      state.lastReadAt = payload.readAt;
      state.purgedCount = payload.purgedCount;
    },
    clockMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
});

export const {
  accountLinked,
  accountUnlinked,
  titlesQueued,
  titlesDequeued,
  writesStarted,
  versionsConfirmed,
  readabilityChanged,
  readCompleted,
  clockMeasured,
} = syncProgressSlice.actions;
export const syncProgressReducer = syncProgressSlice.reducer;
