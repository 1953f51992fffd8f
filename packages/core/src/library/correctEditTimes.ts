import { mapValues } from 'es-toolkit/object/mapValues';

import { assembleEntry, getEditTime, readGroup } from './fieldGroups';
import type { LibraryEntry } from './libraryEntry';
import { formatTimestamp } from '../primitives';

/** Applies `correctTime` to each edit that was never sent. It stays newer than `cloudEntry`, which it replaced. */
export function correctEditTimes(
  entry: LibraryEntry,
  cloudEntry: LibraryEntry | null,
  correctTime: (timeMs: number) => number,
): LibraryEntry {
  return assembleEntry(entry, (group) => {
    const version = readGroup(entry, group);
    const editTimeMs = Date.parse(version.editTime);
    const minimumTimeMs = (cloudEntry ? Date.parse(getEditTime(cloudEntry, group)) : 0) + 1;
    // A restored group did not take its time from the clock.
    if (version.originalEditTime < version.editTime || editTimeMs <= minimumTimeMs) return version;
    const editTime = formatTimestamp(Math.max(minimumTimeMs, correctTime(editTimeMs)));
    const noteVersion =
      version.noteVersion && mapValues(version.noteVersion, (time) => (time > editTime ? editTime : time));
    return { ...version, editTime, originalEditTime: editTime, noteVersion };
  });
}
