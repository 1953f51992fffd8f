import { startDetailBackend } from './startDetailBackend';
import { getAnimeDetail } from '../../../../functions/src/detail/getAnimeDetail';
import type { SynopsisExcerpt } from '../../../../functions/src/providers/EncyclopediaProvider';
import { ANIME_ID } from '../providers/providerBodies';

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

it('answers within 8 seconds without a slow source, and caches its late response', async () => {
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
    () => new Promise<SynopsisExcerpt>((resolve) => setTimeout(() => resolve(excerpt), 10_000)),
  );
  const context = { ...backend.sources, encyclopediaProvider: { getSynopsis } };

  expect(await getResultAtDeadline(getAnimeDetail(context, ANIME_ID))).toMatchObject({
    value: { anime: { synopsisJa: null, synopsisEn: 'A journey begins.' }, degradedSections: ['synopsis'] },
  });
  await jest.advanceTimersByTimeAsync(10_000);
  expect((await getAnimeDetail(context, ANIME_ID)).anime.synopsisJa).toBe(excerpt.text);
  expect(getSynopsis).toHaveBeenCalledTimes(1);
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
