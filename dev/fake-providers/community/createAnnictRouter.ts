import { Router } from 'express';
import { z } from 'zod';

import { getArticleUrl } from '../encyclopedia/createMediaWikiRouter';
import { FAKE_COMMUNITY_TOKEN } from '../getFakeProviderEnvironment';
import { listEpisodes } from '../samples/listEpisodes';
import type { SampleWork } from '../samples/loadSampleData';

const PAGE_SIZES = { WorkNames: 500, SeasonWorks: 200, WorkDetail: 1 };
const STANDARD_ROLES = ['原作', '総監督', '監督', 'シリーズ構成', '脚本', 'キャラクターデザイン', '音楽'];

// The fake does not parse GraphQL; it recognizes the adapter's operations by name.
const operationSchema = z.object({
  operationName: z.enum(['WorkNames', 'SeasonWorks', 'WorkDetail']),
  variables: z.object({
    seasons: z.array(z.string().regex(/^\d{4}-(winter|spring|summer|autumn)$/)).optional(),
    annictIds: z.array(z.number()).optional(),
    after: z.coerce.number().int().min(0).default(0),
  }),
});

type Variables = z.infer<typeof operationSchema>['variables'];

function matchesVariables(work: SampleWork, { seasons, annictIds }: Variables): boolean {
  return (
    (seasons?.includes(`${work.year}-${work.season === 'fall' ? 'autumn' : work.season}`) ?? true) &&
    (annictIds?.includes(work.communityId) ?? true)
  );
}

function createWorkNode(work: SampleWork) {
  return {
    annictId: work.communityId,
    title: work.titleJa,
    titleKana: work.reading,
    twitterHashtag: null,
    malAnimeId: String(work.animeId),
    syobocalTid: work.calendarId,
  };
}

function createDetailNode(work: SampleWork) {
  const episodes = listEpisodes(work).map(({ number, titleJa }) => ({
    number,
    numberText: `第${number}話`,
    title: titleJa,
  }));
  const staff = work.staff.map(([role, name]) =>
    STANDARD_ROLES.includes(role)
      ? { name, roleText: role, roleOther: '' }
      : { name, roleText: 'その他', roleOther: role },
  );
  return {
    ...createWorkNode(work),
    officialSiteUrl: work.officialSiteUrl ?? '',
    twitterUsername: work.xHandle ?? null,
    wikipediaUrl: getArticleUrl(work) ?? '',
    episodes: { nodes: episodes },
    casts: { nodes: work.cast.map(([character, name]) => ({ name, character: { name: character } })) },
    staffs: { nodes: staff },
  };
}

export function createAnnictRouter(works: SampleWork[]): Router {
  return Router().post('/graphql', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${FAKE_COMMUNITY_TOKEN}`)
      return void response.status(401).json({ message: 'Bad credentials' });
    const { data: operation, error } = operationSchema.safeParse(request.body);
    // GraphQL reports an invalid operation under HTTP 200.
    if (!operation) return void response.json({ errors: error.issues });

    const { operationName, variables } = operation;
    const matches = works.filter((work) => matchesVariables(work, variables));
    const endIndex = variables.after + PAGE_SIZES[operationName];
    const nodes = matches
      .slice(variables.after, endIndex)
      .map(operationName === 'WorkDetail' ? createDetailNode : createWorkNode);
    const pageInfo = { hasNextPage: endIndex < matches.length, endCursor: String(endIndex) };
    response.json({ data: { searchWorks: { nodes, pageInfo } } });
  });
}
