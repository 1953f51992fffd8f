import { DAY_MS } from '../duration';
import { createTombstone, hasSameContent } from '../library/fieldGroups';
import { formatTimestamp } from '../primitives';
import {
  type EntriesByAnimeId,
  type EntryChange,
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
} from '../library/libraryEntry';
import { mergeEntries } from '../library/mergeEntries';

export type LibraryFileFormat = 'json' | 'mal';
export type ImportMode = 'merge' | 'replace';

export interface ImportSource {
  /** A `mal` file has no modification times, so the `updatedAt` of its entries is ignored. */
  format: LibraryFileFormat;
  /** At most one for each `animeId`. A `json` file from another writer can include tombstones. */
  entries: LibraryEntry[];
}

export interface ImportPlan {
  changes: EntryChange[];
  addedCount: number;
  updatedCount: number;
  removedCount: number;
  /** The titles in the file that are not added, because the library has a newer tombstone. */
  supersededByTombstoneCount: number;
  exceedsEntryLimit: boolean;
}

/** Returns the entry to store for one title of the file, or null to leave `storedEntry` as it is. */
type EntryResolver = (
  storedEntry: LibraryEntry | undefined,
  fileEntry: LibraryEntry,
  nowMs: number,
) => LibraryEntry | null;

/** Lowers each instant to `maxTimestamp`. A finish date after it becomes unknown. */
function clampTimestamps(entry: LibraryEntry, maxTimestamp: string): LibraryEntry {
  const clampTimestamp = (timestamp: string) => (timestamp > maxTimestamp ? maxTimestamp : timestamp);
  const { completedAtPrecision, ...otherFields } = entry;
  const { completedAt } = entry;
  const clampedEntry = {
    ...otherFields,
    addedAt: clampTimestamp(entry.addedAt),
    statusChangedAt: clampTimestamp(entry.statusChangedAt),
    updatedAt: clampTimestamp(entry.updatedAt),
  };
  if (completedAt === null) return clampedEntry;
  if (!completedAtPrecision) return { ...clampedEntry, completedAt: clampTimestamp(completedAt) };
  // A calendar date has no time zone, so today's date can be up to a day ahead of UTC.
  return Date.parse(completedAt) > Date.parse(maxTimestamp) + DAY_MS
    ? { ...clampedEntry, completedAt: null }
    : { ...clampedEntry, completedAtPrecision };
}

const overwriteEntry: EntryResolver = (storedEntry, fileEntry, nowMs) => {
  if (storedEntry && hasSameContent(storedEntry, fileEntry)) return null;
  return clampTimestamps(fileEntry, formatTimestamp(nowMs));
};

const keepNewerEntry: EntryResolver = (storedEntry, fileEntry, nowMs) => {
  if (mergeEntries(storedEntry, fileEntry) === storedEntry) return null;
  const entry = clampTimestamps(fileEntry, formatTimestamp(nowMs));
  // An entry dated in the future is also newer than the clamped copy that an earlier merge stored.
  const isAlreadyMerged =
    storedEntry &&
    entry.updatedAt !== fileEntry.updatedAt &&
    hasSameContent(storedEntry, clampTimestamps(fileEntry, storedEntry.updatedAt));
  return isAlreadyMerged ? null : entry;
};

const addMissingEntry: EntryResolver = (storedEntry, fileEntry, nowMs) =>
  storedEntry && !storedEntry.deleted ? null : overwriteEntry(storedEntry, fileEntry, nowMs);

/** Keeps the stored `addedAt` and `statusChangedAt`, which a MyAnimeList file does not record. */
const overwriteMalFields: EntryResolver = (storedEntry, fileEntry, nowMs) => {
  if (!storedEntry || storedEntry.deleted) return overwriteEntry(storedEntry, fileEntry, nowMs);
  const { statusChangedAt } = storedEntry.status === fileEntry.status ? storedEntry : fileEntry;
  return overwriteEntry(storedEntry, { ...fileEntry, addedAt: storedEntry.addedAt, statusChangedAt }, nowMs);
};

const ENTRY_RESOLVERS: Record<LibraryFileFormat, Record<ImportMode, EntryResolver>> = {
  json: { merge: keepNewerEntry, replace: overwriteEntry },
  mal: { merge: addMissingEntry, replace: overwriteMalFields },
};

/** Computes what an import changes. The preview shows this plan and `importEntries` applies it. */
export function planImport(
  storedEntries: EntriesByAnimeId,
  source: ImportSource,
  mode: ImportMode,
  nowMs: number,
): ImportPlan {
  const resolveEntry = ENTRY_RESOLVERS[source.format][mode];
  const changes: EntryChange[] = [];
  let supersededByTombstoneCount = 0;
  for (const fileEntry of source.entries) {
    const storedEntry = storedEntries[fileEntry.animeId];
    const previousEntry = storedEntry && !storedEntry.deleted ? storedEntry : null;
    if (fileEntry.deleted && !previousEntry) continue;
    const entry = resolveEntry(storedEntry, fileEntry, nowMs);
    if (entry) changes.push({ previousEntry, entry });
    else if (!previousEntry) supersededByTombstoneCount += 1;
  }

  const currentEntries = Object.values(storedEntries).filter((entry) => !entry.deleted);
  if (mode === 'replace') {
    const fileAnimeIds = new Set(source.entries.map((entry) => entry.animeId));
    for (const previousEntry of currentEntries) {
      if (fileAnimeIds.has(previousEntry.animeId)) continue;
      changes.push({ previousEntry, entry: createTombstone(previousEntry.animeId) });
    }
  }

  const addedCount = changes.filter(({ previousEntry }) => previousEntry === null).length;
  const removedCount = changes.filter(({ entry }) => entry.deleted).length;
  return {
    changes,
    addedCount,
    updatedCount: changes.length - addedCount - removedCount,
    removedCount,
    supersededByTombstoneCount,
    exceedsEntryLimit:
      addedCount > 0 && currentEntries.length + addedCount - removedCount > MAX_LIBRARY_ENTRY_COUNT,
  };
}
