import { z } from 'zod';

import { animeIdSchema, timestampSchema } from '../primitives';

export const LIBRARY_STATUSES = ['want', 'watching', 'completed', 'favourite'] as const;
export const INACTIVE_REASONS = ['on-hold', 'dropped'] as const;
export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;

export const MAX_LIBRARY_ENTRY_COUNT = 20_000;
export const MAX_WATCHED_EPISODES = 999_999;
export const MAX_USER_SCORE = 10;

/** Has no free-text field, so that no personal text can reach the cloud. */
export const libraryEntrySchema = z.object({
  id: z.guid(),
  animeId: animeIdSchema,
  status: z.enum(LIBRARY_STATUSES),
  watchedEpisodes: z.int().min(0).max(MAX_WATCHED_EPISODES),
  addedAt: timestampSchema,
  statusChangedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  userScore: z.int().min(1).max(MAX_USER_SCORE).optional(),
  /** Present only while `status` is `watching`. */
  inactiveReason: z.enum(INACTIVE_REASONS).optional(),
  /** When present, `completedAt` is a calendar date in its UTC fields. When absent, it is an instant. */
  completedAtPrecision: z.enum(DATE_PRECISIONS).optional(),
});

export type LibraryEntry = z.infer<typeof libraryEntrySchema>;
export type LibraryStatus = LibraryEntry['status'];
export type InactiveReason = (typeof INACTIVE_REASONS)[number];
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

export function isWatchedStatus(status: LibraryStatus): boolean {
  return status === 'completed' || status === 'favourite';
}

/** Includes tombstones. */
export type EntriesByAnimeId = Record<number, LibraryEntry>;

export interface EntryChange {
  previousEntry: LibraryEntry | null;
  entry: LibraryEntry;
}
