import { throttle } from 'es-toolkit/function/throttle';

import { settingsChanged } from '@/store/settings/settingsSlice';
import { selectNextRevision } from '@/store/sync/cloudVersions';
import { readCompleted } from '@/store/sync/syncProgressSlice';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { writesRefused } from '@/store/sync/syncStatusSlice';
import { formatTimestamp } from '@mitacho/core/primitives';
import { DOCUMENT_SCHEMA_VERSION } from '@mitacho/core/sync/syncProtocol';

import type { EntryWrite, RemoteChanges, RemoteDocument, SyncCursor } from '../SyncClient';
import { mergeRemoteDocuments } from './reconcileEntries';
import type { SyncSession } from './SyncSession';

/** Each store update renders and writes to disk, so a bulk transfer is applied in steps. */
const APPLY_INTERVAL_MS = 150;

export interface WriteResult {
  write: EntryWrite;
  /** What the server held after it accepted or refused `write`. */
  document: RemoteDocument | null;
}

interface Batch {
  documentsByAnimeId: Map<number, RemoteDocument>;
  cursor: SyncCursor | null;
  writeResults: (WriteResult & { onApplied: () => void })[];
}

const createBatch = (): Batch => ({ documentsByAnimeId: new Map(), cursor: null, writeResults: [] });

/** Collects what the server reports, and applies it to the store in batches. */
export function createChangeBuffer({ store, signal, purgedCount }: SyncSession) {
  let batch = createBatch();

  function applyWriteResults(writeResults: WriteResult[]) {
    // For any other result, the listener has delivered a document at least as recent.
    const currentResults = writeResults.filter(
      ({ write }) => write.revision === selectNextRevision(store.getState(), write.entry.animeId),
    );
    store.dispatch(mergeRemoteDocuments(currentResults.flatMap(({ document }) => document ?? [])));
    // A write with a stale revision is not among these: it is merged and sent again at once.
    const refusals = currentResults
      .filter(({ write, document }) => !document || document.revision + 1 === write.revision)
      .map(({ write, document }) => ({
        animeId: write.entry.animeId,
        needsUpdate: (document?.schemaVersion ?? 0) > DOCUMENT_SCHEMA_VERSION,
      }));
    if (refusals.length > 0) store.dispatch(writesRefused({ refusals, refusedAtMs: Date.now() }));
  }

  function applyBatch() {
    const { documentsByAnimeId, cursor, writeResults } = batch;
    batch = createBatch();
    const timestamp = formatTimestamp(Date.now());
    // Snapshots come first, because one of them can predate an acknowledgement.
    store.dispatch(mergeRemoteDocuments(documentsByAnimeId.values()));
    applyWriteResults(writeResults);
    if (cursor !== null) store.dispatch(readCompleted({ cursor, readAt: timestamp, purgedCount }));
    if (selectPendingCount(store.getState()) === 0)
      store.dispatch(settingsChanged({ lastSyncAt: timestamp }));
    for (const { onApplied } of writeResults) onApplied();
  }

  const scheduleBatch = throttle(applyBatch, APPLY_INTERVAL_MS, { signal });

  return {
    addRemoteChanges({ documents, cursor }: RemoteChanges) {
      if (documents.length === 0 && cursor === null) return;
      for (const document of documents) batch.documentsByAnimeId.set(document.animeId, document);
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
