import { tryFlushStorage } from '@/store/storage/storageThunks';
import type { RootState } from '@/store/storeTypes';
import { isPending, selectNextRevision } from '@/store/sync/cloudVersions';
import { writesStarted } from '@/store/sync/syncProgressSlice';
import { selectPendingVersions } from '@/store/sync/syncSelectors';
import { MINUTE_MS } from '@mitacho/core/duration';
import { DOCUMENT_SCHEMA_VERSION } from '@mitacho/core/sync/syncProtocol';

import type { EntryWrite, RemoteDocument } from '../SyncClient';
import type { SyncSession } from './SyncSession';

/** The SDK retries some failures, such as an exhausted quota, forever and without reporting them. */
export const WRITE_TIMEOUT_MS = MINUTE_MS;

export const WRITE_BATCH_SIZE = 50;

/** A pending title waits while its document is unreadable, and during the backoff after a refusal. */
export function isWriteDue(state: RootState, animeId: number): boolean {
  const { entries, syncProgress } = state.library;
  const retryAtMs = state.syncStatus.refusals[animeId]?.retryAtMs ?? 0;
  return (
    isPending(state, animeId) &&
    animeId in entries &&
    !(animeId in syncProgress.skippedTitles) &&
    retryAtMs <= Date.now()
  );
}

export function listDueAnimeIds(state: RootState): number[] {
  return Object.keys(selectPendingVersions(state))
    .map(Number)
    .filter((animeId) => isWriteDue(state, animeId));
}

/**
 * Resolves to the writes for those of `animeIds` that are due. They are first stored as sent, so that an undo
 * supersedes them even when the app is killed before the response.
 */
export async function prepareWrites(
  { store, signal }: SyncSession,
  animeIds: number[],
): Promise<EntryWrite[]> {
  const state = store.getState();
  const entries = animeIds.flatMap(
    (animeId) => (isWriteDue(state, animeId) && state.library.entries[animeId]) || [],
  );
  if (signal.aborted || entries.length === 0) return [];
  store.dispatch(writesStarted(entries));
  await store.dispatch(tryFlushStorage());
  if (signal.aborted) return [];
  return entries.map((entry) => ({ entry, revision: selectNextRevision(state, entry.animeId) }));
}

/** The document that an accepted `write` left on the server. */
export function getWrittenDocument({ entry, revision }: EntryWrite): RemoteDocument {
  return { animeId: entry.animeId, entry, revision, schemaVersion: DOCUMENT_SCHEMA_VERSION };
}
