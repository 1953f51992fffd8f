import { nanoid } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { formatLocalDate } from '@mitacho/core/library/completionDate';
import { type EntriesByAnimeId, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import { pruneRestorePoints } from './pruneRestorePoints';
import { createRestorePointPartition, listRestorePoints } from './readRestorePoints';
import type { RestorePointReason } from './RestorePoint';
import type { KeyValueStorage, StorageItem } from '../adapters/KeyValueStorage';
import { listValueKeys, serializeManifest, type ShardReference } from '../commits/manifest';
import { type Commit, createEmptyCommit, getCurrentVersion, getReusableShards } from '../commits/Partition';
import { planShards } from '../commits/planShards';
import { getTable } from '../commits/shardCodec';
import { appendShardValues, joinShardValues } from '../commits/shardValues';
import { RESTORE_POINT_KEY_PREFIX } from '../storageKeys';

const POINT_ID_LENGTH = 8;

const describeContent = ({ firstId, rowCount, checksum }: ShardReference) => ({
  firstId,
  rowCount,
  checksum,
});

/**
 * Stores `entries` as a restore point, unless they hold no title. The shards that `libraryCommit` already holds
 * are copied as text, one at a time, because encoding a large library would block the screen.
 */
export async function writeRestorePoint(
  storage: KeyValueStorage,
  entries: EntriesByAnimeId,
  reason: RestorePointReason,
  libraryCommit: Commit = createEmptyCommit({ entries }),
): Promise<void> {
  const entryCount = Object.values(entries).filter((entry) => !entry.deleted).length;
  if (entryCount === 0) return;
  const nowMs = Date.now();
  const lastDailyPoint =
    reason === 'daily'
      ? (await listRestorePoints(storage)).find((point) => point.reason === reason)
      : undefined;
  const lastDailyShards = lastDailyPoint?.manifest.shardsByPath.entries ?? [];
  const isSameDay =
    lastDailyPoint && formatLocalDate(Date.parse(lastDailyPoint.createdAt)) === formatLocalDate(nowMs);
  const key = isSameDay ? lastDailyPoint.key : RESTORE_POINT_KEY_PREFIX + nanoid(POINT_ID_LENGTH);

  const encodedItems: StorageItem[] = [];
  const sourceShards = planShards({
    table: entries,
    rowSchema: libraryEntrySchema,
    storedTable: getTable(libraryCommit.state, 'entries'),
    storedShards: getReusableShards(libraryCommit, 'entries'),
    addShard: (text) => appendShardValues(encodedItems, key, text),
  });
  if (isEqual(sourceShards.map(describeContent), lastDailyShards.map(describeContent))) return;

  const encodedValues = new Map(encodedItems);
  const readValue = async (valueKey: string) =>
    encodedValues.get(valueKey) ?? storage.getItem(valueKey).catch(() => null);
  const readText = async (shard: ShardReference) =>
    joinShardValues(shard, await Promise.all(listValueKeys(shard).map(readValue)));
  const referencedItems: StorageItem[] = [];
  const shards: ShardReference[] = [];
  let byteCount = 0;
  for (const sourceShard of sourceShards) {
    const content = describeContent(sourceShard);
    const ownShard = isSameDay
      ? lastDailyShards.find((shard) => isEqual(describeContent(shard), content))
      : undefined;
    const ownText = ownShard && (await readText(ownShard));
    const text = ownText ?? (await readText(sourceShard));
    // The library's shard is damaged, or another tab has replaced it, so every shard is encoded from memory.
    if (text === null) return writeRestorePoint(storage, entries, reason);
    byteCount += new TextEncoder().encode(text).length;
    shards.push(
      ownShard && ownText ? ownShard : { ...content, ...appendShardValues(referencedItems, key, text) },
    );
  }

  const value = serializeManifest({
    version: getCurrentVersion(createRestorePointPartition(key)),
    state: { reason, createdAt: formatTimestamp(nowMs), entryCount, byteCount, entries: {} },
    shardsByPath: { entries: shards },
  });
  // A conflict means that another tab has just updated the same daily point.
  await storage
    .compareAndSet({
      key,
      expectedValue: isSameDay ? lastDailyPoint.manifestText : null,
      value,
      referencedItems,
    })
    .finally(() => pruneRestorePoints(storage).catch(() => undefined));
}
