import { z } from 'zod';

import { httpUrlSchema } from '@mitacho/core/primitives';

import type { ProviderConfig } from '../../config';
import { createProviderClient } from '../createProviderClient';
import type { EncyclopediaProvider } from '../EncyclopediaProvider';
import { extractPlot, extractSectionPlots } from './extractPlot';

// The API cannot select a section, so the query asks for the whole article.
const EXTRACT_QUERY = {
  action: 'query',
  format: 'json',
  prop: 'extracts|pageprops|info',
  explaintext: 1,
  exsectionformat: 'wiki',
  ppprop: 'disambiguation',
  inprop: 'url',
  redirects: 1,
};

// A missing or invalid page has no `extract`.
const pageSchema = z.object({
  title: z.string(),
  extract: z.string().optional(),
  fullurl: httpUrlSchema.optional(),
  pageprops: z.object({ disambiguation: z.string().optional() }).optional(),
});

const responseSchema = z.object({
  query: z.object({
    redirects: z.array(z.object({ tofragment: z.string().optional() })).default([]),
    // A title with the prefix of another wiki gives no `pages`.
    pages: z.record(z.string(), pageSchema).default({}),
  }),
});

export function createMediaWikiProvider(config: ProviderConfig): EncyclopediaProvider {
  const client = createProviderClient(config);

  return {
    async getSynopsis(articleTitle, options) {
      // No title contains "|", and the API would split the parameter at it.
      if (articleTitle.includes('|')) return null;
      const request = { ...options, path: '/w/api.php', query: { ...EXTRACT_QUERY, titles: articleTitle } };
      const { query } = await client.requestJson(request, responseSchema);
      const [page] = Object.values(query.pages);
      // After a redirect to a section, the article's plot can be that of another work.
      const isSectionRedirect = query.redirects.some(({ tofragment }) => tofragment);
      const isDisambiguation = page?.pageprops?.disambiguation !== undefined;
      if (!page?.extract || !page.fullurl || isSectionRedirect || isDisambiguation) return null;
      const text = extractPlot(page.extract);
      return text
        ? {
            text,
            sectionPlots: extractSectionPlots(page.extract),
            articleTitle: page.title,
            articleUrl: page.fullurl,
          }
        : null;
    },
  };
}
