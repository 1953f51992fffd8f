import { chunk } from 'es-toolkit/array/chunk';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { z } from 'zod';

import type { ShardReference } from './manifest';
import { computeChecksum, encodeShard, type Table } from './shardCodec';
import type { ShardKeys } from './shardValues';

const MAX_SHARD_ROW_COUNT = 500;
/** Bounds the text that one edit encodes and writes again. Only a shard of one row is longer. */
const MAX_SHARD_LENGTH = 100_000;

interface ShardPlanInput {
  table: Table;
  rowSchema: z.ZodType;
  storedTable: Table;
  storedShards: ShardReference[];
  /** Receives the text of a shard that has to be written, and returns its new keys. */
  addShard: (text: string) => ShardKeys;
}

/**
 * Each shard holds a range of ids and is split when it grows, so no distribution of ids can exceed the
 * size limit. Returns the references of all shards; those with unchanged rows keep their key.
 */
export function planShards(input: ShardPlanInput): ShardReference[] {
  const { table, rowSchema, storedTable, storedShards, addShard } = input;
  if (table === storedTable && storedShards.length > 0) return storedShards;

  function createShards(ids: number[], minShardCount = 1): ShardReference[] {
    if (ids.length === 0) return [];
    const shardCount = Math.max(minShardCount, Math.ceil(ids.length / MAX_SHARD_ROW_COUNT));
    return chunk(ids, Math.ceil(ids.length / shardCount)).flatMap((shardIds) => {
      const [firstId = 0] = shardIds;
      const text = encodeShard(table, shardIds);
      if (text.length <= MAX_SHARD_LENGTH || shardIds.length === 1) {
        return { ...addShard(text), firstId, rowCount: shardIds.length, checksum: computeChecksum(text) };
      }
      return createShards(shardIds, Math.ceil(text.length / MAX_SHARD_LENGTH));
    });
  }

  function planRange(ids: number[], storedShard?: ShardReference): ShardReference[] {
    const changedIds = ids.filter(
      (id) => table[id] !== storedTable[id] && !isEqual(table[id], storedTable[id]),
    );
    // Rows are validated here, once, so that a launch has to verify only the checksum.
    for (const id of changedIds) rowSchema.parse(table[id]);
    return changedIds.length === 0 && storedShard?.rowCount === ids.length
      ? [storedShard]
      : createShards(ids);
  }

  // Object.keys lists integer keys in ascending order.
  const allIds = Object.keys(table).map(Number);
  if (storedShards.length === 0) return planRange(allIds);
  let endIndex = 0;
  return storedShards.flatMap((storedShard, shardIndex) => {
    const startIndex = endIndex;
    const nextFirstId = storedShards[shardIndex + 1]?.firstId ?? Infinity;
    // Most ranges still hold as many rows as were stored, so the search starts after those.
    if ((allIds[startIndex + storedShard.rowCount - 1] ?? Infinity) < nextFirstId)
      endIndex += storedShard.rowCount;
    while ((allIds[endIndex] ?? Infinity) < nextFirstId) endIndex += 1;
    return planRange(allIds.slice(startIndex, endIndex), storedShard);
  });
}
