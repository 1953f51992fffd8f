import { pick } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';

import { getArticleUrl } from '../encyclopedia/createMediaWikiRouter';
import { FAKE_COMMUNITY_TOKEN } from '../getFakeProviderEnvironment';
import { listEpisodes } from '../samples/listEpisodes';
import type { SampleWork } from '../samples/loadSampleData';

const PAGE_SIZES = { WorkNames: 500, SeasonWorks: 200, WorkDetail: 1 };
const STANDARD_ROLES = ['原作', '総監督', '監督', 'シリーズ構成', '脚本', 'キャラクターデザイン', '音楽'];

// The fake recognizes the adapter's operations by name, and reads only the staff selections of a query.
const operationSchema = z.object({
  operationName: z.enum(['WorkNames', 'SeasonWorks', 'WorkDetail']),
  query: z.string(),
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

const NULL_ROLE_ERROR = { message: 'Cannot return null for non-nullable field Staff.roleOther' };

/** Answers each `staffs` selection of `query`. As in Annict, selecting a standard role's `roleOther` nulls the node. */
function selectStaffLists(work: SampleWork, query: string) {
  const rows = work.staff.map(([role, name], index): Record<string, unknown> => ({
    annictId: work.communityId * 1_000 + index,
    name,
    ...(STANDARD_ROLES.includes(role)
      ? { roleText: role, roleOther: null }
      : { roleText: 'その他', roleOther: role }),
  }));
  return [...query.matchAll(/(?:(\w+): )?staffs\(.*?\) \{ nodes \{ ([\w ]+) \}/g)].map(
    ([, alias = 'staffs', fields = '']) => {
      const nodes = rows
        .map((row) => pick(row, fields.split(' ')))
        .map((node) => (Object.values(node).includes(null) ? null : node));
      return [alias, { nodes }] as const;
    },
  );
}

function createDetailNode(work: SampleWork, query: string) {
  const episodes = listEpisodes(work).map(({ number, titleJa }) => ({
    number,
    numberText: `第${number}話`,
    title: titleJa,
  }));
  return {
    ...createWorkNode(work),
    officialSiteUrl: work.officialSiteUrl ?? '',
    twitterUsername: work.xHandle ?? null,
    wikipediaUrl: getArticleUrl(work) ?? '',
    episodes: { nodes: episodes },
    casts: { nodes: work.cast.map(([character, name]) => ({ name, character: { name: character } })) },
    ...Object.fromEntries(selectStaffLists(work, query)),
  };
}

export function createAnnictRouter(works: SampleWork[]): Router {
  return Router().post('/graphql', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${FAKE_COMMUNITY_TOKEN}`)
      return void response.status(401).json({ message: 'Bad credentials' });
    const { data: operation, error } = operationSchema.safeParse(request.body);
    // GraphQL reports an invalid operation under HTTP 200.
    if (!operation) return void response.json({ errors: error.issues });

    const { operationName, query, variables } = operation;
    const matches = works.filter((work) => matchesVariables(work, variables));
    const endIndex = variables.after + PAGE_SIZES[operationName];
    const pageWorks = matches.slice(variables.after, endIndex);
    const nodes = pageWorks.map((work) =>
      operationName === 'WorkDetail' ? createDetailNode(work, query) : createWorkNode(work),
    );
    const errors = pageWorks
      .flatMap((work) => selectStaffLists(work, query))
      .flatMap(([, list]) => list.nodes.filter((node) => node === null).map(() => NULL_ROLE_ERROR));
    const pageInfo = { hasNextPage: endIndex < matches.length, endCursor: String(endIndex) };
    response.json({ data: { searchWorks: { nodes, pageInfo } }, ...(errors.length > 0 && { errors }) });
  });
}
