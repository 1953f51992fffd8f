import { omitBy } from 'es-toolkit/object/omitBy';
import { z } from 'zod';

import { createEntryId } from '../library/entryId';
import { assignFields } from '../library/fieldGroups';
import { knownEntrySchema, type LibraryEntry, libraryEntrySchema } from '../library/libraryEntry';
import { revertToOriginalEditTimes } from '../library/restoreVersion';
import { animeIdSchema, formatTimestamp, timestampSchema } from '../primitives';

export const BACKUP_FORMAT = 'anime-library';
export const BACKUP_VERSION = 1;

export interface BackupFile {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  entries: LibraryEntry[];
}

/** Accepts an ISO 8601 or RFC 3339 instant with any offset, and returns it in canonical UTC form. */
const instantSchema = z
  .string()
  // ECMAScript defines parsing only for the `T` separator and the `+09:00` form of an offset.
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({ offset: true }).or(z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })),
  )
  .transform((text) => new Date(text).toJSON())
  .pipe(timestampSchema);

/** Leaves the entries to `backupEntrySchema`, so that a caller can check their count first. */
export const backupEnvelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  entries: z.custom<unknown[]>(Array.isArray),
});

/** Reads an entry as any writer of the format may produce it, and returns it as the app stores it. */
export const backupEntrySchema = z
  .looseObject({
    id: z.string(),
    animeId: animeIdSchema,
    addedAt: instantSchema,
    statusChangedAt: instantSchema,
    completedAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .transform((fields): unknown => ({
    ...omitBy(
      fields,
      (value, name) => value === null && name !== 'completedAt' && name in knownEntrySchema.shape,
    ),
    id: createEntryId(fields.animeId),
  }))
  .pipe(libraryEntrySchema)
  .transform((entry) =>
    assignFields(entry, {
      inactiveReason: entry.status === 'watching' ? entry.inactiveReason : undefined,
      completedAtPrecision: entry.completedAt ? entry.completedAtPrecision : undefined,
    }),
  );

export function createBackupFile(entries: readonly LibraryEntry[], nowMs: number): BackupFile {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(nowMs),
    entries: entries.filter((entry) => !entry.deleted).map(revertToOriginalEditTimes),
  };
}

/** Writes one entry per line. Indenting every watch record would make a file several times larger. */
export function formatBackupJson({ entries, ...envelope }: BackupFile): string {
  const lines = entries.map((entry) => JSON.stringify(entry));
  return `${JSON.stringify(envelope).slice(0, -1)},"entries":[\n${lines.join(',\n')}\n]}\n`;
}
