import { attempt } from 'es-toolkit/util/attempt';

import { type EntriesByAnimeId, type LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { mergeEntries } from '@mitacho/core/library/mergeEntries';

import { decodeIntactColumns, decodeValidEntries } from './decodeDamagedShard';
import { repairShardText } from './repairShardText';
import type { KeyValueStorage } from '../../adapters/KeyValueStorage';
import { listValueKeys, manifestSchema, type ShardReference } from '../../commits/manifest';
import { decodeShard } from '../../commits/shardCodec';
import { joinShardValues } from '../../commits/shardValues';
import {
  listRestorePoints,
  readRestorePoint,
  type StoredRestorePoint,
} from '../../restorePoints/readRestorePoints';
import { StorageReadError } from '../../storageErrors';
import { LIBRARY_KEY } from '../../storageKeys';
import { findPartitionKeys } from '../openPartition';
import { LIBRARY_PARTITION } from '../rootPartitions';

export interface SalvagedLibrary {
  /** The library's stored values by key, as they are. A key that cannot be read has null. */
  storedItems: Record<string, string | null>;
  entries: EntriesByAnimeId;
  entryCount: number;
  /** How many of the titles come from a damaged shard or an older restore point. */
  unverifiedCount: number;
  /** Null when the manifest is damaged. A lost tombstone counts as a title. */
  totalCount: number | null;
}

async function readStoredItems(storage: KeyValueStorage) {
  const keys = await findPartitionKeys(storage, LIBRARY_PARTITION);
  const readItem = async (key: string) => [key, await storage.getItem(key).catch(() => null)] as const;
  const items = await Promise.all(keys.map(readItem));
  // A file without any value would be mistaken for a copy of the library.
  if (items.every(([, value]) => value === null)) throw new StorageReadError('unreadable', LIBRARY_KEY);
  return Object.fromEntries(items);
}

async function findIdenticalText(
  storage: KeyValueStorage,
  points: StoredRestorePoint[],
  { checksum }: ShardReference,
) {
  for (const copy of points.flatMap(({ manifest }) => manifest.shardsByPath.entries ?? [])) {
    if (copy.checksum !== checksum) continue;
    const text = joinShardValues(copy, await storage.getItems(listValueKeys(copy)).catch(() => []));
    if (text !== null) return text;
  }
  return null;
}

function repairShard({ checksum, rowCount }: ShardReference, values: (string | null | undefined)[]) {
  return repairShardText(values.join(''), checksum, (text) => decodeValidEntries(text).length === rowCount);
}

async function readNewestPoint(
  storage: KeyValueStorage,
  points: StoredRestorePoint[],
): Promise<LibraryEntry[]> {
  for (const { key } of points) {
    const entries = await readRestorePoint(storage, key).catch(() => null);
    if (entries) return Object.values(entries);
  }
  return [];
}

/**
 * Collects what remains of a library that cannot be opened, and writes nothing. A damaged shard is replaced by its
 * identical copy in a restore point, by its repair, or else by its valid rows merged with the newest restore point.
 */
export async function salvageLibrary(storage: KeyValueStorage): Promise<SalvagedLibrary> {
  const storedItems = await readStoredItems(storage);
  const points = await listRestorePoints(storage);
  const [, manifest] = attempt(() => manifestSchema.parse(JSON.parse(storedItems[LIBRARY_KEY] ?? '')));
  const shards = manifest?.shardsByPath.entries;

  const entries: EntriesByAnimeId = {};
  const unverifiedItems = { ...storedItems };
  const damagedRanges = shards ? [] : [{ startId: 0, endId: Infinity }];
  const partialEntries: LibraryEntry[] = [];
  let rowCount = 0;
  for (const [index, shard] of (shards ?? []).entries()) {
    rowCount += shard.rowCount;
    const values = listValueKeys(shard).map((key) => storedItems[key]);
    const text =
      joinShardValues(shard, values) ??
      (await findIdenticalText(storage, points, shard)) ??
      repairShard(shard, values);
    if (text === null) {
      damagedRanges.push({ startId: shard.firstId, endId: shards?.[index + 1]?.firstId ?? Infinity });
      partialEntries.push(...decodeIntactColumns(values.join('')));
    } else {
      decodeShard(text, entries);
      delete unverifiedItems[shard.key];
    }
  }

  const countTitles = () => Object.values(entries).filter((entry) => !entry.deleted).length;
  const verifiedCount = countTitles();
  if (damagedRanges.length > 0) {
    const pointEntries = shards ? await readNewestPoint(storage, points) : [];
    const validEntries = Object.values(unverifiedItems).flatMap(decodeValidEntries);
    for (const entry of [...pointEntries, ...validEntries]) {
      const { animeId } = entry;
      if (damagedRanges.some(({ startId, endId }) => startId <= animeId && animeId < endId))
        entries[animeId] = mergeEntries(entries[animeId], entry);
    }
    // In a merge, the fields that such an entry lacks would count as cleared.
    for (const entry of partialEntries) entries[entry.animeId] ??= entry;
  }
  const entryCount = countTitles();
  const lostCount = Math.max(0, rowCount - Object.keys(entries).length);
  return {
    storedItems,
    entries,
    entryCount,
    unverifiedCount: shards ? entryCount - verifiedCount : 0,
    totalCount: shards ? entryCount + lostCount : null,
  };
}
