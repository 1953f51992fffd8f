import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createAppStore } from '@/store/createAppStore';
import { editEntries } from '@/store/library/editEntries';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import {
  INACTIVE_REASONS,
  LIBRARY_STATUSES,
  libraryEntrySchema,
  MAX_LIBRARY_ENTRY_COUNT,
} from '@mitacho/core/library/libraryEntry';

import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';
import { undoLastEdit } from '../../../fakes/undoLastEdit';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 300 };
const TARGETS = [1, 12, null, 1_100].map((episodesTotal, index) => ({
  animeId: index + 1,
  anime: buildAnime(index + 1, { episodesTotal }),
}));

const undoableEdit = fc.oneof(
  fc.constantFrom(...LIBRARY_STATUSES).map((status): EntryEdit => ({ type: 'status', status })),
  fc
    .constantFrom(null, ...INACTIVE_REASONS)
    .map((inactiveReason): EntryEdit => ({ type: 'inactiveReason', inactiveReason })),
  fc.integer({ min: 1990, max: 2100 }).map((year): EntryEdit => ({ type: 'completionDate', date: { year } })),
  fc.constantFrom<EntryEdit[]>(
    { type: 'remove' },
    { type: 'rewatch' },
    { type: 'completionDate', date: null },
    { type: 'completionDate', date: 'aired' },
  ),
);
const anyEdit = fc.oneof(
  { weight: 3, arbitrary: undoableEdit },
  fc
    .integer({ min: -5, max: 2_000 })
    .map((watchedEpisodes): EntryEdit => ({ type: 'progress', watchedEpisodes })),
  fc.option(fc.integer({ min: 1, max: 10 })).map((userScore): EntryEdit => ({ type: 'score', userScore })),
);
const targets = fc.subarray(TARGETS, { minLength: 1 });
const actions = fc.array(fc.option(fc.tuple(targets, anyEdit)), { maxLength: 40, size: 'max' });

/** A null action is an undo. */
function createEditedStore(actionList: ([typeof TARGETS, EntryEdit] | null)[]) {
  const store = createAppStore(createFakeServices());
  for (const action of actionList) store.dispatch(action ? editEntries(...action) : undoLastEdit());
  return store;
}

it('keeps one valid entry per title, with progress in range, after any sequence of actions', () => {
  fc.assert(
    fc.property(actions, (actionList) => {
      const entries = selectEntries(createEditedStore(actionList).getState());
      expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
      for (const entry of entries) {
        expect(libraryEntrySchema.parse(entry)).toStrictEqual({ ...entry });
        expect(entry.watchedEpisodes).toBeLessThanOrEqual(
          TARGETS[entry.animeId - 1]?.anime.episodesTotal ?? Infinity,
        );
        expect(entry.status === 'watching' || entry.inactiveReason === undefined).toBe(true);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('refuses a title past the entry limit and says so', () => {
  const store = createEditedStore([]);
  store.dispatch(
    entriesEdited(range(100, 100 + MAX_LIBRARY_ENTRY_COUNT).map((animeId) => buildEntry(animeId))),
  );
  store.dispatch(editEntries([{ animeId: 1 }], { type: 'status', status: 'want' }));
  expect(selectEntries(store.getState())).toHaveLength(MAX_LIBRARY_ENTRY_COUNT);
  expect(store.getState().entryEditor.overlay).toEqual({ type: 'entryLimit' });
});
