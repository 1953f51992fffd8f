import type { Airing } from './airings';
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

/** Unnumbered airings are known to be the same programme only when they start together. */
function getEpisodeKey({ animeId, title, episodeNumber, episodeCount, startMs }: Airing): string {
  return [title, animeId, episodeNumber ?? startMs, episodeCount].join('\n');
}

/** Returns the rows of each weekday of `weekStart`. `airings` must be in time order. */
export function buildScheduleWeek(
  airings: Airing[],
  weekStart: string,
  filter: ChannelFilter,
): EpisodeRow[][] {
  const rowsByWeekday = WEEKDAYS.map((): EpisodeRow[] => []);
  const rowsByKey = new Map<string, EpisodeRow>();
  for (const airing of airings) {
    if (airing.weekStart < weekStart || !isChannelVisible(getSlotChannel(airing), filter)) continue;
    const key = getEpisodeKey(airing);
    const existingRow = rowsByKey.get(key);
    if (existingRow) {
      existingRow.otherAirings.push(airing);
    } else if (airing.weekStart === weekStart) {
      const row = { key, airing, otherAirings: [] };
      rowsByKey.set(key, row);
      rowsByWeekday[airing.weekday]?.push(row);
    }
  }
  return rowsByWeekday;
}

/** Returns the `rows` whose title is in the library and not dropped. */
export function filterLibraryRows(
  rows: EpisodeRow[],
  entries: Partial<Record<number, LibraryEntry>>,
): EpisodeRow[] {
  return rows.filter(({ airing: { animeId } }) => {
    const entry = animeId === null ? undefined : entries[animeId];
    return entry && !entry.deleted && entry.inactiveReason !== 'dropped';
  });
}
