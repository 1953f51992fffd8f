import { attempt, range } from 'es-toolkit';

import { computeChecksum, encodeShard } from '@/storage/commits/shardCodec';
import { repairShardText } from '@/storage/persistence/recovery/repairShardText';

import { buildEntry } from '../../fakes/builders';

const TEXT = encodeShard(
  {
    1: buildEntry(1, { note: '神回 "é" 😭', watchedEpisodes: 11 }),
    20: buildEntry(20, { tags: ['泣ける'] }),
  },
  [1, 20],
);
const isJson = (text: string) => attempt((): unknown => JSON.parse(text))[0] === null;
const repairText = (text: string) => repairShardText(text, computeChecksum(TEXT), isJson);

/** Returns `TEXT` once for each of its bytes, with `damageByte` applied to that byte. */
function listDamagedTexts(encoding: BufferEncoding, damageByte: (byte: number) => number[]): string[] {
  const bytes = [...Buffer.from(TEXT, encoding)];
  return bytes.map((byte, index) =>
    Buffer.from([...bytes.slice(0, index), ...damageByte(byte), ...bytes.slice(index + 1)]).toString(
      encoding,
    ),
  );
}

test.each<[string, (byte: number) => number[]]>([
  ['lost', () => []],
  ['zeroed', () => [0]],
  ['repeated', (byte) => [byte, byte]],
  ...range(8).map((bit): [string, (byte: number) => number[]] => [
    `flipped in bit ${bit}`,
    (byte) => [byte ^ (1 << bit)],
  ]),
])('a UTF-8 byte that is %s is repaired at every offset', (_name, damageByte) => {
  expect(listDamagedTexts('utf8', damageByte).filter((text) => repairText(text) !== TEXT)).toEqual([]);
});

test.each([0x00, 0x30, 0xd8])('a UTF-16 byte set to %d is repaired wherever it breaks the JSON', (byte) => {
  const texts = listDamagedTexts('utf16le', () => [byte]).filter((text) => !isJson(text));
  expect(new Set(texts.map(repairText))).toEqual(new Set([TEXT]));
});

test.each([
  ['two distant bytes', TEXT.slice(1, -1)],
  ['a truncation', TEXT.slice(0, -20)],
  ['a missing value', ''],
])('%s is not repaired', (_name, text) => {
  expect(repairText(text)).toBeNull();
});
