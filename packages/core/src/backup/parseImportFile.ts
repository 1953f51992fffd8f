import { decompressGzip, isGzip } from './decompressGzip';
import { ImportError, type ImportProblem, MAX_IMPORT_BYTE_COUNT } from './ImportError';
import { parseBackupJson } from './parseBackupJson';
import { parseMalXml } from './parseMalXml';
import type { ImportSource } from './planImport';
import type { LibraryEntry } from '../library/libraryEntry';
import { mergeEntries } from '../library/mergeEntries';

/** Has no name, because the name of a MyAnimeList export contains the user id. */
export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Frees the picker's temporary copy. The viewer's own file is not touched. */
  release: () => void;
}

export interface ImportFile extends ImportSource {
  /** The entries left out because another entry has the same `animeId`. */
  duplicateCount: number;
  /** The entries left out because they have no MyAnimeList id. */
  missingIdCount: number;
  /** Taiga 2 writes the ids of the service that it syncs with, which need not be MyAnimeList. */
  hasUncertainIds: boolean;
}

export type ImportFileResult =
  { file: ImportFile; problem?: never } | { file?: never; problem: ImportProblem };

function removeDuplicates(entries: readonly LibraryEntry[]): LibraryEntry[] {
  const entriesByAnimeId = new Map<number, LibraryEntry>();
  for (const entry of entries) {
    entriesByAnimeId.set(entry.animeId, mergeEntries(entriesByAnimeId.get(entry.animeId), entry));
  }
  return [...entriesByAnimeId.values()];
}

function parseText(text: string, nowMs: number): Omit<ImportFile, 'duplicateCount'> {
  if (text.startsWith('<')) return { format: 'mal', ...parseMalXml(text, nowMs) };
  if (text.startsWith('{') || text.startsWith('[')) {
    return { format: 'json', entries: parseBackupJson(text), missingIdCount: 0, hasUncertainIds: false };
  }
  throw new ImportError({ code: text === '' ? 'emptyFile' : 'unknownFileType' });
}

/** Identifies the format by content, since a picker's file name and MIME type are unreliable. */
export function parseImportFile(bytes: Uint8Array, nowMs: number): ImportFileResult {
  try {
    const text = new TextDecoder().decode(isGzip(bytes) ? decompressGzip(bytes) : bytes);
    const contents = parseText(text.trim(), nowMs);
    const entries = removeDuplicates(contents.entries);
    return { file: { ...contents, entries, duplicateCount: contents.entries.length - entries.length } };
  } catch (error) {
    if (error instanceof ImportError) return { problem: error.problem };
    throw error;
  }
}

/** Refuses a file over the size limit without reading it. */
export async function readImportFile(pickedFile: PickedFile): Promise<ImportFileResult> {
  if (pickedFile.byteCount > MAX_IMPORT_BYTE_COUNT) return { problem: { code: 'tooLarge' } };
  return parseImportFile(await pickedFile.readBytes(), Date.now());
}
