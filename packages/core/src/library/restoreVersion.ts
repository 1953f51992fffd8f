import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addMillisecond, assembleEntry, createTombstone, getEditTime, readGroup } from './fieldGroups';
import type { LibraryEntry } from './libraryEntry';
import { joinNoteVersions } from './noteVersions';

/** Returns `entry` with the times at which the viewer edited it, as a backup holds and an import compares. */
export function revertToOriginalEditTimes(entry: LibraryEntry): LibraryEntry {
  if (!entry.originalEditTimes) return entry;
  return assembleEntry(entry, (group) => {
    const version = readGroup(entry, group);
    return { ...version, editTime: version.originalEditTime };
  });
}

/**
 * Returns what to store so that a title holds the content of `restoredEntry`, where null is an absent title.
 * A group keeps its edit time, unless `cloudEntry`, the newest version that may be in the cloud, would then
 * replace it. Such a group takes that version's time plus 1 ms, so any real edit of another phone still wins.
 */
export function supersedeCloudVersion(
  restoredEntry: LibraryEntry | null,
  cloudEntry: LibraryEntry | null,
): LibraryEntry | null {
  if (!cloudEntry) return restoredEntry;
  const entry = restoredEntry ?? createTombstone(cloudEntry.animeId, undefined, cloudEntry.id);
  return assembleEntry(entry, (group) => {
    const version = readGroup(entry, group);
    const cloudVersion = readGroup(cloudEntry, group);
    const isNewer = version.editTime > cloudVersion.editTime;
    if (isEqual(version.content, cloudVersion.content)) return isNewer ? version : cloudVersion;
    return {
      ...version,
      editTime: isNewer ? version.editTime : addMillisecond(cloudVersion.editTime),
      noteVersion: group === 'note' ? joinNoteVersions([version, cloudVersion]) : undefined,
    };
  });
}

/**
 * Makes the edits of `localEntry` since `baseEntry` supersede the older content that another phone restored in
 * `remoteEntry`. Such content took the time of the edit that it reverted, and a reverted edit replaces nothing.
 */
export function supersedeRestoredGroups(
  localEntry: LibraryEntry,
  baseEntry: LibraryEntry | null,
  remoteEntry: LibraryEntry,
): LibraryEntry {
  if (!remoteEntry.originalEditTimes) return localEntry;
  const supersedingEntry = supersedeCloudVersion(localEntry, remoteEntry) ?? localEntry;
  return assembleEntry(localEntry, (group) => {
    const version = readGroup(localEntry, group);
    const remoteVersion = readGroup(remoteEntry, group);
    const isUnconfirmed = !baseEntry || version.editTime > getEditTime(baseEntry, group);
    // The merge keeps both texts.
    const hasTwoNotes = version.content.note !== undefined && remoteVersion.content.note !== undefined;
    return isUnconfirmed && !hasTwoNotes && version.originalEditTime > remoteVersion.originalEditTime
      ? readGroup(supersedingEntry, group)
      : version;
  });
}
