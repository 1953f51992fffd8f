import type { SyncClientOptions } from '@/sync/createSyncService';
import { createSyncClient } from '@/sync/firebase/createSyncClient';
import type { FirebaseConnection } from '@/sync/firebase/FirebaseConnection';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import type { StackAddresses } from '../stack/addresses';

export function createEmulatorConnection({
  authHost,
  firestoreHost,
  ports,
}: StackAddresses): FirebaseConnection {
  const authUrl = `http://${authHost}`;
  const firestoreUrl = `http://${firestoreHost}`;
  return {
    identityUrl: `${authUrl}/identitytoolkit.googleapis.com`,
    tokenUrl: `${authUrl}/securetoken.googleapis.com`,
    firestoreUrl,
    configureAuth: (auth) => connectAuthEmulator(auth, authUrl, { disableWarnings: true }),
    configureFirestore: (firestore) =>
      connectFirestoreEmulator(firestore, new URL(firestoreUrl).hostname, ports.firestore),
  };
}

/** Returns the production sync module, connected to the emulators. Import this file dynamically only. */
export function connectEmulators(addresses: StackAddresses) {
  return {
    createSyncClient: (options: SyncClientOptions) =>
      createSyncClient(options, createEmulatorConnection(addresses)),
  };
}
