import { clampTimestamps } from './clampTimestamps';
import { type IncrementalTask, mapIncrementally, runToCompletion } from './incrementalTask';
import { mergeFileEntry, preferFileEntry, replaceWithFileEntry } from './resolveEntry';
import { hasSameContent, isSameVersion } from '../library/fieldGroups';
import {
  type EntriesByAnimeId,
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
  MAX_SYNCED_ENTRY_COUNT,
} from '../library/libraryEntry';
import { revertToOriginalEditTimes } from '../library/restoreVersion';
import { formatTimestamp } from '../primitives';

export type LibraryFileFormat = 'json' | 'mal';
export type ImportFormat = LibraryFileFormat | 'anilist';
export type ImportMode = 'merge' | 'replace';
/** `kept` is a title whose file version differs, and whose library version or removal stands. */
export type ImportChangeType = 'added' | 'updated' | 'removed' | 'kept';

export interface ImportSource {
  format: ImportFormat;
  /** At most one for each `animeId`. A `json` file from another writer can include tombstones. */
  entries: LibraryEntry[];
  /** The titles for which the viewer chose the file's version in a Merge. */
  preferredAnimeIds?: ReadonlySet<number>;
}

/** Both versions of a title. Null is a title that is absent or removed. */
export interface PlannedTitle {
  animeId: number;
  libraryEntry: LibraryEntry | null;
  fileEntry: LibraryEntry | null;
  /** Whether choosing the file's version gives another result than merging. */
  hasChoice: boolean;
  /** Whether merging takes values from both versions. */
  isCombined?: boolean;
}

export interface ImportPlan {
  /** What to store. It can include a title of which only an edit time or `fallbackTitle` changes. */
  changes: { animeId: number; entry: LibraryEntry | null }[];
  titles: Record<ImportChangeType, PlannedTitle[]>;
  addedCount: number;
  updatedCount: number;
  removedCount: number;
  /** The titles in the file that are not added, because the library has a newer tombstone. */
  supersededByTombstoneCount: number;
  entryLimit: number;
  exceedsEntryLimit: boolean;
}

function getLiveEntry(entry: LibraryEntry | undefined): LibraryEntry | null {
  return entry && !entry.deleted ? entry : null;
}

function hasSameVisibleContent(left: LibraryEntry, right: LibraryEntry): boolean {
  return left === right || (left.deleted && right.deleted) || hasSameContent(left, right);
}

export function countChangedTitles({ addedCount, updatedCount, removedCount }: ImportPlan): number {
  return addedCount + updatedCount + removedCount;
}

/** Computes what an import changes. The preview shows this plan and `importEntries` applies it. */
export function* planImportIncrementally(
  storedEntries: EntriesByAnimeId,
  source: ImportSource,
  mode: ImportMode,
  nowMs: number,
): IncrementalTask<ImportPlan> {
  const now = formatTimestamp(nowMs);
  const isBackup = source.format === 'json';
  const changes: ImportPlan['changes'] = [];
  const titles: ImportPlan['titles'] = { added: [], updated: [], removed: [], kept: [] };

  function planTitle(sourceEntry: LibraryEntry): void {
    const { animeId } = sourceEntry;
    const storedEntry = storedEntries[animeId] && revertToOriginalEditTimes(storedEntries[animeId]);
    const fileEntry = clampTimestamps(
      revertToOriginalEditTimes(sourceEntry),
      mode === 'merge' ? storedEntry : undefined,
      now,
    );
    const libraryEntry = getLiveEntry(storedEntry);
    if (fileEntry.deleted && !libraryEntry) return;
    const title: PlannedTitle = {
      animeId,
      libraryEntry,
      fileEntry: getLiveEntry(fileEntry),
      hasChoice: false,
    };

    let entry = fileEntry;
    if (storedEntry && mode === 'replace') entry = replaceWithFileEntry(storedEntry, fileEntry, isBackup);
    else if (storedEntry) {
      const preferredEntry = preferFileEntry(storedEntry, fileEntry, isBackup);
      entry = mergeFileEntry(storedEntry, fileEntry, isBackup);
      title.hasChoice = !hasSameVisibleContent(entry, preferredEntry);
      title.isCombined = title.hasChoice && !hasSameVisibleContent(entry, storedEntry);
      if (source.preferredAnimeIds?.has(animeId)) entry = preferredEntry;
    }

    if (storedEntry && hasSameVisibleContent(storedEntry, entry)) {
      if (title.hasChoice) titles.kept.push(title);
      if (mode === 'replace' || isSameVersion(storedEntry, entry)) return;
    } else if (entry.deleted) titles.removed.push(title);
    else titles[libraryEntry ? 'updated' : 'added'].push(title);
    changes.push({ animeId, entry });
  }
  yield* mapIncrementally(source.entries, planTitle);

  const libraryEntries = Object.values(storedEntries).filter((entry) => !entry.deleted);
  if (mode === 'replace') {
    const fileAnimeIds = new Set(source.entries.map((entry) => entry.animeId));
    for (const libraryEntry of libraryEntries) {
      const { animeId } = libraryEntry;
      if (fileAnimeIds.has(animeId)) continue;
      titles.removed.push({ animeId, libraryEntry, fileEntry: null, hasChoice: false });
      changes.push({ animeId, entry: null });
    }
  }

  const addedCount = titles.added.length;
  const removedCount = titles.removed.length;
  // Sync can take a library past the limit for adding titles, and its backup must still be restorable.
  const entryLimit =
    source.entries.length > MAX_LIBRARY_ENTRY_COUNT ? MAX_SYNCED_ENTRY_COUNT : MAX_LIBRARY_ENTRY_COUNT;
  return {
    changes,
    titles,
    addedCount,
    updatedCount: titles.updated.length,
    removedCount,
    supersededByTombstoneCount: titles.kept.filter(({ libraryEntry }) => !libraryEntry).length,
    entryLimit,
    exceedsEntryLimit: addedCount > 0 && libraryEntries.length + addedCount - removedCount > entryLimit,
  };
}

export function planImport(...parameters: Parameters<typeof planImportIncrementally>): ImportPlan {
  return runToCompletion(planImportIncrementally(...parameters));
}
