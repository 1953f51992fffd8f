import { getSlotChannel, isGroupInRegion } from './channelVisibility';
import { CHANNEL_GROUPS, type ChannelGroup, type Region, type ScheduleSlot } from './schedule';

export interface ChannelGroupListing {
  group: ChannelGroup;
  /** From the most to the fewest slots. */
  channelNames: string[];
}

/** Returns the channels of `slots` that can be received in `region`. */
export function listChannelGroups(slots: ScheduleSlot[], region: Region | null): ChannelGroupListing[] {
  const slotCountsByGroup = new Map<ChannelGroup, Map<string, number>>();
  for (const { name, group } of slots.map(getSlotChannel)) {
    const slotCounts = slotCountsByGroup.get(group) ?? new Map<string, number>();
    slotCountsByGroup.set(group, slotCounts.set(name, (slotCounts.get(name) ?? 0) + 1));
  }
  return CHANNEL_GROUPS.flatMap((group) => {
    const slotCounts = slotCountsByGroup.get(group);
    if (!slotCounts || !isGroupInRegion(group, region)) return [];
    return [
      {
        group,
        channelNames: [...slotCounts].sort((left, right) => right[1] - left[1]).map(([name]) => name),
      },
    ];
  });
}
