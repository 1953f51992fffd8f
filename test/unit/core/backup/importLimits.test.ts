import { gzipSync } from 'node:zlib';

import { selectImportUndo } from '@/store/backup/backupSelectors';
import { importEntries, undoImport } from '@/store/backup/importEntries';
import { entriesEdited } from '@/store/library/entriesSlice';
import { selectEntries } from '@/store/library/librarySelectors';
import { MAX_IMPORT_BYTE_COUNT } from '@mitacho/core/backup/ImportError';
import { readImportFile } from '@mitacho/core/backup/parseImportFile';
import { MAX_LIBRARY_ENTRY_COUNT } from '@mitacho/core/library/libraryEntry';

import { buildBackupJson, buildMalAnime, buildMalXml } from '../../../fakes/backupBuilders';
import { buildEntry } from '../../../fakes/builders';
import { createStoreWithEntries, getProblem, parseValidFile } from '../../store/backup/importHelpers';

describe('entry count', () => {
  const maxEntries = Array.from({ length: MAX_LIBRARY_ENTRY_COUNT }, (_, index) => buildEntry(index + 1));
  const extraEntry = buildEntry(MAX_LIBRARY_ENTRY_COUNT + 1);

  test.each([
    ['JSON', buildBackupJson],
    [
      'XML',
      (entries: typeof maxEntries) => buildMalXml(entries.map(({ animeId }) => buildMalAnime(animeId))),
    ],
  ])('%s is accepted at the limit and refused past it', (_name, buildFile) => {
    expect(parseValidFile(buildFile(maxEntries)).entries).toHaveLength(MAX_LIBRARY_ENTRY_COUNT);
    expect(getProblem(buildFile([...maxEntries, extraEntry]))).toEqual({ code: 'tooManyEntries' });
  });

  test('Merge and undo are refused when the library would pass the limit', () => {
    const store = createStoreWithEntries(maxEntries);
    const plan = store.dispatch(importEntries({ format: 'json', entries: [extraEntry] }, 'merge'));
    expect(plan.exceedsEntryLimit).toBe(true);
    expect(selectEntries(store.getState())).toHaveLength(MAX_LIBRARY_ENTRY_COUNT);

    store.dispatch(importEntries({ format: 'json', entries: [] }, 'replace'));
    store.dispatch(entriesEdited([extraEntry]));
    store.dispatch(undoImport());
    expect(selectImportUndo(store.getState()).exceedsEntryLimit).toBe(true);
    expect(selectEntries(store.getState())).toEqual([extraEntry]);
  });
});

describe('size', () => {
  test('an oversized file is refused without being read', async () => {
    const readBytes = jest.fn();
    const result = await readImportFile({
      byteCount: MAX_IMPORT_BYTE_COUNT + 1,
      readBytes,
      release: jest.fn(),
    });
    expect(result).toEqual({ problem: { code: 'tooLarge' } });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('gzip that inflates to exactly the limit is accepted', () => {
    const json = buildBackupJson([buildEntry(1)]).padEnd(MAX_IMPORT_BYTE_COUNT);
    expect(parseValidFile(gzipSync(json)).entries).toEqual([buildEntry(1)]);
  });

  test('inflation stops at the limit', () => {
    // Reaching the truncated end would give `corruptGzip`.
    const truncatedGzip = gzipSync(Buffer.alloc(2 * MAX_IMPORT_BYTE_COUNT, ' ')).subarray(0, -100);
    expect(getProblem(truncatedGzip)).toEqual({ code: 'tooLarge' });
  });

  test('deep nesting is refused without a stack overflow', () => {
    const depth = 200_000;
    expect(getProblem(buildMalXml(['<a>'.repeat(depth)]))).toEqual({ code: 'malformedXml' });
    expect(getProblem(`{"format":${'['.repeat(depth)}${']'.repeat(depth)}}`)).toMatchObject({
      field: 'format',
    });
  });
});

describe('gzip integrity', () => {
  const xml = buildMalXml([buildMalAnime(457)]);

  test.each([2, 9, 40, -4])('gzip cut at byte %d is rejected', (end) => {
    expect(getProblem(gzipSync(xml).subarray(0, end))).toEqual({ code: 'corruptGzip' });
  });

  test('a changed byte that still inflates is caught by the checksum', () => {
    const bytes = gzipSync(xml, { level: 0 });
    bytes.write('8', bytes.indexOf('457'));
    expect(getProblem(bytes)).toEqual({ code: 'corruptGzip' });
  });
});
