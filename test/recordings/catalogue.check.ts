import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { animeCacheSchema } from '@mitacho/core/catalogue/anime';
import { foldWidthAndCase } from '@mitacho/core/search/normalizeText';
import { getMainNames } from '@mitacho/core/search/searchKey';

import type { RecordingsContext } from './RecordingsCheck';
import { createCatalogueIndex } from '../../functions/src/catalogue/CatalogueIndex';
import type { CatalogueTitle } from '../../functions/src/catalogue/CatalogueProvider';
import { convertToAnimeCaches } from '../../functions/src/catalogue/convertToAnimeCache';
import {
  createJikanClient,
  createJikanProvider,
} from '../../functions/src/providers/jikan/createJikanProvider';
import { isProviderError, type ProviderErrorKind } from '../../functions/src/providers/ProviderError';
import { searchCatalogue } from '../../functions/src/search/searchCatalogue';
import { buildFunctionsConfig } from '../fakes/backendBuilders';
import { startHttpServer } from '../fakes/startHttpServer';

// Season and top lists have the same envelope and records as the pages of the crawl.
const TITLE_LIST_URL_PATTERN = /\/v\d\/(anime|top\/anime|seasons\/[\w/]+)(\?|$)/;
const ERROR_KIND_BY_STATUS: Record<number, ProviderErrorKind> = {
  200: 'invalid-response',
  403: 'rate-limited',
  404: 'not-found',
  429: 'rate-limited',
};

const recordingListSchema = z.array(
  z.object({ file: z.string(), url: z.string().nullish(), status: z.number().nullish() }),
);

/** Serves each recorded body on loopback, and returns the titles that the adapter reads from them. */
async function replayRecordings({
  readText,
  readJson,
  reportShare,
}: RecordingsContext): Promise<CatalogueTitle[]> {
  let reply = { status: 200, body: '' };
  const server = await startHttpServer((_request, response) =>
    response.writeHead(reply.status).end(reply.body),
  );
  const config = buildFunctionsConfig({ CATALOGUE_BASE_URL: server.url });
  function createProvider(body: string, status = 200) {
    reply = { status, body };
    return createJikanProvider(createJikanClient(config.providers.catalogue), config.cataloguePageSize);
  }
  async function checkEach<Item>(name: string, items: Item[], isPassed: (item: Item) => Promise<boolean>) {
    let passedCount = 0;
    for (const item of items) if (await isPassed(item).catch(() => false)) passedCount += 1;
    reportShare(name, passedCount, items.length, 1);
  }

  const recordings = recordingListSchema.parse(readJson('jikan/index.json')).map(({ file, url, status }) => ({
    url: url ?? '',
    status: status ?? 200,
    file,
    body: readText(`jikan/${file}`),
  }));
  const successes = recordings.filter(({ status }) => status === 200);
  const fullBodies = successes
    .filter(
      ({ url, file }) => (url.endsWith('/full') && url.includes('/anime/')) || file.endsWith('.jsonl.gz'),
    )
    .flatMap(({ body }) => body.trim().split('\n'));
  const pages = successes.filter(
    ({ url, body }) => TITLE_LIST_URL_PATTERN.test(url) && body.includes('"pagination"'),
  );
  // Jikan can replay an error body with status 200.
  const errors = recordings
    .filter(({ status }) => status !== 200)
    .flatMap((error) => [error, { ...error, status: 200 }]);
  const titles: CatalogueTitle[] = [];

  await checkEach('full records that parse', fullBodies, async (body) => {
    titles.push((await createProvider(body).getFullTitle(1)).title);
    return true;
  });
  await checkEach('list pages that parse', pages, async ({ body }) => {
    const page = await createProvider(body).getTitlePage(1);
    titles.push(...page.titles);
    return page.invalidRecordCount === 0;
  });
  await checkEach('error bodies that give the right error', errors, ({ body, status }) =>
    createProvider(body, status)
      .getFullTitle(1)
      .then(
        () => false,
        (error) => isProviderError(error, ERROR_KIND_BY_STATUS[status] ?? 'http-error'),
      ),
  );
  await server.close();
  return uniqBy(titles, ({ animeId }) => animeId);
}

/** A special has this name, and the series that it transcribes must come first. */
const SERIES_NAME_BY_KANA_SPELLING = new Map([['ワンピース', 'ONE PIECE']]);

export default async function checkCatalogue(context: RecordingsContext) {
  const index = createCatalogueIndex(await replayRecordings(context));
  const validRows = convertToAnimeCaches(index.titles, '').filter(
    (anime) => animeCacheSchema.safeParse(anime).success,
  );
  context.reportShare('titles that are a valid AnimeCache', validRows.length, index.titles.length, 1);

  const titles = index.titles.filter(({ isExplicit }) => !isExplicit);
  const names = titles.flatMap(getMainNames);
  let firstRankCount = 0;
  for (const keyword of names) {
    const [firstTitle] = searchCatalogue(index, { keyword });
    const expectedName = SERIES_NAME_BY_KANA_SPELLING.get(keyword) ?? keyword;
    if (firstTitle && getMainNames(firstTitle).map(foldWidthAndCase).includes(foldWidthAndCase(expectedName)))
      firstRankCount += 1;
  }
  context.reportShare('names whose first result has that name', firstRankCount, names.length, 1);

  const typoTitles = titles.filter(({ titleRomaji }) => titleRomaji.length >= 6 && titleRomaji.length <= 60);
  let foundCount = 0;
  for (const title of typoTitles) {
    const position = title.animeId % title.titleRomaji.length;
    const keyword = `${title.titleRomaji.slice(0, position)}q${title.titleRomaji.slice(position + 1)}`;
    if (searchCatalogue(index, { keyword }).slice(0, 5).includes(title)) foundCount += 1;
  }
  context.reportShare('titles in the first five results after a typo', foundCount, typoTitles.length, 0.99);
}
