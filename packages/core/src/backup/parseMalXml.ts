import { z } from 'zod';

import { createCompletionFields } from '../library/completionDate';
import { createEntryId } from '../library/entryId';
import { type LibraryEntry, knownEntrySchema, MAX_USER_SCORE } from '../library/libraryEntry';
import { animeIdSchema, formatTimestamp } from '../primitives';
import { parseMalDate } from './malDate';
import { parseMalStatus } from './malStatus';
import { parseRecord } from './parseRecord';
import { type MalRecord, readMalRecords } from './readMalRecords';

/** `parseText` receives "" for an absent field, and returns undefined to reject the text. */
function createFieldSchema<Value>(parseText: (text: string) => Value | undefined) {
  return z
    .string()
    .default('')
    .transform((text, context) => {
      const value = parseText(text.trim());
      if (value !== undefined) return value;
      context.addIssue({ code: 'custom' });
      return z.NEVER;
    });
}

/** An empty field is 0, which the format uses for "none". */
const numberFieldSchema = createFieldSchema((text) =>
  /^(\d+(\.\d+)?)?$/.test(text) ? Number(text) : undefined,
);

const malRecordSchema = z.object({
  series_animedb_id: numberFieldSchema.pipe(animeIdSchema),
  my_status: createFieldSchema(parseMalStatus),
  my_watched_episodes: numberFieldSchema.pipe(knownEntrySchema.shape.watchedEpisodes),
  my_score: numberFieldSchema.pipe(z.number().max(MAX_USER_SCORE)),
  my_finish_date: createFieldSchema(parseMalDate),
  // The start date only orders the library by date added, so an invalid one does not reject the file.
  my_start_date: createFieldSchema(parseMalDate).catch(null),
});

const MAL_FIELD_NAMES = new Set(Object.keys(malRecordSchema.shape));

/** Converters for other services write a placeholder for a title that MyAnimeList lacks. */
function hasAnimeId({ series_animedb_id: text = '' }: MalRecord): boolean {
  return !/^(0|null|none)?$/i.test(text.trim());
}

function convertRecord(record: z.infer<typeof malRecordSchema>, importedAt: string): LibraryEntry {
  const { fields, hasFinishDate } = record.my_status;
  const completionFields = createCompletionFields(hasFinishDate ? record.my_finish_date : null);
  const finishedAt = completionFields.completedAt;
  const addedAt = createCompletionFields(record.my_start_date).completedAt ?? finishedAt ?? importedAt;
  return {
    id: createEntryId(record.series_animedb_id),
    animeId: record.series_animedb_id,
    ...fields,
    watchedEpisodes: record.my_watched_episodes,
    addedAt,
    statusChangedAt: finishedAt ?? addedAt,
    ...completionFields,
    updatedAt: importedAt,
    deleted: false,
    // AniList allows decimal scores.
    ...(record.my_score > 0 ? { userScore: Math.max(1, Math.round(record.my_score)) } : {}),
  };
}

export function parseMalXml(xml: string, nowMs: number) {
  const { records, hasUncertainIds } = readMalRecords(xml, MAL_FIELD_NAMES);
  const importedAt = formatTimestamp(nowMs);
  // When no record has an id, the first one is parsed so that the error names the field.
  const canSkipRecords = records.some(hasAnimeId);
  const entries = records.flatMap((record, index) => {
    if (canSkipRecords && !hasAnimeId(record)) return [];
    const fields = parseRecord(malRecordSchema, record, { format: 'mal', entryNumber: index + 1 });
    return [convertRecord(fields, importedAt)];
  });
  return { entries, missingIdCount: records.length - entries.length, hasUncertainIds };
}
