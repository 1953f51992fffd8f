import type { AnimeCache } from '../catalogue/anime';
import { getCompletionDate, getLocalDate, type PartialDate } from '../library/completionDate';
import { isWatchedStatus, type LibraryEntry } from '../library/libraryEntry';

/** A library entry joined with its metadata. */
export interface StatsTitle {
  entry: LibraryEntry;
  anime: AnimeCache | undefined;
  /** Copies from `entry`, whose optional fields make it slow to read in the summing loops. */
  watchedEpisodes: number;
  userScore: number | undefined;
  isFinished: boolean;
  /** Null when the date is unknown or the title is not finished. */
  finishDate: PartialDate | null;
  /** The date on which the title moved to Watching. Null in every other status. */
  startDate: PartialDate | null;
  /** Null when the episode length is unknown. */
  watchedMinutes: number | null;
}

export function createStatsTitle(entry: LibraryEntry, anime: AnimeCache | undefined): StatsTitle {
  const isFinished = isWatchedStatus(entry.status);
  const episodeMinutes = anime?.episodeDurationMinutes;
  return {
    entry,
    anime,
    watchedEpisodes: entry.watchedEpisodes,
    userScore: entry.userScore,
    isFinished,
    finishDate: isFinished ? getCompletionDate(entry) : null,
    startDate: entry.status === 'watching' ? getLocalDate(Date.parse(entry.statusChangedAt)) : null,
    watchedMinutes: episodeMinutes === undefined ? null : entry.watchedEpisodes * episodeMinutes,
  };
}

/** Returns null when the episode total is unknown. */
export function getRemainingEpisodeCount({ entry, anime }: StatsTitle): number | null {
  return anime?.episodesTotal ? Math.max(0, anime.episodesTotal - entry.watchedEpisodes) : null;
}

/** Returns null when the episode total or the episode length is unknown. */
export function getRemainingMinutes(title: StatsTitle): number | null {
  const episodeCount = getRemainingEpisodeCount(title);
  const episodeMinutes = title.anime?.episodeDurationMinutes;
  return episodeCount === null || episodeMinutes === undefined ? null : episodeCount * episodeMinutes;
}
