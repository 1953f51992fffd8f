import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SyncCursor } from '@/sync/SyncClient';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { timestampSchema } from '@mitacho/core/primitives';

import { entriesReconciled } from '../library/entriesSlice';

export const FIRST_REVISION = 1;

const pendingVersionSchema = z.object({
  /** The last version that the server confirmed, or null for none. */
  cloudEntry: libraryEntrySchema.nullable(),
  /** Changes with each edit, so that another browser tab's acknowledgement does not clear this row. */
  editCount: z.int().optional(),
  /** Release 1.0 made the edit, without seeing the fields that it does not know. */
  isVersion1: z.literal(true).optional(),
});

const skipReasonSchema = z.enum(['unreadable', 'libraryFull']);

export type SkipReason = z.infer<typeof skipReasonSchema>;

/** Every table is keyed by `animeId`. */
export const syncProgressStateSchema = z.object({
  /** The linked account. It stays linked in local mode, so that sync can resume. */
  uid: z.string().nullable(),
  /** The titles to send. */
  pendingVersions: z.record(z.string(), pendingVersionSchema),
  /** The version of a pending title that was sent without a response, and so may be in the cloud. */
  sentEntries: z.record(z.string(), libraryEntrySchema),
  /** The revision of each cloud document. `FIRST_REVISION` is omitted, which keeps the table small. */
  revisions: z.record(z.string(), z.int().min(0)),
  /** The titles whose cloud document was not merged. It is never overwritten. */
  skippedTitles: z.record(z.string(), skipReasonSchema),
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
  skippedTitles: {},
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
      for (const { animeId, cloudEntry } of payload) {
        const pendingVersion = (state.pendingVersions[animeId] ??= { cloudEntry });
        pendingVersion.editCount = (pendingVersion.editCount ?? 0) + 1;
      }
    },
    /** The titles again equal their cloud version. */
    titlesDequeued(state, { payload }: PayloadAction<number[]>) {
      for (const animeId of payload) delete state.pendingVersions[animeId];
    },
    writesStarted(state, { payload }: PayloadAction<LibraryEntry[]>) {
      for (const entry of payload) state.sentEntries[entry.animeId] = entry;
    },
    versionsConfirmed(state, { payload }: PayloadAction<ConfirmedVersion[]>) {
      const { pendingVersions, sentEntries, revisions, skippedTitles } = state;
      for (const { cloudEntry, revision, isPending } of payload) {
        const { animeId } = cloudEntry;
        delete skippedTitles[animeId];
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
    titlesSkipped(state, { payload }: PayloadAction<{ animeId: number; reason: SkipReason }[]>) {
      for (const { animeId, reason } of payload) state.skippedTitles[animeId] = reason;
    },
    skippedTitleRemoved(state, { payload: animeId }: PayloadAction<number>) {
      delete state.skippedTitles[animeId];
    },
    /** The cloud has no document for these titles. */
    missingTitlesQueued(state, { payload }: PayloadAction<number[]>) {
      for (const animeId of payload) state.pendingVersions[animeId] = { cloudEntry: null };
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
  extraReducers: (builder) =>
    builder.addCase(entriesReconciled, (state, { payload }) => {
      for (const animeId of payload.purgedAnimeIds) delete state.revisions[animeId];
    }),
});

export const {
  accountLinked,
  accountUnlinked,
  titlesQueued,
  titlesDequeued,
  writesStarted,
  versionsConfirmed,
  titlesSkipped,
  skippedTitleRemoved,
  missingTitlesQueued,
  readCompleted,
  clockMeasured,
} = syncProgressSlice.actions;
export const syncProgressReducer = syncProgressSlice.reducer;
