import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { KeyValueStorage, StorageItem } from '../adapters/KeyValueStorage';
import { findKeysByPrefix } from '../storageKeys';
import { getShardKeyPrefix, listShardKeys, type Manifest, serializeManifest } from './manifest';
import { type Commit, getCurrentVersion, getReusableShards, type Partition } from './Partition';
import { planShards } from './planShards';
import { clearTables, getTable } from './shardCodec';
import { appendShardValues } from './shardValues';

function planCommit(partition: Partition, lastCommit: Commit, state: object) {
  const { rowSchemasByPath = {} } = partition;
  const newShards: StorageItem[] = [];
  const manifest: Manifest = {
    version: getCurrentVersion(partition),
    state: clearTables(state, Object.keys(rowSchemasByPath)),
    shardsByPath: {},
  };
  partition.schema.parse(manifest.state);

  for (const [path, rowSchema] of Object.entries(rowSchemasByPath)) {
    manifest.shardsByPath[path] = planShards({
      table: getTable(state, path),
      rowSchema,
      storedTable: getTable(lastCommit.state, path),
      storedShards: getReusableShards(lastCommit, path),
      addShard: (text) => appendShardValues(newShards, partition.key, text),
    });
  }
  return { manifest, newShards };
}

function findUnreferencedKeys(keys: string[], manifest: Manifest | null): string[] {
  const referencedKeys = new Set(listShardKeys(manifest));
  return keys.filter((key) => !referencedKeys.has(key));
}

export async function replaceManifest(
  storage: KeyValueStorage,
  partition: Partition,
  lastCommit: Commit,
  state: object,
) {
  const { manifest, newShards } = planCommit(partition, lastCommit, state);
  if (isEqual(manifest, lastCommit.manifest)) return { ...lastCommit, state };

  const manifestText = serializeManifest(manifest);
  const isCommitted = await storage.compareAndSet({
    key: partition.key,
    expectedValue: lastCommit.manifestText,
    value: manifestText,
    referencedItems: newShards,
  });
  if (!isCommitted) return null;
  // The commit remains valid even if this removal fails, and removeOrphanedShards repeats it.
  await storage
    .removeItems(findUnreferencedKeys(listShardKeys(lastCommit.manifest), manifest))
    .catch(() => undefined);
  return { state, manifest, manifestText };
}

/**
 * Writes the changed shards under new keys and then the manifest, so an interrupted write leaves
 * `lastCommit` intact. Resolves to null when storage no longer holds `lastCommit`.
 */
export async function writeCommit(
  storage: KeyValueStorage,
  partition: Partition,
  lastCommit: Commit,
  state: object,
): Promise<Commit | null> {
  if (lastCommit.manifest) return replaceManifest(storage, partition, lastCommit, state);
  if (isEqual(state, lastCommit.state)) return { ...lastCommit, state };
  if (partition.kind !== 'library') return replaceManifest(storage, partition, lastCommit, state);
  // An empty manifest precedes the first shard, so that shards without a manifest always mean damage.
  const emptyCommit = await replaceManifest(storage, partition, lastCommit, lastCommit.state);
  return emptyCommit && replaceManifest(storage, partition, emptyCommit, state);
}

/** Removes the unreferenced shards of an interrupted write. */
export async function removeOrphanedShards(storage: KeyValueStorage, { key }: Partition, lastCommit: Commit) {
  const shardKeys = await findKeysByPrefix(storage, getShardKeyPrefix(key));
  const orphanedKeys = findUnreferencedKeys(shardKeys, lastCommit.manifest);
  // The manifest is compared after the keys are listed, so the shards of a newer commit are never removed.
  if (orphanedKeys.length > 0 && (await storage.getItem(key)) === lastCommit.manifestText) {
    await storage.removeItems(orphanedKeys);
  }
}
