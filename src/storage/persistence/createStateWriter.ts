import pLimit from 'p-limit';

import type { AppStore } from '@/store/createAppStore';
import { appStateReset, slicesReplaced } from '@/store/rootReducer';
import { selectHasWriteFailed, writeFailureChanged } from '@/store/storage/storageStatusSlice';
import type { EntriesByAnimeId } from '@mitacho/core/library/libraryEntry';

import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { removeEvictableKeys } from '../storageKeys';
import { mergeStates } from './mergeStates';
import type { OpenPartition } from './openPartition';
import type { RestorePointReason } from '../restorePoints/RestorePoint';
import { writeRestorePoint } from '../restorePoints/writeRestorePoint';
import { StorageWriteError } from '../storageErrors';

const MAX_CONFLICT_COUNT = 10;

/** Runs every operation on the stored state, one at a time. */
export function createStateWriter(storage: KeyValueStorage, partitions: OpenPartition[], store: AppStore) {
  const runExclusive = pLimit(1);
  let eraseCount = 0;

  async function mergeStoredState(partition: OpenPartition, cause: 'conflict' | 'notification') {
    const baseState = await partition.reloadState();
    // A tab that erases notifies the others. Data removed without a notification is written again.
    if (cause === 'conflict' && !partition.hasCommit()) return;
    const localState = store.getState()[partition.key];
    const mergedState = mergeStates(baseState, localState, partition.getStoredState());
    if (mergedState !== localState) store.dispatch(slicesReplaced({ [partition.key]: mergedState }));
  }

  async function writePartition(partition: OpenPartition) {
    for (let conflictCount = 0; conflictCount < MAX_CONFLICT_COUNT; conflictCount += 1) {
      // Read between event loop turns, so that the actions of one turn are committed atomically.
      const state = store.getState()[partition.key];
      if (state === partition.getStoredState() || (await partition.writeState(state))) return;
      await mergeStoredState(partition, 'conflict');
    }
    throw new Error(`Manifest key=${partition.key} had conflictCount=${MAX_CONFLICT_COUNT}`);
  }

  async function removeOrphanedShards() {
    await Promise.allSettled(partitions.map((partition) => partition.removeOrphanedShards()));
  }

  // No platform reports a full disk with a stable error code, so every failure is treated as one.
  async function writePartitionWithEviction(partition: OpenPartition) {
    try {
      await writePartition(partition);
    } catch {
      await Promise.allSettled([removeEvictableKeys(storage), removeOrphanedShards()]);
      await writePartition(partition).finally(removeOrphanedShards);
    }
  }

  async function writeChanges() {
    let firstError: StorageWriteError | undefined;
    for (const partition of partitions) {
      try {
        await writePartitionWithEviction(partition);
      } catch (cause) {
        if (partition.kind !== 'cache') firstError ??= new StorageWriteError(partition.key, cause);
      }
    }
    const hasFailed = firstError !== undefined;
    if (selectHasWriteFailed(store.getState()) !== hasFailed) store.dispatch(writeFailureChanged(hasFailed));
    if (firstError) throw firstError;
  }

  async function mergeChangedKeys(keys: readonly string[]) {
    const changedPartitions = partitions.filter(({ key }) => keys.includes(key));
    // A failure here is reported by the next write, which conflicts and reads again.
    await Promise.allSettled(
      changedPartitions.map((partition) => mergeStoredState(partition, 'notification')),
    );
  }

  function saveRestorePoint(entries: EntriesByAnimeId, reason: RestorePointReason) {
    const library = partitions.find(({ kind }) => kind === 'library');
    const requestedEraseCount = eraseCount;
    return runExclusive(async () => {
      // `entries` must not outlive an erasure that was queued before this write.
      if (eraseCount === requestedEraseCount)
        await writeRestorePoint(storage, entries, reason, library?.getCommit());
    });
  }

  async function eraseStorage() {
    await storage.removeItems(await storage.getAllKeys());
    partitions.forEach((partition) => partition.resetState());
    eraseCount += 1;
    store.dispatch(appStateReset());
  }

  return {
    writeChanges: () => runExclusive(writeChanges),
    mergeChangedKeys: (keys: readonly string[]) => runExclusive(mergeChangedKeys, keys),
    removeOrphanedShards: () => runExclusive(removeOrphanedShards),
    saveRestorePoint,
    eraseStorage: () => runExclusive(eraseStorage),
  };
}

export type StateWriter = ReturnType<typeof createStateWriter>;
