import type { Airing } from './airings';
import { groupByEpisode, isFollowedEntry } from './buildScheduleWeek';
import type { ChannelFilter } from './channelFilter';
import { getLastTitleEpisodeNumber } from './schedule';
import type { AnimeCache } from '../catalogue/anime';
import { isWatchedStatus, type LibraryEntry } from '../library/libraryEntry';
import { getEffectiveProgress } from '../library/progress';

/** The schedule with the viewer's channels and library. */
export interface ViewerSchedule {
  /** In time order. */
  airings: Airing[];
  filter: ChannelFilter;
  entries: Partial<Record<number, LibraryEntry>>;
  metadata: Partial<Record<number, AnimeCache>>;
}

/** Returns whether `airing` is an unwatched episode of a library title that is not dropped. */
export function isUnwatchedAiring(airing: Airing, { entries, metadata }: ViewerSchedule): boolean {
  const entry = airing.animeId === null ? undefined : entries[airing.animeId];
  if (!isFollowedEntry(entry)) return false;
  const anime = metadata[entry.animeId];
  // Favourite implies the full progress, which cannot be true of a title that has episodes to come.
  const isUnfinished = anime?.airingStatus === 'airing' || anime?.airingStatus === 'upcoming';
  if (entry.status === 'favourite' && isUnfinished) return true;
  const lastNumber = getLastTitleEpisodeNumber(airing);
  if (lastNumber === null) return !isWatchedStatus(entry.status);
  return lastNumber > getEffectiveProgress(entry, anime?.episodesTotal ?? null);
}

/** Returns the next airing in `weekStart` of each unwatched episode, even when another channel has aired it. */
export function listRemainingAirings(schedule: ViewerSchedule, weekStart: string, nowMs: number): Airing[] {
  const airings = schedule.airings.filter(
    (airing) =>
      airing.weekStart === weekStart && airing.startMs > nowMs && isUnwatchedAiring(airing, schedule),
  );
  return groupByEpisode(airings, schedule.filter).map(({ airing }) => airing);
}
