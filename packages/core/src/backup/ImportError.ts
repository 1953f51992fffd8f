import type { LibraryFileFormat } from './planImport';

export const MAX_IMPORT_MEGABYTES = 32;
/** Applies to the file and to its contents after decompression. */
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export interface InvalidFieldProblem {
  code: 'invalidField';
  format: LibraryFileFormat;
  /** Starts at 1. Null for a field of the file itself. */
  entryNumber: number | null;
  field: string;
  /** Null when the field is missing. */
  quotedValue: string | null;
}

export type ImportProblem =
  | InvalidFieldProblem
  | { code: 'malformedJson'; parserMessage: string }
  | {
      code:
        | 'corruptGzip'
        | 'emptyFile'
        | 'emptyList'
        | 'malformedXml'
        | 'mangaList'
        | 'newerVersion'
        | 'tooLarge'
        | 'tooManyEntries'
        | 'unknownFileType'
        | 'unrelatedXml';
    };

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`Import file rejected: ${JSON.stringify(problem)}`);
    this.name = 'ImportError';
  }
}
