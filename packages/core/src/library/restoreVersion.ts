import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addMillisecond, assembleEntry, createTombstone, readGroup } from './fieldGroups';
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
