/** @jest-environment ./test/timeZoneEnvironment.js */
import { selectFinishCounts, selectFinishedTitles } from '@/store/stats/statsSelectors';
import { getSeasonAtIndex } from '@mitacho/core/catalogue/season';
import { HOUR_MS } from '@mitacho/core/duration';
import { createCompletionFields } from '@mitacho/core/library/completionDate';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';
import { ALL_TIME } from '@mitacho/core/stats/period';

import { describeInTimeZones } from './describeInTimeZones';
import { buildEntry } from '../../../fakes/builders';
import { createLibraryState } from '../../../fakes/createLibraryState';

/** Names all time and every year and season that a completed title counts in. */
function listPeriods(fields: Partial<LibraryEntry>): string[] {
  const state = createLibraryState({
    entries: [buildEntry(1, { status: 'completed', ...fields })],
    metadata: [],
  });
  const counts = selectFinishCounts(state);
  return [
    ...selectFinishedTitles(state, ALL_TIME).map(() => 'all'),
    ...[...counts.year.keys()].map(String),
    ...[...counts.season.keys()].map(getSeasonAtIndex).map(({ season }) => season),
  ];
}

describeInTimeZones((offsetHours) => {
  test.each([
    ['2026-01-01', ['all', '2025', 'fall'], ['all', '2026', 'winter']],
    ['2026-04-01', ['all', '2026', 'winter'], ['all', '2026', 'spring']],
    ['2026-07-01', ['all', '2026', 'spring'], ['all', '2026', 'summer']],
    ['2026-10-01', ['all', '2026', 'summer'], ['all', '2026', 'fall']],
  ])('the season changes at local midnight on %s', (date, expectedBefore, expectedAfter) => {
    const midnightMs = Date.parse(date) - offsetHours * HOUR_MS;
    expect(listPeriods({ completedAt: formatTimestamp(midnightMs - 1) })).toEqual(expectedBefore);
    expect(listPeriods({ completedAt: formatTimestamp(midnightMs) })).toEqual(expectedAfter);
  });

  test.each([
    [{ year: 2026, month: 1, day: 1 }, ['all', '2026', 'winter']],
    [{ year: 2026, month: 3, day: 31 }, ['all', '2026', 'winter']],
    [{ year: 2026, month: 4 }, ['all', '2026', 'spring']],
    [{ year: 2026 }, ['all', '2026']],
    [null, ['all']],
  ])('the finish date %j counts in %j', (date, expectedPeriods) => {
    expect(listPeriods(createCompletionFields(date))).toEqual(expectedPeriods);
  });

  test('a removed title and a rewatch count in no period', () => {
    const completedAt = '2026-05-10T12:00:00.000Z';
    expect(listPeriods({ completedAt, deleted: true })).toEqual([]);
    expect(listPeriods({ completedAt, status: 'watching' })).toEqual([]);
  });
});
