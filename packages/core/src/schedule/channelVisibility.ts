import type { Channel, ChannelFilter } from './channelFilter';
import { type ChannelGroup, type Region, REGIONS, type ScheduleSlot } from './schedule';

export function getSlotChannel({ channel, channelGroup = 'other' }: ScheduleSlot): Channel {
  return { name: channel, group: channelGroup };
}

export function isGroupInRegion(group: ChannelGroup, region: Region | null): boolean {
  return region === null || group === region || !REGIONS.some((otherRegion) => otherRegion === group);
}

export function isChannelVisible(
  { name, group }: Channel,
  { region, hiddenGroups, exceptions }: ChannelFilter,
): boolean {
  const isException = exceptions.some((exception) => exception.name === name && exception.group === group);
  return isGroupInRegion(group, region) && hiddenGroups.includes(group) === isException;
}

export function isChannelFilterActive({ region, hiddenGroups, exceptions }: ChannelFilter): boolean {
  return region !== null || hiddenGroups.length > 0 || exceptions.length > 0;
}
