import { z } from 'zod';

import { type EntriesByAnimeId, libraryEntrySchema } from '@mitacho/core/library/libraryEntry';

import { type RestorePoint, restorePointSummarySchema } from './RestorePoint';
import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { type Manifest, manifestSchema } from '../commits/manifest';
import type { Partition } from '../commits/Partition';
import { readCommit } from '../commits/readCommit';
import { StorageReadError } from '../storageErrors';
import { findKeysByPrefix, RESTORE_POINT_KEY_PREFIX } from '../storageKeys';

export interface StoredRestorePoint extends RestorePoint {
  manifest: Manifest;
  manifestText: string;
}

/** Each restore point is a partition with its own manifest and shards, and there is no index to lose. */
export function createRestorePointPartition(key: string): Partition {
  return {
    key,
    kind: 'cache',
    schema: restorePointSummarySchema.extend({ entries: z.record(z.string(), libraryEntrySchema) }),
    rowSchemasByPath: { entries: libraryEntrySchema },
  };
}

export function isManifestKey(key: string): boolean {
  return !key.includes(':', RESTORE_POINT_KEY_PREFIX.length);
}

async function readManifest(storage: KeyValueStorage, key: string): Promise<StoredRestorePoint> {
  const manifestText = (await storage.getItem(key)) ?? '';
  const manifest = manifestSchema.parse(JSON.parse(manifestText));
  return { ...restorePointSummarySchema.parse(manifest.state), key, manifest, manifestText };
}

/** Resolves to the restore points whose manifest can be read, newest first. */
export async function listRestorePoints(storage: KeyValueStorage): Promise<StoredRestorePoint[]> {
  const keys = await findKeysByPrefix(storage, RESTORE_POINT_KEY_PREFIX);
  const results = await Promise.allSettled(
    keys.filter(isManifestKey).map((key) => readManifest(storage, key)),
  );
  return results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

/** Rejects with a `StorageReadError`. */
export async function readRestorePoint(storage: KeyValueStorage, key: string): Promise<EntriesByAnimeId> {
  const commit = await readCommit(storage, createRestorePointPartition(key));
  if (!commit) throw new StorageReadError('corrupt', key);
  return (commit.state as { entries: EntriesByAnimeId }).entries;
}
