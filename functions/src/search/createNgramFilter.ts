const BUCKET_BIT_COUNT = 11;

/**
 * Returns, in their original order, the items that may contain every substring of at least one
 * group. It omits no such item, and it can return others.
 */
export type NgramFilter<Item> = (substringGroups: string[][]) => Item[];

/** Calls `visitBucket` with the hash of each unigram and bigram of `text`. */
function forEachBucket(text: string, visitBucket: (bucket: number) => void) {
  const getBucketIndex = (value: number) => Math.imul(value, 0x9e3779b1) >>> (32 - BUCKET_BIT_COUNT);
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    visitBucket(getBucketIndex(codeUnit));
    if (index > 0) visitBucket(getBucketIndex((text.charCodeAt(index - 1) << 16) | codeUnit));
  }
}

function listBuckets(substrings: string[]): number[] {
  const buckets = new Set<number>();
  for (const substring of substrings) forEachBucket(substring, (bucket) => buckets.add(bucket));
  return [...buckets];
}

/**
 * Builds a bit-sliced signature index: one bitset of items per n-gram hash. A search then compares
 * strings for a few hundred candidates, where a scan of 30,000 titles takes 5 to 25 ms.
 */
export function createNgramFilter<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => string[],
): NgramFilter<Item> {
  const blockCount = Math.ceil(items.length / 32);
  const bitsets = new Int32Array(blockCount << BUCKET_BIT_COUNT);
  items.forEach((item, itemIndex) => {
    const setBit = (bucket: number) => {
      const offset = bucket * blockCount + (itemIndex >>> 5);
      bitsets[offset] = (bitsets[offset] ?? 0) | (1 << (31 - (itemIndex & 31)));
    };
    for (const text of getTexts(item)) forEachBucket(text, setBit);
  });

  function intersectBlocks(buckets: number[], blockIndex: number): number {
    let block = -1;
    for (let index = 0; block !== 0 && index < buckets.length; index += 1)
      block &= bitsets[(buckets[index] ?? 0) * blockCount + blockIndex] ?? 0;
    return block;
  }

  return (substringGroups) => {
    const bucketGroups = substringGroups.map(listBuckets);
    const candidates: Item[] = [];
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
      let block = 0;
      for (const buckets of bucketGroups) block |= intersectBlocks(buckets, blockIndex);
      while (block !== 0) {
        const bitIndex = Math.clz32(block);
        const item = items[blockIndex * 32 + bitIndex];
        if (item !== undefined) candidates.push(item);
        block ^= 1 << (31 - bitIndex);
      }
    }
    return candidates;
  };
}
