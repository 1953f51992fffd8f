import fc from 'fast-check';

import type { WatchRecord } from '@mitacho/core/library/libraryEntry';
import { findReplacedValue, revertSyncChange } from '@mitacho/core/library/revertSyncChange';
import { setWatchDate } from '@mitacho/core/library/watchLog';

import { buildEntry } from '../../../fakes/builders';

const EPISODE_COUNT = 5;
const arbitraryDates = fc.array(fc.constantFrom(null, '2026-01-01', '2026-01-02'), {
  minLength: EPISODE_COUNT,
  maxLength: EPISODE_COUNT,
});

function buildDatedEntry(dates: (string | null)[]) {
  const watchLog = dates.reduce<WatchRecord[] | undefined>(
    (log, date, index) => setWatchDate(log, index + 1, index + 1, date),
    undefined,
  );
  return buildEntry(1, { status: 'watching', watchedEpisodes: EPISODE_COUNT, watchLog });
}

test('exactly the replaced dates are reported and restored, and every other episode keeps its current date', () => {
  fc.assert(
    fc.property(arbitraryDates, arbitraryDates, arbitraryDates, (beforeDates, afterDates, currentDates) => {
      const before = buildDatedEntry(beforeDates);
      const after = buildDatedEntry(afterDates);
      const current = buildDatedEntry(currentDates);
      const replacedDates = beforeDates.map((date, index) => (date === afterDates[index] ? null : date));
      expect(findReplacedValue(before, after)).toBe(replacedDates.some(Boolean) ? 'watchDates' : undefined);
      expect(revertSyncChange(before, after, current) ?? current).toEqual(
        buildDatedEntry(currentDates.map((date, index) => replacedDates[index] ?? date)),
      );
    }),
    { numRuns: 1_000 },
  );
});
