import { mkdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { mapValues } from 'es-toolkit';

import { getPorts, LOOPBACK_HOST } from './addresses';
import { getFunctionsDirectory, getStackDirectory, REPOSITORY_ROOT } from './paths';
import baseConfig from '../../firebase.dev.json';
import type { Environment } from '../../functions/src/config';

export interface EmulatorConfig {
  portOffset: number;
  /** The interface of the emulators that the app calls. The others always listen on loopback. */
  bindHost: string;
  functionsEnvironment: Environment;
}

/** The CLI takes ports only from a file, so each stack gets its own version of firebase.dev.json. */
export async function writeEmulatorConfig({ portOffset, bindHost, functionsEnvironment }: EmulatorConfig) {
  const { auth, functions, firestore, firestoreWebSocket, hub, logging, eventarc, tasks } =
    getPorts(portOffset);
  const stackDirectory = getStackDirectory(portOffset);
  const config = {
    firestore: mapValues(baseConfig.firestore, (filePath) => join(REPOSITORY_ROOT, filePath)),
    functions: { source: relative(stackDirectory, getFunctionsDirectory(portOffset)) },
    emulators: {
      ...baseConfig.emulators,
      ...mapValues({ hub, logging, eventarc, tasks }, (port) => ({ host: LOOPBACK_HOST, port })),
      ...mapValues({ auth, functions }, (port) => ({ host: bindHost, port })),
      firestore: { host: bindHost, port: firestore, websocketPort: firestoreWebSocket },
    },
  };
  await mkdir(stackDirectory, { recursive: true });
  await writeFile(join(stackDirectory, 'firebase.json'), JSON.stringify(config, null, 2));

  const lines = Object.entries(functionsEnvironment).map(
    ([name, value = '']) => `${name}=${JSON.stringify(value)}\n`,
  );
  // In live mode the file holds the operator's tokens.
  await writeFile(join(getFunctionsDirectory(portOffset), '.env.local'), lines, { mode: 0o600 });
}
