import { z } from 'zod';

import { animeIdSchema, calendarDateSchema, httpUrlSchema, timestampSchema } from '../primitives';
import { SEASONS } from './season';

export const MEDIA_TYPES = ['tv', 'movie', 'ova', 'ona', 'special', 'music', 'other'] as const;
export const AIRING_STATUSES = ['upcoming', 'airing', 'finished'] as const;
export const SOURCE_MATERIALS = [
  'original',
  'manga',
  'light-novel',
  'novel',
  'visual-novel',
  'game',
  'other',
] as const;
export const COVER_SIZES = ['small', 'large'] as const;
export const TITLE_LANGUAGES = ['ja', 'romaji', 'en'] as const;

/** A genre or a studio. Only a studio has `nameJa`. */
export const namedResourceSchema = z.object({ id: z.int(), name: z.string(), nameJa: z.string().optional() });

/** The search key, and the sort key of each title language. */
const titleKeysSchema = z.object({
  version: z.number(),
  search: z.string(),
  ja: z.string(),
  romaji: z.string(),
  en: z.string(),
});

export const animeCacheSchema = z.object({
  animeId: animeIdSchema,
  titleJa: z.string().nullable(),
  titleRomaji: z.string(),
  titleEn: z.string().nullable(),
  synopsisJa: z.string().nullable(),
  synopsisEn: z.string().nullable(),
  /** The address of the cover on `serveCoverImage`, or "" when the title has none. */
  imageUrl: z.string(),
  season: z.enum(SEASONS).nullable(),
  year: z.int().nullable(),
  genres: z.array(namedResourceSchema),
  studios: z.array(namedResourceSchema),
  episodesTotal: z.int().positive().nullable(),
  officialSiteUrl: httpUrlSchema.nullable(),
  xUrl: httpUrlSchema.nullable(),
  fetchedAt: timestampSchema,
  mediaType: z.enum(MEDIA_TYPES).optional(),
  episodeDurationMinutes: z.number().positive().optional(),
  /** The last air date, or the release date of a single-episode title. */
  airedTo: calendarDateSchema.optional(),
  /** The first air date, when the day is known. */
  airedFrom: calendarDateSchema.optional(),
  airingStatus: z.enum(AIRING_STATUSES).optional(),
  /** Such as Isekai and School. Their ids share one range with the genres and demographics. */
  themes: z.array(namedResourceSchema).optional(),
  demographics: z.array(namedResourceSchema).optional(),
  sourceMaterial: z.enum(SOURCE_MATERIALS).optional(),
  /** The mean score of the catalogue's users, rounded to one decimal place. */
  communityScore: z.number().min(1).max(10).optional(),
  anilistId: z.int().positive().optional(),
  /** The kana reading of `titleJa`, from the broadcast calendar. */
  titleReading: z.string().optional(),
  /** Computed and stored by the phone. Keys of another shape are dropped without their record. */
  titleKeys: titleKeysSchema.optional().catch(undefined),
  /** The encyclopedia article that `synopsisJa` is an excerpt of. */
  synopsisSource: z
    .object({
      title: z.string(),
      url: httpUrlSchema,
      /** Whose story the excerpt tells. Release 1.0 did not check, so an absent value counts as `series`. */
      scope: z.enum(['title', 'series']).optional(),
    })
    .optional(),
});

export type AnimeCache = z.infer<typeof animeCacheSchema>;
export type TitleKeys = z.infer<typeof titleKeysSchema>;
export type NamedResource = z.infer<typeof namedResourceSchema>;
export type MediaType = (typeof MEDIA_TYPES)[number];
export type CoverSize = (typeof COVER_SIZES)[number];
export type TitleLanguage = (typeof TITLE_LANGUAGES)[number];
export type AnimeTitles = Pick<AnimeCache, 'titleJa' | 'titleRomaji' | 'titleEn'>;

/** Falls back to `titleRomaji`, which every title has. */
export function getPreferredTitle(titles: AnimeTitles, titleLanguage: TitleLanguage): string {
  if (titleLanguage === 'romaji') return titles.titleRomaji;
  return (titleLanguage === 'ja' ? titles.titleJa : titles.titleEn) || titles.titleRomaji;
}

export function listAllGenres({
  genres,
  themes = [],
  demographics = [],
}: Pick<AnimeCache, 'genres' | 'themes' | 'demographics'>): NamedResource[] {
  return genres.concat(themes, demographics);
}

/** The metadata of library titles, without synopses. `fetchedAt` is the time of receipt on this phone. */
export type MetadataByAnimeId = Record<number, AnimeCache>;
