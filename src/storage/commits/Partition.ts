import type { z } from 'zod';

import type { Manifest, ShardReference } from './manifest';

/** Must not mutate `state`. A table that it returns by identity keeps its shards and is not validated again. */
export type Migration = (state: Record<string, unknown>) => Record<string, unknown>;

/** A top-level slice of the state that is read, validated and committed as a unit. */
export interface Partition<Key extends string = string> {
  /** The key of the slice in the root state, and of its manifest in storage. */
  key: Key;
  /**
   * A failed read of the `library` stops the launch, whereas the others fall back to their initial state.
   * A failed write of a `cache` is ignored, whereas the others are reported and retried.
   */
  kind: 'library' | 'preference' | 'cache';
  schema: z.ZodType<object>;
  /** The tables that are stored in shards. */
  rowSchemasByPath?: Record<string, z.ZodType>;
  /** The migration at index n converts version n + 1 to version n + 2. */
  migrations?: Migration[];
}

/** What storage held for a partition when it was last read or written. */
export interface Commit {
  state: object;
  manifest: Manifest | null;
  manifestText: string | null;
  /** The tables that a migration replaced in memory, so that their shards are out of date. */
  migratedPaths?: string[];
}

export function getCurrentVersion({ migrations = [] }: Partition): number {
  return migrations.length + 1;
}

export function getReusableShards({ manifest, migratedPaths }: Commit, path: string): ShardReference[] {
  return migratedPaths?.includes(path) ? [] : (manifest?.shardsByPath[path] ?? []);
}

export function createEmptyCommit(initialState: object): Commit {
  return { state: initialState, manifest: null, manifestText: null };
}
