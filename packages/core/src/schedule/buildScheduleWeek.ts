import { type Airing, getEpisodeKey } from './airings';
import { getBroadcastTime, WEEKDAYS } from './broadcastTime';
import type { ChannelFilter } from './channelFilter';
import { getSlotChannel, isChannelVisible } from './channelVisibility';
import type { LibraryEntry } from '../library/libraryEntry';

/** One episode at its earliest time among the viewer's channels. */
export interface EpisodeRow {
  key: string;
  airing: Airing;
  /** The later airings, including those of the next week. */
  otherAirings: Airing[];
}

/** Returns `currentWeekStart`, or the nearest cached week when the cache does not cover it. */
export function getDisplayedWeekStart(
  airings: Airing[],
  fetchedAt: string | null,
  currentWeekStart: string,
): string {
  const lastWeekStart = airings.at(-1)?.weekStart;
  if (!fetchedAt || !lastWeekStart) return currentWeekStart;
  if (lastWeekStart <= currentWeekStart) return lastWeekStart;
  const fetchedWeekStart = getBroadcastTime(Date.parse(fetchedAt)).weekStart;
  return fetchedWeekStart > currentWeekStart ? fetchedWeekStart : currentWeekStart;
}

/** Returns a row for each episode on the channels of `filter`. `airings` must be in time order. */
export function groupByEpisode(airings: Airing[], filter: ChannelFilter): EpisodeRow[] {
  const rowsByKey = new Map<string, EpisodeRow>();
  for (const airing of airings) {
    if (!isChannelVisible(getSlotChannel(airing), filter)) continue;
    const key = getEpisodeKey(airing);
    const existingRow = rowsByKey.get(key);
    if (existingRow) existingRow.otherAirings.push(airing);
    else rowsByKey.set(key, { key, airing, otherAirings: [] });
  }
  return [...rowsByKey.values()];
}

/** Like `groupByEpisode`, without the episodes that a channel of `filter` aired before the cached weeks. */
export function listNewEpisodes(airings: Airing[], filter: ChannelFilter): EpisodeRow[] {
  return groupByEpisode(airings, filter).filter(
    ({ airing }) => !airing.earlierChannels?.some((channel) => isChannelVisible(channel, filter)),
  );
}

/** Returns the rows of each weekday of `weekStart`. `airings` must be in time order. */
export function buildScheduleWeek(
  airings: Airing[],
  weekStart: string,
  filter: ChannelFilter,
): EpisodeRow[][] {
  const rows = listNewEpisodes(airings, filter).filter(({ airing }) => airing.weekStart === weekStart);
  return WEEKDAYS.map((weekday) => rows.filter(({ airing }) => airing.weekday === weekday));
}

export function isFollowedEntry(entry: LibraryEntry | undefined): entry is LibraryEntry {
  return entry !== undefined && !entry.deleted && entry.inactiveReason !== 'dropped';
}

/** Returns the `rows` whose title is in the library and not dropped. */
export function filterLibraryRows(
  rows: EpisodeRow[],
  entries: Partial<Record<number, LibraryEntry>>,
): EpisodeRow[] {
  return rows.filter(({ airing: { animeId } }) => animeId !== null && isFollowedEntry(entries[animeId]));
}
