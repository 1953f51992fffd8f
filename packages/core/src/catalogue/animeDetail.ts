import { z } from 'zod';

import { animeCacheSchema } from './anime';
import { animeIdSchema, httpUrlSchema, timestampSchema } from '../primitives';

export const DETAIL_SECTIONS = ['synopsis', 'episodes', 'cast', 'staff', 'relations', 'themeSongs'] as const;

export const episodeSchema = z.object({
  animeId: animeIdSchema,
  number: z.int(),
  /** "" when no source has a title. */
  title: z.string(),
  /** A calendar date at midnight UTC: read its UTC fields in every time zone. */
  airedAt: timestampSchema.nullable(),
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

export const animeDetailSchema = z.object({
  anime: animeCacheSchema,
  episodes: z.array(episodeSchema),
  credits: z.array(creditSchema),
  relations: z.array(relationSchema),
  themeSongs: z.array(themeSongSchema),
  /** The sections that are empty because a source failed. */
  failedSections: z.array(z.enum(DETAIL_SECTIONS)),
  /** The sections that have content although a source failed, so a later request can improve them. */
  degradedSections: z.array(z.enum(DETAIL_SECTIONS)).optional(),
});

export const previewRequestSchema = themeSongSchema.pick({
  animeId: true,
  kind: true,
  order: true,
  song: true,
});

export type Episode = z.infer<typeof episodeSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type Relation = z.infer<typeof relationSchema>;
export type ThemeSong = z.infer<typeof themeSongSchema>;
export type AnimeDetail = z.infer<typeof animeDetailSchema>;
export type DetailSection = (typeof DETAIL_SECTIONS)[number];
export type PreviewRequest = z.infer<typeof previewRequestSchema>;
