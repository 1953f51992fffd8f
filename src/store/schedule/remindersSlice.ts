import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { animeIdSchema } from '@mitacho/core/primitives';
import type { ReminderSettings } from '@mitacho/core/schedule/planReminders';

export const remindersStateSchema = z.object({
  isEnabled: z.boolean(),
  leadMinutes: z.int().min(0),
  isOnByDefault: z.boolean(),
  exceptionAnimeIds: z.array(animeIdSchema),
});

const initialState: ReminderSettings = {
  isEnabled: false,
  leadMinutes: 10,
  isOnByDefault: true,
  exceptionAnimeIds: [],
};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersSwitched(state, { payload }: PayloadAction<boolean>) {
      state.isEnabled = payload;
    },
    leadTimeSelected(state, { payload }: PayloadAction<number>) {
      state.leadMinutes = payload;
    },
    allTitlesSwitched(state, { payload }: PayloadAction<boolean>) {
      state.isOnByDefault = payload;
      state.exceptionAnimeIds = [];
    },
    titleReminderSwitched(
      state,
      { payload: { animeId, isOn } }: PayloadAction<{ animeId: number; isOn: boolean }>,
    ) {
      // Every switch was shown as off, so turning one on must not turn on the others.
      if (isOn && !state.isEnabled)
        Object.assign(state, { isEnabled: true, isOnByDefault: false, exceptionAnimeIds: [] });
      state.exceptionAnimeIds = state.exceptionAnimeIds.filter((exceptionId) => exceptionId !== animeId);
      if (isOn !== state.isOnByDefault) state.exceptionAnimeIds.push(animeId);
    },
  },
});

export const { allTitlesSwitched, leadTimeSelected, remindersSwitched, titleReminderSwitched } =
  remindersSlice.actions;
export const remindersReducer = remindersSlice.reducer;
