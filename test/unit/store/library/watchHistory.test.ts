import fc from 'fast-check';

import { createAppStore } from '@/store/createAppStore';
import { editEntries } from '@/store/library/editEntries';
import { stepProgress } from '@/store/library/editProgress';
import { entriesEdited } from '@/store/library/entriesSlice';
import { moveHistoryRecord, selectHistoryDays } from '@/store/library/watchHistory';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { filterHistoryDays, listHistoryDays, listHistoryRecords } from '@mitacho/core/library/watchHistory';

import { arbitraryEntryEdit } from '../../../fakes/arbitraryEntryEdit';
import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { undoLastEdit } from '../../../fakes/undoLastEdit';

const TARGET = { animeId: 1, anime: buildAnime(1) };
const FINISHED_ENTRY = buildEntry(1, {
  status: 'completed',
  watchedEpisodes: 12,
  completedAt: '2026-01-05T00:00:00.000Z',
  completedAtPrecision: 'day',
  watchLog: [
    ['2026-01-04', 1, 10],
    ['2026-01-05', 11, 12],
  ],
});

function summarizeRecords(overrides: Partial<LibraryEntry>, episodesTotal = 12) {
  return listHistoryRecords({ ...FINISHED_ENTRY, ...overrides }, episodesTotal).map(
    ({ date, episodeCount, isFinish }) => [date, episodeCount, isFinish],
  );
}

it('joins a finish to the episodes of its day', () => {
  expect(summarizeRecords({})).toEqual([
    ['2026-01-04', 10, false],
    ['2026-01-05', 2, true],
  ]);
});

it('omits the episodes above a total that was lowered', () => {
  expect(summarizeRecords({}, 8)).toEqual([
    ['2026-01-04', 8, false],
    ['2026-01-05', 0, true],
  ]);
});

it.each<Partial<LibraryEntry>>([{ status: 'watching' }, { completedAtPrecision: 'month' }])(
  'lists no finish for %j',
  (overrides) => {
    expect(summarizeRecords({ ...overrides, watchLog: undefined })).toEqual([]);
  },
);

it.each([
  [{}, ['2026-01-05', '2026-01-04']],
  [{ weekday: 0 }, ['2026-01-05']],
  [{ weekday: 6, from: '2026-01-05' }, []],
  [{ from: '2026-01-04', to: '2026-01-04' }, ['2026-01-04']],
])('filters the days by %j', (filter, expected) => {
  expect(filterHistoryDays(listHistoryDays([FINISHED_ENTRY], {}), filter).map(({ date }) => date)).toEqual(
    expected,
  );
});

it('moves any record whole, and undo restores the history', () => {
  fc.assert(
    fc.property(
      fc.array(arbitraryEntryEdit, { minLength: 10, maxLength: 30 }),
      fc.nat(),
      (edits, recordIndex) => {
        const store = createAppStore(createFakeServices());
        for (const edit of edits) store.dispatch(editEntries([TARGET], edit));
        const days = selectHistoryDays(store.getState());
        const records = days.flatMap((day) => day.records);
        const record = records[recordIndex % records.length];
        fc.pre(record !== undefined);

        store.dispatch(moveHistoryRecord(record, { year: 2019, month: 2, day: 3 }));
        expect(selectHistoryDays(store.getState()).at(-1)?.records).toEqual([
          { ...record, date: '2019-02-03' },
        ]);
        expect(libraryEntrySchema.safeParse(store.getState().library.entries[1]).error).toBeUndefined();
        store.dispatch(undoLastEdit());
        expect(selectHistoryDays(store.getState())).toEqual(days);
      },
    ),
    { seed: 20270108, numRuns: 150 },
  );
});

it('finishes a rewatch that is already at the total on +1', () => {
  const store = createAppStore(createFakeServices());
  store.dispatch(
    entriesEdited([{ ...FINISHED_ENTRY, rewatches: [{ state: 'active', watchedEpisodes: 12 }] }]),
  );
  store.dispatch(stepProgress(TARGET, 1));
  expect(store.getState().library.entries[1]?.rewatches).toMatchObject([{ state: 'finished' }]);
  expect(store.getState().entryEditor.overlay).toBeNull();
});
