import { initialRootState } from '@/store/rootReducer';
import type { EntriesByAnimeId } from '@mitacho/core/library/libraryEntry';

import type { KeyValueStorage } from '../../adapters/KeyValueStorage';
import { createEmptyCommit } from '../../commits/Partition';
import { replaceManifest } from '../../commits/writeCommit';
import { StorageWriteError } from '../../storageErrors';
import { LIBRARY_KEY } from '../../storageKeys';
import { LIBRARY_PARTITION } from '../rootPartitions';

/**
 * Commits `entries` over a library that cannot be opened, so a failed write leaves that one as it was. The phone is
 * no longer linked for sync, and joining again merges without removing a title.
 */
export async function replaceLibrary(storage: KeyValueStorage, entries: EntriesByAnimeId): Promise<void> {
  const damagedCommit = {
    ...createEmptyCommit(initialRootState.library),
    manifestText: await storage.getItem(LIBRARY_KEY),
  };
  const commit = await replaceManifest(storage, LIBRARY_PARTITION, damagedCommit, {
    ...initialRootState.library,
    entries,
  });
  if (!commit) throw new StorageWriteError(LIBRARY_KEY);
}
