import { throttle } from 'es-toolkit/function/throttle';

import { settingsChanged } from '@/store/settings/settingsSlice';
import { readCompleted } from '@/store/sync/syncProgressSlice';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';
import { formatTimestamp } from '@mitacho/core/primitives';

import type { RemoteChanges, SyncCursor } from '../SyncClient';
import { isPending, mergeRemoteEntries, versionsSettled } from './reconcileEntries';
import type { SyncSession } from './SyncSession';

/** Each store update renders and writes to disk, so a bulk transfer is applied in steps. */
const APPLY_INTERVAL_MS = 150;

export interface WriteResult {
  sentEntry: LibraryEntry;
  /** The server's newer version, when it refused `sentEntry`. */
  newerEntry: LibraryEntry | null;
}

interface Batch {
  entriesByAnimeId: Map<number, LibraryEntry>;
  cursor: SyncCursor | null;
  writeResults: (WriteResult & { onApplied: () => void })[];
}

const createBatch = (): Batch => ({ entriesByAnimeId: new Map(), cursor: null, writeResults: [] });

/** Collects what the server reports, and applies it to the store in batches. */
export function createChangeBuffer({ store, signal }: SyncSession) {
  let batch = createBatch();

  function applyBatch() {
    const { entriesByAnimeId, cursor, writeResults } = batch;
    batch = createBatch();
    const timestamp = formatTimestamp(Date.now());
    // Snapshots come first: one that predates an acknowledgement must be applied while the entry is pending.
    store.dispatch(mergeRemoteEntries(entriesByAnimeId.values()));
    // For an entry that is no longer pending, the listener has delivered a version at least as recent.
    const newerEntries = writeResults.flatMap(({ newerEntry }) =>
      newerEntry && isPending(store.getState(), newerEntry.animeId) ? [newerEntry] : [],
    );
    store.dispatch(mergeRemoteEntries(newerEntries));
    if (writeResults.length > 0)
      store.dispatch(versionsSettled(writeResults.map(({ sentEntry }) => sentEntry)));
    if (cursor !== null) store.dispatch(readCompleted({ purgedCount: 0, cursor, readAt: timestamp }));
    if (selectPendingCount(store.getState()) === 0)
      store.dispatch(settingsChanged({ lastSyncAt: timestamp }));
    for (const { onApplied } of writeResults) onApplied();
  }

  const scheduleBatch = throttle(applyBatch, APPLY_INTERVAL_MS, { signal });

  return {
    addRemoteChanges({ documents, cursor }: RemoteChanges) {
      const entries = documents.flatMap(({ entry }) => entry ?? []);
      if (entries.length === 0 && cursor === null) return;
      for (const entry of entries) batch.entriesByAnimeId.set(entry.animeId, entry);
      batch.cursor = cursor ?? batch.cursor;
      scheduleBatch();
    },
    /** Resolves when the store reflects `result`. */
    addWriteResult: (result: WriteResult) =>
      new Promise<void>((resolve) => {
        batch.writeResults.push({ ...result, onApplied: resolve });
        scheduleBatch();
      }),
  };
}

export type ChangeBuffer = ReturnType<typeof createChangeBuffer>;
