import { range } from 'es-toolkit';

import { scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

import { createApp } from '../../../../functions/src/api/createApp';
import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import type {
  BroadcastProgram,
  BroadcastProvider,
  TimeRange,
} from '../../../../functions/src/providers/BroadcastProvider';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { createScheduleRouter } from '../../../../functions/src/schedule/createScheduleRouter';
import {
  createScheduleService,
  type ScheduleDependencies,
  type ScheduleService,
} from '../../../../functions/src/schedule/createScheduleService';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { buildBroadcastProgram, buildBroadcastTitle, parseJapanTime } from '../../../fakes/scheduleBuilders';
import { startHttpServer } from '../../../fakes/startHttpServer';

jest.mock('firebase-functions/logger');

const OUTAGE = new ProviderError('broadcast', 'unreachable');

const setJapanTime = (japanTime: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(parseJapanTime(japanTime));

function createFixture(extraPrograms: BroadcastProgram[] = []) {
  const programs = [
    buildBroadcastProgram('2026-12-27 01:30', { episodeNumber: 9 }),
    buildBroadcastProgram('2027-01-03 01:30', { episodeNumber: 10 }),
    ...extraPrograms,
    buildBroadcastProgram('2027-01-10 01:30', { episodeNumber: 11 }),
    buildBroadcastProgram('2027-01-17 01:30', { episodeNumber: 12, isFinalEpisode: true }),
  ];
  const getPrograms = jest.fn(({ startMs, endMs }: TimeRange) =>
    Promise.resolve(programs.filter((program) => program.startMs >= startMs && program.startMs < endMs)),
  );
  const titles = [
    buildBroadcastTitle(1),
    buildBroadcastTitle(2),
    buildBroadcastTitle(3, { category: 'other' }),
    buildBroadcastTitle(4, { category: 'ended-anime', lastMonth: '2005-09' }),
    buildBroadcastTitle(5, { category: 'ended-anime', lastMonth: '2026-12' }),
  ];
  const getTitles = jest.fn((titleIds: number[]) =>
    Promise.resolve(titles.filter(({ titleId }) => titleIds.includes(titleId))),
  );
  const getProgramChanges: jest.MockedFunction<BroadcastProvider['getProgramChanges']> = jest.fn();
  getProgramChanges.mockResolvedValue({ programIds: [], programs: [] });
  const getChangedTitleIds = jest.fn(() => Promise.resolve<number[]>([]));
  const broadcastProvider: BroadcastProvider = {
    getPrograms,
    getProgramChanges,
    getChangedTitleIds,
    getTitles,
    getChannels: () =>
      Promise.resolve([
        { channelId: 19, name: 'TOKYO MX', group: 'kanto' },
        { channelId: 128, name: 'BS11', group: 'bs' },
        { channelId: 41, name: '文化放送', group: 'radio' },
      ]),
  };
  const findAnimeIds = jest.fn(() => Promise.resolve(new Map([[1, [100]]])));
  const index = createCatalogueIndex([
    buildCatalogueTitle({ animeId: 100, episodesTotal: 12, airedFrom: '2026-11-01' }),
  ]);
  const store = createMemoryCacheStore();
  /** Each service stands for one process. They share only the stored cache. */
  const createService = (overrides: Partial<ScheduleDependencies> = {}) =>
    createScheduleService({
      broadcastProvider,
      cache: createProviderCache(store),
      idMapping: { findAnimeIds },
      getCatalogueIndex: () => Promise.resolve(index),
      coverBaseUrl: 'https://covers.example',
      ...overrides,
    });
  return {
    programs,
    titles,
    getPrograms,
    getProgramChanges,
    getChangedTitleIds,
    getTitles,
    findAnimeIds,
    createService,
  };
}

async function requestSchedule(service: ScheduleService) {
  const server = await startHttpServer(createApp([createScheduleRouter(service)]));
  const response = await fetch(`${server.url}/schedule`);
  const body: unknown = await response.json();
  await server.close();
  return { status: response.status, body };
}

beforeEach(() => setJapanTime('2027-01-08 12:00'));
afterEach(() => jest.restoreAllMocks());

test('GET /schedule returns this week and the next, with the count aired before them', async () => {
  const { body } = await requestSchedule(createFixture().createService());
  const slot = {
    animeId: 100,
    title: '番組 1',
    weekday: 5,
    startMinutes: 1530,
    channel: 'TOKYO MX',
    channelGroup: 'kanto',
    durationMinutes: 30,
  };
  expect(scheduleResponseSchema.parse(body)).toEqual({
    slots: [
      { ...slot, weekStart: '2027-01-04', episodeNumber: 11, titleEpisodeNumber: 11 },
      { ...slot, weekStart: '2027-01-11', episodeNumber: 12, titleEpisodeNumber: 12, isFinalEpisode: true },
    ],
    fetchedAt: '2027-01-08T03:00:00.000Z',
    anime: [
      {
        animeId: 100,
        titleRomaji: 'Title 100',
        titleEn: null,
        hasCover: false,
        metadata: expect.objectContaining({ animeId: 100, episodesTotal: 12 }) as unknown,
      },
    ],
    airedEpisodeCounts: [{ animeId: 100, episodeCount: 10 }],
  });
});

test('GET /schedule reports a missing or failing provider when nothing is stored', async () => {
  const { createService, getPrograms } = createFixture();
  getPrograms.mockRejectedValue(OUTAGE);
  expect(await requestSchedule(createService())).toMatchObject({ status: 502 });
  expect(await requestSchedule(createService({ broadcastProvider: undefined }))).toMatchObject({
    status: 503,
    body: { error: { code: 'provider-not-configured' } },
  });
});

test('keeps unmatched and just-ended anime, and drops reruns, radio, old titles and other categories', async () => {
  const overrides = [
    { titleId: 2 },
    { titleId: 3 },
    { titleId: 4 },
    { titleId: 5 },
    { isRerun: true },
    { channelId: 41 },
  ];
  const { createService } = createFixture(
    overrides.map((fields) => buildBroadcastProgram('2027-01-04 22:00', fields)),
  );
  const { slots } = await createService().getSchedule();
  expect(slots.filter(({ weekday }) => weekday === 0)).toMatchObject([
    { animeId: null, title: '番組 2' },
    { animeId: null, title: '番組 5' },
  ]);
});

test('serves the new week at Monday 05:00 without a provider request', async () => {
  const { createService, getPrograms } = createFixture();
  setJapanTime('2027-01-11 02:10');
  await createService().refreshSchedule();
  getPrograms.mockClear();
  setJapanTime('2027-01-11 05:00');
  expect(await createService().getSchedule()).toMatchObject({
    slots: [{ weekStart: '2027-01-11' }],
    airedEpisodeCounts: [{ episodeCount: 11 }],
  });
  expect(getPrograms).not.toHaveBeenCalled();
});

test('keeps the last good schedule during an outage, and tries again after seconds', async () => {
  const { createService, getProgramChanges } = createFixture();
  const service = createService();
  const expectedSchedule = await service.getSchedule();
  setJapanTime('2027-01-09 12:00');
  getProgramChanges.mockRejectedValueOnce(OUTAGE);
  const { retryAt, ...schedule } = await service.getSchedule();
  expect(schedule).toEqual(expectedSchedule);
  expect(retryAt).toMatch(/^2027-01-09T03:00:02/);
  expect(await createService().getSchedule()).toEqual({ ...expectedSchedule, retryAt });
  expect(getProgramChanges).toHaveBeenCalledTimes(1);

  setJapanTime('2027-01-09 12:00:03');
  const recoveredSchedule = await service.getSchedule();
  expect(recoveredSchedule.fetchedAt).toBe('2027-01-09T03:00:03.000Z');
  expect(recoveredSchedule).not.toHaveProperty('retryAt');
});

test('without a snapshot, an hour of requests to new instances makes 12 attempts', async () => {
  const { createService, getPrograms } = createFixture();
  getPrograms.mockRejectedValue(OUTAGE);
  const startMs = Date.now();
  for (const elapsedSeconds of range(0, 3_600, 5)) {
    jest.spyOn(Date, 'now').mockReturnValue(startMs + elapsedSeconds * 1_000);
    await expect(createService().getSchedule()).rejects.toThrow();
  }
  expect(getPrograms).toHaveBeenCalledTimes(12);
});

test("waits for the calendar's Retry-After", async () => {
  const { createService, getPrograms } = createFixture();
  getPrograms.mockRejectedValueOnce(
    new ProviderError('broadcast', 'rate-limited', { retryAfterSeconds: 600 }),
  );
  await expect(createService().getSchedule()).rejects.toThrow();
  setJapanTime('2027-01-08 12:09');
  await expect(createService().getSchedule()).rejects.toMatchObject({ status: 502, retryAfterSeconds: 60 });
});

test('cancels a slow provider request before it responds', async () => {
  const { createService, getProgramChanges, getChangedTitleIds } = createFixture();
  await createService().refreshSchedule();
  setJapanTime('2027-01-09 12:00');
  const createTimeout = AbortSignal.timeout.bind(AbortSignal);
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => createTimeout(timeoutMs / 100));
  let isCancelled = false;
  getProgramChanges.mockImplementation(
    (_sinceMs, options) =>
      new Promise((_resolve, reject) =>
        options?.signal?.addEventListener('abort', () => {
          isCancelled = true;
          reject(new ProviderError('broadcast', 'cancelled'));
        }),
      ),
  );
  expect((await createService().getSchedule()).slots).toHaveLength(2);
  expect(isCancelled).toBe(true);
  expect(getChangedTitleIds).not.toHaveBeenCalled();
});

test('reads only the edits until the week changes', async () => {
  const { createService, programs, titles, getPrograms, getProgramChanges, getChangedTitleIds, getTitles } =
    createFixture([buildBroadcastProgram('2027-01-04 22:00', { titleId: 2 })]);
  await createService().refreshSchedule();
  getPrograms.mockClear();

  const { programId } = programs.find(({ episodeNumber }) => episodeNumber === 11)!;
  const movedProgram = buildBroadcastProgram('2027-01-10 02:00', { programId, episodeNumber: 11 });
  const distantProgram = buildBroadcastProgram('2027-03-01 22:00');
  getProgramChanges.mockResolvedValue({
    programIds: [programId, distantProgram.programId],
    programs: [distantProgram, movedProgram],
  });
  getChangedTitleIds.mockResolvedValue([1, 999]);
  titles[0]!.episodes = [
    { number: 1, title: '旅立ち' },
    { number: 11, title: '再会' },
  ];
  setJapanTime('2027-01-08 15:00');
  await createService().refreshSchedule();

  expect(getPrograms).not.toHaveBeenCalled();
  expect(getProgramChanges.mock.lastCall?.[0]).toBe(parseJapanTime('2027-01-08 11:50'));
  expect(getTitles.mock.lastCall?.[0]).toEqual([1]);
  expect((await createService().getSchedule()).slots).toMatchObject([
    { title: '番組 2' },
    { episodeNumber: 11, startMinutes: 1560, episodeTitle: '再会' },
    { episodeNumber: 12 },
  ]);

  setJapanTime('2027-01-11 05:10');
  await createService().refreshSchedule();
  expect(getPrograms).toHaveBeenCalledTimes(3);
});

test("names the channels that aired a slot's episode in an earlier week", async () => {
  const { createService } = createFixture([
    buildBroadcastProgram('2027-01-04 22:00', { channelId: 128, episodeNumber: 10 }),
  ]);
  const { slots } = await createService().getSchedule();
  expect(slots.map(({ earlierChannels }) => earlierChannels)).toEqual([
    [{ name: 'TOKYO MX', group: 'kanto' }],
    undefined,
    undefined,
  ]);
});

test('does not replace the stored schedule with an empty week', async () => {
  const { createService, getPrograms, getProgramChanges } = createFixture();
  await createService().refreshSchedule();
  getProgramChanges.mockResolvedValue(null);
  getPrograms.mockResolvedValue([]);
  await expect(createService().refreshSchedule()).rejects.toMatchObject({ kind: 'invalid-response' });
  expect((await createService().getSchedule()).slots).toHaveLength(2);
});

test('keeps the previous ids while the mapping sources return none', async () => {
  const { createService, findAnimeIds } = createFixture();
  await createService().refreshSchedule();
  findAnimeIds.mockResolvedValue(new Map());
  await createService().refreshSchedule();
  expect((await createService().getSchedule()).slots).toMatchObject([{ animeId: 100 }, { animeId: 100 }]);
});

test('lowers the count when a past episode turns out to have been postponed', async () => {
  const { createService, programs, getProgramChanges } = createFixture();
  await createService().refreshSchedule();
  getProgramChanges.mockResolvedValue({ programIds: [programs[1]!.programId], programs: [] });
  await createService().refreshSchedule();
  expect((await createService().getSchedule()).airedEpisodeCounts).toEqual([
    { animeId: 100, episodeCount: 9 },
  ]);
});

test('keeps the count for a year after the finale', async () => {
  const dates = ['2027-01-19', '2027-06-01', '2028-02-01'];
  const { createService } = createFixture(
    dates.map((date) => buildBroadcastProgram(`${date} 22:00`, { titleId: 2 })),
  );
  const episodeCounts = [];
  for (const date of dates) {
    setJapanTime(`${date} 12:00`);
    episodeCounts.push((await createService().getSchedule()).airedEpisodeCounts?.[0]?.episodeCount);
  }
  expect(episodeCounts).toEqual([12, 12, undefined]);
});
