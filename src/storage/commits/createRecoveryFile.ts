import type { OutputFile } from '@/services/files';
import { createBackupFile } from '@mitacho/core/backup/backupFile';
import {
  type EntriesByAnimeId,
  type LibraryEntry,
  libraryEntrySchema,
} from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { decodeShard, type Table } from './shardCodec';

/** Returns the rows of `text` that are valid entries. `text` can be any stored value, or a damaged one. */
function decodeEntries(text: string | null): LibraryEntry[] {
  const rows: Table = {};
  try {
    decodeShard(text ?? '', rows);
    return Object.values(rows).flatMap((row) => libraryEntrySchema.safeParse(row).data ?? []);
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
    contents: JSON.stringify({ ...createBackupFile(entries, nowMs), storedItems }),
  };
  return { file, entryCount: entries.length };
}
