import {
  assembleEntry,
  assignFields,
  getLastEditTime,
  getUngroupedFields,
  hasGroupContent,
  hasSameContent,
  readGroup,
} from './fieldGroups';
import { isWatchedStatus, LIBRARY_STATUSES, type LibraryEntry } from './libraryEntry';
import { mergeEntries } from './mergeEntries';
import { compareProgress } from './progress';
import { changeTags } from './tags';
import { setWatchDate } from './watchLog';

export type JoinSide = 'phone' | 'cloud';

/** The dates of adding and of the status change always differ between phones, and are not compared. */
export function hasJoinConflict(phoneEntry: LibraryEntry, cloudEntry: LibraryEntry): boolean {
  if (phoneEntry.deleted || cloudEntry.deleted) return false;
  const { addedAt, statusChangedAt } = cloudEntry;
  return !hasSameContent({ ...phoneEntry, addedAt, statusChangedAt }, cloudEntry);
}

/** Returns the side with the further progress, or else the one that was edited last. */
export function getFurtherSide(phoneEntry: LibraryEntry, cloudEntry: LibraryEntry): JoinSide {
  const difference =
    compareProgress(phoneEntry, cloudEntry) ||
    LIBRARY_STATUSES.indexOf(phoneEntry.status) - LIBRARY_STATUSES.indexOf(cloudEntry.status);
  const isPhoneFurther = difference
    ? difference > 0
    : getLastEditTime(phoneEntry) > getLastEditTime(cloudEntry);
  return isPhoneFurther ? 'phone' : 'cloud';
}

/** Adds to `entry` the dates, rewatches and rank that only `otherEntry` has: what format version 1 lacks. */
export function fillVersion2Fields(entry: LibraryEntry, otherEntry: LibraryEntry): LibraryEntry {
  if (entry.deleted || otherEntry.deleted) return entry;
  const otherLog = setWatchDate(otherEntry.watchLog, entry.watchedEpisodes + 1, Infinity, null);
  return assignFields(entry, {
    startedOn: entry.startedOn ?? otherEntry.startedOn,
    stoppedOn: entry.stoppedOn ?? (entry.inactiveReason && otherEntry.stoppedOn),
    watchLog: (entry.watchLog ?? []).reduce(
      (log, [date, first, last]) => setWatchDate(log, first, last, date),
      otherLog,
    ),
    rewatches: entry.rewatches ?? otherEntry.rewatches,
    topRank: entry.topRank ?? otherEntry.topRank,
  });
}

/**
 * Combines two versions of a title from libraries with no common history, whose edit times say nothing about
 * each other. `keptEntry` decides a value that both have. Values of one side, all tags and both notes are kept.
 */
export function joinEntries(keptEntry: LibraryEntry, otherEntry: LibraryEntry): LibraryEntry {
  const { completedAt, completedAtPrecision } =
    isWatchedStatus(keptEntry.status) && keptEntry.completedAt === null ? otherEntry : keptEntry;
  const filledEntry = assignFields(fillVersion2Fields(keptEntry, otherEntry), {
    completedAt,
    completedAtPrecision,
    userScore: keptEntry.userScore ?? otherEntry.userScore,
    tags: changeTags(keptEntry.tags, otherEntry.tags ?? [], []),
  });
  return assembleEntry(
    keptEntry,
    (group) => {
      if (!hasGroupContent(keptEntry, group)) return readGroup(otherEntry, group);
      if (group === 'note' && otherEntry.note) return readGroup(mergeEntries(keptEntry, otherEntry), group);
      return { ...readGroup(keptEntry, group), content: readGroup(filledEntry, group).content };
    },
    { ...getUngroupedFields(otherEntry), ...getUngroupedFields(keptEntry) },
  );
}
