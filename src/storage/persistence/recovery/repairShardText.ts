import { range } from 'es-toolkit/math/range';

import { computeChecksum } from '../../commits/shardCodec';

const CRC_POLYNOMIAL = 0xedb88320;
const MAX_CHARACTER_BYTE_COUNT = 4;
/** Decoding turns each byte of a damaged character into at most one character, such as U+FFFD. */
const MAX_DAMAGED_CHARACTER_COUNT = MAX_CHARACTER_BYTE_COUNT;
/** What a multi-byte character can have become, when its damage is visible in the text. */
const DAMAGE_PATTERN = /\uFFFD|^["\\]$|^[^ -\u{10FFFF}]$/u;

const decodeUtf8 = (bytes: Uint8Array) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

/** Returns the CRC-32 register after `byte`. The `crc-32` package can neither step nor run backwards. */
function advanceCrc(register: number, byte: number): number {
  let result = register ^ byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1)
    result = (result >>> 1) ^ (result & 1 && CRC_POLYNOMIAL);
  return result;
}

/** The inverse of `advanceCrc`. */
function reverseCrc(register: number, byte: number): number {
  let result = register;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1)
    result = result < 0 ? ((result ^ CRC_POLYNOMIAL) << 1) | 1 : result << 1;
  return result ^ byte;
}

/** Returns the shortest bytes, up to `maxByteCount`, that take the register from `start` to `end`. */
function findConnectingBytes(start: number, end: number, maxByteCount: number): Uint8Array | null {
  let register = end;
  for (let byteCount = 0; byteCount <= maxByteCount; byteCount += 1) {
    const difference = (register ^ start) >>> 0;
    if (difference < 256 ** byteCount)
      return Uint8Array.from(range(byteCount), (index) => difference >>> (8 * index));
    register = reverseCrc(register, 0);
  }
  return null;
}

/** Yields each range of `bytes` that one damaged byte can have produced, with the most bytes that it had. */
function* listDamageRanges(
  bytes: Uint8Array,
): Generator<[startOffset: number, endOffset: number, maxByteCount: number]> {
  const characters = [...decodeUtf8(bytes)];
  const offsets: number[] = [];
  for (let offset = 0; offset <= bytes.length; offset += 1) {
    yield [offset, offset, 1];
    if (offset < bytes.length) yield [offset, offset + 1, 1];
    const isContinuationByte = ((bytes[offset] ?? 0) & 0xc0) === 0x80;
    if (!isContinuationByte) offsets.push(offset);
  }
  for (const startIndex of characters.keys()) {
    const maxEndIndex = Math.min(startIndex + MAX_DAMAGED_CHARACTER_COUNT, characters.length);
    let rangeText = '';
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
      rangeText += characters[endIndex - 1];
      // Elsewhere, so many unknown bytes would match the checksum by chance.
      if (DAMAGE_PATTERN.test(rangeText))
        yield [offsets[startIndex]!, offsets[endIndex]!, MAX_CHARACTER_BYTE_COUNT];
      else if (endIndex === startIndex + 1) yield [offsets[startIndex]!, offsets[endIndex]!, 1];
    }
  }
}

/** Yields each text in which the replacement of one damage range gives `checksum`. */
function* listCandidates(text: string, checksum: number): Generator<string> {
  const bytes = new TextEncoder().encode(text);
  // At each offset: the register after the earlier bytes, and the one from which the later bytes give `checksum`.
  const prefixRegisters = new Int32Array(bytes.length + 1).fill(-1);
  const suffixRegisters = new Int32Array(bytes.length + 1).fill(~checksum);
  bytes.forEach((byte, offset) => (prefixRegisters[offset + 1] = advanceCrc(prefixRegisters[offset]!, byte)));
  for (let offset = bytes.length - 1; offset >= 0; offset -= 1)
    suffixRegisters[offset] = reverseCrc(suffixRegisters[offset + 1]!, bytes[offset]!);

  for (const [startOffset, endOffset, maxByteCount] of listDamageRanges(bytes)) {
    const originalBytes = findConnectingBytes(
      prefixRegisters[startOffset]!,
      suffixRegisters[endOffset]!,
      maxByteCount,
    );
    // Any checksum has a solution of four bytes, which is rarely one character.
    if (!originalBytes || (originalBytes.length > 1 && !/^[^\uFFFD]$/u.test(decodeUtf8(originalBytes))))
      continue;
    yield decodeUtf8(
      Uint8Array.from([...bytes.subarray(0, startOffset), ...originalBytes, ...bytes.subarray(endOffset)]),
    );
  }
}

/**
 * Returns the text of a shard before one byte of it was changed, lost or added, which its checksum determines.
 * Rows share their columns and values, so without a repair that byte could affect every row.
 *
 * @returns Null when the damage is greater, or when more than one repair passes `isValid`.
 */
export function repairShardText(
  text: string,
  checksum: number,
  isValid: (text: string) => boolean,
): string | null {
  const repairs = [...new Set(listCandidates(text, checksum))].filter(
    (candidate) => isValid(candidate) && computeChecksum(candidate) === checksum,
  );
  return repairs.length === 1 ? repairs[0]! : null;
}
