import { z } from 'zod';

/** The fields of an `/anime/{id}/full` record that the fake reads. It serves the others unchanged. */
export const jikanRecordSchema = z.looseObject({
  mal_id: z.int().positive(),
  title: z.string(),
  title_japanese: z.string().nullish(),
});

export type JikanRecord = z.infer<typeof jikanRecordSchema>;
