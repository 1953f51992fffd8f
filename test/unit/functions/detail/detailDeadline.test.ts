import { startDetailBackend } from './startDetailBackend';
import { getAnimeDetail } from '../../../../functions/src/detail/getAnimeDetail';
import type { SynopsisExcerpt } from '../../../../functions/src/providers/EncyclopediaProvider';
import type { ProviderRequestOptions } from '../../../../functions/src/providers/ProviderTransport';
import { ANIME_ID, buildEpisodePage } from '../providers/providerBodies';

jest.mock('firebase-functions/logger');

const DEADLINE_MS = 8_000;

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Jest's fake timers do not cover `AbortSignal.timeout`. */
function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((delayMs) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), delayMs);
    return controller.signal;
  });
}

/** Returns the state of `promise` once the fake clock has advanced to just before the deadline. */
async function getResultAtDeadline<Value>(promise: Promise<Value>) {
  let result: PromiseSettledResult<Value> | undefined;
  void Promise.allSettled([promise]).then((results) => (result = results[0]));
  await jest.advanceTimersByTimeAsync(DEADLINE_MS - 1);
  return result;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** The encyclopedia answers after 10 seconds. */
async function startWithSlowSynopsis() {
  const backend = await startDetailBackend({ environment: { ENCYCLOPEDIA_BASE_URL: '' } });
  await backend.getDetail();
  installFakeTimers();
  const excerpt = {
    text: '遅れた要約。',
    sectionPlots: [],
    articleTitle: '星の旅',
    articleUrl: 'https://encyclopedia.invalid/1',
  };
  const getSynopsis = jest.fn(
    (_articleTitle: string, _options?: ProviderRequestOptions) =>
      new Promise<SynopsisExcerpt>((resolve) => setTimeout(() => resolve(excerpt), 10_000)),
  );
  return { excerpt, getSynopsis, context: { ...backend.sources, encyclopediaProvider: { getSynopsis } } };
}

it('answers within 8 seconds without a slow source, and cancels its request', async () => {
  const { context, getSynopsis } = await startWithSlowSynopsis();
  expect(await getResultAtDeadline(getAnimeDetail(context, ANIME_ID))).toMatchObject({
    value: { anime: { synopsisJa: null, synopsisEn: 'A journey begins.' }, degradedSections: ['synopsis'] },
  });
  expect(getSynopsis.mock.lastCall?.[1]?.signal?.aborted).toBe(true);
});

it('keeps loading a source for which a later request still waits', async () => {
  const { context, excerpt, getSynopsis } = await startWithSlowSynopsis();
  const firstDetail = getAnimeDetail(context, ANIME_ID);
  await jest.advanceTimersByTimeAsync(5_000);
  const laterDetail = getAnimeDetail(context, ANIME_ID);
  await jest.advanceTimersByTimeAsync(4_000);
  expect((await firstDetail).degradedSections).toEqual(['synopsis']);
  expect(getSynopsis.mock.calls.map(([, options]) => options?.signal?.aborted)).toEqual([false]);
  await jest.advanceTimersByTimeAsync(1_000);
  expect((await laterDetail).anime.synopsisJa).toBe(excerpt.text);
});

it('continues a long episode list with the page that the deadline cancelled', async () => {
  const { sources, responders } = await startDetailBackend();
  const pages: number[] = [];
  const connectionClosed = new Promise((resolve) => {
    responders.episodes = (response, { query }) => {
      const page = Number(query.page);
      if (page === 3 && !pages.includes(page)) response.on('close', resolve);
      else response.send(buildEpisodePage([page], 3));
      pages.push(page);
    };
  });
  expect((await getAnimeDetail({ ...sources, sourceTimeoutMs: 1_500 }, ANIME_ID)).retryAfterSeconds).toBe(1);
  await connectionClosed;
  expect((await getAnimeDetail(sources, ANIME_ID)).degradedSections).toEqual([]);
  expect(pages.sort()).toEqual([1, 2, 3, 3]);
});

it('rejects within 8 seconds when neither the index nor the catalogue responds', async () => {
  const { sources } = await startDetailBackend();
  installFakeTimers();
  const context = {
    ...sources,
    getCatalogueIndex: createPendingPromise,
    catalogueProvider: { getFullTitle: createPendingPromise },
  };
  expect(await getResultAtDeadline(getAnimeDetail(context, ANIME_ID))).toMatchObject({ status: 'rejected' });
});
