import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncErrorCode } from '@/sync/SyncClient';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import type { JoinSide } from '@mitacho/core/library/joinEntries';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { accountLinked, accountUnlinked, titlesDequeued, versionsConfirmed } from './syncProgressSlice';
import { entriesEdited } from '../library/entriesSlice';

export const FIRST_REFUSAL_DELAY_MS = 5 * MINUTE_MS;
const REFUSAL_DELAY_FACTOR = 4;

export type SyncConnection =
  | { type: 'connecting' }
  | { type: 'connected' }
  /** `cloudEntries` differ from their versions on the joining phone. */
  | { type: 'conflict'; cloudEntries: LibraryEntry[] }
  /** The cloud lacks these titles, with no tombstone. With `mayBeRemoved`, it has purged at least as many. */
  | { type: 'missing'; animeIds: number[]; mayBeRemoved: boolean }
  | { type: 'failed'; errorCode: SyncErrorCode; failureCount: number };

/** The side that is kept where a joining phone and the cloud differ, by `animeId`. */
export type JoinChoices = Record<number, JoinSide>;

interface Refusal {
  failureCount: number;
  retryAtMs: number;
  /** A later release wrote the document. */
  needsUpdate: boolean;
}

interface SyncStatusState {
  connection: SyncConnection;
  joinChoices: JoinChoices | null;
  /** The pending titles whose last write the server refused, by `animeId`. */
  refusals: Record<number, Refusal>;
  hasCheckedSkippedTitles: boolean;
  /** A change of this number restarts the session. */
  attemptNumber: number;
  /** No session runs while an operation changes the sign-in. */
  accountOperationCount: number;
}

const initialState: SyncStatusState = {
  connection: { type: 'connecting' },
  joinChoices: null,
  refusals: {},
  hasCheckedSkippedTitles: false,
  attemptNumber: 0,
  accountOperationCount: 0,
};

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<SyncConnection>) {
      state.connection = payload;
    },
    writesRefused(
      state,
      {
        payload,
      }: PayloadAction<{ refusals: { animeId: number; needsUpdate: boolean }[]; refusedAtMs: number }>,
    ) {
      for (const { animeId, needsUpdate } of payload.refusals) {
        const failureCount = state.refusals[animeId]?.failureCount ?? 0;
        const delayMs = Math.min(FIRST_REFUSAL_DELAY_MS * REFUSAL_DELAY_FACTOR ** failureCount, DAY_MS);
        state.refusals[animeId] = {
          failureCount: failureCount + 1,
          retryAtMs: payload.refusedAtMs + delayMs,
          needsUpdate,
        };
      }
    },
    skippedTitlesChecked(state) {
      state.hasCheckedSkippedTitles = true;
    },
    joinChoicesMade(state, { payload }: PayloadAction<JoinChoices>) {
      state.joinChoices = payload;
      state.connection = { type: 'connecting' };
      state.attemptNumber += 1;
    },
    /** A scheduled retry. The error stays visible until an attempt succeeds. */
    sessionRestarted(state) {
      state.attemptNumber += 1;
    },
    syncRetryRequested(state) {
      for (const refusal of Object.values(state.refusals)) refusal.retryAtMs = 0;
      state.hasCheckedSkippedTitles = false;
      state.connection = { type: 'connecting' };
      state.attemptNumber += 1;
    },
    accountOperationStarted(state) {
      state.accountOperationCount += 1;
    },
    accountOperationFinished(state) {
      state.accountOperationCount = Math.max(0, state.accountOperationCount - 1);
    },
  },
  extraReducers: (builder) =>
    builder
      // An edit can remove the cause of a refusal.
      .addCase(entriesEdited, (state, { payload }) => {
        for (const { animeId } of payload) delete state.refusals[animeId];
      })
      .addCase(titlesDequeued, (state, { payload }) => {
        for (const animeId of payload) delete state.refusals[animeId];
      })
      .addCase(versionsConfirmed, (state, { payload }) => {
        for (const { cloudEntry, isPending } of payload)
          if (!isPending) delete state.refusals[cloudEntry.animeId];
      })
      .addMatcher(isAnyOf(accountLinked, accountUnlinked), (state) => {
        state.joinChoices = null;
        state.refusals = {};
      }),
});

export const {
  connectionChanged,
  writesRefused,
  skippedTitlesChecked,
  joinChoicesMade,
  sessionRestarted,
  syncRetryRequested,
  accountOperationStarted,
  accountOperationFinished,
} = syncStatusSlice.actions;
export const syncStatusReducer = syncStatusSlice.reducer;
