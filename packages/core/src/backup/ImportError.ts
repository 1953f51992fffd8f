const MEGABYTE = 1024 * 1024;

/** For XML, and for any file after decompression. */
export const MAX_IMPORT_MEGABYTES = 32;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * MEGABYTE;
/** For uncompressed JSON, because a backup grows with the library's notes and watch logs. */
export const MAX_BACKUP_MEGABYTES = 256;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * MEGABYTE;

/** Real lists shrink 20 to 50 times. Inflating a file up to the size limit takes seconds without a JIT. */
export const MAX_COMPRESSION_RATIO = 500;

export interface InvalidFieldProblem {
  code: 'invalidField';
  /** Starts at 1. Null for a field of the file itself. */
  entryNumber: number | null;
  field: string;
  /** Null when the field is missing. */
  quotedValue: string | null;
}

export type ImportProblem =
  | InvalidFieldProblem
  | {
      code:
        | 'catalogueUnavailable'
        | 'corruptGzip'
        | 'emptyFile'
        | 'emptyList'
        | 'malformedJson'
        | 'malformedXml'
        | 'mangaList'
        | 'newerVersion'
        | 'tooComplex'
        | 'tooCompressed'
        | 'tooLarge'
        | 'tooManyEntries'
        | 'unknownFileType'
        | 'unrelatedXml'
        | 'utf16'
        | 'zip';
    };

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`Import file rejected: ${JSON.stringify(problem)}`);
    this.name = 'ImportError';
  }
}
