import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestFailureCode } from '@/services/animeApi';

export type ScheduleRequestState =
  { phase: 'idle' | 'loading' | 'retrying' } | { phase: 'failed'; code: RequestFailureCode };

const scheduleRequestSlice = createSlice({
  name: 'scheduleRequest',
  initialState: (): ScheduleRequestState => ({ phase: 'idle' }),
  reducers: {
    scheduleRequestChanged: (_state, { payload }: PayloadAction<ScheduleRequestState>) => payload,
  },
});

export const { scheduleRequestChanged } = scheduleRequestSlice.actions;
export const scheduleRequestReducer = scheduleRequestSlice.reducer;
