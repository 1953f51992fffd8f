import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import type {
  BroadcastProgram,
  BroadcastProvider,
  TimeRange,
} from '../../../../functions/src/providers/BroadcastProvider';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import {
  createScheduleService,
  type ScheduleDependencies,
} from '../../../../functions/src/schedule/createScheduleService';
import { buildCatalogueTitle } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { buildBroadcastProgram, buildBroadcastTitle, parseJapanTime } from '../../../fakes/scheduleBuilders';

export const OUTAGE = new ProviderError('broadcast', 'unreachable');

export const setJapanTime = (japanTime: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(parseJapanTime(japanTime));

export function createScheduleFixture(extraPrograms: BroadcastProgram[] = []) {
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
