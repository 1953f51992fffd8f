import { z } from 'zod';

export const SORT_KEYS = [
  'updated',
  'added',
  'title',
  'season',
  'progress',
  'score',
  'completed',
  'nextAiring',
  'episodesBehind',
  'timeLeft',
] as const;

export const sortOrderSchema = z.object({ key: z.enum(SORT_KEYS), direction: z.enum(['asc', 'desc']) });

export type SortOrder = z.infer<typeof sortOrderSchema>;
export type SortKey = SortOrder['key'];
