import type { LibraryEntry } from './libraryEntry';

/** Last writer wins for two versions of one title. An equal `updatedAt` keeps `currentEntry`. */
export function mergeEntries(
  currentEntry: LibraryEntry | undefined,
  incomingEntry: LibraryEntry,
): LibraryEntry {
  return currentEntry && currentEntry.updatedAt >= incomingEntry.updatedAt ? currentEntry : incomingEntry;
}
