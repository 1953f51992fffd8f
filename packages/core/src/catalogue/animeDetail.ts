import { z } from 'zod';

import { type AnimeCache, animeCacheSchema } from './anime';
import { DAY_MS } from '../duration';
import { animeIdSchema, httpUrlSchema, timestampSchema } from '../primitives';

export const DETAIL_SECTIONS = ['synopsis', 'episodes', 'cast', 'staff', 'relations', 'themeSongs'] as const;

export const episodeSchema = z.object({
  animeId: animeIdSchema,
  number: z.int(),
  /** "" when no source has a title. */
  title: z.string(),
  /** A calendar date at midnight UTC: read its UTC fields in every time zone. */
  airedAt: timestampSchema.nullable(),
  /** The catalogue's title, in English or romanised. */
  titleEn: z.string().optional(),
  isFiller: z.boolean().optional(),
  isRecap: z.boolean().optional(),
});

export const creditSchema = z.object({
  animeId: animeIdSchema,
  kind: z.enum(['cast', 'staff']),
  name: z.string(),
  /** For cast: "Main" or "Supporting" from the catalogue, and "" from the Japanese sources. */
  role: z.string(),
  character: z.string().nullable(),
});

export const relationSchema = z.object({
  animeId: animeIdSchema,
  relatedId: animeIdSchema,
  /** The catalogue's English name of the relation, such as "Sequel". */
  relation: z.string(),
  /** The romanised title. The fields below are absent when the catalogue index lacks the title. */
  title: z.string(),
  titleJa: animeCacheSchema.shape.titleJa.optional(),
  titleEn: animeCacheSchema.shape.titleEn.optional(),
  imageUrl: animeCacheSchema.shape.imageUrl.optional(),
  year: animeCacheSchema.shape.year.optional(),
  season: animeCacheSchema.shape.season.optional(),
});

export const themeSongSchema = z.object({
  animeId: animeIdSchema,
  kind: z.enum(['OP', 'ED']),
  order: z.int().positive(),
  song: z.string(),
  artist: z.string(),
  previewUrl: httpUrlSchema.nullable(),
  /** Null until the music catalogue has been searched for the song. */
  previewCheckedAt: timestampSchema.nullable(),
  musicStoreUrl: httpUrlSchema.optional(),
});

export const streamingServiceSchema = z.object({ name: z.string(), url: httpUrlSchema });

export const animeDetailSchema = z.object({
  anime: animeCacheSchema,
  episodes: z.array(episodeSchema),
  credits: z.array(creditSchema),
  /** The catalogue's credits of each kind that `credits` has in Japanese. */
  creditsEn: z.array(creditSchema).optional(),
  /** In release order. */
  relations: z.array(relationSchema),
  trailerUrl: httpUrlSchema.optional(),
  /** The catalogue does not say in which countries a service offers the title. */
  streamingServices: z.array(streamingServiceSchema).optional(),
  themeSongs: z.array(themeSongSchema),
  /** The sections that are empty because a source failed. */
  failedSections: z.array(z.enum(DETAIL_SECTIONS)),
  /** The sections that have content although a source failed, so a later request can improve them. */
  degradedSections: z.array(z.enum(DETAIL_SECTIONS)).optional(),
  /** Present when a section waits for a provider's quota: a request after this time can complete it. */
  retryAfterSeconds: z.number().positive().optional(),
});

export const previewRequestSchema = themeSongSchema
  .pick({
    animeId: true,
    kind: true,
    order: true,
    song: true,
  })
  .extend({
    /** True when the viewer has not tapped the song, so that the look-up uses only spare quota. */
    isPrefetch: z.boolean().optional(),
  });

export type Episode = z.infer<typeof episodeSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type Relation = z.infer<typeof relationSchema>;
export type ThemeSong = z.infer<typeof themeSongSchema>;
export type AnimeDetail = z.infer<typeof animeDetailSchema>;
export type DetailSection = (typeof DETAIL_SECTIONS)[number];
export type PreviewRequest = z.infer<typeof previewRequestSchema>;

/** The sources list the last episodes some days after they air. */
const EPISODE_LISTING_DELAY_MS = 14 * DAY_MS;

export function canGainEpisodes(
  { airingStatus, airedTo }: Pick<AnimeCache, 'airingStatus' | 'airedTo'>,
  nowMs: number,
): boolean {
  if (airingStatus === 'airing' || airingStatus === 'upcoming') return true;
  return airedTo !== undefined && nowMs - Date.parse(airedTo) < EPISODE_LISTING_DELAY_MS;
}
