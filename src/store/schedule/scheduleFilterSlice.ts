import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Channel, channelFilterSchema } from '@mitacho/core/schedule/channelFilter';
import type { ChannelGroup, Region } from '@mitacho/core/schedule/schedule';

export const scheduleFilterStateSchema = z.object({
  channelFilter: channelFilterSchema,
  isLibraryOnly: z.boolean(),
  hasAnsweredRegionPrompt: z.boolean().optional(),
});

const initialState: z.infer<typeof scheduleFilterStateSchema> = {
  channelFilter: { region: null, hiddenGroups: [], exceptions: [] },
  isLibraryOnly: false,
};

const scheduleFilterSlice = createSlice({
  name: 'scheduleFilter',
  initialState,
  reducers: {
    regionSelected(state, { payload }: PayloadAction<Region | null>) {
      state.channelFilter.region = payload;
      state.hasAnsweredRegionPrompt = true;
    },
    channelToggled({ channelFilter: { exceptions } }, { payload }: PayloadAction<Channel>) {
      const index = exceptions.findIndex(
        ({ name, group }) => name === payload.name && group === payload.group,
      );
      if (index === -1) exceptions.push(payload);
      else exceptions.splice(index, 1);
    },
    groupVisibilityChanged(
      { channelFilter },
      { payload }: PayloadAction<{ group: ChannelGroup; isVisible: boolean }>,
    ) {
      channelFilter.exceptions = channelFilter.exceptions.filter(({ group }) => group !== payload.group);
      channelFilter.hiddenGroups = channelFilter.hiddenGroups.filter((group) => group !== payload.group);
      if (!payload.isVisible) channelFilter.hiddenGroups.push(payload.group);
    },
    channelFilterReset(state) {
      state.channelFilter = initialState.channelFilter;
      state.hasAnsweredRegionPrompt = true;
    },
    libraryOnlyToggled(state) {
      state.isLibraryOnly = !state.isLibraryOnly;
    },
  },
});

export const {
  channelFilterReset,
  channelToggled,
  groupVisibilityChanged,
  libraryOnlyToggled,
  regionSelected,
} = scheduleFilterSlice.actions;
export const scheduleFilterReducer = scheduleFilterSlice.reducer;
