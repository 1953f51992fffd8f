import { mapValues } from 'es-toolkit/object/mapValues';

import { DAY_MS } from '../duration';
import {
  assembleEntry,
  assignFields,
  getEditTime,
  getLastEditTime,
  hasSameGroupContent,
  readGroup,
} from '../library/fieldGroups';
import type { LibraryEntry } from '../library/libraryEntry';

function clampEntry(entry: LibraryEntry, maxTimestamp: string): LibraryEntry {
  const clampTimestamp = (timestamp: string) => (timestamp > maxTimestamp ? maxTimestamp : timestamp);
  let { completedAt } = entry;
  if (completedAt && !entry.completedAtPrecision) completedAt = clampTimestamp(completedAt);
  // A calendar date has no time zone, so today's date can be up to a day ahead of UTC.
  else if (completedAt && Date.parse(completedAt) > Date.parse(maxTimestamp) + DAY_MS) completedAt = null;
  const clampedEntry = assignFields(entry, {
    addedAt: clampTimestamp(entry.addedAt),
    statusChangedAt: clampTimestamp(entry.statusChangedAt),
    completedAt,
    completedAtPrecision: completedAt ? entry.completedAtPrecision : undefined,
  });
  return assembleEntry(entry, (group) => {
    const { content, editTime, originalEditTime, noteVersion } = readGroup(clampedEntry, group);
    return {
      content,
      editTime: clampTimestamp(editTime),
      originalEditTime: clampTimestamp(originalEditTime),
      noteVersion: noteVersion && mapValues(noteVersion, clampTimestamp),
    };
  });
}

/**
 * Lowers each instant of `fileEntry` to `now`, so that a wrong clock cannot outrank later edits. A finish date
 * after it becomes unknown.
 */
export function clampTimestamps(
  fileEntry: LibraryEntry,
  storedEntry: LibraryEntry | undefined,
  now: string,
): LibraryEntry {
  const { addedAt, statusChangedAt, completedAt } = fileEntry;
  const timestamps = [getLastEditTime(fileEntry, getEditTime), addedAt, statusChangedAt, completedAt ?? now];
  if (timestamps.every((timestamp) => timestamp <= now)) return fileEntry;
  const entry = clampEntry(fileEntry, now);
  if (!storedEntry) return entry;
  // A group that an earlier import clamped keeps that time, or each import of the file would be a new edit.
  const earlierEntry = clampEntry(fileEntry, storedEntry.updatedAt < now ? storedEntry.updatedAt : now);
  return assembleEntry(entry, (group) => {
    const isStored =
      group === 'note' && entry.note
        ? readGroup(storedEntry, group).content.note?.includes(entry.note)
        : hasSameGroupContent(storedEntry, earlierEntry, group);
    return readGroup(isStored && getEditTime(fileEntry, group) > now ? storedEntry : entry, group);
  });
}
