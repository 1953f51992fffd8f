import { type CalendarPeriod, getDateRange, isInPeriod } from './period';
import { parsePartialDate, type PartialDate } from '../library/completionDate';
import type { Rewatch, WatchRecord } from '../library/libraryEntry';
import { getRewatchProgress } from '../library/progress';

/** The first viewing of a title, or one rewatch. */
export interface Viewing {
  /** The effective progress. `watchLog` can exceed it after the episode total was lowered. */
  progress: number;
  watchLog: readonly WatchRecord[] | undefined;
  isFinished: boolean;
  /** The date of the episodes that `watchLog` does not list. Null when it is unknown. */
  finishDate: PartialDate | null;
}

export function createRewatchViewing(rewatch: Rewatch, episodesTotal: number | null): Viewing {
  const isFinished = rewatch.state === 'finished';
  return {
    progress: getRewatchProgress(rewatch, episodesTotal),
    watchLog: rewatch.watchLog,
    isFinished,
    finishDate: isFinished && rewatch.finishedOn ? parsePartialDate(rewatch.finishedOn) : null,
  };
}

/** Calls `onRecord` for each dated range within the progress, and returns the number of undated episodes. */
export function visitWatchLog(
  { progress, watchLog }: Viewing,
  onRecord: (date: string, episodeCount: number) => void,
): number {
  if (!watchLog) return progress;
  let undatedCount = progress;
  // An interpreter runs an indexed loop several times faster than an iterator or array destructuring.
  for (let index = 0; index < watchLog.length; index += 1) {
    const record = watchLog[index];
    if (!record || record[1] > progress) break;
    const episodeCount = (record[2] < progress ? record[2] : progress) - record[1] + 1;
    undatedCount -= episodeCount;
    onRecord(record[0], episodeCount);
  }
  return undatedCount;
}

/** Returns a function that counts the episodes of `viewings` that belong to `period`. */
export function createEpisodeCounter(period: CalendarPeriod): (viewings: Viewing[]) => number {
  const { from, to } = getDateRange(period);
  let totalCount = 0;
  function addRecord(date: string, episodeCount: number) {
    if (date >= from && date <= to) totalCount += episodeCount;
  }
  function addViewing(viewing: Viewing) {
    const undatedCount = visitWatchLog(viewing, addRecord);
    if (undatedCount > 0 && isInPeriod(viewing.finishDate, period)) totalCount += undatedCount;
  }
  return (viewings) => {
    totalCount = 0;
    viewings.forEach(addViewing);
    return totalCount;
  };
}
