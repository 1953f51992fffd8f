import { compact, uniqBy } from 'es-toolkit';
import type { z } from 'zod';

import type { ProviderConfig } from '../../config';
import type { CommunityProvider } from '../CommunityProvider';
import { createProviderClient, type ProviderRequestOptions } from '../createProviderClient';
import { ProviderError } from '../ProviderError';
import { SEASON_WORKS_QUERY, WORK_DETAIL_QUERY, WORK_NAMES_QUERY } from './annictQueries';
import {
  type AnnictWork,
  workDetailResponseSchema,
  workNamesResponseSchema,
  worksResponseSchema,
} from './annictSchemas';
import { mapAnnictWork, mapAnnictWorkDetail } from './mapAnnictWork';

/** Several times the pages of the longest list, which holds every work. */
const MAX_PAGE_COUNT = 100;

function createOperation(operationName: string, query: string, variables: object) {
  return { path: '/graphql', body: { operationName, query, variables } };
}

export function createAnnictProvider(config: ProviderConfig): CommunityProvider {
  const client = createProviderClient(config, { headers: { Authorization: `Bearer ${config.token}` } });

  async function listWorks<Work extends AnnictWork>(
    createPageOperation: (after: string | null) => ReturnType<typeof createOperation>,
    schema: z.ZodType<{ works: Work[]; nextCursor: string | null }>,
    options?: ProviderRequestOptions,
  ): Promise<Work[]> {
    const works: Work[] = [];
    let after: string | null = null;
    for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
      const page: z.infer<typeof schema> = await client.requestJson(
        { ...options, ...createPageOperation(after) },
        schema,
      );
      works.push(...page.works);
      if (!page.nextCursor) return uniqBy(works, ({ annictId }) => annictId);
      if (page.nextCursor === after) break;
      after = page.nextCursor;
    }
    throw new ProviderError(config.name, 'invalid-response');
  }

  return {
    async listWorkNames(options) {
      const works = await listWorks(
        (after) => createOperation('WorkNames', WORK_NAMES_QUERY, { after }),
        workNamesResponseSchema,
        options,
      );
      return works.map((work) => ({
        ...mapAnnictWork(work),
        reading: work.titleKana || undefined,
        aliases: compact([work.title, work.twitterHashtag]),
      }));
    },

    async listSeasonWorks({ year, season }, options) {
      const seasons = [`${year}-${season === 'fall' ? 'autumn' : season}`];
      const works = await listWorks(
        (after) => createOperation('SeasonWorks', SEASON_WORKS_QUERY, { seasons, after }),
        worksResponseSchema,
        options,
      );
      return works.map(mapAnnictWork);
    },

    async getWorkDetail(communityId, options) {
      const operation = createOperation('WorkDetail', WORK_DETAIL_QUERY, { annictIds: [communityId] });
      const { works } = await client.requestJson({ ...options, ...operation }, workDetailResponseSchema);
      const work = works.find(({ annictId }) => annictId === communityId);
      return work ? mapAnnictWorkDetail(work) : null;
    },
  };
}
