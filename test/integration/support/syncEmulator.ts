import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import * as adminApp from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import { createNetworkLog } from '@/services/networkLog';
import { joinWithCode, startSyncing } from '@/sync/engine/syncAccount';
import { createFirebaseSyncClient } from '@/sync/firebase/createFirebaseSyncClient';
import type { CloudLibrary, SyncClient } from '@/sync/SyncClient';
import { knownEntrySchema, type LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createEmulatorConnection } from '../../../dev/app/connectEmulators';
import { PROJECT_ID } from '../../../dev/stack/addresses';
import { emulatorStack } from '../../emulatorStack';
import { startSyncPhone, type SyncPhone } from '../../fakes/startSyncPhone';

/** Repeats `assert` until it passes, for at most 30 seconds. */
export async function waitUntil(assert: () => unknown): Promise<void> {
  await pRetry(assert, { retries: 600, factor: 1, minTimeout: 50 });
}

export function waitUntilSynced(phone: SyncPhone, expectedLibrary?: object): Promise<void> {
  return waitUntil(() => {
    expect(phone.getStatus()).toEqual({ type: 'synced' });
    if (expectedLibrary) expect(phone.getLibrary()).toEqual(expectedLibrary);
  });
}

export function postToFunction(name: string, data: unknown): Promise<Response> {
  return fetch(`${emulatorStack.functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
}

/** Provides phones with the real Firebase client, and closes them after each test. */
export function installSyncEmulator() {
  const serverApp = adminApp.initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const server = { auth: getAuth(serverApp), firestore: getFirestore(serverApp) };
  const apps: FirebaseApp[] = [];
  const phones: SyncPhone[] = [];

  // The emulator corrupts about one gRPC stream in 700, which only Node clients use. A retry has new clients.
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
  afterEach(async () => {
    for (const phone of phones.splice(0)) phone.stopApp();
    await Promise.all(apps.splice(0).map(deleteApp));
  });
  afterAll(async () => {
    await server.firestore.terminate();
    await adminApp.deleteApp(serverApp);
  });

  function createClient(addresses = emulatorStack) {
    const app = initializeApp({ apiKey: 'test', projectId: PROJECT_ID }, randomUUID());
    apps.push(app);
    const networkLog = createNetworkLog();
    const client = createFirebaseSyncClient({
      app,
      persistence: inMemoryPersistence,
      connection: createEmulatorConnection(addresses),
      functionsUrl: addresses.functionsUrl,
      networkLog,
    });
    return { app, client, networkLog };
  }

  /** `wrapLibrary` lets a test observe or delay the calls to Firestore. */
  async function startPhone(entries: LibraryEntry[] = [], wrapLibrary = (library: CloudLibrary) => library) {
    const { client, networkLog } = createClient();
    const openLibrary = (uid: string) => wrapLibrary(client.openLibrary(uid));
    const sync = {
      loadClient: () => Promise.resolve({ ...client, openLibrary }),
      removeSignIn: client.signOut,
    };
    const phone = await startSyncPhone({ sync, networkLog }, entries);
    phones.push(phone);
    return phone;
  }

  /** `wrapLibrary` applies to the second phone. */
  async function startLinkedPhones(
    entries: LibraryEntry[],
    wrapLibrary?: (library: CloudLibrary) => CloudLibrary,
  ) {
    const phoneA = await startPhone(entries);
    const phoneB = await startPhone([], wrapLibrary);
    await phoneA.dispatch(startSyncing());
    await waitUntilSynced(phoneA);
    await phoneB.dispatch(joinWithCode(await phoneA.getCode()));
    await waitUntilSynced(phoneB, phoneA.getLibrary());
    return { phoneA, phoneB };
  }

  /** Opens the library of a `client` that is signed in. */
  async function openUnlockedLibrary(client: SyncClient, { uid, code }: { uid: string; code: string }) {
    await client.unlockLibrary([code]);
    return client.openLibrary(uid);
  }

  /** Resolves to the plain fields of each document. */
  async function readCloudEntries(uid: string) {
    const { docs } = await server.firestore.collection(`libraries/${uid}/entries`).orderBy('animeId').get();
    return docs.map((snapshot) => knownEntrySchema.parse(snapshot.data()));
  }

  return { server, createClient, startPhone, startLinkedPhones, openUnlockedLibrary, readCloudEntries };
}
