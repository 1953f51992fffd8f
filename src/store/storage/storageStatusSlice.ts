import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteFailed = payload;
    },
  },
  selectors: { selectHasWriteFailed: (state) => state.hasWriteFailed },
});

export const { writeFailureChanged } = storageStatusSlice.actions;
export const { selectHasWriteFailed } = storageStatusSlice.selectors;
export const storageStatusReducer = storageStatusSlice.reducer;
