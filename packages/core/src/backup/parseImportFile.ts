import { readObject } from './anilist/jsonValues';
import { isAccountDownload, parseAccountDownload } from './anilist/parseAccountDownload';
import { isApiDump, parseApiDump } from './anilist/parseApiDump';
import { checkJsonLimits } from './checkJsonLimits';
import { decompressGzip } from './decompressGzip';
import { ImportError, type ImportProblem, MAX_BACKUP_BYTE_COUNT, MAX_IMPORT_BYTE_COUNT } from './ImportError';
import { type IncrementalTask, runInTimeSlices, runToCompletion, scaleProgress } from './incrementalTask';
import { parseMalXml } from './mal/parseMalXml';
import { parseBackupJson } from './parseBackupJson';
import type { ImportSource } from './planImport';
import { mergeFileEntry } from './resolveEntry';
import { type AnimeIdByAnilistId, convertTrackerList } from './tracker/convertTrackerList';
import type { ImportOmission, TrackerList } from './tracker/trackerList';
import type { LibraryEntry } from '../library/libraryEntry';

/** Has no name, because the name of a MyAnimeList export contains the user id. */
export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Frees the picker's temporary copy. The viewer's own file is not touched. */
  release: () => void;
}

export interface ImportFile extends ImportSource {
  /** The entries that were merged into another entry with the same `animeId`. */
  duplicateCount: number;
  omissions: ImportOmission[];
  hasUncertainIds: boolean;
}

export type ImportFileResult =
  { file: ImportFile; problem?: never } | { file?: never; problem: ImportProblem };

/** The entries of a backup, or another tracker's list. */
type FileContents = LibraryEntry[] | TrackerList;

/** The progress at the end of parsing, and of mapping ids. */
const PARSED_FRACTION = 0.6;
const MAPPED_FRACTION = 0.8;

function startsWithBytes(bytes: Uint8Array, ...prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

function identifyUnreadableFile(bytes: Uint8Array) {
  if (startsWithBytes(bytes, 0x50, 0x4b, 0x03, 0x04)) return 'zip';
  const hasByteOrderMark = startsWithBytes(bytes, 0xff, 0xfe) || startsWithBytes(bytes, 0xfe, 0xff);
  const hasWideCharacter = /^(\0[<{]|[<{]\0)/.test(String.fromCharCode(...bytes.subarray(0, 2)));
  return hasByteOrderMark || hasWideCharacter ? 'utf16' : 'unknownFileType';
}

function parseJson(text: string): IncrementalTask<FileContents> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ImportError({ code: 'malformedJson' });
  }
  const fields = readObject(json);
  if (isAccountDownload(fields)) return parseAccountDownload(fields);
  return isApiDump(fields) ? parseApiDump(fields) : parseBackupJson(json);
}

/** Identifies the format by content, since a picker's file name and MIME type are unreliable. */
function* parseContents(fileBytes: Uint8Array): IncrementalTask<FileContents> {
  const decoder = new TextDecoder();
  const isJsonObject = decoder.decode(fileBytes.subarray(0, 64)).trimStart().startsWith('{');
  if (fileBytes.length > MAX_IMPORT_BYTE_COUNT && !isJsonObject) throw new ImportError({ code: 'tooLarge' });

  const isGzip = startsWithBytes(fileBytes, 0x1f, 0x8b);
  const bytes = isGzip ? yield* scaleProgress(decompressGzip(fileBytes), 0, 0.2) : fileBytes;
  const text = decoder.decode(bytes).trim();
  if (text === '') throw new ImportError({ code: 'emptyFile' });
  if (!/^[<{[]/.test(text) || text[1] === '\0')
    throw new ImportError({ code: identifyUnreadableFile(bytes) });
  if (text.startsWith('<')) return yield* scaleProgress(parseMalXml(text), 0.2, 1);
  yield* scaleProgress(checkJsonLimits(bytes), 0.2, 0.4);
  return yield* scaleProgress(parseJson(text), 0.4, 1);
}

function* createImportFile(
  contents: FileContents,
  animeIdByAnilistId: AnimeIdByAnilistId,
  nowMs: number,
): IncrementalTask<ImportFile> {
  const isBackup = Array.isArray(contents);
  const format = isBackup ? 'json' : contents.format;
  const { entries, omissions } = isBackup
    ? { entries: contents, omissions: [] }
    : yield* convertTrackerList(contents, animeIdByAnilistId, nowMs);
  const entriesByAnimeId = new Map<number, LibraryEntry>();
  for (const entry of entries) {
    const earlierEntry = entriesByAnimeId.get(entry.animeId);
    entriesByAnimeId.set(entry.animeId, earlierEntry ? mergeFileEntry(earlierEntry, entry, isBackup) : entry);
  }
  return {
    format,
    entries: [...entriesByAnimeId.values()],
    duplicateCount: entries.length - entriesByAnimeId.size,
    omissions,
    hasUncertainIds: !isBackup && contents.hasUncertainIds,
  };
}

function convertError(error: unknown): ImportFileResult {
  if (error instanceof ImportError) return { problem: error.problem };
  throw error;
}

/** Parses in one synchronous step. Screens use `readImportFile`. */
export function parseImportFile(
  bytes: Uint8Array,
  nowMs: number,
  animeIdByAnilistId: AnimeIdByAnilistId = new Map(),
): ImportFileResult {
  try {
    const contents = runToCompletion(parseContents(bytes));
    return { file: runToCompletion(createImportFile(contents, animeIdByAnilistId, nowMs)) };
  } catch (error) {
    return convertError(error);
  }
}

interface ReadOptions {
  /** Called only for a file that names its titles by AniList id. */
  mapAnilistIds: (
    anilistIds: number[],
    onProgress: (fraction: number) => void,
  ) => Promise<AnimeIdByAnilistId>;
  onProgress: (fraction: number) => void;
}

/** Parses in time slices. Refuses a file over the size limit without reading it. */
export async function readImportFile(
  pickedFile: PickedFile,
  { mapAnilistIds, onProgress }: ReadOptions,
): Promise<ImportFileResult> {
  if (pickedFile.byteCount > MAX_BACKUP_BYTE_COUNT) return { problem: { code: 'tooLarge' } };
  try {
    const parsing = parseContents(await pickedFile.readBytes());
    const contents = await runInTimeSlices(scaleProgress(parsing, 0, PARSED_FRACTION), onProgress);
    const anilistIds = Array.isArray(contents)
      ? []
      : contents.records.flatMap(({ anilistId }) => anilistId ?? []);
    let animeIdByAnilistId: AnimeIdByAnilistId = new Map();
    if (anilistIds.length > 0) {
      const reportMapping = (fraction: number) =>
        onProgress(PARSED_FRACTION + fraction * (MAPPED_FRACTION - PARSED_FRACTION));
      animeIdByAnilistId = await mapAnilistIds(anilistIds, reportMapping).catch(() => {
        throw new ImportError({ code: 'catalogueUnavailable' });
      });
    }
    const conversion = createImportFile(contents, animeIdByAnilistId, Date.now());
    return { file: await runInTimeSlices(scaleProgress(conversion, MAPPED_FRACTION, 1), onProgress) };
  } catch (error) {
    return convertError(error);
  }
}
