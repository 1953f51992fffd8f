import type { SearchCorpus } from '@mitacho/core/search/findMatches';

const BUCKET_BIT_COUNT = 13;
const MAX_GRAM_LENGTH = 3;

/** Calls `visitBucket` with the hash of each substring of `text` from `minLength` to three code units. */
function forEachBucket(text: string, minLength: number, visitBucket: (bucket: number) => void) {
  for (let start = 0; start < text.length; start += 1) {
    let hashCode = 0;
    for (let length = 1; length <= MAX_GRAM_LENGTH && start + length <= text.length; length += 1) {
      hashCode = Math.imul(hashCode ^ text.charCodeAt(start + length - 1), 0x9e3779b1);
      if (length >= minLength) visitBucket(hashCode >>> (32 - BUCKET_BIT_COUNT));
    }
  }
}

/**
 * Builds a bit-sliced signature index: one bitset of keys per n-gram hash. A search then compares
 * strings for a few hundred candidates, where one scan of 30,000 titles takes 5 to 25 ms.
 */
export function createIndexedCorpus(keys: readonly string[]): SearchCorpus {
  const blockCount = Math.ceil(keys.length / 32);
  const bitsets = new Int32Array(blockCount << BUCKET_BIT_COUNT);
  keys.forEach((key, keyIndex) =>
    forEachBucket(key.toLowerCase(), 1, (bucket) => {
      const offset = bucket * blockCount + (keyIndex >>> 5);
      bitsets[offset] = (bitsets[offset] ?? 0) | (1 << (31 - (keyIndex & 31)));
    }),
  );

  function countSubstrings(substrings: string[]): Uint16Array {
    const counts = new Uint16Array(keys.length);
    for (const substring of substrings) {
      const offsets: number[] = [];
      forEachBucket(substring, Math.min(substring.length, MAX_GRAM_LENGTH), (bucket) =>
        offsets.push(bucket * blockCount),
      );
      for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
        let block = -1;
        for (let index = 0; block !== 0 && index < offsets.length; index += 1)
          block &= bitsets[(offsets[index] ?? 0) + blockIndex] ?? 0;
        while (block !== 0) {
          const bitIndex = Math.clz32(block);
          const keyIndex = blockIndex * 32 + bitIndex;
          counts[keyIndex] = (counts[keyIndex] ?? 0) + 1;
          block ^= 1 << (31 - bitIndex);
        }
      }
    }
    return counts;
  }
  return { keys, countSubstrings };
}
