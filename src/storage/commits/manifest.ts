import { z } from 'zod';

const shardReferenceSchema = z.object({
  key: z.string(),
  /** The keys of the rest of the text, when one row alone exceeds the size limit of a value. */
  continuationKeys: z.array(z.string()).optional(),
  firstId: z.int(),
  rowCount: z.int(),
  /** The CRC-32 of the shard's UTF-8 text, as a signed integer. */
  checksum: z.int(),
});

/** The only part of a manifest that every version of the app has to understand. */
export const manifestVersionSchema = z.object({ version: z.int().min(1) });

export const manifestSchema = manifestVersionSchema.extend({
  /** The state of the partition, with each table empty. */
  state: z.record(z.string(), z.unknown()),
  shardsByPath: z.record(z.string(), z.array(shardReferenceSchema)),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ShardReference = z.infer<typeof shardReferenceSchema>;

/**
 * iOS keeps a value of up to 1,024 characters in a shared index, and a longer one in a file. When a value shrinks
 * below that length, it deletes the file before it writes the index, so an interruption would lose the manifest.
 */
const MIN_MANIFEST_LENGTH = 1_025;

export function serializeManifest(manifest: Manifest): string {
  const hasTables = Object.keys(manifest.shardsByPath).length > 0;
  return JSON.stringify(manifest).padEnd(hasTables ? MIN_MANIFEST_LENGTH : 0);
}

export function getShardKeyPrefix(partitionKey: string): string {
  return `${partitionKey}:`;
}

export function listValueKeys({ key, continuationKeys = [] }: ShardReference): string[] {
  return [key, ...continuationKeys];
}

export function listShardKeys(manifest: Manifest | null): string[] {
  return Object.values(manifest?.shardsByPath ?? {}).flatMap((shards) => shards.flatMap(listValueKeys));
}
