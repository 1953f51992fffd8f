import { isEqual } from 'es-toolkit/predicate/isEqual';

import { initialRootState } from '@/store/rootReducer';

import type { RootPartition } from './rootPartitions';
import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { getShardKeyPrefix } from '../commits/manifest';
import { createEmptyCommit } from '../commits/Partition';
import { readCommit } from '../commits/readCommit';
import { removeOrphanedShards, writeCommit } from '../commits/writeCommit';
import { StorageReadError } from '../storageErrors';
import { findKeysByPrefix } from '../storageKeys';

export async function findPartitionKeys(storage: KeyValueStorage, { key }: RootPartition): Promise<string[]> {
  return [key, ...(await findKeysByPrefix(storage, getShardKeyPrefix(key)))];
}

export async function removePartition(storage: KeyValueStorage, partition: RootPartition): Promise<void> {
  await storage.removeItems(await findPartitionKeys(storage, partition));
}

/**
 * Reads and validates `partition`, and only then returns its writer. Rejects with a
 * `StorageReadError` when it is the library that cannot be read.
 */
export async function openPartition(storage: KeyValueStorage, partition: RootPartition) {
  const { key, kind } = partition;
  const emptyCommit = createEmptyCommit(initialRootState[key]);
  let isInvalidCache = false;
  /** The state of the first write that was rejected since `lastCommit`. It may have been stored nevertheless. */
  let rejectedState: object | undefined;

  async function loadCommit({ isFirstRead }: { isFirstRead: boolean }) {
    try {
      return (await readCommit(storage, partition)) ?? emptyCommit;
    } catch (error) {
      if (kind === 'library' || !(error instanceof StorageReadError)) throw error;
      // Anything but an invalid cache is kept at first: its next write conflicts with it and reads it again.
      isInvalidCache = isFirstRead && kind === 'cache' && error.reason !== 'unreadable';
      if (!isFirstRead) await removePartition(storage, partition).catch(() => undefined);
      return emptyCommit;
    }
  }

  let lastCommit = await loadCommit({ isFirstRead: true });

  return {
    key,
    kind,
    getStoredState: () => lastCommit.state,
    getCommit: () => lastCommit,
    hasCommit: () => lastCommit.manifest !== null,
    /** Resolves to false when another writer has committed since this one last read or wrote. */
    async writeState(state: object): Promise<boolean> {
      const commit = await writeCommit(storage, partition, lastCommit, state).catch((error: unknown) => {
        rejectedState ??= state;
        throw error;
      });
      if (!commit) return false;
      lastCommit = commit;
      rejectedState = undefined;
      return true;
    },
    /** Resolves to the last state that storage and this writer had in common. */
    async reloadState(): Promise<object> {
      const previousState = lastCommit.state;
      lastCommit = await loadCommit({ isFirstRead: false });
      const isOwnWrite = isEqual(rejectedState, lastCommit.state);
      rejectedState = undefined;
      return isOwnWrite ? lastCommit.state : previousState;
    },
    async removeInvalidCache() {
      if (isInvalidCache) await removePartition(storage, partition).catch(() => undefined);
    },
    resetState() {
      lastCommit = emptyCommit;
      rejectedState = undefined;
    },
    async removeOrphanedShards() {
      if (partition.rowSchemasByPath) await removeOrphanedShards(storage, partition, lastCommit);
    },
  };
}

export type OpenPartition = Awaited<ReturnType<typeof openPartition>>;
