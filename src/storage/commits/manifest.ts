import { z } from 'zod';

const shardReferenceSchema = z.object({
  key: z.string(),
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

export function getShardKeyPrefix(partitionKey: string): string {
  return `${partitionKey}:`;
}

export function listShardKeys(manifest: Manifest | null): string[] {
  return Object.values(manifest?.shardsByPath ?? {}).flatMap((shards) => shards.map(({ key }) => key));
}
