import { differenceBy } from 'es-toolkit/array/differenceBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  addMillisecond,
  assembleEntry,
  assignFields,
  getEditTime,
  getOriginalEditTime,
  hasSameContent,
  readGroup,
} from './fieldGroups';
import {
  countWatchRecords,
  type FieldGroup,
  isWatchedStatus,
  type LibraryEntry,
  MAX_WATCH_RECORD_COUNT,
  type WatchRecord,
} from './libraryEntry';
import { compareProgress } from './progress';
import { changeTags, getTagKey } from './tags';
import { findWatchDate, setWatchDate } from './watchLog';

/** The first viewing or a rewatch. */
type Viewing = Pick<LibraryEntry, 'watchedEpisodes' | 'watchLog'>;

/** Returns the episode ranges of `before` that have another date in `after`, or none. */
function listReplacedDates(before: Viewing | undefined, after: Viewing | undefined): WatchRecord[] {
  const afterLog = after?.watchLog ?? [];
  // Both logs ascend, so each index only advances. The records between them overlap the current one.
  let startIndex = 0;
  let endIndex = 0;
  return (before?.watchLog ?? []).flatMap((record) => {
    while ((afterLog[startIndex]?.[2] ?? Infinity) < record[1]) startIndex += 1;
    while ((afterLog[endIndex]?.[1] ?? Infinity) <= record[2]) endIndex += 1;
    let records = [record];
    for (const [date, first, last] of afterLog.slice(startIndex, endIndex))
      if (date === record[0]) records = setWatchDate(records, first, last, null) ?? [];
    return records;
  });
}

/** An index identifies a rewatch only among versions with the same rewatch count. */
function listReplacedRewatchDates(before: LibraryEntry, after: LibraryEntry): WatchRecord[][] {
  const { rewatches = [] } = before;
  if (rewatches.length !== after.rewatches?.length) return [];
  return rewatches.map((rewatch, index) => listReplacedDates(rewatch, after.rewatches?.[index]));
}

function isFinishDateReplaced(before: LibraryEntry, after: LibraryEntry): boolean {
  return before.completedAt !== null && before.completedAt !== after.completedAt;
}

function listRemovedTags(before: LibraryEntry, after: LibraryEntry): string[] {
  return differenceBy(before.tags ?? [], after.tags ?? [], getTagKey);
}

/** True when another phone received `before`, and then restored earlier content by an undo or an import. */
function isRestoredGroup(before: LibraryEntry, after: LibraryEntry, group: FieldGroup): boolean {
  return (
    getOriginalEditTime(after, group) <= getOriginalEditTime(before, group) &&
    getEditTime(after, group) === addMillisecond(getEditTime(before, group))
  );
}

function findReplacedViewingValue(before: LibraryEntry, after: LibraryEntry) {
  if (compareProgress(before, after) > 0) return 'progress';
  const replacedDates = [listReplacedDates(before, after), ...listReplacedRewatchDates(before, after)];
  return isFinishDateReplaced(before, after) || replacedDates.some((records) => records.length > 0)
    ? 'watchDates'
    : undefined;
}

/**
 * Returns the main value of `before` that a merge lost. The time of a real edit does not show whether the other
 * phone had received `before`, so this also reports a deliberate correction.
 */
export function findReplacedValue(before: LibraryEntry, after: LibraryEntry) {
  if (before.deleted || after.deleted) return undefined;
  const viewingValue = findReplacedViewingValue(before, after);
  if (viewingValue && !isRestoredGroup(before, after, 'viewing')) return viewingValue;
  return listRemovedTags(before, after).length > 0 && !isRestoredGroup(before, after, 'tags')
    ? 'tags'
    : undefined;
}

function applyDates<Target extends Viewing>(viewing: Target, records: WatchRecord[] = []): Target {
  const watchLog = records.reduce(
    (log, [date, first, last]) => setWatchDate(log, first, last, date),
    viewing.watchLog,
  );
  const fields = { watchLog: setWatchDate(watchLog, viewing.watchedEpisodes + 1, Infinity, null) };
  return assignFields<Viewing>(viewing, fields) as Target;
}

/** Keeps the status and progress of `current`. */
function restoreDates(before: LibraryEntry, after: LibraryEntry, current: LibraryEntry): LibraryEntry {
  const rewatchDates = listReplacedRewatchDates(before, after);
  const { completedAt, completedAtPrecision } =
    isFinishDateReplaced(before, after) && current.completedAt === after.completedAt ? before : current;
  const entry = assignFields(applyDates(current, listReplacedDates(before, after)), {
    completedAt,
    completedAtPrecision,
    startedOn:
      current.startedOn === after.startedOn ? (before.startedOn ?? after.startedOn) : current.startedOn,
    rewatches: current.rewatches?.map((rewatch, index, { length }) =>
      length === rewatchDates.length ? applyDates(rewatch, rewatchDates[index]) : rewatch,
    ),
  });
  return countWatchRecords(entry) <= MAX_WATCH_RECORD_COUNT ? entry : current;
}

/** Returns the rewatches of `before`, with the later edits of those that the merge left unchanged. */
function restoreRewatches(before: LibraryEntry, after: LibraryEntry, current: LibraryEntry) {
  if (current.rewatches?.length !== after.rewatches?.length) return before.rewatches;
  return before.rewatches?.map((rewatch, index) => {
    const currentRewatch = current.rewatches?.[index];
    const isUnchanged = isEqual(rewatch, after.rewatches?.[index]);
    return isUnchanged && currentRewatch?.state === rewatch.state ? currentRewatch : rewatch;
  });
}

/** Takes the progress of `before`, and keeps each edit since `after` that does not contradict it. */
function restoreProgress(before: LibraryEntry, after: LibraryEntry, current: LibraryEntry): LibraryEntry {
  const editedDates = setWatchDate(
    listReplacedDates(current, after),
    after.watchedEpisodes + 1,
    Infinity,
    null,
  );
  const keepsStatus =
    current.status !== after.status && isWatchedStatus(current.status) === isWatchedStatus(before.status);
  const { status, statusChangedAt } = keepsStatus ? current : before;
  const { inactiveReason, stoppedOn } =
    keepsStatus || (status === 'watching' && current.inactiveReason !== after.inactiveReason)
      ? current
      : before;
  // A first episode or a finish on the outdated phone also sets these two dates, but too late.
  const isStartDateChosen = after.startedOn || current.startedOn !== findWatchDate(current.watchLog, 1);
  const { startedOn } = isStartDateChosen && current.startedOn !== after.startedOn ? current : before;
  const { completedAt, completedAtPrecision } =
    isWatchedStatus(after.status) && current.completedAt !== after.completedAt ? current : before;
  const entry = assignFields(applyDates(before, editedDates), {
    status,
    statusChangedAt,
    inactiveReason,
    stoppedOn,
    startedOn,
    completedAt,
    completedAtPrecision,
    rewatches: restoreRewatches(before, after, current),
  });
  return countWatchRecords(entry) <= MAX_WATCH_RECORD_COUNT ? entry : before;
}

/**
 * Returns `current` with the progress, watch dates and tags that the merge from `before` to `after` lost, or null
 * when that changes nothing. Later +1s, which an outdated phone usually adds, do not prevent it: the further
 * progress is kept. Each group keeps the edit time of `current`.
 */
export function revertSyncChange(
  before: LibraryEntry,
  after: LibraryEntry,
  current: LibraryEntry,
): LibraryEntry | null {
  if (current.deleted) return null;
  const isBeforeFurthest = [after, current].every((entry) => compareProgress(before, entry) > 0);
  const viewingEntry = (isBeforeFurthest ? restoreProgress : restoreDates)(before, after, current);
  const tags = changeTags(current.tags, listRemovedTags(before, after), []);
  const entry = assembleEntry(current, (group) => ({
    ...readGroup(current, group),
    content: readGroup(group === 'viewing' ? viewingEntry : { ...current, tags }, group).content,
  }));
  return hasSameContent(entry, current) ? null : entry;
}
