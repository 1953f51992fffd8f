import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, backupEntrySchema, backupEnvelopeSchema } from './backupFile';
import { ImportError } from './ImportError';
import { parseRecord } from './parseRecord';
import { type LibraryEntry, MAX_LIBRARY_ENTRY_COUNT } from '../library/libraryEntry';

const newerBackupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().gt(BACKUP_VERSION),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError({ code: 'malformedJson', parserMessage: String(error) });
  }
}

export function parseBackupJson(text: string): LibraryEntry[] {
  const json = parseJson(text);
  if (newerBackupSchema.safeParse(json).success) throw new ImportError({ code: 'newerVersion' });

  const { entries } = parseRecord(backupEnvelopeSchema, json, { format: 'json', entryNumber: null });
  if (entries.length > MAX_LIBRARY_ENTRY_COUNT) throw new ImportError({ code: 'tooManyEntries' });
  return entries.map((entry, index) =>
    parseRecord(backupEntrySchema, entry, { format: 'json', entryNumber: index + 1 }),
  );
}
