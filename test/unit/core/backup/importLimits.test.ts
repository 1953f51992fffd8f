import { gzipSync } from 'node:zlib';

import { selectImportUndo } from '@/store/backup/backupSelectors';
import { importEntries, undoImport } from '@/store/backup/importEntries';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { createBackupFile, formatBackupJson } from '@mitacho/core/backup/backupFile';
import { decompressGzip } from '@mitacho/core/backup/decompressGzip';
import { MAX_BACKUP_BYTE_COUNT, MAX_IMPORT_BYTE_COUNT } from '@mitacho/core/backup/ImportError';
import { readImportFile } from '@mitacho/core/backup/parseImportFile';
import { planImport } from '@mitacho/core/backup/planImport';
import {
  MAX_LIBRARY_ENTRY_COUNT,
  MAX_NOTE_LENGTH,
  MAX_SYNCED_ENTRY_COUNT,
  type WatchRecord,
} from '@mitacho/core/library/libraryEntry';

import { buildBackupJson, buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';
import { createStoreWithEntries, getProblem, NOW_MS, parseValidFile } from '../../store/backup/importHelpers';

describe('entry count', () => {
  const entries = Array.from({ length: MAX_SYNCED_ENTRY_COUNT }, (_, index) => buildEntry(index + 1));
  const extraEntry = buildEntry(MAX_SYNCED_ENTRY_COUNT + 1);

  test.each([
    ['JSON', MAX_SYNCED_ENTRY_COUNT, buildBackupJson],
    [
      'XML',
      MAX_LIBRARY_ENTRY_COUNT,
      (list: typeof entries) => buildMalXml(list.map(({ animeId }) => buildMalAnime(animeId))),
    ],
  ])('%s is accepted with %d entries and refused with more', (_name, limit, buildFile) => {
    const maxEntries = entries.slice(0, limit);
    expect(planImport({}, parseValidFile(buildFile(maxEntries)), 'merge', NOW_MS)).toMatchObject({
      addedCount: limit,
      exceedsEntryLimit: false,
    });
    expect(getProblem(buildFile([...maxEntries, extraEntry]))).toEqual({ code: 'tooManyEntries' });
  });

  test('Merge is refused when the library would pass the limit', () => {
    const store = createStoreWithEntries(entries.slice(0, MAX_LIBRARY_ENTRY_COUNT));
    const plan = store.dispatch(importEntries({ format: 'json', entries: [extraEntry] }, 'merge'));
    expect(plan.exceedsEntryLimit).toBe(true);
    expect(selectEntries(store.getState())).toHaveLength(MAX_LIBRARY_ENTRY_COUNT);
  });

  test('undo is refused when the library would pass the limit of a backup', () => {
    const store = createStoreWithEntries([extraEntry]);
    store.dispatch(importEntries({ format: 'json', entries: [] }, 'replace'));
    store.dispatch(entriesEdited(entries));
    store.dispatch(undoImport());
    expect(selectImportUndo(store.getState()).exceedsEntryLimit).toBe(true);
    expect(selectEntries(store.getState())).toHaveLength(MAX_SYNCED_ENTRY_COUNT);
  });
});

describe('size', () => {
  test('an oversized file is refused without being read', async () => {
    const readBytes = jest.fn();
    const result = await readImportFile(
      {
        byteCount: MAX_BACKUP_BYTE_COUNT + 1,
        readBytes,
        release: jest.fn(),
      },
      { mapAnilistIds: jest.fn(), onProgress: jest.fn() },
    );
    expect(result).toEqual({ problem: { code: 'tooLarge' } });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('gzip that inflates to exactly the limit is accepted', () => {
    const json = buildBackupJson([buildEntry(1)]).padEnd(MAX_IMPORT_BYTE_COUNT);
    expect(parseValidFile(gzipSync(json, { level: 1 })).entries).toEqual([buildEntry(1)]);
  });

  test('gzip whose trailer states one byte more is refused within its first chunks', () => {
    const task = decompressGzip(gzipSync(Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1, ' '), { level: 1 }));
    expect(() => [task.next(), task.next()]).toThrow('tooLarge');
  });

  test('inflation stops at the limit when the trailer understates the size', () => {
    // Reaching the truncated end would give `corruptGzip`.
    const truncatedGzip = gzipSync(Buffer.alloc(2 * MAX_IMPORT_BYTE_COUNT, ' '), { level: 1 }).subarray(
      0,
      -100,
    );
    truncatedGzip.writeUInt32LE(1, truncatedGzip.length - 4);
    expect(getProblem(truncatedGzip)).toEqual({ code: 'tooLarge' });
  });

  test('inflation stops at the first chunk that exceeds the compression ratio', () => {
    const truncatedGzip = gzipSync(`[${'{},'.repeat(10_000_000)}0]`).subarray(0, 2_048);
    expect(getProblem(truncatedGzip)).toEqual({ code: 'tooCompressed' });
  });

  test.each(['a', '<'])('an XML token of 30 million "%s" is refused', (character) => {
    expect(getProblem(buildMalXml([`<${character.repeat(30_000_000)}/>`]))).toEqual({ code: 'malformedXml' });
  });

  test('deep nesting is refused without a stack overflow', () => {
    const depth = 200_000;
    expect(getProblem(buildMalXml(['<a>'.repeat(depth)]))).toEqual({ code: 'malformedXml' });
    expect(getProblem(`{"format":${'['.repeat(depth)}${']'.repeat(depth)}}`)).toEqual({ code: 'tooComplex' });
  });

  test.each([
    ['30 MB of brackets', () => '['.repeat(30_000_000)],
    ['a gzip of ten million objects', () => gzipSync(`[${'{},'.repeat(10_000_000)}0]`, { level: 1 })],
    ['fifteen million numbers', () => `{"entries":[${'0,'.repeat(15_000_000)}0]}`],
    ['three million keys', () => `{${'"a":0,'.repeat(3_000_000)}"b":0}`],
  ])('%s is refused before it is parsed', (_name, buildContents) => {
    const contents = buildContents();
    const parseSpy = jest.spyOn(JSON, 'parse');
    expect(getProblem(contents)).toEqual({ code: 'tooComplex' });
    expect(parseSpy).not.toHaveBeenCalled();
  });

  test('a backup that long notes and logs take past the limit for other files is accepted', () => {
    const note = '"[{\\'.padEnd(MAX_NOTE_LENGTH, '観[');
    const watchLog = Array.from({ length: 50 }, (_, index): WatchRecord => [
      '2024-01-01',
      2 * index + 1,
      2 * index + 1,
    ]);
    const entries = Array.from({ length: 1_700 }, (_, index) =>
      buildEntry(index + 1, { note, watchLog, watchedEpisodes: 99 }),
    );
    const bytes = Buffer.from(formatBackupJson(createBackupFile(entries, 0)));
    expect(bytes.length).toBeGreaterThan(MAX_IMPORT_BYTE_COUNT);
    const file = parseValidFile(bytes);
    expect([file.entries.length, file.entries.at(-1)]).toEqual([entries.length, entries.at(-1)]);
  });

  test('rewatch counts cannot multiply a small file into millions of objects', () => {
    const xml = buildMalXml(
      Array.from({ length: 200 }, (_, index) => buildMalAnime(index + 1, { my_times_watched: 999 })),
    );
    expect(parseValidFile(xml).omissions).toHaveLength(100);
  });

  test('a large file reports rising progress and lets timers run', async () => {
    let clockMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (clockMs += 25));
    const bytes = Buffer.from(
      buildMalXml(Array.from({ length: 2_000 }, (_, index) => buildMalAnime(index + 1))),
    );
    const fractions: number[] = [];
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    const { file } = await readImportFile(
      { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes), release: jest.fn() },
      { mapAnilistIds: jest.fn(), onProgress: (fraction) => fractions.push(fraction) },
    );
    expect(file?.entries).toHaveLength(2_000);
    expect(onTimer).toHaveBeenCalled();
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });
});

describe('gzip integrity', () => {
  const xml = buildMalXml([buildMalAnime(457)]);

  test.each([2, 9, 40, -4])('gzip cut at byte %d is rejected', (end) => {
    expect(getProblem(gzipSync(xml).subarray(0, end))).toEqual({ code: 'corruptGzip' });
  });

  test('the last bytes of a truncated file are not taken for its size', () => {
    const truncatedGzip = gzipSync(xml, { level: 0 }).subarray(0, -12);
    expect(truncatedGzip.readUInt32LE(truncatedGzip.length - 4)).toBeGreaterThan(MAX_IMPORT_BYTE_COUNT);
    expect(getProblem(truncatedGzip)).toEqual({ code: 'corruptGzip' });
  });

  test('a changed byte that still inflates is caught by the checksum', () => {
    const bytes = gzipSync(xml, { level: 0 });
    bytes.write('8', bytes.indexOf('457'));
    expect(getProblem(bytes)).toEqual({ code: 'corruptGzip' });
  });
});
