import { compact, countBy, sumBy } from 'es-toolkit';

import { hasJapaneseScript } from '@mitacho/core/search/normalizeText';

import type { RecordingsContext } from './RecordingsCheck';
import { type ReplayResponse, runWithReplayServer } from './runWithReplayServer';
import { convertToAnimeCache } from '../../functions/src/catalogue/convertToAnimeCache';
import type { ProviderConfig } from '../../functions/src/config';
import { createCatalogueRecord, getCatalogueRecordLookup } from '../../functions/src/detail/catalogueRecord';
import { catalogueEpisodeListSchema, creditListSchema } from '../../functions/src/providers/detailRecords';
import { createJikanDetailProvider } from '../../functions/src/providers/jikan/createJikanDetailProvider';
import {
  createJikanClient,
  createJikanProvider,
} from '../../functions/src/providers/jikan/createJikanProvider';
import { parseThemeString } from '../../functions/src/providers/jikan/parseThemeString';
import type { ProviderErrorKind } from '../../functions/src/providers/ProviderError';

const ANY_ANIME_ID = 1;
const ERROR_KIND_BY_STATUS: Record<number, ProviderErrorKind> = {
  403: 'rate-limited',
  404: 'not-found',
  429: 'rate-limited',
};

async function getRecord(config: ProviderConfig) {
  const fullTitle = await createJikanProvider(createJikanClient(config), 100).getFullTitle(ANY_ANIME_ID);
  const metadata = convertToAnimeCache(fullTitle.title, {
    coverBaseUrl: config.baseUrl,
    fetchedAt: new Date().toISOString(),
  });
  const record = getCatalogueRecordLookup(ANY_ANIME_ID).schema.parse(
    createCatalogueRecord(fullTitle, metadata),
  );
  return { record, themeStrings: [...fullTitle.openings, ...fullTitle.endings] };
}

const createProvider = (config: ProviderConfig) => createJikanDetailProvider(createJikanClient(config));

// Each result also has to pass the schema with which the cache reads it back.
const ADAPTER_CALLS: Record<string, (config: ProviderConfig) => Promise<unknown>> = {
  full: getRecord,
  episodes: async (config) =>
    catalogueEpisodeListSchema.parse(await createProvider(config).getEpisodes(ANY_ANIME_ID)),
  characters: async (config) =>
    creditListSchema.nonempty().parse(await createProvider(config).getCast(ANY_ANIME_ID)),
  staff: async (config) =>
    creditListSchema.nonempty().parse(await createProvider(config).getStaff(ANY_ANIME_ID)),
};

async function checkResponses(context: RecordingsContext, replayResponse: ReplayResponse) {
  const entries = context.readJson('jikan/index.json') as { file: string; status: number }[];
  for (const [endpoint, callAdapter] of Object.entries(ADAPTER_CALLS)) {
    const filePattern = new RegExp(`anime_${endpoint}/|\\d-${endpoint}\\.json|error`);
    const recordings = entries.filter(({ file }) => filePattern.test(file));
    let correctCount = 0;
    for (const { file, status } of recordings) {
      const { errorKind } = await replayResponse(
        { status, body: context.readText(`jikan/${file}`) },
        callAdapter,
      );
      const expectedKind = status === 200 ? undefined : (ERROR_KIND_BY_STATUS[status] ?? 'http-error');
      if (errorKind === expectedKind) correctCount++;
      else context.reportFigure(file, `expected ${expectedKind}, received ${errorKind}`);
    }
    context.reportShare(
      `/${endpoint} bodies that parse or give the right error`,
      correctCount,
      recordings.length,
      1,
    );
  }
}

/**
 * A clean title has no index, artist, episode range, enclosing or unpaired quotation mark, or unpaired
 * parenthesis.
 */
function isCleanTitle(title: string): boolean {
  const counts = countBy([...title], (character) => character);
  const hasUnparsedSyntax =
    /^\s|\s$|^#?[A-Z]{0,2} ?\d{1,2}: |^".*"$|["”)] ?by |\((?:eps?|episodes?) \d|\u200b/i.test(title);
  const hasBothSpellings = /^[ -~]+ \(.*[\u3040-\u30ff].*\)$/.test(title);
  return (
    !hasUnparsedSyntax && !hasBothSpellings && counts['('] === counts[')'] && (counts['"'] ?? 0) % 2 === 0
  );
}

async function checkFullRecords(context: RecordingsContext, replayResponse: ReplayResponse) {
  const bodies = context.readText('jikan/jikan-v4/anime-full.jsonl.gz').trim().split('\n');
  const results = [];
  for (const body of bodies) results.push((await replayResponse({ status: 200, body }, getRecord)).value);
  const records = compact(results).map(({ record }) => record);
  context.reportShare('full records that parse', records.length, bodies.length, 1);
  for (const field of ['officialSiteUrl', 'xUrl', 'articleTitle', 'calendarId'] as const)
    context.reportFigure(`records with ${field}`, records.filter((record) => record[field]).length);
  const trailerCount = bodies.filter((body) => /"embed_url": ?"/.test(body)).length;
  context.reportShare(
    'trailers with a link',
    records.filter(({ trailerUrl }) => trailerUrl).length,
    trailerCount,
    1,
  );
  context.reportShare(
    'streaming services with an https link',
    records
      .flatMap(({ streamingServices }) => streamingServices)
      .filter(({ url }) => url.startsWith('https:')).length,
    sumBy(bodies, (body) => (JSON.parse(body) as { data: { streaming: unknown[] } }).data.streaming.length),
    1,
  );

  const songs = compact(results).flatMap(({ themeStrings }) => themeStrings.map(parseThemeString));
  const cleanSongs = compact(songs).filter(({ titles }) => titles.every(isCleanTitle));
  context.reportShare('theme strings that yield a clean song title', cleanSongs.length, songs.length, 0.99);
  context.reportFigure(
    'songs with a Japanese title',
    cleanSongs.filter(({ titles }) => hasJapaneseScript(titles[0])).length,
  );
  context.reportFigure('songs with an artist', cleanSongs.filter(({ artists }) => artists.length > 0).length);
}

async function checkFillerMarks(context: RecordingsContext, replayResponse: ReplayResponse) {
  let markedCount = 0;
  let expectedCount = 0;
  for (const file of context.listFiles('jikan/jikan-v4/anime_episodes')) {
    const body = context.readText(file);
    const { value: episodes = [] } = await replayResponse({ status: 200, body }, (config) =>
      createProvider(config).getEpisodes(ANY_ANIME_ID),
    );
    markedCount += episodes.filter(({ isFiller }) => isFiller).length;
    expectedCount += body.match(/"filler": ?true/g)?.length ?? 0;
  }
  context.reportCheck(
    'episodes marked as filler',
    expectedCount > 0 && markedCount === expectedCount,
    `${markedCount}, expected ${expectedCount}`,
  );
}

export default function checkCatalogueDetail(context: RecordingsContext): Promise<void> {
  return runWithReplayServer('catalogue', async (replayResponse) => {
    await checkResponses(context, replayResponse);
    await checkFullRecords(context, replayResponse);
    await checkFillerMarks(context, replayResponse);
  });
}
