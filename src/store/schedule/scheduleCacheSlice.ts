import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { timestampSchema } from '@mitacho/core/primitives';
import { type ScheduleResponse, scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

export const scheduleCacheStateSchema = scheduleResponseSchema.omit({ retryAt: true }).required().extend({
  /** Null until a schedule has been received. */
  fetchedAt: timestampSchema.nullable(),
});

const initialState: z.infer<typeof scheduleCacheStateSchema> = {
  slots: [],
  anime: [],
  airedEpisodeCounts: [],
  fetchedAt: null,
};

const scheduleCacheSlice = createSlice({
  name: 'scheduleCache',
  initialState,
  reducers: {
    scheduleReceived: (_state, { payload }: PayloadAction<Omit<ScheduleResponse, 'retryAt'>>) => ({
      ...initialState,
      ...payload,
    }),
  },
});

export const { scheduleReceived } = scheduleCacheSlice.actions;
export const scheduleCacheReducer = scheduleCacheSlice.reducer;
