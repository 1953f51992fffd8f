import { omit, range } from 'es-toolkit';

import { encodeShard } from '@/storage/commits/shardCodec';
import { decodeIntactColumns, decodeValidEntries } from '@/storage/persistence/recovery/decodeDamagedShard';
import { createTombstone, OLDEST_EDIT_TIME } from '@mitacho/core/library/fieldGroups';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { LATER_TIMESTAMP } from './support';
import { buildEntry } from '../../fakes/builders';

function encodeEntries(entries: LibraryEntry[]): string {
  const table = Object.fromEntries(entries.map((entry) => [entry.animeId, entry]));
  return encodeShard(table, Object.keys(table).map(Number));
}

function decodeWithoutColumn(entries: LibraryEntry[], name: keyof LibraryEntry): LibraryEntry[] {
  return decodeIntactColumns(encodeEntries(entries).replace(`"${name}":{"values":[`, '$&\0\0'));
}

describe("one title's note", () => {
  const entries = [buildEntry(1), buildEntry(2, { note: '神回' }), buildEntry(3)];
  const text = encodeEntries(entries);

  test('reaches no other title, wherever the shard is truncated', () => {
    const decodedEntries = range(text.length).flatMap((length) => decodeIntactColumns(text.slice(0, length)));
    expect(new Set(decodedEntries.filter(({ note }) => note).map(({ animeId }) => animeId))).toEqual(
      new Set([2]),
    );
  });

  test('reaches no other title when the name of its indexes is damaged', () => {
    const damagedText = text.replace('"神回"],"indexes"', '"神回"],"indexXX"');
    expect(decodeValidEntries(damagedText)).toEqual([]);
    expect(decodeIntactColumns(damagedText)).toEqual(entries.map((entry) => omit(entry, ['note'])));
  });
});

test('a lost value moves no later note to another title', () => {
  const entries = [buildEntry(1, { note: '神回' }), buildEntry(2, { note: '泣ける' }), buildEntry(3)];
  const damagedText = encodeEntries(entries).replace('"神回",', '');
  expect(decodeValidEntries(damagedText)).toEqual([]);
  expect(decodeIntactColumns(damagedText)).toEqual(entries.map((entry) => omit(entry, ['note'])));
});

test('a removed title stays removed without the column of removals', () => {
  const importedEntry = { ...createTombstone(3), deleted: false };
  const entries = [buildEntry(1), createTombstone(2, LATER_TIMESTAMP), importedEntry];
  expect(decodeWithoutColumn(entries, 'deleted')).toEqual(entries);
});

test("a lost note does not clear an older backup's note in a merge", () => {
  const backupEntry = buildEntry(1, { note: '神回' });
  const [entry] = decodeWithoutColumn(
    [{ ...backupEntry, note: '神回！', noteUpdatedAt: LATER_TIMESTAMP }],
    'note',
  );
  expect(mergeEntries(entry, backupEntry).note).toBe('神回');
  expect(entry).toEqual(buildEntry(1));
});

test('a lost progress becomes the last dated episode, with the oldest edit time', () => {
  const entry = buildEntry(1, { status: 'watching', watchedEpisodes: 7, watchLog: [['2026-01-01', 1, 5]] });
  expect(decodeWithoutColumn([entry], 'watchedEpisodes')).toEqual([
    { ...entry, watchedEpisodes: 5, updatedAt: OLDEST_EDIT_TIME },
  ]);
});
