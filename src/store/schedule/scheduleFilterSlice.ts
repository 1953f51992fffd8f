import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { CHANNEL_GROUPS, type ChannelGroup, type Region, REGIONS } from '@mitacho/core/schedule';

const channelSchema = z.object({ name: z.string(), group: z.enum(CHANNEL_GROUPS) });

const channelFilterSchema = z.object({
  /** Null shows the terrestrial channels of every region. */
  region: z.enum(REGIONS).nullable(),
  /** Hiding a group also hides the channels that first appear in a later week. */
  hiddenGroups: z.array(z.enum(CHANNEL_GROUPS)),
  /** The channels whose visibility is the opposite of their group's. */
  exceptions: z.array(channelSchema),
});

export const scheduleFilterStateSchema = z.object({
  channelFilter: channelFilterSchema,
  isLibraryOnly: z.boolean(),
});

export type Channel = z.infer<typeof channelSchema>;
export type ChannelFilter = z.infer<typeof channelFilterSchema>;

const initialState: z.infer<typeof scheduleFilterStateSchema> = {
  channelFilter: { region: null, hiddenGroups: [], exceptions: [] },
  isLibraryOnly: false,
};

const scheduleFilterSlice = createSlice({
  name: 'scheduleFilter',
  initialState,
  reducers: {
    regionSelected({ channelFilter }, { payload }: PayloadAction<Region | null>) {
      channelFilter.region = payload;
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
