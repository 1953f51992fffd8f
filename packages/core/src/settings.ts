import { z } from 'zod';

import { TITLE_LANGUAGES } from './catalogue/anime';
import { timestampSchema } from './primitives';

export const APP_LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;

export const settingsSchema = z.object({
  storageMode: z.enum(['local', 'cloud']),
  titleLang: z.enum(TITLE_LANGUAGES),
  appLanguage: z.enum(APP_LANGUAGE_SETTINGS),
  /** The language of synopses, episode titles and credits. Japanese when absent. */
  detailLanguage: z.enum(['ja', 'en']).optional(),
  lastSyncAt: timestampSchema.nullable(),
  syncState: z.enum(['idle', 'pending', 'error']),
});

export type Settings = z.infer<typeof settingsSchema>;
