import { range } from 'es-toolkit';

import { createScheduleFixture, OUTAGE, setJapanTime } from './createScheduleFixture';
import { ProviderError } from '../../../../functions/src/providers/ProviderError';
import { buildBroadcastProgram, parseJapanTime } from '../../../fakes/scheduleBuilders';

jest.mock('firebase-functions/logger');

beforeEach(() => setJapanTime('2027-01-08 12:00'));
afterEach(() => jest.restoreAllMocks());

test('keeps the last good schedule during an outage, and tries again after seconds', async () => {
  const { createService, getProgramChanges } = createScheduleFixture();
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
  const { createService, getPrograms } = createScheduleFixture();
  getPrograms.mockRejectedValue(OUTAGE);
  const startMs = Date.now();
  for (const elapsedSeconds of range(0, 3_600, 5)) {
    jest.spyOn(Date, 'now').mockReturnValue(startMs + elapsedSeconds * 1_000);
    await expect(createService().getSchedule()).rejects.toThrow();
  }
  expect(getPrograms).toHaveBeenCalledTimes(12);
});

test("waits for the calendar's Retry-After", async () => {
  const { createService, getPrograms } = createScheduleFixture();
  getPrograms.mockRejectedValueOnce(
    new ProviderError('broadcast', 'rate-limited', { retryAfterSeconds: 600 }),
  );
  await expect(createService().getSchedule()).rejects.toThrow();
  setJapanTime('2027-01-08 12:09');
  await expect(createService().getSchedule()).rejects.toMatchObject({ status: 502, retryAfterSeconds: 60 });
});

test('cancels a slow provider request before it responds', async () => {
  const { createService, getProgramChanges, getChangedTitleIds } = createScheduleFixture();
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
    createScheduleFixture([buildBroadcastProgram('2027-01-04 22:00', { titleId: 2 })]);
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

test('does not replace the stored schedule with an empty week', async () => {
  const { createService, getPrograms, getProgramChanges } = createScheduleFixture();
  await createService().refreshSchedule();
  getProgramChanges.mockResolvedValue(null);
  getPrograms.mockResolvedValue([]);
  await expect(createService().refreshSchedule()).rejects.toMatchObject({ kind: 'invalid-response' });
  expect((await createService().getSchedule()).slots).toHaveLength(2);
});

test('keeps the previous ids while the mapping sources return none', async () => {
  const { createService, findAnimeIds } = createScheduleFixture();
  await createService().refreshSchedule();
  findAnimeIds.mockResolvedValue(new Map());
  await createService().refreshSchedule();
  expect((await createService().getSchedule()).slots).toMatchObject([{ animeId: 100 }, { animeId: 100 }]);
});

test('lowers the count when a past episode turns out to have been postponed', async () => {
  const { createService, programs, getProgramChanges } = createScheduleFixture();
  await createService().refreshSchedule();
  getProgramChanges.mockResolvedValue({ programIds: [programs[1]!.programId], programs: [] });
  await createService().refreshSchedule();
  expect((await createService().getSchedule()).airedEpisodeCounts).toEqual([
    { animeId: 100, episodeCount: 9 },
  ]);
});
