import type { UnknownAction } from '@reduxjs/toolkit';

import { buildDayItems } from '@/features/schedule/utils/buildDayItems';
import { buildGridLines } from '@/features/schedule/utils/buildGridLines';
import {
  channelFilterReset,
  channelToggled,
  groupVisibilityChanged,
  regionSelected,
  scheduleFilterReducer,
} from '@/store/schedule/scheduleFilterSlice';
import { createAirings } from '@mitacho/core/schedule/airings';
import {
  buildScheduleWeek,
  filterLibraryRows,
  getDisplayedWeekStart,
} from '@mitacho/core/schedule/buildScheduleWeek';
import { listChannelGroups } from '@mitacho/core/schedule/listChannelGroups';
import type { ScheduleSlot } from '@mitacho/core/schedule/schedule';

import { buildEntry } from '../../../fakes/builders';
import { buildSlot, parseJapanTime } from '../../../fakes/scheduleBuilders';

const EPISODE_SLOTS = [
  buildSlot('2027-01-11 22:00', { episodeNumber: 5, channel: 'BS日テレ', channelGroup: 'bs' }),
  buildSlot('2027-01-10 22:00', { episodeNumber: 5, channel: 'BS11', channelGroup: 'bs' }),
  buildSlot('2027-01-09 23:00', { episodeNumber: 5 }),
  buildSlot('2027-01-08 23:00', { episodeNumber: 5, channel: 'MBS', channelGroup: 'kinki' }),
];
const SATURDAY_SLOTS = ['2027-01-10 01:30', '2027-01-09 23:00', '2027-01-10 00:00', '2027-01-09 07:00'].map(
  (japanTime, index) => buildSlot(japanTime, { animeId: index + 1 }),
);

function buildWeek(slots: ScheduleSlot[], actions: UnknownAction[] = []) {
  const { channelFilter } = actions.reduce(
    scheduleFilterReducer,
    scheduleFilterReducer(undefined, channelFilterReset()),
  );
  return buildScheduleWeek(createAirings(slots), '2027-01-04', channelFilter);
}

const hideSatellite = groupVisibilityChanged({ group: 'bs', isVisible: false });
const toggleBs11 = channelToggled({ name: 'BS11', group: 'bs' });

test.each<[string, UnknownAction[], number, string[]]>([
  ['no filter', [], 4, ['MBS', 'TOKYO MX', 'BS11', 'BS日テレ']],
  ['a region', [regionSelected('kanto')], 5, ['TOKYO MX', 'BS11', 'BS日テレ']],
  ['a region without local slots', [regionSelected('okinawa')], 6, ['BS11', 'BS日テレ']],
  ['a hidden channel', [toggleBs11], 4, ['MBS', 'TOKYO MX', 'BS日テレ']],
  ['a hidden group', [toggleBs11, hideSatellite], 4, ['MBS', 'TOKYO MX']],
  ['one channel of a hidden group', [hideSatellite, toggleBs11], 4, ['MBS', 'TOKYO MX', 'BS11']],
])('an episode is one row at its earliest time with %s', (_name, actions, weekday, expectedChannels) => {
  const week = buildWeek(EPISODE_SLOTS, actions);
  expect(week.flat()).toHaveLength(1);
  const { airing, otherAirings } = week[weekday]![0]!;
  expect([airing, ...otherAirings].map(({ channel }) => channel)).toEqual(expectedChannels);
});

test('different episodes and specials of a title are separate rows, and next week has none', () => {
  const week = buildWeek([
    buildSlot('2027-01-04 18:00', { episodeNumber: 1 }),
    buildSlot('2027-01-05 18:00', { episodeNumber: 2 }),
    buildSlot('2027-01-06 18:00'),
    buildSlot('2027-01-07 18:00'),
    buildSlot('2027-01-11 18:00', { episodeNumber: 3 }),
  ]);
  expect(week.map((rows) => rows.length)).toEqual([1, 1, 1, 1, 0, 0, 0]);
});

test.each([
  [
    '2027-01-09 23:10',
    true,
    ['420 ended', 'now', '1380 on-air', 'lateNight', '1440 upcoming', '1530 upcoming'],
  ],
  ['2027-01-10 04:00', true, ['420 ended', '1380 ended', 'lateNight', '1440 ended', '1530 ended', 'now']],
  [
    '2027-01-08 12:00',
    false,
    ['420 upcoming', '1380 upcoming', 'lateNight', '1440 upcoming', '1530 upcoming'],
  ],
])('the items of Saturday at %s run from morning to late night', (japanTime, isToday, expectedItems) => {
  const items = buildDayItems(buildWeek(SATURDAY_SLOTS)[5]!, parseJapanTime(japanTime), isToday);
  expect(
    items.map((item) => (item.type === 'row' ? `${item.row.airing.startMinutes} ${item.phase}` : item.type)),
  ).toEqual(expectedItems);
});

test('the library filter excludes absent, removed and dropped titles', () => {
  const entries = {
    1: buildEntry(1),
    2: buildEntry(2, { deleted: true }),
    3: buildEntry(3, { status: 'watching', inactiveReason: 'dropped' }),
  };
  expect(filterLibraryRows(buildWeek(SATURDAY_SLOTS)[5]!, entries)).toMatchObject([
    { airing: { animeId: 1 } },
  ]);
});

test.each([
  ['2026-12-28', '2027-01-04'],
  ['2027-01-04', '2027-01-04'],
  ['2027-01-11', '2027-01-11'],
  ['2027-02-01', '2027-01-11'],
])('in the week of %s, a cache of two weeks shows %s', (currentWeekStart, expectedWeekStart) => {
  expect(
    getDisplayedWeekStart(createAirings(EPISODE_SLOTS), '2027-01-05T00:00:00.000Z', currentWeekStart),
  ).toBe(expectedWeekStart);
});

test('listChannelGroups lists the channels that a region receives', () => {
  expect(listChannelGroups([...EPISODE_SLOTS, EPISODE_SLOTS[1]!], 'kinki')).toEqual([
    { group: 'kinki', channelNames: ['MBS'] },
    { group: 'bs', channelNames: ['BS11', 'BS日テレ'] },
  ]);
});

test('a simulcast is named after its key station', () => {
  const channels = [
    ['Abemaアニメ', 'streaming'],
    ['広島テレビ', 'chugoku'],
    ['tvk', 'kanto'],
    ['読売テレビ', 'kinki'],
    ['日本テレビ', 'kanto'],
  ] as const;
  const [row] = buildWeek(
    channels.map(([channel, channelGroup]) => buildSlot('2027-01-08 23:00', { channel, channelGroup })),
  ).flat();
  expect([row!.airing, ...row!.otherAirings].map(({ channel }) => channel)).toEqual([
    '日本テレビ',
    'tvk',
    '読売テレビ',
    '広島テレビ',
    'Abemaアニメ',
  ]);
});

test("a late airing of last week's episode is a row only for a viewer who could not see it earlier", () => {
  const slot = buildSlot('2027-01-04 22:00', {
    episodeNumber: 1,
    channel: 'BS11',
    channelGroup: 'bs',
    earlierChannels: [{ name: 'TOKYO MX', group: 'kanto' }],
  });
  expect(buildWeek([slot]).flat()).toHaveLength(0);
  expect(buildWeek([slot], [regionSelected('kyushu')]).flat()).toHaveLength(1);
});

test("next week does not repeat this week's episode", () => {
  const filter = { region: null, hiddenGroups: [], exceptions: [] };
  expect(buildScheduleWeek(createAirings(EPISODE_SLOTS), '2027-01-11', filter).flat()).toEqual([]);
});

test('the week grid keeps each column in time order', () => {
  const lines = buildGridLines(buildWeek([...SATURDAY_SLOTS, buildSlot('2027-01-04 22:00', { animeId: 9 })]));
  expect(lines.map((line) => line.map((row) => row?.airing.startMinutes ?? '-').join(' '))).toEqual([
    '1320 - - - - 420 -',
    '- - - - - 1380 -',
    '- - - - - 1440 -',
    '- - - - - 1530 -',
  ]);
});
