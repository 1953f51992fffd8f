import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { findKeysByPrefix } from '@/services/storage/storageKeys';

import {
  getShardKeyPrefix,
  listShardKeys,
  type Manifest,
  manifestSchema,
  manifestVersionSchema,
} from './manifest';
import { type Commit, getCurrentVersion, type Partition } from './Partition';
import { decodeShard } from './shardCodec';
import { StorageReadError } from './storageErrors';
import { getTable } from './tablePaths';

function parseManifest(partition: Partition, text: string): Manifest {
  const json: unknown = JSON.parse(text);
  if (manifestVersionSchema.parse(json).version > getCurrentVersion(partition)) {
    throw new StorageReadError('newerVersion', partition.key);
  }
  return manifestSchema.parse(json);
}

function decodeState(partition: Partition, manifest: Manifest, shardTexts: (string | null)[]): object {
  const { schema, rowSchemasByPath = {}, migrations = [] } = partition;
  const pendingMigrations = migrations.slice(manifest.version - 1);
  const isCurrent = pendingMigrations.length === 0;
  const state = isCurrent ? schema.parse(manifest.state) : manifest.state;
  const textByKey = new Map(listShardKeys(manifest).map((key, index) => [key, shardTexts[index]]));

  for (const path of Object.keys(isCurrent ? rowSchemasByPath : manifest.shardsByPath)) {
    const shards = manifest.shardsByPath[path];
    if (!shards) throw new Error(`Table path=${path} is missing`);
    const table = getTable(state, path);
    for (const { key } of shards) {
      const text = textByKey.get(key);
      if (!text) throw new Error(`Shard key=${key} is missing`);
      decodeShard(text, table, isCurrent ? rowSchemasByPath[path] : undefined);
    }
    const rowCount = shards.reduce((sum, shard) => sum + shard.rowCount, 0);
    if (Object.keys(table).length !== rowCount)
      throw new Error(`Table path=${path} lacks rowCount=${rowCount}`);
  }
  if (isCurrent) return state;
  return schema.parse(pendingMigrations.reduce((oldState, migrate) => migrate(oldState), manifest.state));
}

/** Resolves to null when nothing is stored. Rejects with a `StorageReadError`, and never writes. */
export async function readCommit(storage: KeyValueStorage, partition: Partition): Promise<Commit | null> {
  const { key } = partition;
  const rejectAsUnreadable = (cause: unknown) =>
    Promise.reject(new StorageReadError('unreadable', key, cause));
  const readManifestText = () => storage.getItem(key).catch(rejectAsUnreadable);

  const manifestText = await readManifestText();
  try {
    if (manifestText === null) {
      if (partition.kind !== 'library') return null;
      const shardKeys = await findKeysByPrefix(storage, getShardKeyPrefix(key)).catch(rejectAsUnreadable);
      if (shardKeys.length > 0) throw new Error(`Manifest key=${key} is missing`);
      return null;
    }
    const manifest = parseManifest(partition, manifestText);
    const shardTexts = await storage.getItems(listShardKeys(manifest)).catch(rejectAsUnreadable);
    return { state: decodeState(partition, manifest, shardTexts), manifest, manifestText };
  } catch (error) {
    if (error instanceof StorageReadError) throw error;
    // Another browser tab may have committed, and removed the old shards, between the two reads.
    if ((await readManifestText()) !== manifestText) return readCommit(storage, partition);
    throw new StorageReadError('corrupt', key, error);
  }
}
