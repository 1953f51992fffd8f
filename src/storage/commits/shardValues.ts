import { nanoid } from '@reduxjs/toolkit';

import { getShardKeyPrefix, type ShardReference } from './manifest';
import { computeChecksum } from './shardCodec';
import type { StorageItem } from '../adapters/KeyValueStorage';

const SHARD_ID_LENGTH = 12;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value stays below 1 MB. */
const MAX_VALUE_LENGTH = 330_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

export type ShardKeys = Pick<ShardReference, 'key' | 'continuationKeys'>;

/** Appends the values that hold `text` to `items`, under new keys of the partition. */
export function appendShardValues(items: StorageItem[], partitionKey: string, text: string): ShardKeys {
  const key = getShardKeyPrefix(partitionKey) + nanoid(SHARD_ID_LENGTH);
  const continuationKeys: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    let endIndex = startIndex + MAX_VALUE_LENGTH;
    // Half of a surrogate pair has no UTF-8 form.
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) endIndex += 1;
    const valueKey = startIndex === 0 ? key : `${key}.${continuationKeys.length + 1}`;
    if (startIndex > 0) continuationKeys.push(valueKey);
    items.push([valueKey, text.slice(startIndex, endIndex)]);
    startIndex = endIndex;
  }
  return continuationKeys.length > 0 ? { key, continuationKeys } : { key };
}

/** Returns the text of `shard`, or null when `values` are missing or do not match its checksum. */
export function joinShardValues(shard: ShardReference, values: (string | null | undefined)[]): string | null {
  const text = values.join('');
  return text !== '' && computeChecksum(text) === shard.checksum ? text : null;
}
