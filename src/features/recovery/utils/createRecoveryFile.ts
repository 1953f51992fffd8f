import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/libraryEntry';
import { mergeEntries } from '@mitacho/core/mergeEntries';
import { formatTimestamp } from '@mitacho/core/primitives';

import type { OutputFile } from '@/services/files/FileService';
import type { EntriesByAnimeId } from '@/store/library/entriesSlice';
import { decodeShard } from '@/store/persistence/shardCodec';

/** Returns no entries for a damaged shard, and for a value that is not a shard of entries. */
function decodeEntries(text: string | null): LibraryEntry[] {
  const entries: EntriesByAnimeId = {};
  try {
    decodeShard(text ?? '', entries, libraryEntrySchema);
    return Object.values(entries);
  } catch {
    return [];
  }
}

/** The file holds `storedItems` unchanged, and is also a backup of the entries that are still readable. */
export function createRecoveryFile(storedItems: Record<string, string | null>, nowMs: number) {
  const entriesByAnimeId: EntriesByAnimeId = {};
  for (const entry of Object.values(storedItems).flatMap(decodeEntries)) {
    entriesByAnimeId[entry.animeId] = mergeEntries(entriesByAnimeId[entry.animeId], entry);
  }
  const entries = Object.values(entriesByAnimeId).filter((entry) => !entry.deleted);
  const file: OutputFile = {
    name: 'mitacho-recovery.json',
    mimeType: 'application/json',
    contents: JSON.stringify({
      format: 'anime-library',
      version: 1,
      exportedAt: formatTimestamp(nowMs),
      entries,
      storedItems,
    }),
  };
  return { file, entryCount: entries.length };
}
