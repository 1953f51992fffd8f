import { selectImportUndo } from '@/store/backup/backupSelectors';
import { importEntries, undoImport } from '@/store/backup/importEntries';
import { importSnapshotReplaced } from '@/store/backup/importSnapshotSlice';
import type { AppStore } from '@/store/createAppStore';
import { editEntries } from '@/store/library/editEntries';
import { entriesReconciled } from '@/store/library/entriesSlice';
import { selectEntries, selectEntry } from '@/store/library/librarySelectors';
import type { ImportMode } from '@mitacho/core/backup/planImport';
import { getLastEditTime, OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createStoreWithEntries, NOW, NOW_MS, parseValidFile, setClock } from './importHelpers';
import { buildBackupJson, buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';

const OLDER = '2026-01-01T00:00:00.000Z';
const NEWER = '2026-09-01T00:00:00.000Z';
const FUTURE = '2099-01-01T00:00:00.000Z';

function importBackup(store: AppStore, entries: LibraryEntry[], mode: ImportMode) {
  return store.dispatch(importEntries(parseValidFile(buildBackupJson(entries)), mode));
}

function getStatuses(store: AppStore) {
  return Object.fromEntries(selectEntries(store.getState()).map(({ animeId, status }) => [animeId, status]));
}

const storedEntries = [buildEntry(1), buildEntry(2), buildEntry(3), buildEntry(4, { deleted: true })];
const fileEntries = [
  buildEntry(1, { status: 'watching', updatedAt: NEWER, id: '0b9f6c1e-3c1d-4a7e-9b51-7d0c2f4e8a10' }),
  ...[2, 4, 5].map((animeId) => buildEntry(animeId, { status: 'watching', updatedAt: OLDER })),
];

let store: AppStore;

beforeEach(() => {
  setClock(NOW_MS);
  store = createStoreWithEntries(storedEntries);
});

describe('Merge', () => {
  test('keeps the newer version of each title, whatever its uuid', () => {
    const plan = importBackup(store, fileEntries, 'merge');
    expect(plan).toMatchObject({
      addedCount: 1,
      updatedCount: 1,
      removedCount: 0,
      supersededByTombstoneCount: 1,
    });
    expect(getStatuses(store)).toEqual({ 1: 'watching', 2: 'want', 3: 'want', 5: 'watching' });
    expect(selectEntry(store.getState(), 1)).toEqual(buildEntry(1, { status: 'watching', updatedAt: NEWER }));
  });

  test('applies a newer tombstone, and restores a title edited after its removal', () => {
    const tombstones = [1, 9].map((animeId) => buildEntry(animeId, { deleted: true, updatedAt: NEWER }));
    const plan = importBackup(store, [...tombstones, buildEntry(4, { updatedAt: NEWER })], 'merge');
    expect(plan).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
      removedCount: 1,
      supersededByTombstoneCount: 0,
    });
    expect(getStatuses(store)).toEqual({ 2: 'want', 3: 'want', 4: 'want' });
  });
});

describe('Replace', () => {
  test('keeps the edit times of the file', () => {
    const plan = importBackup(store, fileEntries, 'replace');
    expect(plan).toMatchObject({
      addedCount: 2,
      updatedCount: 2,
      removedCount: 1,
      supersededByTombstoneCount: 0,
    });
    expect(getStatuses(store)).toEqual({ 1: 'watching', 2: 'watching', 4: 'watching', 5: 'watching' });
    const { entries } = store.getState().library;
    expect(Object.values(entries).map((entry) => entry.updatedAt)).toEqual([NEWER, OLDER, OLDER, OLDER]);
  });

  test('wins over a stored entry dated in the future', () => {
    store = createStoreWithEntries([buildEntry(2, { updatedAt: FUTURE })]);
    importBackup(store, fileEntries, 'replace');
    expect(selectEntry(store.getState(), 2)).toMatchObject({
      status: 'watching',
      updatedAt: OLDER,
    });
  });
});

describe('timestamps in the future', () => {
  test.each(['merge', 'replace'] as const)('%s lowers them to the present', (mode) => {
    const createTimestamps = (timestamp: string) => ({
      addedAt: timestamp,
      statusChangedAt: timestamp,
      completedAt: timestamp,
      updatedAt: timestamp,
    });
    importBackup(store, [buildEntry(1, createTimestamps('9999-12-31T23:59:59.999Z'))], mode);
    expect(selectEntry(store.getState(), 1)).toMatchObject(createTimestamps(NOW));

    setClock(NOW_MS + 1000);
    store.dispatch(editEntries([{ animeId: 1 }], { type: 'score', userScore: 8 }));
    expect(selectEntry(store.getState(), 1)).toMatchObject({
      userScore: 8,
      ratingUpdatedAt: '2026-11-15T09:00:01.000Z',
    });
  });

  test.each(['ratingUpdatedAt', 'noteUpdatedAt', 'tagsUpdatedAt'])('%s is lowered too', (field) => {
    importBackup(store, [buildEntry(1, { userScore: 3, note: 'A', tags: ['B'], [field]: FUTURE })], 'merge');
    expect(selectEntries(store.getState()).map((entry) => getLastEditTime(entry))[0]).toBe(NOW);
  });

  test.each([
    ['2026-11-16T00:00:00.000Z', '2026-11-16T00:00:00.000Z'],
    [FUTURE, null],
  ])('the calendar finish date %s becomes %s', (completedAt, expectedCompletedAt) => {
    importBackup(
      store,
      [buildEntry(7, { status: 'completed', completedAt, completedAtPrecision: 'day' })],
      'merge',
    );
    expect(selectEntry(store.getState(), 7)?.completedAt).toBe(expectedCompletedAt);
  });
});

describe('a MyAnimeList file', () => {
  const file = parseValidFile(buildMalXml([1, 4, 5].map((animeId) => buildMalAnime(animeId))));

  test('Merge adds the titles that the library lacks, and reverses no edit or removal', () => {
    expect(store.dispatch(importEntries(file, 'merge'))).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
      titles: { kept: [{ animeId: 1 }, { animeId: 4 }] },
    });
    expect(getStatuses(store)).toEqual({ 1: 'want', 2: 'want', 3: 'want', 5: 'completed' });
  });

  test('Merge takes the file version of the titles that the viewer chose, and keeps what the file lacks', () => {
    store.dispatch(editEntries([{ animeId: 1 }], { type: 'score', userScore: 8 }));
    store.dispatch(importEntries({ ...file, preferredAnimeIds: new Set([1, 4]) }, 'merge'));
    expect(getStatuses(store)).toEqual({
      1: 'completed',
      2: 'want',
      3: 'want',
      4: 'completed',
      5: 'completed',
    });
    expect(selectEntry(store.getState(), 1)?.userScore).toBe(8);
  });

  test('Merge fills in what an import of release 1.0 dropped', () => {
    store = createStoreWithEntries([
      buildEntry(1, { status: 'favourite', watchedEpisodes: 12, userScore: 10 }),
      buildEntry(2, {
        status: 'watching',
        completedAt: '2024-09-21T00:00:00.000Z',
        completedAtPrecision: 'day',
      }),
    ]);
    const history = {
      my_watched_episodes: 12,
      my_score: 7,
      my_start_date: '2019-04-00',
      my_times_watched: 1,
      my_tags: 'space',
      my_comments: 'A note',
    };
    const xml = buildMalXml([
      buildMalAnime(1, history),
      buildMalAnime(2, { my_status: 'Watching', my_finish_date: '2024-09-21' }),
    ]);
    expect(store.dispatch(importEntries(parseValidFile(xml), 'merge')).updatedCount).toBe(2);
    expect(selectEntries(store.getState())).toMatchObject([
      {
        status: 'favourite',
        userScore: 10,
        startedOn: '2019-04',
        rewatches: [{ state: 'finished' }],
        tags: ['space'],
        note: 'A note',
        updatedAt: buildEntry(1).updatedAt,
      },
      { completedAt: null, stoppedOn: '2024-09-21' },
    ]);
    store.dispatch(editEntries([{ animeId: 2 }], { type: 'status', status: 'completed' }));
    expect(selectEntry(store.getState(), 2)?.completedAt).toBe(NOW);
  });

  test('a newer entry in the file keeps the history, rank and tags that a list cannot hold', () => {
    const history = {
      watchLog: [['2026-05-10', 1, 3]],
      topRank: 1,
      tags: ['calm'],
    } satisfies Partial<LibraryEntry>;
    store = createStoreWithEntries([buildEntry(1, { status: 'watching', watchedEpisodes: 3, ...history })]);
    const fields = {
      my_watched_episodes: 12,
      my_score: 7,
      my_tags: 'space',
      my_last_updated: Date.parse(NEWER) / 1000,
    };
    store.dispatch(importEntries(parseValidFile(buildMalXml([buildMalAnime(1, fields)])), 'merge'));
    expect(selectEntry(store.getState(), 1)).toMatchObject({
      ...history,
      status: 'completed',
      userScore: 7,
      tags: ['calm', 'space'],
    });
  });

  test('Replace keeps the date on which a title was added, and its unknown finish date', () => {
    store.dispatch(importEntries(file, 'replace'));
    expect(selectEntry(store.getState(), 1)).toEqual(
      buildEntry(1, { status: 'completed', statusChangedAt: OLDEST_EDIT_TIME, updatedAt: OLDEST_EDIT_TIME }),
    );
  });
});

describe('undo', () => {
  beforeEach(() => {
    importBackup(store, fileEntries, 'replace');
  });

  test('reverts only the entries unchanged since, with their edit times', () => {
    store.dispatch(editEntries([{ animeId: 2 }], { type: 'status', status: 'favourite' }));
    expect(selectImportUndo(store.getState())).toMatchObject({ changes: { length: 4 }, editedCount: 1 });

    store.dispatch(undoImport());
    expect(getStatuses(store)).toEqual({ 1: 'want', 2: 'favourite', 3: 'want' });
    expect(selectEntry(store.getState(), 1)).toEqual(buildEntry(1));
    expect(store.getState().library.importSnapshot).toEqual({});
  });

  test('keeps a later score, and the added title that has one', () => {
    store.dispatch(editEntries([{ animeId: 1 }, { animeId: 5 }], { type: 'score', userScore: 9 }));
    store.dispatch(undoImport());
    expect(getStatuses(store)).toEqual({ 1: 'want', 2: 'want', 3: 'want', 5: 'watching' });
    expect(selectEntry(store.getState(), 1)?.userScore).toBe(9);
  });

  test('reverts an import of release 1.0', () => {
    const importedFields = { status: 'completed', userScore: 5, updatedAt: NEWER } as const;
    store = createStoreWithEntries([
      buildEntry(1, importedFields),
      buildEntry(2, importedFields),
      buildEntry(3, { deleted: true, updatedAt: NEWER }),
      buildEntry(4, importedFields),
    ]);
    store.dispatch(
      importSnapshotReplaced({
        1: { previousEntry: buildEntry(1), importedUpdatedAt: NEWER },
        2: { previousEntry: null, importedUpdatedAt: NEWER },
        3: { previousEntry: buildEntry(3), importedUpdatedAt: NEWER, wasRemoved: true },
        4: { previousEntry: buildEntry(4), importedUpdatedAt: NEWER },
      }),
    );
    store.dispatch(editEntries([{ animeId: 4 }], { type: 'score', userScore: 9 }));
    store.dispatch(undoImport());
    expect(selectEntries(store.getState())).toEqual([
      buildEntry(1),
      buildEntry(3),
      buildEntry(4, { userScore: 9, ratingUpdatedAt: NOW }),
    ]);
  });

  test('after a purge, restores the titles that the import removed and not those that the viewer removed', () => {
    store.dispatch(editEntries([{ animeId: 1 }], { type: 'remove' }));
    store.dispatch(entriesReconciled({ entries: [], purgedAnimeIds: [1, 3] }));
    store.dispatch(undoImport());
    expect(getStatuses(store)).toEqual({ 2: 'want', 3: 'want' });
  });

  test('survives a later import that changes nothing', () => {
    expect(importBackup(store, fileEntries, 'replace').changes).toEqual([]);
    store.dispatch(undoImport());
    expect(getStatuses(store)).toEqual({ 1: 'want', 2: 'want', 3: 'want' });
  });
});
