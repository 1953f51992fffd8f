import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState: { hasSchedulingFailed: false },
  reducers: {
    reminderSchedulingSettled: (_state, { payload }: PayloadAction<{ hasSchedulingFailed: boolean }>) =>
      payload,
  },
});

export const { reminderSchedulingSettled } = reminderStatusSlice.actions;
export const reminderStatusReducer = reminderStatusSlice.reducer;
