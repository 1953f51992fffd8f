import { z } from 'zod';

import { animeIdSchema, calendarDateSchema, timestampSchema } from '../primitives';

export const LIBRARY_STATUSES = ['want', 'watching', 'completed', 'favourite'] as const;
export const INACTIVE_REASONS = ['on-hold', 'dropped'] as const;
export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;
export const FIELD_GROUPS = ['viewing', 'rating', 'note', 'tags'] as const;

export const MAX_LIBRARY_ENTRY_COUNT = 20_000;
/** Sync can join two full libraries, and a backup of the result must still be accepted. */
export const MAX_SYNCED_ENTRY_COUNT = 2 * MAX_LIBRARY_ENTRY_COUNT;
export const MAX_WATCHED_EPISODES = 999_999;
export const MAX_USER_SCORE = 10;
export const MAX_TOP_RANK = 10;
export const MAX_NOTE_LENGTH = 10_000;
/** A merge keeps the texts of several phones, so a stored note can be longer than a typed one. */
export const MAX_MERGED_NOTE_LENGTH = 50_000;
export const MAX_TAG_COUNT = 50;
export const MAX_TAG_LENGTH = 100;
export const MAX_REWATCH_COUNT = 1_000;
/** Over all viewings of one title. It keeps an entry within one storage value and one Firestore document. */
export const MAX_WATCH_RECORD_COUNT = 10_000;
export const MAX_FALLBACK_TITLE_LENGTH = 300;

const progressSchema = z.int().min(0).max(MAX_WATCHED_EPISODES);

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, the same in every time zone. */
export const partialDateTextSchema = z.union([
  calendarDateSchema,
  z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/),
]);

/** Episodes watched on one local calendar day. A tuple, because a library can hold 100,000 of them. */
export type WatchRecord = [date: string, firstEpisode: number, lastEpisode: number];

const watchLogSchema = z
  .array(z.tuple([calendarDateSchema, progressSchema, progressSchema]))
  .max(MAX_WATCH_RECORD_COUNT)
  .refine(
    (log) => log.every((record, index) => record[1] > (log[index - 1]?.[2] ?? 0) && record[2] >= record[1]),
    'Expected ascending episode ranges that do not overlap',
  );

const rewatchSchema = z.object({
  /** Only the last rewatch of a watched title can be `active`. */
  state: z.enum(['active', 'finished', 'abandoned']),
  watchedEpisodes: progressSchema,
  watchLog: watchLogSchema.optional(),
  finishedOn: partialDateTextSchema.optional(),
});

/** The fields that this release knows. An empty optional value is absent, never `[]`, `''` or null. */
export const knownEntrySchema = z.object({
  id: z.guid(),
  animeId: animeIdSchema,

  status: z.enum(LIBRARY_STATUSES),
  /** Of the first viewing. Screens and statistics use `getEffectiveProgress`. */
  watchedEpisodes: progressSchema,
  addedAt: timestampSchema,
  statusChangedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  /** The edit time of the viewing group. */
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** Present only while `status` is `watching`. */
  inactiveReason: z.enum(INACTIVE_REASONS).optional(),
  /** When present, `completedAt` is a calendar date in its UTC fields. When absent, it is an instant. */
  completedAtPrecision: z.enum(DATE_PRECISIONS).optional(),
  startedOn: partialDateTextSchema.optional(),
  /** The end date of a title that was not completed. */
  stoppedOn: partialDateTextSchema.optional(),
  watchLog: watchLogSchema.optional(),
  rewatches: z.array(rewatchSchema).max(MAX_REWATCH_COUNT).optional(),

  userScore: z.int().min(1).max(MAX_USER_SCORE).optional(),
  /** Two titles can share a rank after a merge. */
  topRank: z.int().min(1).max(MAX_TOP_RANK).optional(),
  ratingUpdatedAt: timestampSchema.optional(),

  note: z.string().min(1).max(MAX_MERGED_NOTE_LENGTH).optional(),
  /** The version vector of `note`; see `noteVersions.ts`. */
  noteVersion: z.record(z.string().max(32), timestampSchema).optional(),
  noteUpdatedAt: timestampSchema.optional(),

  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT).optional(),
  tagsUpdatedAt: timestampSchema.optional(),

  /** When the viewer edited each restored group whose edit time was raised to supersede a cloud version. */
  originalEditTimes: z.partialRecord(z.enum(FIELD_GROUPS), timestampSchema).optional(),
  /** The name in an imported file, shown while the catalogue has none. It belongs to no field group. */
  fallbackTitle: z.string().min(1).max(MAX_FALLBACK_TITLE_LENGTH).optional(),
});

export type LibraryEntry = z.infer<typeof knownEntrySchema>;

/** Keeps the fields of later releases, which the type does not list. */
export const libraryEntrySchema: z.ZodType<LibraryEntry> = knownEntrySchema
  .extend({ rewatches: z.array(rewatchSchema.loose()).max(MAX_REWATCH_COUNT).optional() })
  .loose()
  .refine((entry) => countWatchRecords(entry) <= MAX_WATCH_RECORD_COUNT, {
    path: ['watchLog'],
    error: `Expected at most ${MAX_WATCH_RECORD_COUNT} watch records`,
  });

export type LibraryStatus = LibraryEntry['status'];
export type InactiveReason = (typeof INACTIVE_REASONS)[number];
export type DatePrecision = (typeof DATE_PRECISIONS)[number];
export type FieldGroup = (typeof FIELD_GROUPS)[number];
export type Rewatch = z.infer<typeof rewatchSchema>;

/** Includes tombstones. */
export type EntriesByAnimeId = Record<number, LibraryEntry>;

export interface EntryChange {
  previousEntry: LibraryEntry | null;
  entry: LibraryEntry;
}

export function isWatchedStatus(status: LibraryStatus): boolean {
  return status === 'completed' || status === 'favourite';
}

export function countWatchRecords({ watchLog = [], rewatches = [] }: LibraryEntry): number {
  return rewatches.reduce((count, rewatch) => count + (rewatch.watchLog?.length ?? 0), watchLog.length);
}
