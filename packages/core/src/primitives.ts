import { z } from 'zod';

export const MAX_ANIME_ID = 2_147_483_647;

/** The MyAnimeList id of a title. */
export const animeIdSchema = z.int().min(1).max(MAX_ANIME_ID);

/** The format of `Date.prototype.toISOString`, in which string order equals time order. */
export const timestampSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/);

/** A `YYYY-MM-DD` date without a time zone. */
export const calendarDateSchema = z.iso.date();

export const httpUrlSchema = z.string().regex(/^https?:\/\/[^\s/]\S*$/i);

export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
