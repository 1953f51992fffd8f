import { z } from 'zod';

import { httpUrlSchema } from '@mitacho/core/primitives';

import type { ProviderRequestOptions } from './ProviderTransport';

export const synopsisExcerptSchema = z.object({
  /** The start of the article's main plot. */
  text: z.string(),
  /** The plots of the seasons, arcs and films that have a section in the article. */
  sectionPlots: z.array(z.object({ heading: z.string(), text: z.string() })),
  articleTitle: z.string(),
  articleUrl: httpUrlSchema,
});

export type SynopsisExcerpt = z.infer<typeof synopsisExcerptSchema>;

export interface EncyclopediaProvider {
  /** Resolves to null when the article does not exist or has no plot section of its own. */
  getSynopsis(articleTitle: string, options?: ProviderRequestOptions): Promise<SynopsisExcerpt | null>;
}
