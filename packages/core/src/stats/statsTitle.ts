import { isInPeriod, type Period } from './period';
import { resolveTag } from './resolveTag';
import { createRewatchViewing, type Viewing } from './viewings';
import type { AnimeCache, NamedResource } from '../catalogue/anime';
import {
  getAiredDate,
  getCompletionDate,
  getLocalDate,
  isFutureDate,
  parsePartialDate,
  type PartialDate,
} from '../library/completionDate';
import { OLDEST_EDIT_TIME } from '../library/fieldGroups';
import { isWatchedStatus, type LibraryEntry } from '../library/libraryEntry';
import { getEffectiveProgress } from '../library/progress';

/** A library entry joined with its metadata. */
export interface StatsTitle {
  entry: LibraryEntry;
  anime: AnimeCache | undefined;
  /** The first viewing, then each rewatch. */
  viewings: [Viewing, ...Viewing[]];
  /** The effective progress, except in the result of `findViewedTitles`. */
  watchedEpisodes: number;
  /** The duration of `watchedEpisodes`. Null when the episode length is unknown. */
  watchedMinutes: number | null;
  /** A copy from `entry`, whose optional fields make it slow to read in the summing loops. */
  userScore: number | undefined;
  tags: NamedResource[] | undefined;
  isFinished: boolean;
  /** Null when the date is unknown or the title is not finished. */
  finishDate: PartialDate | null;
}

export function getDurationMinutes(anime: AnimeCache | undefined, episodeCount: number): number | null {
  const episodeMinutes = anime?.episodeDurationMinutes;
  return episodeMinutes === undefined ? null : episodeCount * episodeMinutes;
}

export function createStatsTitle(entry: LibraryEntry, anime: AnimeCache | undefined): StatsTitle {
  const episodesTotal = anime?.episodesTotal ?? null;
  const isFinished = isWatchedStatus(entry.status);
  const finishDate = isFinished ? getCompletionDate(entry) : null;
  const progress = getEffectiveProgress(entry, episodesTotal);
  const viewings: StatsTitle['viewings'] = [{ progress, watchLog: entry.watchLog, isFinished, finishDate }];
  entry.rewatches?.forEach((rewatch) => viewings.push(createRewatchViewing(rewatch, episodesTotal)));
  return {
    entry,
    anime,
    viewings,
    watchedEpisodes: progress,
    watchedMinutes: getDurationMinutes(anime, progress),
    userScore: entry.userScore,
    tags: entry.tags?.map(resolveTag),
    isFinished,
    finishDate,
  };
}

/**
 * Returns the start date of a title in Watching, or null when it is unknown. The status of an on-hold or
 * dropped title can be set by an import, so its time is no evidence of a start.
 */
export function getViewingStartDate({ entry }: StatsTitle): PartialDate | null {
  if (entry.startedOn) return parsePartialDate(entry.startedOn);
  if (entry.inactiveReason || entry.statusChangedAt === OLDEST_EDIT_TIME) return null;
  return getLocalDate(Date.parse(entry.statusChangedAt));
}

/** Counts the rewatches that were finished in `period`. */
export function countRewatches({ viewings }: StatsTitle, period: Period): number {
  if (viewings.length === 1) return 0;
  return viewings
    .slice(1)
    .filter(({ isFinished, finishDate }) => isFinished && isInPeriod(finishDate, period)).length;
}

/** Returns the viewer's score minus the community's, or null when either is absent. */
export function getScoreDifference({ userScore, anime }: StatsTitle): number | null {
  const communityScore = anime?.communityScore;
  return userScore === undefined || communityScore === undefined ? null : userScore - communityScore;
}

/** Returns null when the episode total is unknown. */
export function getRemainingEpisodeCount({ viewings, anime }: StatsTitle): number | null {
  return anime?.episodesTotal ? anime.episodesTotal - viewings[0].progress : null;
}

/** Returns null when the episode total or the episode length is unknown. */
export function getRemainingMinutes(title: StatsTitle): number | null {
  const episodeCount = getRemainingEpisodeCount(title);
  return episodeCount === null ? null : getDurationMinutes(title.anime, episodeCount);
}

/** Returns whether `title` is finished on an unknown date, and has a past air date to take instead. */
export function canUseAiredDate({ isFinished, finishDate, anime }: StatsTitle, nowMs: number): boolean {
  const airedDate = isFinished && !finishDate && anime ? getAiredDate(anime) : undefined;
  return airedDate !== undefined && !isFutureDate(airedDate, nowMs);
}
