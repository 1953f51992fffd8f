import { isEqual, pick } from 'es-toolkit';
import fc from 'fast-check';

import { createAppStore } from '@/store/createAppStore';
import { editEntries } from '@/store/library/editEntries';
import { stepProgress } from '@/store/library/editProgress';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { accountLinked, writesStarted } from '@/store/sync/syncProgressSlice';
import { selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { undoChange } from '@/store/undo/undoChange';
import { formatLocalDate } from '@mitacho/core/library/completionDate';
import { applyEntryEdit, type EntryEdit } from '@mitacho/core/library/entryRules';
import { getLastEditTime, GROUP_FIELDS } from '@mitacho/core/library/fieldGroups';
import { type LibraryEntry, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { findWatchDate } from '@mitacho/core/library/watchLog';

import { arbitraryEntryEdit } from '../../../fakes/arbitraryEntryEdit';
import { buildAnime, buildEntry } from '../../../fakes/builders';
import { createFakeServices } from '../../../fakes/createFakeServices';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 400 };
const HOLD: EntryEdit = { type: 'inactiveReason', inactiveReason: 'on-hold' };
const watchingEntry = buildEntry(1, {
  status: 'watching',
  watchedEpisodes: 3,
  startedOn: '2026-05-01',
  watchLog: [['2026-05-01', 1, 3]],
});

const buildTarget = (animeId: number) => ({
  animeId,
  anime: buildAnime(animeId, { episodesTotal: animeId === 3 ? null : 12 }),
});

function createPhone(entries: LibraryEntry[] = [watchingEntry]) {
  const store = createAppStore(createFakeServices());
  store.dispatch(entriesReconciled({ entries, purgedAnimeIds: [] }));
  const listChanges = () => [...selectRecentChanges(store.getState())].reverse();
  const getEntries = () => store.getState().library.entries;
  return {
    store,
    listChanges,
    getEntries,
    getEntry: () => getEntries()[1]!,
    applyEdit: (edit: EntryEdit, animeIds = [1]) =>
      store.dispatch(editEntries(animeIds.map(buildTarget), edit)),
    addEpisodes(episodeCount: number) {
      for (let index = 0; index < episodeCount; index += 1) store.dispatch(stepProgress(buildTarget(1), 1));
    },
    /** Index 0 is the oldest change. */
    undoAtIndex: (index: number) => store.dispatch(undoChange(listChanges().at(index)!.id)),
  };
}

test('a change can be undone after a change to another title', () => {
  const phone = createPhone([watchingEntry, buildEntry(2)]);
  phone.applyEdit({ type: 'status', status: 'favourite' });
  phone.applyEdit({ type: 'remove' }, [2]);
  expect(phone.undoAtIndex(0)).toBe('reverted');
  expect([phone.getEntry(), phone.getEntries()[2]?.deleted]).toEqual([watchingEntry, true]);
});

test('undoing a hold keeps a later score', () => {
  const phone = createPhone();
  phone.applyEdit(HOLD);
  phone.applyEdit({ type: 'score', userScore: 9 });
  expect(phone.undoAtIndex(0)).toBe('reverted');
  expect([phone.getEntry().inactiveReason, phone.getEntry().userScore]).toEqual([undefined, 9]);
});

test('undoing an addition keeps later episodes, until those are undone', () => {
  const phone = createPhone([]);
  phone.applyEdit({ type: 'status', status: 'watching' });
  phone.addEpisodes(3);
  expect(phone.undoAtIndex(0)).toBe('superseded');
  expect(phone.getEntry().watchedEpisodes).toBe(3);
  expect([phone.undoAtIndex(1), phone.undoAtIndex(0)]).toEqual(['reverted', 'reverted']);
  expect(phone.getEntries()).toEqual({});
});

test('a bulk move is undone after "Change date", whose date is kept', () => {
  const phone = createPhone([watchingEntry, buildEntry(2)]);
  phone.applyEdit({ type: 'status', status: 'completed' }, [1, 2]);
  phone.applyEdit({ type: 'completionDate', date: { year: 2020 } }, [1, 2]);
  expect(phone.undoAtIndex(0)).toBe('partial');
  expect(phone.getEntries()).toMatchObject({
    1: { status: 'watching', watchedEpisodes: 3, completedAtPrecision: 'year' },
    2: { status: 'want', watchedEpisodes: 0 },
  });
});

test('a moved watch date is restored after a later +1', () => {
  const phone = createPhone();
  phone.applyEdit({ type: 'episodeDate', range: { firstEpisode: 2, lastEpisode: 2 }, date: null });
  phone.addEpisodes(1);
  expect(phone.undoAtIndex(0)).toBe('reverted');
  expect(phone.getEntry().watchLog).toEqual([
    ['2026-05-01', 1, 3],
    [formatLocalDate(Date.now()), 4, 4],
  ]);
});

test('undoing a removal restores the history and note of a title that was added again', () => {
  const phone = createPhone([{ ...watchingEntry, note: '神回' }]);
  phone.applyEdit({ type: 'remove' });
  phone.applyEdit({ type: 'status', status: 'want' });
  expect(phone.undoAtIndex(0)).toBe('partial');
  expect(phone.getEntry()).toMatchObject({ status: 'want', note: '神回', watchLog: watchingEntry.watchLog });
});

test("another phone's edit of the same group survives", () => {
  const phone = createPhone();
  phone.applyEdit({ type: 'tags', addedTags: ['local'], removedTags: [] });
  const context = { animeId: 1, episodesTotal: 12, nowMs: Date.now(), clockOffsetMs: 0, writerId: 'other' };
  const remoteEntry = applyEntryEdit(
    phone.getEntry(),
    { type: 'tags', addedTags: ['remote'], removedTags: [] },
    context,
  )!;
  phone.store.dispatch(entriesReconciled({ entries: [remoteEntry], purgedAnimeIds: [] }));
  expect(phone.undoAtIndex(0)).toBe('reverted');
  expect(phone.getEntry().tags).toEqual(['remote']);
});

test('undoing changes that were sent restores the position in "Recently updated"', () => {
  const phone = createPhone();
  phone.store.dispatch(accountLinked({ uid: 'uid', entries: [] }));
  phone.addEpisodes(1);
  phone.applyEdit(HOLD);
  const sentEntry = phone.getEntry();
  phone.store.dispatch(writesStarted([sentEntry]));
  expect([phone.undoAtIndex(1), phone.undoAtIndex(0)]).toEqual(['reverted', 'reverted']);
  expect(phone.getEntry().updatedAt > sentEntry.updatedAt).toBe(true);
  expect(getLastEditTime(phone.getEntry())).toBe(watchingEntry.updatedAt);
});

test('consecutive +1s, and the keystrokes of a note, each form one change', () => {
  const phone = createPhone();
  phone.addEpisodes(3);
  for (const note of ['g', 'go', 'good']) phone.applyEdit({ type: 'note', note });
  expect(phone.listChanges().map(({ edit }) => edit.type)).toEqual(['progress', 'note']);
});

const arbitraryEdits = fc.array(fc.tuple(arbitraryEntryEdit, fc.subarray([1, 2, 3], { minLength: 1 })), {
  minLength: 2,
  maxLength: 14,
});
const initialEntries = [
  watchingEntry,
  buildEntry(2, { status: 'completed', watchedEpisodes: 12, userScore: 7 }),
];

test('undoing every change, newest first, restores the exact library', () => {
  fc.assert(
    fc.property(arbitraryEdits, (edits) => {
      const phone = createPhone(initialEntries);
      for (const [edit, animeIds] of edits) phone.applyEdit(edit, animeIds);
      while (phone.listChanges().length > 0) expect(phone.undoAtIndex(-1)).toBe('reverted');
      expect(Object.values(phone.getEntries())).toEqual(initialEntries);
    }),
    PROPERTY_OPTIONS,
  );
});

/** Each field by name, with one value for each tag and for each episode's date. */
function flattenEntry(entry: LibraryEntry): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const field of Object.values(GROUP_FIELDS).flat())
    if (field !== 'tags' && field !== 'watchLog') values[field] = entry[field];
  for (const tag of entry.tags ?? []) values[`tag ${tag}`] = true;
  for (let episode = 1; episode <= 14; episode += 1)
    values[`episode ${episode}`] = findWatchDate(entry.watchLog, episode);
  return values;
}

test('undoing any change leaves valid entries, and every value that a later change set', () => {
  fc.assert(
    fc.property(arbitraryEdits, fc.nat(), (edits, seed) => {
      const phone = createPhone(initialEntries);
      for (const [edit, animeIds] of edits) phone.applyEdit(edit, animeIds);
      fc.pre(phone.listChanges().length > 1);
      const index = seed % (phone.listChanges().length - 1);
      const laterChanges = phone
        .listChanges()
        .slice(index + 1)
        .flatMap(({ changes }) => changes);
      const entriesBeforeUndo = phone.getEntries();
      phone.undoAtIndex(index);

      for (const { previousEntry, entry } of laterChanges) {
        const finalEntry = libraryEntrySchema.parse(phone.getEntries()[entry.animeId]);
        const entryBeforeUndo = entriesBeforeUndo[entry.animeId]!;
        const previousValues = previousEntry && flattenEntry(previousEntry);
        const values = flattenEntry(entry);
        const changedNames = previousValues
          ? Object.keys({ ...previousValues, ...values }).filter(
              (name) => !isEqual(previousValues[name], values[name]),
            )
          : ['deleted', 'status'];
        expect(pick(flattenEntry(finalEntry), changedNames)).toEqual(
          pick(flattenEntry(entryBeforeUndo), changedNames),
        );
        expect(getLastEditTime(finalEntry) <= getLastEditTime(entryBeforeUndo)).toBe(true);
        expect(finalEntry.watchLog?.at(-1)?.[2] ?? 0).toBeLessThanOrEqual(finalEntry.watchedEpisodes);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
