import { scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

import { createScheduleFixture, OUTAGE, setJapanTime } from './createScheduleFixture';
import { createApp } from '../../../../functions/src/api/createApp';
import { createScheduleRouter } from '../../../../functions/src/schedule/createScheduleRouter';
import type { ScheduleService } from '../../../../functions/src/schedule/createScheduleService';
import { buildBroadcastProgram } from '../../../fakes/scheduleBuilders';
import { startHttpServer } from '../../../fakes/startHttpServer';

jest.mock('firebase-functions/logger');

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
  const { body } = await requestSchedule(createScheduleFixture().createService());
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
  const { createService, getPrograms } = createScheduleFixture();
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
  const { createService } = createScheduleFixture(
    overrides.map((fields) => buildBroadcastProgram('2027-01-04 22:00', fields)),
  );
  const { slots } = await createService().getSchedule();
  expect(slots.filter(({ weekday }) => weekday === 0)).toMatchObject([
    { animeId: null, title: '番組 2' },
    { animeId: null, title: '番組 5' },
  ]);
});

test('serves the new week at Monday 05:00 without a provider request', async () => {
  const { createService, getPrograms } = createScheduleFixture();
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

test("names the channels that aired a slot's episode in an earlier week", async () => {
  const { createService } = createScheduleFixture([
    buildBroadcastProgram('2027-01-04 22:00', { channelId: 128, episodeNumber: 10 }),
  ]);
  const { slots } = await createService().getSchedule();
  expect(slots.map(({ earlierChannels }) => earlierChannels)).toEqual([
    [{ name: 'TOKYO MX', group: 'kanto' }],
    undefined,
    undefined,
  ]);
});

test('keeps the count for a year after the finale', async () => {
  const dates = ['2027-01-19', '2027-06-01', '2028-02-01'];
  const { createService } = createScheduleFixture(
    dates.map((date) => buildBroadcastProgram(`${date} 22:00`, { titleId: 2 })),
  );
  const episodeCounts = [];
  for (const date of dates) {
    setJapanTime(`${date} 12:00`);
    episodeCounts.push((await createService().getSchedule()).airedEpisodeCounts?.[0]?.episodeCount);
  }
  expect(episodeCounts).toEqual([12, 12, undefined]);
});
