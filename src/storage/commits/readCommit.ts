import { partition as partitionArray } from 'es-toolkit/array/partition';

import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { findKeysByPrefix } from '../storageKeys';
import {
  getShardKeyPrefix,
  listShardKeys,
  listValueKeys,
  type Manifest,
  manifestSchema,
  manifestVersionSchema,
} from './manifest';
import { type Commit, getCurrentVersion, type Partition } from './Partition';
import { StorageReadError } from '../storageErrors';
import { decodeShard, clearTables, getTable } from './shardCodec';
import { joinShardValues } from './shardValues';

function parseManifest(partition: Partition, text: string): Manifest {
  const json: unknown = JSON.parse(text);
  if (manifestVersionSchema.parse(json).version > getCurrentVersion(partition)) {
    throw new StorageReadError('newerVersion', partition.key);
  }
  const manifest = manifestSchema.parse(json);
  const missingPath = Object.keys(partition.rowSchemasByPath ?? {}).find(
    (path) => !manifest.shardsByPath[path],
  );
  if (missingPath && manifest.version === getCurrentVersion(partition)) {
    throw new Error(`Table path=${missingPath} is missing`);
  }
  return manifest;
}

function migrateState(partition: Partition, manifest: Manifest, storedState: Record<string, unknown>) {
  const { schema, migrations = [], rowSchemasByPath = {} } = partition;
  const migratedState = migrations
    .slice(manifest.version - 1)
    .reduce((state, migrate) => migrate(state), storedState);
  const [keptPaths, migratedPaths] = partitionArray(
    Object.keys(rowSchemasByPath),
    (path) => path in manifest.shardsByPath && getTable(migratedState, path) === getTable(storedState, path),
  );
  const state = clearTables(schema.parse(clearTables(migratedState, keptPaths)), keptPaths);
  for (const path of keptPaths) Object.assign(getTable(state, path), getTable(storedState, path));
  return { state, migratedPaths };
}

function decodeState(partition: Partition, manifest: Manifest, values: (string | null)[]) {
  const isCurrent = manifest.version === getCurrentVersion(partition);
  const baseState = isCurrent ? partition.schema.parse(manifest.state) : manifest.state;
  const state = clearTables(baseState, Object.keys(manifest.shardsByPath));
  const valueByKey = new Map(listShardKeys(manifest).map((key, index) => [key, values[index]]));

  for (const [path, shards] of Object.entries(manifest.shardsByPath)) {
    for (const shard of shards) {
      const text = joinShardValues(
        shard,
        listValueKeys(shard).map((key) => valueByKey.get(key)),
      );
      if (text === null) throw new Error(`Shard key=${shard.key} does not match checksum=${shard.checksum}`);
      decodeShard(text, getTable(state, path));
    }
  }
  return isCurrent ? { state } : migrateState(partition, manifest, state);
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
    return { ...decodeState(partition, manifest, shardTexts), manifest, manifestText };
  } catch (error) {
    if (error instanceof StorageReadError) throw error;
    // Another browser tab may have committed, and removed the old shards, between the two reads.
    if ((await readManifestText()) !== manifestText) return readCommit(storage, partition);
    throw new StorageReadError('corrupt', key, error);
  }
}
