import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  addMillisecond,
  assembleEntry,
  getOriginalEditTime,
  getUngroupedFields,
  type GroupVersion,
  hasGroupContent,
  isSameVersion,
  readGroup,
} from './fieldGroups';
import { FIELD_GROUPS, type FieldGroup, type LibraryEntry } from './libraryEntry';
import { includesNoteVersion, joinNoteTexts, joinNoteVersions } from './noteVersions';
import { spreadObjects } from '../ownProperties';

/** A total order that every phone computes alike. The value that holds more comes last. */
function compareValues(left: unknown, right: unknown): number {
  const leftJson = JSON.stringify(left);
  const rightJson = JSON.stringify(right);
  return leftJson.length - rightJson.length || Number(leftJson > rightJson) - Number(leftJson < rightJson);
}

/** Orders by edit time. On a tie, a removal comes first, since it holds the least. */
function compareVersions(left: GroupVersion, right: GroupVersion): number {
  return (
    compareValues(left.editTime, right.editTime) ||
    compareValues(left.originalEditTime, right.originalEditTime) ||
    Number(right.content.deleted === true) - Number(left.content.deleted === true) ||
    (isEqual(left.content, right.content) ? 0 : compareValues(left.content, right.content))
  );
}

function mergeNotes(older: GroupVersion, newer: GroupVersion): GroupVersion {
  const olderText = older.content.note;
  const newerText = newer.content.note;
  if (olderText === undefined || newerText === undefined || isEqual(older, newer)) return newer;
  const noteVersion = joinNoteVersions([older, newer]);
  if (includesNoteVersion(newer, older)) return { ...newer, noteVersion };
  const note = includesNoteVersion(older, newer) ? olderText : joinNoteTexts(olderText, newerText);
  // `newer` can be a restored text that the viewer wrote before `older`.
  const { originalEditTime } = older.originalEditTime > newer.originalEditTime ? older : newer;
  return { ...newer, content: { note }, originalEditTime, noteVersion };
}

function mergeGroup(left: LibraryEntry, right: LibraryEntry, group: FieldGroup): GroupVersion {
  const leftVersion = readGroup(left, group);
  const rightVersion = readGroup(right, group);
  const isLeftNewer = compareVersions(leftVersion, rightVersion) >= 0;
  const newer = isLeftNewer ? leftVersion : rightVersion;
  return group === 'note' ? mergeNotes(isLeftNewer ? rightVersion : leftVersion, newer) : newer;
}

function mergeUngroupedFields(left: LibraryEntry, right: LibraryEntry): Partial<LibraryEntry> {
  const leftFields = getUngroupedFields(left);
  const rightFields = getUngroupedFields(right);
  const order = compareValues(left.updatedAt, right.updatedAt) || compareValues(leftFields, rightFields);
  return order >= 0 ? spreadObjects(rightFields, leftFields) : spreadObjects(leftFields, rightFields);
}

/** Clears restored content that the viewer entered before the removal, although its edit time is later. */
function clearRestoredGroups(tombstone: LibraryEntry): LibraryEntry {
  if (!tombstone.originalEditTimes) return tombstone;
  const removalTime = getOriginalEditTime(tombstone, 'viewing');
  return assembleEntry(tombstone, (group) => {
    const version = readGroup(tombstone, group);
    return version.originalEditTime < removalTime && hasGroupContent(tombstone, group)
      ? { content: {}, editTime: version.editTime, originalEditTime: removalTime }
      : version;
  });
}

/** A score, note or tag that outlives a removal keeps its title, since nothing shows what a tombstone holds. */
function restoreEditedTitle(tombstone: LibraryEntry, entry: LibraryEntry): LibraryEntry {
  if (entry.deleted || !FIELD_GROUPS.some((group) => hasGroupContent(tombstone, group))) return tombstone;
  return assembleEntry(entry, (group) =>
    group === 'viewing'
      ? { ...readGroup(entry, group), editTime: addMillisecond(tombstone.updatedAt) }
      : readGroup(tombstone, group),
  );
}

/**
 * Merges two versions of one title, for sync, joining, import and browser tabs: in each field group the
 * newer edit wins, and concurrent notes keep both texts. The order of the arguments does not affect the
 * result. Returns `currentEntry` itself when `incomingEntry` adds nothing.
 */
export function mergeEntries(
  currentEntry: LibraryEntry | undefined,
  incomingEntry: LibraryEntry,
): LibraryEntry {
  if (!currentEntry) return incomingEntry;
  if (isEqual(currentEntry, incomingEntry)) return currentEntry;
  let mergedEntry = assembleEntry(
    currentEntry,
    (group) => mergeGroup(currentEntry, incomingEntry, group),
    mergeUngroupedFields(currentEntry, incomingEntry),
  );
  if (mergedEntry.deleted)
    mergedEntry = restoreEditedTitle(
      clearRestoredGroups(mergedEntry),
      currentEntry.deleted ? incomingEntry : currentEntry,
    );
  return isSameVersion(currentEntry, mergedEntry) ? currentEntry : mergedEntry;
}
