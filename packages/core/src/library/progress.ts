import { isWatchedStatus, type LibraryEntry, MAX_WATCHED_EPISODES, type Rewatch } from './libraryEntry';

export function clampProgress(watchedEpisodes: number, episodesTotal: number | null): number {
  return Math.max(0, Math.min(Math.trunc(watchedEpisodes), episodesTotal ?? MAX_WATCHED_EPISODES));
}

function limitProgress(watchedEpisodes: number, isFinished: boolean, episodesTotal: number | null): number {
  if (episodesTotal === null) return watchedEpisodes;
  return isFinished || watchedEpisodes > episodesTotal ? episodesTotal : watchedEpisodes;
}

/**
 * The progress of the first viewing: at most the total, and exactly the total in a watched status. The stored
 * value can differ, because the total can arrive or change after an edit.
 */
export function getEffectiveProgress(entry: LibraryEntry, episodesTotal: number | null): number {
  return limitProgress(entry.watchedEpisodes, isWatchedStatus(entry.status), episodesTotal);
}

export function getRewatchProgress(rewatch: Rewatch, episodesTotal: number | null): number {
  return limitProgress(rewatch.watchedEpisodes, rewatch.state === 'finished', episodesTotal);
}

export function getActiveRewatch({ status, rewatches }: LibraryEntry): Rewatch | undefined {
  const lastRewatch = rewatches?.at(-1);
  return lastRewatch?.state === 'active' && isWatchedStatus(status) ? lastRewatch : undefined;
}

export function countFinishedRewatches({ rewatches }: LibraryEntry): number {
  return rewatches?.filter(({ state }) => state === 'finished').length ?? 0;
}

/** The progress that +1 advances: that of the active rewatch, or else of the first viewing. */
export function getCurrentProgress(entry: LibraryEntry, episodesTotal: number | null): number {
  const rewatch = getActiveRewatch(entry);
  return rewatch ? getRewatchProgress(rewatch, episodesTotal) : getEffectiveProgress(entry, episodesTotal);
}

function getProgressRanks({ status, watchedEpisodes, rewatches = [] }: LibraryEntry): number[] {
  const isWatched = isWatchedStatus(status);
  return [
    Number(isWatched),
    isWatched ? rewatches.length : watchedEpisodes,
    rewatches.at(-1)?.watchedEpisodes ?? 0,
  ];
}

/** Returns a positive number when `left` is further than `right`, over all viewings, and 0 when neither is. */
export function compareProgress(left: LibraryEntry, right: LibraryEntry): number {
  const rightRanks = getProgressRanks(right);
  const differences = getProgressRanks(left).map((rank, index) => rank - (rightRanks[index] ?? 0));
  return differences.find(Boolean) ?? 0;
}

/** Returns whether the viewer is asked "Mark completed?" for `entry`. */
export function isReadyToComplete(entry: LibraryEntry, episodesTotal: number | null): boolean {
  return entry.status === 'watching' && episodesTotal !== null && entry.watchedEpisodes >= episodesTotal;
}
