import { z } from 'zod/v3';

import { creditSchema, episodeSchema } from '@mitacho/core/animeDetail';
import { httpUrlSchema } from '@mitacho/core/primitives';

// What the adapters return for one title. The schemas validate these records when the cache reads them back.

export const episodeListSchema = z.array(episodeSchema.omit({ animeId: true }));
export const creditListSchema = z.array(creditSchema.omit({ animeId: true }));

export const titleLinksSchema = z.object({
  officialSiteUrl: httpUrlSchema.nullable(),
  xUrl: httpUrlSchema.nullable(),
  /** The title of the Japanese encyclopedia article. */
  articleTitle: z.string().nullable(),
});

export const communityDetailSchema = z.object({
  title: z.string(),
  calendarId: z.number().int().nullable(),
  links: titleLinksSchema,
  episodes: episodeListSchema,
  cast: creditListSchema,
  staff: creditListSchema,
});

export type EpisodeRecord = z.infer<typeof episodeListSchema>[number];
export type CreditRecord = z.infer<typeof creditListSchema>[number];
export type TitleLinks = z.infer<typeof titleLinksSchema>;
export type CommunityDetail = z.infer<typeof communityDetailSchema>;
