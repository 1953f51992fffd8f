import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { importEntries, undoImport } from '@/store/backup/importEntries';
import type { AppStore } from '@/store/createAppStore';
import { selectEntries } from '@/store/library/librarySelectors';
import { createBackupFile } from '@mitacho/core/backup/backupFile';
import { formatMalXml } from '@mitacho/core/backup/mal/formatMalXml';
import { planImport } from '@mitacho/core/backup/planImport';
import { DAY_MS } from '@mitacho/core/duration';
import {
  createCompletionFields,
  getCompletionDate,
  getLocalDate,
  truncateDate,
} from '@mitacho/core/library/completionDate';
import { readGroup } from '@mitacho/core/library/fieldGroups';
import {
  DATE_PRECISIONS,
  FIELD_GROUPS,
  INACTIVE_REASONS,
  isWatchedStatus,
  LIBRARY_STATUSES,
  type LibraryEntry,
  libraryEntrySchema,
  MAX_WATCHED_EPISODES,
  type Rewatch,
} from '@mitacho/core/library/libraryEntry';
import { countFinishedRewatches, getActiveRewatch } from '@mitacho/core/library/progress';
import { formatTimestamp } from '@mitacho/core/primitives';

import { createStoreWithEntries, NOW_MS, parseContents, parseValidFile, setClock } from './importHelpers';
import { buildAnilistAccount, buildBackupJson } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';

fc.configureGlobal({ seed: 20_261_115, numRuns: 200, beforeEach: () => setClock(NOW_MS) });

/** The longest time between two imports. No generated instant passes from the future to the past in it. */
const MAX_DELAY_MS = 60_000;
const finishedRewatch: Rewatch = { state: 'finished', watchedEpisodes: 12 };

/** The id range is small, so that two libraries share titles. */
function createLibraryArbitrary(maxEpochMs: number): fc.Arbitrary<LibraryEntry[]> {
  const timestamp = fc
    .integer({ min: NOW_MS - 3000 * DAY_MS, max: maxEpochMs })
    .filter((epochMs) => epochMs <= NOW_MS || epochMs > NOW_MS + MAX_DELAY_MS)
    .map(formatTimestamp);
  const calendarDate = fc
    .tuple(timestamp, fc.constantFrom(...DATE_PRECISIONS))
    .map(([instant, precision]) =>
      createCompletionFields(truncateDate(getLocalDate(Date.parse(instant)), precision)),
    );
  const entry = fc
    .tuple(
      fc.record({
        animeId: fc.integer({ min: 1, max: 16 }),
        watchedEpisodes: fc.nat(MAX_WATCHED_EPISODES),
        addedAt: timestamp,
        statusChangedAt: timestamp,
        updatedAt: timestamp,
        deleted: fc.constantFrom(false, false, false, true),
      }),
      fc.constantFrom<Partial<LibraryEntry>[]>(
        ...LIBRARY_STATUSES.map((status) => ({ status })),
        ...INACTIVE_REASONS.map((inactiveReason) => ({ status: 'watching' as const, inactiveReason })),
      ),
      fc.oneof(fc.record({ completedAt: fc.option(timestamp) }), calendarDate),
      fc.record(
        {
          userScore: fc.integer({ min: 1, max: 10 }),
          startedOn: fc.constantFrom('2019', '2019-04', '2024-07-01'),
          note: fc.constantFrom('A', '5 <3 &amp; "end" ]]> <br />\n\n二行目'),
          tags: fc.subarray(['space', 'ジャズ', 'a & b'], { minLength: 1 }),
          rewatches: fc.constantFrom<Rewatch[][]>(
            [finishedRewatch],
            [finishedRewatch, { state: 'active', watchedEpisodes: 3 }],
          ),
        },
        { requiredKeys: [] },
      ),
    )
    .map(([fields, status, completion, score]) =>
      buildEntry(fields.animeId, { ...fields, ...status, ...completion, ...score }),
    );
  return fc.uniqueArray(entry, { selector: ({ animeId }) => animeId, minLength: 1 });
}

const pastLibrary = createLibraryArbitrary(NOW_MS);
const anyLibrary = createLibraryArbitrary(NOW_MS + 1000 * DAY_MS);
const anilistId = fc.integer({ min: 1000, max: 1004 });
const anilistTime = fc.constantFrom(
  '2024-01-05 12:00:00',
  '2026-10-01 00:00:00',
  '2026-02-30 25:00:00',
  null,
);
const oddValue = fc.oneof(
  { weight: 5, arbitrary: fc.nat(5) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
);
const anilistRow = fc.record({
  series_id: anilistId,
  status: oddValue,
  progress: oddValue,
  score: oddValue,
  repeat: oddValue,
  notes: oddValue,
  started_on: oddValue,
  custom_lists: oddValue,
  updated_at: anilistTime,
});
const anilistActivity = fc.record({
  object_id: anilistId,
  action_type: fc.constantFrom(1, 2, 3, 6, 7),
  object_value: fc.oneof(oddValue, fc.constantFrom('1 - 4', '3 - 9', '5 - 2')),
  created_at: anilistTime,
});
const fileText = fc.oneof(
  fc
    .tuple(fc.array(anilistRow, { minLength: 1 }), fc.array(anilistActivity))
    .map(([rows, activity]) => buildAnilistAccount(rows, activity, [1001])),
  anyLibrary.map((entries) => buildBackupJson(entries)),
  anyLibrary.map((entries) => formatMalXml(entries, {})),
);
const importMode = fc.constantFrom('merge', 'replace');

function getContent(store: AppStore) {
  return selectEntries(store.getState()).map((entry) => [
    entry.animeId,
    FIELD_GROUPS.map((group) => readGroup(entry, group).content),
  ]);
}

test('export then Replace restores the library over any other library', () => {
  fc.assert(
    fc.property(pastLibrary, anyLibrary, (exportedEntries, otherEntries) => {
      const file = parseValidFile(JSON.stringify(createBackupFile(exportedEntries, NOW_MS)));
      const store = createStoreWithEntries(otherEntries);
      store.dispatch(importEntries(file, 'replace'));
      expect(getContent(store)).toStrictEqual(getContent(createStoreWithEntries(exportedEntries)));
    }),
  );
});

test('Merge is idempotent, also later and with timestamps in the future', () => {
  fc.assert(
    fc.property(anyLibrary, fileText, fc.nat(MAX_DELAY_MS), (entries, text, delayMs) => {
      const store = createStoreWithEntries(entries);
      store.dispatch(importEntries(parseValidFile(text), 'merge'));
      const { library } = store.getState();
      setClock(NOW_MS + delayMs);
      store.dispatch(importEntries(parseValidFile(text), 'merge'));
      expect(store.getState().library).toBe(library);
    }),
  );
});

test('the counts of an import match its effect, and undo restores the library', () => {
  fc.assert(
    fc.property(anyLibrary, fileText, importMode, (entries, text, mode) => {
      const store = createStoreWithEntries(entries);
      const initialContent = getContent(store);
      const { addedCount, removedCount } = store.dispatch(importEntries(parseValidFile(text), mode));
      expect(getContent(store)).toHaveLength(initialContent.length + addedCount - removedCount);
      store.dispatch(undoImport());
      expect(getContent(store)).toStrictEqual(initialContent);
    }),
  );
});

test('a MyAnimeList export reads back with the same history', () => {
  const getHistory = (entry: LibraryEntry) => [
    entry.animeId,
    isWatchedStatus(entry.status) ? getCompletionDate(entry) : entry.status,
    entry.inactiveReason,
    (getActiveRewatch(entry) ?? entry).watchedEpisodes,
    getActiveRewatch(entry)?.state,
    countFinishedRewatches(entry),
    entry.userScore,
    entry.startedOn,
    entry.note,
    entry.tags,
  ];
  fc.assert(
    fc.property(pastLibrary, (entries) => {
      expect(parseValidFile(formatMalXml(entries, {})).entries.map(getHistory)).toEqual(
        entries.map(getHistory),
      );
    }),
  );
});

test('a mutated file gives a problem or valid entries, and previewing it leaves the library unchanged', () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom('<', '>', '"', '&', '{', ']', '9', '-', 'null', '<anime>', '<![CDATA[', '<!--')
      .map((text) => Buffer.from(text)),
  );
  const mutations = fc.array(
    fc.tuple(fc.noBias(fc.nat()), fc.constantFrom(0, 1, 1, 8, 200, Infinity), insertion),
    { minLength: 1, maxLength: 3 },
  );
  const store = createStoreWithEntries([buildEntry(1), buildEntry(2, { deleted: true })]);
  const initialJson = JSON.stringify(store.getState().library);
  const outcomes = new Set<string>();

  fc.assert(
    fc.property(fileText, fc.boolean(), mutations, importMode, (text, isCompressed, edits, mode) => {
      const mutatedBytes = edits.reduce<Buffer>(
        (bytes, [position, deleteCount, insertedBytes]) => {
          const index = position % (bytes.length + 1);
          return Buffer.concat([
            bytes.subarray(0, index),
            insertedBytes,
            bytes.subarray(index + deleteCount),
          ]);
        },
        isCompressed ? gzipSync(text) : Buffer.from(text),
      );
      const { file, problem } = parseContents(mutatedBytes);
      outcomes.add(problem?.code ?? 'accepted');
      if (!file) return;
      for (const { entry } of planImport(store.getState().library.entries, file, mode, NOW_MS).changes) {
        expect(libraryEntrySchema.nullable().parse(entry)).toStrictEqual(entry);
      }
    }),
    { numRuns: 3000 },
  );

  expect(JSON.stringify(store.getState().library)).toBe(initialJson);
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['accepted', 'corruptGzip', 'invalidField', 'malformedJson', 'malformedXml']),
  );
});
