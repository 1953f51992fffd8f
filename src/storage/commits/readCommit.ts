import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { findKeysByPrefix } from '../storageKeys';
import {
  getShardKeyPrefix,
  listShardKeys,
  type Manifest,
  manifestSchema,
  manifestVersionSchema,
} from './manifest';
import { type Commit, getCurrentVersion, type Partition } from './Partition';
import { StorageReadError } from '../storageErrors';
import { computeChecksum, decodeShard, clearTables, getTable } from './shardCodec';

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

function decodeState(partition: Partition, manifest: Manifest, shardTexts: (string | null)[]): object {
  const { schema, migrations = [] } = partition;
  const tables = Object.entries(manifest.shardsByPath);
  const pendingMigrations = migrations.slice(manifest.version - 1);
  const baseState = pendingMigrations.length === 0 ? schema.parse(manifest.state) : manifest.state;
  const state = clearTables(baseState, Object.keys(manifest.shardsByPath));
  const textByKey = new Map(listShardKeys(manifest).map((key, index) => [key, shardTexts[index]]));

  for (const [path, shards] of tables) {
    for (const { key, checksum } of shards) {
      const text = textByKey.get(key);
      if (!text || computeChecksum(text) !== checksum)
        throw new Error(`Shard key=${key} does not match checksum=${checksum}`);
      decodeShard(text, getTable(state, path));
    }
  }
  if (pendingMigrations.length === 0) return state;
  return schema.parse(pendingMigrations.reduce((oldState, migrate) => migrate(oldState), state));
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
