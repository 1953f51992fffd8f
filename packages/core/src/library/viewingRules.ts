import {
  createCompletionFields,
  formatLocalDate,
  formatPartialDate,
  isFutureDate,
  type PartialDate,
} from './completionDate';
import { assignFields } from './fieldGroups';
import {
  countWatchRecords,
  type InactiveReason,
  isWatchedStatus,
  type LibraryEntry,
  type LibraryStatus,
  MAX_REWATCH_COUNT,
  MAX_WATCH_RECORD_COUNT,
  type Rewatch,
  type WatchRecord,
} from './libraryEntry';
import {
  clampProgress,
  countFinishedRewatches,
  getActiveRewatch,
  getCurrentProgress,
  getEffectiveProgress,
  getRewatchProgress,
} from './progress';
import { findWatchDate, setWatchDate } from './watchLog';
import { formatTimestamp } from '../primitives';

export interface ViewingContext {
  episodesTotal: number | null;
  /** The phone's clock, which decides the calendar day. */
  nowMs: number;
}

/** Some episodes of one viewing. Without `rewatchIndex`, that is the first viewing. */
export interface EpisodeRange {
  rewatchIndex?: number;
  firstEpisode: number;
  lastEpisode: number;
}

function setRewatches(entry: LibraryEntry, rewatches: Rewatch[]): LibraryEntry {
  if (rewatches.length > MAX_REWATCH_COUNT) return entry;
  return assignFields(entry, { rewatches: rewatches.length > 0 ? rewatches : undefined });
}

/** Null `fields` remove `rewatch`. */
function updateRewatch(entry: LibraryEntry, rewatch: Rewatch, fields: Partial<Rewatch> | null): LibraryEntry {
  const rewatches = [...(entry.rewatches ?? [])];
  rewatches.splice(rewatches.lastIndexOf(rewatch), 1, ...(fields ? [assignFields(rewatch, fields)] : []));
  return setRewatches(entry, rewatches);
}

export function startRewatch(entry: LibraryEntry): LibraryEntry {
  if (!isWatchedStatus(entry.status) || getActiveRewatch(entry)) return entry;
  return setRewatches(entry, [...(entry.rewatches ?? []), { state: 'active', watchedEpisodes: 0 }]);
}

export function finishRewatch(entry: LibraryEntry, { episodesTotal, nowMs }: ViewingContext): LibraryEntry {
  const rewatch = getActiveRewatch(entry);
  if (!rewatch) return entry;
  const watchedEpisodes = Math.max(rewatch.watchedEpisodes, episodesTotal ?? 0);
  return updateRewatch(entry, rewatch, {
    state: 'finished',
    watchedEpisodes,
    finishedOn: formatLocalDate(nowMs),
  });
}

/** The episodes of an abandoned rewatch stay in the history and the statistics. */
export function abandonRewatch(entry: LibraryEntry): LibraryEntry {
  const rewatch = getActiveRewatch(entry);
  return rewatch
    ? updateRewatch(entry, rewatch, rewatch.watchedEpisodes > 0 ? { state: 'abandoned' } : null)
    : entry;
}

/** Adds undated finished rewatches, or removes finished ones: the undated first, then the latest. */
export function setRewatchCount(
  entry: LibraryEntry,
  count: number,
  episodesTotal: number | null,
): LibraryEntry {
  if (!Number.isInteger(count) || count < 0 || count > MAX_REWATCH_COUNT) return entry;
  const rewatches = entry.rewatches ?? [];
  const addedCount = count - countFinishedRewatches(entry);
  if (addedCount >= 0) {
    const watchedEpisodes = episodesTotal ?? entry.watchedEpisodes;
    const addedRewatches = Array.from({ length: addedCount }, (): Rewatch => ({
      state: 'finished',
      watchedEpisodes,
    }));
    return setRewatches(entry, [...addedRewatches, ...rewatches]);
  }
  const removedIndexes = rewatches
    .flatMap(({ state, finishedOn, watchLog }, index) =>
      state === 'finished' ? [{ index, isDated: Boolean(finishedOn ?? watchLog) }] : [],
    )
    .sort((left, right) => Number(left.isDated) - Number(right.isDated) || right.index - left.index)
    .slice(0, -addedCount)
    .map(({ index }) => index);
  return setRewatches(
    entry,
    rewatches.filter((_rewatch, index) => !removedIndexes.includes(index)),
  );
}

/** Choosing the current status changes nothing, so it keeps an on-hold mark and an unknown finish date. */
export function setStatus(entry: LibraryEntry, status: LibraryStatus, context: ViewingContext): LibraryEntry {
  if (status === entry.status) return entry;
  const timestamp = formatTimestamp(context.nowMs);
  const statusFields = {
    status,
    statusChangedAt: timestamp,
    inactiveReason: undefined,
    stoppedOn: undefined,
  };
  if (!isWatchedStatus(status)) return assignFields(abandonRewatch(entry), statusFields);
  return assignFields(entry, {
    ...statusFields,
    watchedEpisodes: Math.max(entry.watchedEpisodes, context.episodesTotal ?? 0),
    // On a title that is already watched, null means "unknown" and must not become today.
    completedAt: isWatchedStatus(entry.status) ? entry.completedAt : (entry.completedAt ?? timestamp),
  });
}

export function setInactiveReason(
  entry: LibraryEntry,
  inactiveReason: InactiveReason | undefined,
  context: ViewingContext,
): LibraryEntry {
  const watchingEntry = setStatus(entry, 'watching', context);
  if (watchingEntry.inactiveReason === inactiveReason) return watchingEntry;
  const stoppedOn = inactiveReason === 'dropped' ? formatLocalDate(context.nowMs) : undefined;
  return assignFields(watchingEntry, { inactiveReason, stoppedOn });
}

/** A start date that the first episode set follows that episode. One that the viewer chose stays. */
function setFirstWatchLog(entry: LibraryEntry, watchLog: WatchRecord[] | undefined): LibraryEntry {
  const followsLog = entry.startedOn === findWatchDate(entry.watchLog, 1);
  return assignFields(entry, {
    watchLog,
    startedOn: followsLog ? findWatchDate(watchLog, 1) : entry.startedOn,
  });
}

/** Sets the progress of the current viewing. With `isDated`, the added episodes are logged today. */
export function setProgress(
  entry: LibraryEntry,
  requestedEpisodes: number,
  isDated: boolean,
  context: ViewingContext,
): LibraryEntry {
  const { episodesTotal, nowMs } = context;
  const previousEpisodes = getCurrentProgress(entry, episodesTotal);
  const watchedEpisodes = clampProgress(requestedEpisodes, episodesTotal);
  if (watchedEpisodes === previousEpisodes) return entry;

  const isAdvance = watchedEpisodes > previousEpisodes;
  const rewatch = getActiveRewatch(entry);
  const previousLog = (rewatch ?? entry).watchLog;
  const watchLog =
    isAdvance && isDated && countWatchRecords(entry) < MAX_WATCH_RECORD_COUNT
      ? setWatchDate(previousLog, previousEpisodes + 1, watchedEpisodes, formatLocalDate(nowMs))
      : setWatchDate(previousLog, watchedEpisodes + 1, Infinity, null);
  if (rewatch) {
    const nextEntry = updateRewatch(entry, rewatch, { watchedEpisodes, watchLog });
    return watchedEpisodes === episodesTotal ? finishRewatch(nextEntry, context) : nextEntry;
  }
  // A watched status means the whole total, so a lower progress is a title that is still being watched.
  const becomesActive = isWatchedStatus(entry.status) ? episodesTotal !== null : isAdvance;
  const nextEntry = becomesActive ? setInactiveReason(entry, undefined, context) : entry;
  return assignFields(setFirstWatchLog(nextEntry, watchLog), { watchedEpisodes });
}

/** Moves watched episodes to the day `date`, or makes them undated. */
export function setEpisodeDate(
  entry: LibraryEntry,
  range: EpisodeRange,
  date: string | null,
  context: ViewingContext,
): LibraryEntry {
  const { episodesTotal, nowMs } = context;
  const rewatch = range.rewatchIndex === undefined ? undefined : entry.rewatches?.[range.rewatchIndex];
  if (range.rewatchIndex !== undefined && !rewatch) return entry;
  const progress = rewatch
    ? getRewatchProgress(rewatch, episodesTotal)
    : getEffectiveProgress(entry, episodesTotal);
  const firstEpisode = Math.max(1, range.firstEpisode);
  const lastEpisode = Math.min(progress, range.lastEpisode);
  if (firstEpisode > lastEpisode || (date !== null && date > formatLocalDate(nowMs))) return entry;

  const viewing = rewatch ?? entry;
  const watchLog = setWatchDate(viewing.watchLog, firstEpisode, lastEpisode, date);
  // The log never exceeds the stored progress, which is below the effective one if the total came late.
  const watchedEpisodes = Math.max(viewing.watchedEpisodes, watchLog?.at(-1)?.[2] ?? 0);
  const nextEntry = rewatch
    ? updateRewatch(entry, rewatch, { watchLog, watchedEpisodes })
    : assignFields(setFirstWatchLog(entry, watchLog), { watchedEpisodes });
  return countWatchRecords(nextEntry) > MAX_WATCH_RECORD_COUNT ? entry : nextEntry;
}

/** Sets the finish date of the first viewing, or of the finished rewatch at `rewatchIndex`. */
export function setFinishDate(
  entry: LibraryEntry,
  date: PartialDate | null,
  rewatchIndex: number | undefined,
  nowMs: number,
): LibraryEntry {
  if (date && isFutureDate(date, nowMs)) return entry;
  if (rewatchIndex !== undefined) {
    const rewatch = entry.rewatches?.[rewatchIndex];
    if (rewatch?.state !== 'finished') return entry;
    return updateRewatch(entry, rewatch, { finishedOn: date ? formatPartialDate(date) : undefined });
  }
  // Another status can keep the date of an earlier finish, which the viewer may correct or clear.
  if (!isWatchedStatus(entry.status) && entry.completedAt === null) return entry;
  return assignFields(entry, { completedAtPrecision: undefined, ...createCompletionFields(date) });
}
