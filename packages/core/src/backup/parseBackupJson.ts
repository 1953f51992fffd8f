import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, backupEntrySchema, backupEnvelopeSchema } from './backupFile';
import { ImportError } from './ImportError';
import { type IncrementalTask, mapIncrementally } from './incrementalTask';
import { parseRecord } from './parseRecord';
import { type LibraryEntry, MAX_SYNCED_ENTRY_COUNT } from '../library/libraryEntry';

const newerBackupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().gt(BACKUP_VERSION),
});

export function parseBackupJson(json: unknown): IncrementalTask<LibraryEntry[]> {
  if (newerBackupSchema.safeParse(json).success) throw new ImportError({ code: 'newerVersion' });

  const { entries } = parseRecord(backupEnvelopeSchema, json, null);
  if (entries.length > MAX_SYNCED_ENTRY_COUNT) throw new ImportError({ code: 'tooManyEntries' });
  return mapIncrementally(entries, (entry, index) => parseRecord(backupEntrySchema, entry, index + 1));
}
