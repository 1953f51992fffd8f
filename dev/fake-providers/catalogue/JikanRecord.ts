import { z } from 'zod/v3';

/** The fields of an `/anime/{id}/full` record that the fake reads. It serves the others unchanged. */
export const jikanRecordSchema = z
  .object({ mal_id: z.number().int().positive(), title: z.string(), title_japanese: z.string().nullish() })
  .passthrough();

export type JikanRecord = z.infer<typeof jikanRecordSchema>;
