import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncErrorCode } from '@/sync/SyncClient';

export type SyncConnection =
  | { type: 'connecting' }
  | { type: 'connected' }
  | { type: 'conflict'; conflictCount: number }
  | { type: 'failed'; errorCode: SyncErrorCode };

/** The side that is kept where a joining phone and the cloud differ on a title. */
export type ConflictChoice = 'cloud' | 'phone';

interface SyncStatusState {
  connection: SyncConnection;
  conflictChoice: ConflictChoice | null;
  /** A change of this number restarts the session. */
  attemptNumber: number;
  /** No session runs while an operation changes the sign-in. */
  accountOperationCount: number;
}

const initialState: SyncStatusState = {
  connection: { type: 'connecting' },
  conflictChoice: null,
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
    conflictChoiceChanged(state, { payload }: PayloadAction<ConflictChoice | null>) {
      state.conflictChoice = payload;
      state.connection = { type: 'connecting' };
      state.attemptNumber += 1;
    },
    /** A scheduled retry. The error stays visible until an attempt succeeds. */
    sessionRestarted(state) {
      state.attemptNumber += 1;
    },
    syncRetryRequested(state) {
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
});

export const {
  connectionChanged,
  conflictChoiceChanged,
  sessionRestarted,
  syncRetryRequested,
  accountOperationStarted,
  accountOperationFinished,
} = syncStatusSlice.actions;
export const syncStatusReducer = syncStatusSlice.reducer;
