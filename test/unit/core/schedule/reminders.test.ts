import { keyBy, range } from 'es-toolkit';

import { getEpisodeUid } from '@/features/schedule/utils/getEpisodeUid';
import { remindersReducer, titleReminderSwitched } from '@/store/schedule/remindersSlice';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import { DAY_MS } from '@mitacho/core/duration';
import { createAirings } from '@mitacho/core/schedule/airings';
import { listTitleChannels } from '@mitacho/core/schedule/listTitleChannels';
import { isTitleReminderOn, planReminders } from '@mitacho/core/schedule/planReminders';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';
import { listRemainingAirings, type ViewerSchedule } from '@mitacho/core/schedule/unwatchedAirings';

import { buildAnime, buildEntry } from '../../../fakes/builders';
import { buildSlot, parseJapanTime } from '../../../fakes/scheduleBuilders';

const NOW_MS = parseJapanTime('2027-01-08 12:00');
const SETTINGS = { isEnabled: true, leadMinutes: 10, isOnByDefault: true, exceptionAnimeIds: [] };
const SLOTS = [
  buildSlot('2027-01-09 23:00', { episodeNumber: 5 }),
  buildSlot('2027-01-10 02:00', { episodeNumber: 5, channel: 'BS11', channelGroup: 'bs' }),
  buildSlot('2027-01-16 23:00', { episodeNumber: 6 }),
];

function buildSchedule(
  slots: ScheduleSlot[],
  entries = [buildEntry(1, { status: 'watching', watchedEpisodes: 4 })],
  metadata: AnimeCache[] = [],
): ViewerSchedule {
  return {
    airings: createAirings(slots),
    filter: { region: null, hiddenGroups: [], exceptions: [] },
    entries: keyBy(entries, ({ animeId }) => animeId),
    metadata: keyBy(metadata, ({ animeId }) => animeId),
  };
}

const listTriggerTimes = (...parameters: Parameters<typeof planReminders>) =>
  planReminders(...parameters).map(({ triggerMs }) => triggerMs);

test("an episode has one reminder, before its first airing on the viewer's channels", () => {
  const schedule = buildSchedule(SLOTS);
  expect(listTriggerTimes(schedule, SETTINGS, NOW_MS)).toEqual(
    ['2027-01-09 22:50', '2027-01-16 22:50'].map(parseJapanTime),
  );
  expect(listTriggerTimes(schedule, SETTINGS, parseJapanTime('2027-01-09 22:55'))).toEqual([
    parseJapanTime('2027-01-16 22:50'),
  ]);
  schedule.filter.region = 'kyushu';
  expect(listTriggerTimes(schedule, { ...SETTINGS, leadMinutes: 60 }, NOW_MS)).toEqual([
    parseJapanTime('2027-01-10 01:00'),
  ]);
});

test.each([
  { deleted: true },
  { status: 'watching', inactiveReason: 'dropped' },
  { status: 'watching', watchedEpisodes: 6 },
  { status: 'completed', watchedEpisodes: 0 },
] as const)('an entry with %j has no reminder and no calendar event', (fields) => {
  const schedule = buildSchedule(SLOTS, [buildEntry(1, fields)], [buildAnime(1, { episodesTotal: 12 })]);
  expect(planReminders(schedule, SETTINGS, NOW_MS)).toEqual([]);
  expect(listRemainingAirings(schedule, '2027-01-04', NOW_MS)).toEqual([]);
});

test.each([
  ['airing', 3],
  ['finished', 0],
] as const)('a favourite that is %s has %i reminders', (airingStatus, expectedCount) => {
  const schedule = buildSchedule(
    [...SLOTS, buildSlot('2027-01-17 23:00', { episodeNumber: undefined })],
    [buildEntry(1, { status: 'favourite', watchedEpisodes: 12 })],
    [buildAnime(1, { episodesTotal: 12, airingStatus })],
  );
  expect(planReminders(schedule, SETTINGS, NOW_MS)).toHaveLength(expectedCount);
});

test('the 50 earliest reminders of the titles that are switched on are kept', () => {
  const animeIds = range(1, 60);
  const schedule = buildSchedule(
    animeIds.map((animeId) =>
      buildSlot(`2027-01-09 20:${String(animeId).padStart(2, '0')}`, { animeId, episodeNumber: 1 }),
    ),
    animeIds.map((animeId) => buildEntry(animeId, { status: 'want' })),
  );
  const reminders = planReminders(schedule, { ...SETTINGS, exceptionAnimeIds: [1] }, NOW_MS);
  expect(reminders.map(({ animeId }) => animeId)).toEqual(range(2, 52));
});

test('a premiere that the schedule does not list is announced in the evening before its date', () => {
  const metadata = [buildAnime(1, { airedFrom: '2027-04-03' })];
  const reminders = planReminders(buildSchedule([], undefined, metadata), SETTINGS, NOW_MS);
  expect(reminders).toMatchObject([{ type: 'premiere', date: '2027-04-03' }]);
  const { triggerMs } = reminders[0]!;
  expect(new Date(triggerMs).getHours()).toBe(18);
  expect(Math.ceil((parseJapanTime('2027-04-03 00:00') - triggerMs) / DAY_MS)).toBe(1);
  expect(planReminders(buildSchedule(SLOTS, undefined, metadata), SETTINGS, NOW_MS)).toHaveLength(2);
});

test("turning on one title's switch while reminders are off leaves the other titles off", () => {
  const settings = remindersReducer(undefined, titleReminderSwitched({ animeId: 1, isOn: true }));
  expect([1, 2].map((animeId) => isTitleReminderOn(settings, animeId))).toEqual([true, false]);
});

test('after its first airing, an unwatched episode remains on a later channel', () => {
  expect(
    listRemainingAirings(buildSchedule(SLOTS), '2027-01-04', parseJapanTime('2027-01-09 23:40')),
  ).toMatchObject([{ channel: 'BS11', startMinutes: 1560 }]);
});

test.each([{ episodeNumber: 5 }, { programId: 70 }])('a moved slot with %j keeps its UID', (fields) => {
  const [uid, movedUid, otherUid] = createAirings([
    buildSlot('2027-01-09 23:00', fields),
    buildSlot('2027-01-11 23:30', fields),
    buildSlot('2027-01-12 23:00', { programId: 71 }),
  ]).map(getEpisodeUid);
  expect(movedUid).toBe(uid);
  expect(otherUid).not.toBe(uid);
});

test('a title lists each channel once, with its next or latest airing', () => {
  expect(listTitleChannels(createAirings(SLOTS), 1, parseJapanTime('2027-01-11 12:00'))).toMatchObject([
    { channel: 'TOKYO MX', episodeNumber: 6 },
    { channel: 'BS11', episodeNumber: 5 },
  ]);
});
