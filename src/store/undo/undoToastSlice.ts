import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RevertOutcome } from '@mitacho/core/library/revertChange';

import type { RecentChange } from './recentChangesSlice';

export interface UndoToastContent {
  change: RecentChange;
  /** Present once Undo was tapped and later edits prevented all or part of it. */
  outcome?: Exclude<RevertOutcome, 'reverted'>;
}

const undoToastSlice = createSlice({
  name: 'undoToast',
  initialState: null as UndoToastContent | null,
  reducers: {
    undoToastShown: (_state, { payload }: PayloadAction<UndoToastContent>) => payload,
    undoToastDismissed: () => null,
  },
});

export const { undoToastShown, undoToastDismissed } = undoToastSlice.actions;
export const undoToastReducer = undoToastSlice.reducer;
