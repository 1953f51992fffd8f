import type { CloudLibrary, SyncClient } from '@/sync/SyncClient';
import { splitEntry } from '@mitacho/core/sync/entryFields';

import { createFakeAccountClient } from './createFakeAccounts';
import { createFakeSyncServer } from './createFakeSyncServer';

export type SyncRequestName = keyof SyncClient | keyof CloudLibrary;

/** A hook throws to fail the request, or returns a promise to delay it. */
export interface SyncHooks {
  beforeRequest?: (name: SyncRequestName) => unknown;
  /** Runs when the server has already handled the request. */
  beforeResponse?: (name: SyncRequestName) => unknown;
}

/** One phone's connection to `server`. Its sign-in outlives a store, as it outlives an app restart. */
export function createFakeSyncService(server = createFakeSyncServer()) {
  const hooks: SyncHooks = {};
  const usage = { loadCount: 0, readDocumentCount: 0, requestNames: [] as SyncRequestName[] };
  const { accountClient, getSignIn } = createFakeAccountClient(server, sendRequest);

  /** As in the SDK, a request on a closed connection is not sent and never settles. */
  async function sendRequest<Result>(
    name: SyncRequestName,
    handleRequest: () => Result,
    isOpen = () => true,
  ) {
    const waitIfClosed = () => isOpen() || new Promise<never>(() => undefined);
    usage.requestNames.push(name);
    await hooks.beforeRequest?.(name);
    await waitIfClosed();
    try {
      return handleRequest();
    } finally {
      await hooks.beforeResponse?.(name);
      await waitIfClosed();
    }
  }

  function openLibrary(): CloudLibrary {
    let isClosed = false;
    let unsubscribe: (() => void) | undefined;
    const isOpen = () => !isClosed;
    function readEntries(cursor: number) {
      const result = server.readEntries(getSignIn(), cursor);
      usage.readDocumentCount += result.documents.length;
      return result;
    }
    return {
      readAllEntries: (cursor = 0) => sendRequest('readAllEntries', () => readEntries(cursor), isOpen),
      countTitles: () => sendRequest('countTitles', () => server.countTitles(getSignIn()), isOpen),
      readEntry: (entryId) => sendRequest('readEntry', () => server.readEntry(getSignIn(), entryId), isOpen),
      writeEntry: (entry) =>
        sendRequest('writeEntry', () => server.writeEntries(getSignIn(), [entry]), isOpen),
      writeEntries: (entries) =>
        sendRequest('writeEntries', () => server.writeEntries(getSignIn(), entries), isOpen),
      subscribe(startCursor, onChanges, onError) {
        let cursor = startCursor;
        let delivery = Promise.resolve();
        // Read and delivered in one step, because the SDK never reports a version older than one it knows.
        function deliverSnapshot() {
          if (isClosed) return;
          const changes = readEntries(cursor);
          cursor = changes.cursor;
          onChanges(changes);
        }
        function scheduleSnapshot() {
          delivery = delivery.then(() => sendRequest('subscribe', deliverSnapshot, isOpen)).catch(onError);
        }
        unsubscribe = server.subscribe(scheduleSnapshot);
        scheduleSnapshot();
      },
      close() {
        isClosed = true;
        unsubscribe?.();
      },
    };
  }

  const readStoredDocument = (entryId: string) =>
    sendRequest('readStoredDocument', () => {
      const entry = server.readEntry(getSignIn(), entryId)?.entry;
      return entry ? { plainFields: splitEntry(entry).plainFields } : null;
    });

  const client: SyncClient = { ...accountClient, openLibrary, readStoredDocument };

  function loadClient() {
    usage.loadCount += 1;
    return Promise.resolve(client);
  }

  return { loadClient, removeSignIn: client.signOut, server, hooks, usage };
}
