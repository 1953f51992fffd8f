import { z } from 'zod';

import { animeIdSchema } from '@mitacho/core/primitives';

/** Turns a missing, null or blank string into null. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

/** Turns a missing or null list into an empty one. */
export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

const resourceListSchema = createListSchema(z.object({ mal_id: z.int(), name: z.string() }));
const linkListSchema = createListSchema(z.object({ name: optionalTextSchema, url: optionalTextSchema }));
const imageSetSchema = z
  .object({ image_url: optionalTextSchema, large_image_url: optionalTextSchema })
  .nullish();

export const jikanAnimeSchema = z.object({
  mal_id: animeIdSchema,
  title: z.string().trim().min(1),
  title_english: optionalTextSchema,
  title_japanese: optionalTextSchema,
  title_synonyms: createListSchema(z.string()),
  images: z.object({ jpg: imageSetSchema, webp: imageSetSchema }).nullish(),
  type: optionalTextSchema,
  episodes: z.int().nullish(),
  status: optionalTextSchema,
  aired: z.object({ from: optionalTextSchema, to: optionalTextSchema, string: optionalTextSchema }).nullish(),
  broadcast: z.object({ day: optionalTextSchema, time: optionalTextSchema }).nullable().catch(null),
  duration: optionalTextSchema,
  rating: optionalTextSchema,
  members: z.number().nullish(),
  season: optionalTextSchema,
  year: z.int().nullish(),
  studios: resourceListSchema,
  genres: resourceListSchema,
  explicit_genres: resourceListSchema,
  // Only statistics use these, so a malformed one does not cost the title.
  themes: resourceListSchema.catch([]),
  demographics: resourceListSchema.catch([]),
  source: optionalTextSchema.catch(null),
  score: z.number().min(1).max(10).nullable().catch(null),
});

export const jikanFullAnimeSchema = jikanAnimeSchema.extend({
  synopsis: optionalTextSchema,
  relations: createListSchema(
    z.object({
      relation: z.string(),
      entry: createListSchema(z.object({ mal_id: z.int(), type: z.string(), name: optionalTextSchema })),
    }),
  ),
  theme: z
    .object({ openings: createListSchema(z.string()), endings: createListSchema(z.string()) })
    .nullish(),
  external: linkListSchema,
  streaming: linkListSchema.catch([]),
  trailer: z.object({ youtube_id: optionalTextSchema, embed_url: optionalTextSchema }).nullable().catch(null),
});

export type JikanAnime = z.infer<typeof jikanAnimeSchema>;
export type JikanFullAnime = z.infer<typeof jikanFullAnimeSchema>;
