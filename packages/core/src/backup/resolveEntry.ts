import { isEqual } from 'es-toolkit/predicate/isEqual';

import { formatPartialDate, getCompletionDate } from '../library/completionDate';
import {
  assembleEntry,
  assignFields,
  getEditTime,
  getUngroupedFields,
  hasGroupContent,
  readGroup,
} from '../library/fieldGroups';
import {
  countWatchRecords,
  isWatchedStatus,
  type LibraryEntry,
  MAX_REWATCH_COUNT,
  MAX_WATCH_RECORD_COUNT,
} from '../library/libraryEntry';
import { mergeEntries } from '../library/mergeEntries';
import { countFinishedRewatches, getActiveRewatch } from '../library/progress';
import { changeTags } from '../library/tags';
import { abandonRewatch, setRewatchCount } from '../library/viewingRules';
import { setWatchDate } from '../library/watchLog';

/** Another tracker does not record these instants, so its list only estimates them. */
function keepStoredInstants(entry: LibraryEntry, storedEntry: LibraryEntry): LibraryEntry {
  const { statusChangedAt } = storedEntry.status === entry.status ? storedEntry : entry;
  return { ...entry, addedAt: storedEntry.addedAt, statusChangedAt };
}

/** Dates the undated episodes of `entry` by the log of `source`. */
function fillWatchLog({ watchLog, watchedEpisodes }: LibraryEntry, source: LibraryEntry) {
  if (!source.watchLog || isEqual(watchLog, source.watchLog)) return watchLog;
  return (watchLog ?? []).reduce(
    (log, [date, firstEpisode, lastEpisode]) => setWatchDate(log, firstEpisode, lastEpisode, date),
    setWatchDate(source.watchLog, watchedEpisodes + 1, Infinity, null),
  );
}

function fillDates(entry: LibraryEntry, source: LibraryEntry): LibraryEntry {
  const fields: Partial<LibraryEntry> = {
    startedOn: entry.startedOn ?? source.startedOn,
    watchLog: fillWatchLog(entry, source),
  };
  const completionDate = getCompletionDate(entry);
  if (isWatchedStatus(entry.status)) {
    if (!completionDate && isWatchedStatus(source.status)) {
      fields.completedAt = source.completedAt;
      fields.completedAtPrecision = source.completedAtPrecision;
    }
  } else if (entry.status === source.status && entry.inactiveReason === source.inactiveReason) {
    fields.stoppedOn = entry.stoppedOn ?? source.stoppedOn;
    // Release 1.0 imported the end date of a Watching title as a completion.
    if (
      completionDate &&
      entry.completedAtPrecision &&
      formatPartialDate(completionDate) === source.stoppedOn
    ) {
      fields.completedAt = null;
      fields.completedAtPrecision = undefined;
    }
  }
  return assignFields(entry, fields);
}

/** The library's rewatches can be dated, so they are kept and only extended by what the list adds. */
function combineRewatches(
  entry: LibraryEntry,
  storedEntry: LibraryEntry,
  fileEntry: LibraryEntry,
): LibraryEntry {
  if (!storedEntry.rewatches) return assignFields(entry, { rewatches: fileEntry.rewatches });
  if (entry.rewatches === storedEntry.rewatches) return entry;
  const storedRewatch = getActiveRewatch(storedEntry);
  const fileRewatch = getActiveRewatch(fileEntry);
  const rewatches = storedEntry.rewatches.filter((rewatch) => rewatch !== storedRewatch);
  const activeRewatch = storedRewatch ?? fileRewatch;
  if (activeRewatch && rewatches.length < MAX_REWATCH_COUNT) {
    const watchedEpisodes = Math.max(activeRewatch.watchedEpisodes, fileRewatch?.watchedEpisodes ?? 0);
    rewatches.push({ ...activeRewatch, watchedEpisodes });
  }
  const count = Math.max(countFinishedRewatches(storedEntry), countFinishedRewatches(fileEntry));
  return setRewatchCount({ ...entry, rewatches }, count, null);
}

/**
 * Adds to `entry` the values that only one of the two versions has. A value that another tracker's list lacks
 * was not removed by the viewer, and release 1.0 did not import most of a list's values.
 */
function fillMissingValues(
  entry: LibraryEntry,
  storedEntry: LibraryEntry,
  fileEntry: LibraryEntry,
): LibraryEntry {
  const isFavourite = storedEntry.status === 'favourite' && isWatchedStatus(entry.status);
  let filledEntry = assignFields(combineRewatches(entry, storedEntry, fileEntry), {
    status: isFavourite ? 'favourite' : entry.status,
    topRank: storedEntry.topRank,
    tags: entry.tags === storedEntry.tags ? entry.tags : changeTags(storedEntry.tags, entry.tags ?? [], []),
  });
  if (!isWatchedStatus(entry.status))
    filledEntry = { ...abandonRewatch({ ...filledEntry, status: 'completed' }), status: entry.status };
  filledEntry = keepStoredInstants(fillDates(fillDates(filledEntry, storedEntry), fileEntry), storedEntry);
  if (countWatchRecords(filledEntry) > MAX_WATCH_RECORD_COUNT) return entry;
  return assembleEntry(entry, (group) => ({
    ...readGroup(entry, group),
    content: readGroup(filledEntry, group).content,
  }));
}

/** Merge: in each field group the newer edit wins, and a tie keeps `storedEntry`. */
export function mergeFileEntry(
  storedEntry: LibraryEntry,
  fileEntry: LibraryEntry,
  isBackup: boolean,
): LibraryEntry {
  const incomingEntry = assembleEntry(fileEntry, (group) => {
    const isTie = group !== 'note' && getEditTime(storedEntry, group) === getEditTime(fileEntry, group);
    return readGroup(isTie && hasGroupContent(storedEntry, group) ? storedEntry : fileEntry, group);
  });
  const entry = mergeEntries(storedEntry, incomingEntry);
  return isBackup || storedEntry.deleted ? entry : fillMissingValues(entry, storedEntry, fileEntry);
}

/** Merge, for a title whose file version the viewer chose. */
export function preferFileEntry(
  storedEntry: LibraryEntry,
  fileEntry: LibraryEntry,
  isBackup: boolean,
): LibraryEntry {
  if (isBackup || storedEntry.deleted) return fileEntry;
  const entry = assembleEntry(
    storedEntry,
    (group) => readGroup(hasGroupContent(fileEntry, group) ? fileEntry : storedEntry, group),
    { ...getUngroupedFields(storedEntry), ...getUngroupedFields(fileEntry) },
  );
  return fillMissingValues(entry, storedEntry, fileEntry);
}

export function replaceWithFileEntry(
  storedEntry: LibraryEntry,
  fileEntry: LibraryEntry,
  isBackup: boolean,
): LibraryEntry {
  return isBackup || storedEntry.deleted ? fileEntry : keepStoredInstants(fileEntry, storedEntry);
}
