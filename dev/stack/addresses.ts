// This module imports nothing from Node, so that the dev app can load it too.
import firebaseConfig from '../../firebase.dev.json';

export const PROJECT_ID = 'demo-mitacho';
export const LOOPBACK_HOST = '127.0.0.1';

/** Each stack adds its offset to every port, so that all four can run at the same time. */
export const PORT_OFFSETS = { dev: 0, emulatorTests: 10_000, browserTests: 11_000, bench: 12_000 } as const;

export function getPorts(portOffset: number) {
  const { emulators } = firebaseConfig;
  return {
    app: 8081 + portOffset,
    fakeProviders: 5050 + portOffset,
    gateway: 5051 + portOffset,
    functions: emulators.functions.port + portOffset,
    firestore: emulators.firestore.port + portOffset,
    firestoreWebSocket: emulators.firestore.websocketPort + portOffset,
    auth: emulators.auth.port + portOffset,
    hub: emulators.hub.port + portOffset,
    logging: emulators.logging.port + portOffset,
    eventarc: emulators.eventarc.port + portOffset,
    tasks: emulators.tasks.port + portOffset,
  };
}

export function getAddresses(portOffset: number, host = LOOPBACK_HOST) {
  const ports = getPorts(portOffset);
  const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/asia-northeast1`;
  return {
    portOffset,
    ports,
    functionsUrl,
    apiUrl: `${functionsUrl}/serveApi`,
    coverUrl: `${functionsUrl}/serveCoverImage`,
    fakeProvidersUrl: `http://${host}:${ports.fakeProviders}`,
    firestoreHost: `${host}:${ports.firestore}`,
    authHost: `${host}:${ports.auth}`,
  };
}

export type StackAddresses = ReturnType<typeof getAddresses>;

/** Returns the variables that direct firebase-admin and the rules test library to the emulators. */
export function getEmulatorEnvironment({ firestoreHost, authHost }: StackAddresses) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: authHost,
  };
}
