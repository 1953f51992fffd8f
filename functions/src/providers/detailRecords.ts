import { z } from 'zod';

import { creditSchema, episodeSchema } from '@mitacho/core/catalogue/animeDetail';
import { httpUrlSchema } from '@mitacho/core/primitives';

// What the adapters return for one title. The schemas validate these records when the cache reads them back.

const episodeTitleSchema = episodeSchema.pick({ number: true, title: true });

export const catalogueEpisodeListSchema = z.array(
  episodeSchema
    .pick({ number: true, airedAt: true, isFiller: true, isRecap: true })
    .extend({ titleJa: z.string().nullable(), titleEn: z.string().nullable() }),
);

export const creditListSchema = z.array(creditSchema.omit({ animeId: true }));

/** The spellings of one song's title and of its artist, Japanese first. */
const songNamesSchema = z.object({ titles: z.tuple([z.string()], z.string()), artists: z.array(z.string()) });

export const songListsSchema = z.object({ OP: z.array(songNamesSchema), ED: z.array(songNamesSchema) });

export const titleLinksSchema = z.object({
  officialSiteUrl: httpUrlSchema.nullable(),
  xUrl: httpUrlSchema.nullable(),
  /** The title of the Japanese encyclopedia article. */
  articleTitle: z.string().nullable(),
});

/** What the community service and the broadcast calendar both know about a title. */
export const japaneseDetailSchema = titleLinksSchema.extend({
  episodes: z.array(episodeTitleSchema),
  cast: creditListSchema,
  staff: creditListSchema,
});

export type EpisodeTitle = z.infer<typeof episodeTitleSchema>;
export type CatalogueEpisode = z.infer<typeof catalogueEpisodeListSchema>[number];
export type CreditRecord = z.infer<typeof creditListSchema>[number];
export type SongNames = z.infer<typeof songNamesSchema>;
export type TitleLinks = z.infer<typeof titleLinksSchema>;
export type JapaneseDetail = z.infer<typeof japaneseDetailSchema>;
