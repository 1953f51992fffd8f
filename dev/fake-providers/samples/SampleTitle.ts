import { z } from 'zod';

import { SEASONS } from '@mitacho/core/catalogue/season';

export const GENRE_IDS = {
  Action: 1,
  Adventure: 2,
  Comedy: 4,
  'Avant Garde': 5,
  Mystery: 7,
  Drama: 8,
  Ecchi: 9,
  Fantasy: 10,
  Horror: 14,
  Romance: 22,
  'Sci-Fi': 24,
  'Girls Love': 26,
  Sports: 30,
  'Slice of Life': 36,
  Supernatural: 37,
  Suspense: 41,
  'Award Winning': 46,
  Gourmet: 47,
} as const;

export const sampleTitleSchema = z.object({
  animeId: z.int(),
  titleJa: z.string(),
  titleRomaji: z.string(),
  titleEn: z.string().nullable(),
  synonyms: z.array(z.string()),
  type: z.string(),
  year: z.int().nullable(),
  season: z.enum(SEASONS).nullable(),
  airedFrom: z.iso.date().nullable(),
  airedTo: z.iso.date().nullable(),
  episodeCount: z.int().nullable(),
  episodeMinutes: z.int().nullable(),
  memberCount: z.int(),
  genres: z.array(z.custom<keyof typeof GENRE_IDS>((name) => String(name) in GENRE_IDS)),
  studios: z.array(z.object({ id: z.int(), name: z.string() })),
  /** The ids of related titles by the catalogue's name of the relation. */
  relations: z.record(z.string(), z.array(z.int())).default({}),
  synopsis: z.string().nullable(),
  officialSiteUrl: z.string().nullable().default(null),
  isAiring: z.boolean().default(false),
});

export type SampleTitle = z.infer<typeof sampleTitleSchema>;
