import { createAppStore } from '@/store/createAppStore';
import { scheduleReceived } from '@/store/schedule/scheduleCacheSlice';
import { groupVisibilityChanged } from '@/store/schedule/scheduleFilterSlice';
import { selectNextAiringTimes, selectTitleTimelines } from '@/store/schedule/scheduleSelectors';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import type { ChannelGroup, ScheduleSlot } from '@mitacho/core/schedule/schedule';
import { getAiringProgress, getUnwatchedEpisodeCount } from '@mitacho/core/schedule/titleTimeline';

import { buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { buildSlot, parseJapanTime } from '../../../fakes/scheduleBuilders';

const SATELLITE = { channel: 'BS11', channelGroup: 'bs' } as const;
/** The satellite channel repeats each Saturday episode on the following Monday. */
const SLOTS = [
  buildSlot('2027-01-04 23:00', { episodeNumber: 4, ...SATELLITE }),
  buildSlot('2027-01-09 23:00', { episodeNumber: 5 }),
  buildSlot('2027-01-11 23:00', { episodeNumber: 5, ...SATELLITE }),
  buildSlot('2027-01-16 23:00', { episodeNumber: 6 }),
];

function createState(slots: ScheduleSlot[], hiddenGroups: ChannelGroup[] = []) {
  const store = createAppStore(createFakeServices());
  store.dispatch(
    scheduleReceived({
      slots,
      fetchedAt: '2027-01-04T00:00:00.000Z',
      airedEpisodeCounts: [{ animeId: 1, episodeCount: 4 }],
    }),
  );
  for (const group of hiddenGroups) store.dispatch(groupVisibilityChanged({ group, isVisible: false }));
  return store.getState();
}

function getProgress(japanTime: string, slots: ScheduleSlot[], hiddenGroups?: ChannelGroup[]) {
  const timeline = selectTitleTimelines(createState(slots, hiddenGroups)).get(1)!;
  const { airedEpisodeCount, nextAiring } = getAiringProgress(timeline, parseJapanTime(japanTime));
  return { airedEpisodeCount, nextEpisodeNumber: nextAiring?.episodeNumber };
}

test.each([
  ['2027-01-04 12:00', 4, 5],
  ['2027-01-09 23:29', 4, 5],
  ['2027-01-09 23:30', 5, 6],
  ['2027-01-17 12:00', 6, undefined],
])('at %s, %i episodes have aired and the next is %s', (japanTime, airedEpisodeCount, nextEpisodeNumber) => {
  expect(getProgress(japanTime, SLOTS)).toEqual({ airedEpisodeCount, nextEpisodeNumber });
});

test('an episode that aired only on a hidden channel is not counted', () => {
  expect(getProgress('2027-01-04 12:00', SLOTS, ['kanto'])).toEqual({
    airedEpisodeCount: 3,
    nextEpisodeNumber: 4,
  });
  expect(getProgress('2027-01-10 12:00', SLOTS, ['kanto'])).toEqual({
    airedEpisodeCount: 4,
    nextEpisodeNumber: 5,
  });
});

test("a title on none of the viewer's channels follows every channel", () => {
  expect(getProgress('2027-01-10 12:00', SLOTS, ['kanto', 'bs'])).toEqual({
    airedEpisodeCount: 5,
    nextEpisodeNumber: 6,
  });
});

test('the count survives a break with a recap, and excludes the postponed episode', () => {
  const slots = [buildSlot('2027-01-09 23:00'), buildSlot('2027-01-16 23:00', { episodeNumber: 5 })];
  expect(getProgress('2027-01-10 12:00', slots)).toEqual({ airedEpisodeCount: 4, nextEpisodeNumber: 5 });
});

test('the count survives the finale', () => {
  expect(getProgress('2027-01-10 12:00', [])).toEqual({ airedEpisodeCount: 4, nextEpisodeNumber: undefined });
});

test('an unreconciled number gives a next episode and no count', () => {
  const slots = SLOTS.map((slot) => ({ ...slot, titleEpisodeNumber: undefined }));
  expect(getProgress('2027-01-10 12:00', slots)).toEqual({ airedEpisodeCount: null, nextEpisodeNumber: 6 });
});

test.each<[Partial<LibraryEntry>, number | null, number | null, number]>([
  [{}, 5, 12, 2],
  [{}, 5, null, 2],
  [{ inactiveReason: 'on-hold' }, 5, 12, 2],
  [{ inactiveReason: 'dropped' }, 5, 12, 0],
  [{ status: 'want' }, 5, 12, 0],
  [{ watchedEpisodes: 6 }, 5, 12, 0],
  [{}, 15, 12, 0],
  [{}, null, 12, 0],
])(
  'entry %j with %s of %s episodes aired is %i behind',
  (overrides, airedEpisodeCount, episodesTotal, expectedCount) => {
    const entry = buildEntry(1, { status: 'watching', watchedEpisodes: 3, ...overrides });
    expect(getUnwatchedEpisodeCount(entry, airedEpisodeCount, episodesTotal)).toBe(expectedCount);
  },
);

test('selectNextAiringTimes keeps its result until an episode ends', () => {
  const state = createState(SLOTS);
  const selectAt = (japanTime: string) => selectNextAiringTimes(state, parseJapanTime(japanTime));
  expect(selectAt('2027-01-08 12:00')).toBe(selectAt('2027-01-08 12:01'));
  expect([...selectAt('2027-01-10 12:00')]).toEqual([[1, parseJapanTime('2027-01-16 23:00')]]);
});
