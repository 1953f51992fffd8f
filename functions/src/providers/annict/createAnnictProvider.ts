import { uniq, uniqBy } from 'es-toolkit';
import { toHiragana, toKatakana } from 'wanakana';

import type { ProviderConfig } from '../../config';
import type { CommunityProvider, CommunityWork } from '../CommunityProvider';
import { createProviderClient } from '../createProviderClient';
import { ProviderError } from '../ProviderError';
import { SEARCH_WORKS_QUERY, SEASON_WORKS_QUERY, WORK_DETAIL_QUERY } from './annictQueries';
import { workDetailResponseSchema, worksResponseSchema } from './annictSchemas';
import { mapAnnictWork, mapAnnictWorkDetail } from './mapAnnictWork';

/** A season has a few hundred works, so more pages than this mean that the cursor does not advance. */
const MAX_SEASON_PAGE_COUNT = 10;

/** The service folds neither width nor kana, and stores readings in hiragana. */
function getKanaVariants(keyword: string): string[] {
  const foldedKeyword = keyword.normalize('NFKC');
  const options = { passRomaji: true, convertLongVowelMark: false };
  return uniq([
    keyword,
    foldedKeyword,
    toKatakana(foldedKeyword, options),
    toHiragana(foldedKeyword, options),
  ]);
}

function createOperation(operationName: string, query: string, variables: object) {
  return { path: '/graphql', body: { operationName, query, variables } };
}

export function createAnnictProvider(config: ProviderConfig): CommunityProvider {
  const client = createProviderClient(config, { headers: { Authorization: `Bearer ${config.token}` } });

  return {
    async searchWorks(keyword, signal) {
      // A blank title would disable the filter and match every work.
      if (!keyword.trim()) return [];
      const operation = createOperation('SearchWorks', SEARCH_WORKS_QUERY, {
        titles: getKanaVariants(keyword.trim()),
      });
      const { works } = await client.requestJson({ ...operation, signal }, worksResponseSchema);
      return works.map(mapAnnictWork);
    },

    async listSeasonWorks({ year, season }) {
      const seasons = [`${year}-${season === 'fall' ? 'autumn' : season}`];
      const seasonWorks: CommunityWork[] = [];
      let after: string | null = null;
      for (let pageCount = 0; pageCount < MAX_SEASON_PAGE_COUNT; pageCount++) {
        const operation = createOperation('SeasonWorks', SEASON_WORKS_QUERY, { seasons, after });
        const { works, nextCursor } = await client.requestJson(operation, worksResponseSchema);
        seasonWorks.push(...works.map(mapAnnictWork));
        if (!nextCursor) return uniqBy(seasonWorks, ({ communityId }) => communityId);
        after = nextCursor;
      }
      throw new ProviderError(config.name, 'invalid-response');
    },

    async getWorkDetail(communityId) {
      const operation = createOperation('WorkDetail', WORK_DETAIL_QUERY, { annictIds: [communityId] });
      const { works } = await client.requestJson(operation, workDetailResponseSchema);
      const work = works.find(({ annictId }) => annictId === communityId);
      return work ? mapAnnictWorkDetail(work) : null;
    },
  };
}
