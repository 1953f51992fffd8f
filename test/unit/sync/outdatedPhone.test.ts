import { delay, range } from 'es-toolkit';
import fc from 'fast-check';

import { editEntries } from '@/store/library/editEntries';
import { selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { undoChange } from '@/store/undo/undoChange';
import { DAY_MS } from '@mitacho/core/duration';
import { formatLocalDate } from '@mitacho/core/library/completionDate';
import type { EntryEdit } from '@mitacho/core/library/entryRules';
import { hasSameContent, readGroup } from '@mitacho/core/library/fieldGroups';
import { libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import {
  advanceTime,
  type FakePhone,
  installFakeClock,
  reconnectPhone,
  START_TIME_MS,
  startLinkedPhones,
  WATCHING_ENTRY,
} from './syncHelpers';
import { arbitraryEntryEdit } from '../../fakes/arbitraryEntryEdit';
import { buildEntry } from '../../fakes/builders';

const [FIRST_DATE, SECOND_DATE] = [START_TIME_MS, START_TIME_MS + DAY_MS].map(formatLocalDate);

const createProgressEdit = (watchedEpisodes: number): EntryEdit => ({
  type: 'progress',
  watchedEpisodes,
  isDated: true,
});
const createTagEdit = (tag: string): EntryEdit => ({ type: 'tags', addedTags: [tag], removedTags: [] });
const getEntry = (phone: FakePhone) => phone.getState().library.entries[1]!;
const listSyncChanges = (phone: FakePhone) =>
  selectRecentChanges(phone.getState()).filter(({ edit }) => edit.type === 'sync');

/** `phoneB` makes `laterEdits` a day after `earlierEdits`, which it has not received. */
async function editOnBothPhones(earlierEdits: EntryEdit[], laterEdits: EntryEdit[], entry = WATCHING_ENTRY) {
  const { phoneA, phoneB } = await startLinkedPhones([entry]);
  phoneB.setOnline(false);
  for (const edit of earlierEdits) phoneA.editEntry(1, edit);
  const replacedEntry = getEntry(phoneA);
  await advanceTime();
  jest.setSystemTime(Date.now() + DAY_MS);
  for (const edit of laterEdits) phoneB.editEntry(1, edit);
  await reconnectPhone(phoneB);
  return { phoneA, phoneB, replacedEntry };
}

async function undoSyncChanges(phone: FakePhone) {
  const outcomes = listSyncChanges(phone).map(({ id }) => phone.dispatch(undoChange(id)));
  await advanceTime();
  return outcomes;
}

installFakeClock();

describe('a +1 on an outdated phone', () => {
  it.each<[string, EntryEdit[]]>([
    ['progress and watch dates', [createProgressEdit(6)]],
    ['a finish', [createProgressEdit(12), { type: 'status', status: 'completed' }]],
  ])('replaces %s, which the other phone restores after a restart', async (_name, edits) => {
    const { phoneA, phoneB, replacedEntry } = await editOnBothPhones(edits, [
      createProgressEdit(4),
      { type: 'score', userScore: 8 },
    ]);
    expect(getEntry(phoneA)).toMatchObject({ status: 'watching', watchLog: [[SECOND_DATE, 4, 4]] });

    await phoneA.restartApp();
    expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
    expect(getEntry(phoneA)).toMatchObject({ ...readGroup(replacedEntry, 'viewing').content, userScore: 8 });
    expect(getEntry(phoneB)).toEqual(getEntry(phoneA));
  });

  it.each([
    [5, 6, [[FIRST_DATE, 4, 6]]],
    [
      7,
      7,
      [
        [FIRST_DATE, 4, 6],
        [SECOND_DATE, 7, 7],
      ],
    ],
  ])(
    'is undone after that phone continued to episode %i',
    async (laterEpisode, watchedEpisodes, watchLog) => {
      const { phoneA, phoneB } = await editOnBothPhones([createProgressEdit(6)], [createProgressEdit(4)]);
      phoneB.editEntry(1, createProgressEdit(laterEpisode));
      await advanceTime();
      expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
      expect(getEntry(phoneB)).toMatchObject({ watchedEpisodes, watchLog });
    },
  );

  it('is undone while a later hold and date edit stay', async () => {
    const { phoneA, phoneB } = await editOnBothPhones([createProgressEdit(6)], [createProgressEdit(4)]);
    phoneA.editEntry(1, {
      type: 'episodeDate',
      range: { firstEpisode: 1, lastEpisode: 2 },
      date: '2026-05-01',
    });
    phoneA.editEntry(1, { type: 'inactiveReason', inactiveReason: 'on-hold' });
    await undoSyncChanges(phoneA);
    expect(getEntry(phoneB)).toMatchObject({
      watchedEpisodes: 6,
      inactiveReason: 'on-hold',
      watchLog: [
        ['2026-05-01', 1, 2],
        [FIRST_DATE, 4, 6],
      ],
    });
  });

  it('is undone in a rewatch', async () => {
    const { phoneA, phoneB } = await editOnBothPhones(
      [createProgressEdit(1)],
      [createProgressEdit(2)],
      buildEntry(1, { status: 'completed', rewatches: [{ state: 'active', watchedEpisodes: 0 }] }),
    );
    await undoSyncChanges(phoneA);
    expect(getEntry(phoneB).rewatches).toEqual([
      {
        state: 'active',
        watchedEpisodes: 2,
        watchLog: [
          [FIRST_DATE, 1, 1],
          [SECOND_DATE, 2, 2],
        ],
      },
    ]);
  });

  it('is undone while a later move to Want stays', async () => {
    const { phoneA, phoneB } = await editOnBothPhones([createProgressEdit(6)], [createProgressEdit(4)]);
    phoneA.setStatus(1, 'want');
    await undoSyncChanges(phoneA);
    expect(getEntry(phoneB)).toMatchObject({ status: 'want', watchedEpisodes: 6 });
  });

  it('is not undone once the title is removed', async () => {
    const { phoneA, phoneB } = await editOnBothPhones([createProgressEdit(6)], [createProgressEdit(4)]);
    phoneB.editEntry(1, { type: 'remove' });
    await advanceTime();
    expect(await undoSyncChanges(phoneA)).toEqual(['superseded']);
    expect(phoneA.getEntries()).toEqual([]);
  });
});

it('restores unsent progress that a later edit in the cloud replaced', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  phoneA.setOnline(false);
  phoneA.editEntry(1, createProgressEdit(6));
  await advanceTime();
  phoneB.editEntry(1, createProgressEdit(4));
  await reconnectPhone(phoneA);
  expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
  expect(getEntry(phoneB).watchedEpisodes).toBe(6);
});

it('restores the finish date of a title that an outdated phone finished again', async () => {
  const edits: EntryEdit[] = [{ type: 'status', status: 'completed' }];
  const { phoneA, phoneB, replacedEntry } = await editOnBothPhones(edits, edits);
  expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
  expect(getEntry(phoneB).completedAt).toBe(replacedEntry.completedAt);
});

it('restores a rewatch beside a later status, finish date and rewatch date', async () => {
  const { phoneA, phoneB } = await editOnBothPhones(
    [{ type: 'rewatch' }, createProgressEdit(5)],
    [{ type: 'startDate', date: { year: 2019 } }],
    buildEntry(1, { status: 'completed', rewatches: [{ state: 'finished', watchedEpisodes: 12 }] }),
  );
  phoneA.setStatus(1, 'favourite');
  phoneA.editEntry(1, { type: 'completionDate', date: { year: 2020 } });
  phoneA.editEntry(1, { type: 'completionDate', date: { year: 2021 }, rewatchIndex: 0 });
  const { completedAt, statusChangedAt } = getEntry(phoneA);
  expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
  expect(getEntry(phoneB)).toMatchObject({
    status: 'favourite',
    statusChangedAt,
    completedAt,
    completedAtPrecision: 'year',
    rewatches: [{ finishedOn: '2021' }, { state: 'active', watchedEpisodes: 5 }],
  });
});

it("restores a replaced tag beside the other phone's", async () => {
  const { phoneA, phoneB } = await editOnBothPhones([createTagEdit('泣ける')], [createTagEdit('神作画')]);
  await undoSyncChanges(phoneA);
  expect(getEntry(phoneB).tags).toEqual(['神作画', '泣ける']);
});

it('lists no edit of another phone that loses nothing', async () => {
  const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  const statusEdits = (['favourite', 'completed'] as const).map((status): EntryEdit => ({
    type: 'status',
    status,
  }));
  for (const edit of [...[4, 5].map(createProgressEdit), createTagEdit('泣ける'), ...statusEdits]) {
    phoneB.editEntry(1, edit);
    await advanceTime();
  }
  expect([getEntry(phoneA).status, listSyncChanges(phoneA)]).toEqual(['completed', []]);
});

it.each<[string, EntryEdit]>([
  ['+1', createProgressEdit(4)],
  ['finish', { type: 'status', status: 'completed' }],
  ['tag', createTagEdit('泣ける')],
])("does not list another phone's undo of its own %s", async (_name, edit) => {
  const { phoneA, phoneB } = await startLinkedPhones([WATCHING_ENTRY]);
  phoneB.editEntry(1, edit);
  await advanceTime();
  phoneB.dispatch(undoChange(selectRecentChanges(phoneB.getState())[0]!.id));
  await advanceTime();
  expect(hasSameContent(getEntry(phoneA), WATCHING_ENTRY)).toBe(true);
  expect(listSyncChanges(phoneA)).toEqual([]);
});

it('does not list the undo of a merge on the other phone', async () => {
  const { phoneA, phoneB } = await editOnBothPhones([createProgressEdit(6)], [createProgressEdit(4)]);
  expect(await undoSyncChanges(phoneA)).toEqual(['reverted']);
  expect([phoneA, phoneB].flatMap(listSyncChanges)).toEqual([]);
});

it('keeps its own changes when a bulk edit arrives one title at a time', async () => {
  const entries = range(1, 31).map((animeId) => buildEntry(animeId, { tags: ['泣ける', '神作画'] }));
  const { phoneA, phoneB } = await startLinkedPhones(entries);
  phoneA.editEntry(1, { type: 'score', userScore: 8 });
  let previousWrite = Promise.resolve();
  phoneB.sync.hooks.beforeRequest = () => (previousWrite = previousWrite.then(() => delay(200)));
  for (const tag of ['泣ける', '神作画']) {
    phoneB.dispatch(editEntries(entries, { type: 'tags', addedTags: [], removedTags: [tag] }));
    await advanceTime(8_000);
  }
  const recentChanges = selectRecentChanges(phoneA.getState());
  expect(recentChanges.map(({ edit, changes }) => [edit.type, changes.length])).toEqual([
    ['sync', 30],
    ['sync', 30],
    ['score', 1],
  ]);
});

it("lists another phone's bulk edit as one change", async () => {
  const entries = range(1, 61).map((animeId) => buildEntry(animeId, { tags: ['泣ける'] }));
  const { phoneA, phoneB } = await startLinkedPhones(entries);
  phoneA.setOnline(false);
  phoneB.dispatch(editEntries(entries, { type: 'tags', addedTags: [], removedTags: ['泣ける'] }));
  await reconnectPhone(phoneA);
  expect(listSyncChanges(phoneA).map(({ changes }) => changes.length)).toEqual([60]);
});

it('leaves the same valid entry on both phones, whatever the undone edits were', async () => {
  const arbitraryEdits = fc.array(arbitraryEntryEdit, { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(arbitraryEdits, arbitraryEdits, async (earlierEdits, laterEdits) => {
      const { phoneA, phoneB } = await editOnBothPhones(earlierEdits, laterEdits);
      await undoSyncChanges(phoneA);
      expect(libraryEntrySchema.parse(getEntry(phoneA))).toEqual(getEntry(phoneB));
      for (const phone of [phoneA, phoneB]) phone.stopApp();
    }),
  );
});
