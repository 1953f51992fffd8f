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

export const THEME_IDS = {
  Mythology: 6,
  'Strategy Game': 11,
  Historical: 13,
  'Martial Arts': 17,
  Mecha: 18,
  Music: 19,
  Parody: 20,
  Samurai: 21,
  School: 23,
  Space: 29,
  'Super Power': 31,
  Vampire: 32,
  Harem: 35,
  Military: 38,
  Detective: 39,
  Psychological: 40,
  'Adult Cast': 50,
  CGDCT: 52,
  Childcare: 53,
  Delinquents: 55,
  'Gag Humor': 57,
  Gore: 58,
  'High Stakes Game': 59,
  Isekai: 62,
  Iyashikei: 63,
  'Love Polygon': 64,
  'Mahou Shoujo': 66,
  Medical: 67,
  'Organized Crime': 68,
  Reincarnation: 72,
  'Reverse Harem': 73,
  Showbiz: 75,
  Survival: 76,
  'Team Sports': 77,
  'Time Travel': 78,
  'Video Game': 79,
  'Urban Fantasy': 82,
  Villainess: 83,
} as const;

export const DEMOGRAPHIC_IDS = {
  Kids: 15,
  Shoujo: 25,
  Shounen: 27,
  Seinen: 42,
  Josei: 43,
} as const;

function createNameListSchema<Name extends string>(idsByName: Record<Name, number>) {
  return z.array(z.custom<Name>((name) => String(name) in idsByName));
}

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
  genres: createNameListSchema(GENRE_IDS),
  themes: createNameListSchema(THEME_IDS).optional(),
  demographics: createNameListSchema(DEMOGRAPHIC_IDS).optional(),
  source: z.string().optional(),
  score: z.number().optional(),
  studios: z.array(z.object({ id: z.int(), name: z.string() })),
  /** The ids of related titles by the catalogue's name of the relation. */
  relations: z.record(z.string(), z.array(z.int())).default({}),
  synopsis: z.string().nullable(),
  officialSiteUrl: z.string().nullable().default(null),
  isAiring: z.boolean().default(false),
  isUpcoming: z.boolean().optional(),
});

export type SampleTitle = z.infer<typeof sampleTitleSchema>;
