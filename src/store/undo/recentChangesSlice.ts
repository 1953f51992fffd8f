import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordedEdit, RevertibleChange } from '@mitacho/core/library/revertChange';

export const MAX_RECENT_CHANGE_COUNT = 50;

/** One action of the viewer or one merge, on one title or on several. */
export interface RecentChange {
  /** A later change has a higher id. */
  id: number;
  changedAt: string;
  edit: RecordedEdit;
  changes: RevertibleChange[];
}

const initialState: { byId: Record<number, RecentChange> } = { byId: {} };

const recentChangesSlice = createSlice({
  name: 'recentChanges',
  initialState,
  reducers: {
    /** Replaces the change with the same id. */
    changeRecorded(state, { payload }: PayloadAction<RecentChange>) {
      state.byId[payload.id] = payload;
      for (const id of Object.keys(state.byId).slice(0, -MAX_RECENT_CHANGE_COUNT))
        delete state.byId[Number(id)];
    },
    changeRemoved(state, { payload: id }: PayloadAction<number>) {
      delete state.byId[id];
    },
  },
  selectors: {
    /** Newest first. */
    selectRecentChanges: createSelector([(state: typeof initialState) => state.byId], (byId) =>
      Object.values(byId).reverse(),
    ),
  },
});

export const { changeRecorded, changeRemoved } = recentChangesSlice.actions;
export const { selectRecentChanges } = recentChangesSlice.selectors;
export const recentChangesReducer = recentChangesSlice.reducer;
