import { z } from 'zod';

/** Pairs of a character and a voice actor, or of a role and a name. */
const creditsSchema = z.array(z.tuple([z.string(), z.string()])).default([]);

const songSchema = z.object({
  kind: z.enum(['OP', 'ED']),
  title: z.string(),
  titleRomaji: z.string().optional(),
  artist: z.string(),
  artistRomaji: z.string().optional(),
  hasPreview: z.boolean().default(true),
});

export const sampleDetailSchema = z.object({
  animeId: z.int(),
  /** The title in hiragana. */
  reading: z.string().default(''),
  xHandle: z.string().optional(),
  synopsisJa: z.string().optional(),
  /** The series' article, when the title has none of its own. `synopsisJa` is then a section of its plot. */
  seriesArticle: z.object({ title: z.string(), section: z.string() }).optional(),
  cast: creditsSchema,
  staff: creditsSchema,
  romajiCast: creditsSchema,
  romajiStaff: creditsSchema,
  songs: z.array(songSchema).default([]),
  episodeTitles: z.array(z.string()).default([]),
});

export type SampleDetail = z.infer<typeof sampleDetailSchema>;
export type SampleSong = z.infer<typeof songSchema>;
