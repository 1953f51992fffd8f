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
  const broadcastProvider: BroadcastProvider = {
    getPrograms,
    getTitles: () =>
      Promise.resolve([
        buildBroadcastTitle(1),
        buildBroadcastTitle(2),
        buildBroadcastTitle(3, { category: 'other' }),
        buildBroadcastTitle(4, { category: 'ended-anime', lastMonth: '2005-09' }),
        buildBroadcastTitle(5, { category: 'ended-anime', lastMonth: '2026-12' }),
      ]),
    getChannels: () =>
      Promise.resolve([
        { channelId: 19, name: 'TOKYO MX', group: 'kanto' },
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
      ...overrides,
    });
  return { programs, getPrograms, findAnimeIds, createService };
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
    anime: [{ animeId: 100, titleRomaji: 'Title 100', titleEn: null, hasCover: false }],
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

test('keeps the last good schedule during an outage, and spaces its attempts', async () => {
  const { createService, getPrograms } = createFixture();
  const service = createService();
  const expectedSchedule = await service.getSchedule();
  setJapanTime('2027-01-09 12:00');
  getPrograms.mockClear().mockRejectedValueOnce(OUTAGE);
  expect(await service.getSchedule()).toEqual(expectedSchedule);
  expect(await service.getSchedule()).toEqual(expectedSchedule);
  expect(getPrograms).toHaveBeenCalledTimes(1);

  setJapanTime('2027-01-09 12:11');
  expect((await service.getSchedule()).fetchedAt).toBe('2027-01-09T03:11:00.000Z');
});

test('does not replace the stored schedule with an empty week', async () => {
  const { createService, getPrograms } = createFixture();
  await createService().refreshSchedule();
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
  const { createService, programs } = createFixture();
  await createService().refreshSchedule();
  programs.splice(1, 1);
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
