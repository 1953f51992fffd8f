import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from './addresses';
import type { Scope } from './runInScope';
import type { RunningBackend } from './startBackend';
import { createBackend } from '../../functions/src/createBackend';

/** Starts the `preloadDetails` job in this process and returns at once. The emulator runs no scheduled job. */
export function startPreload({ signal }: Scope, { config, gateway }: RunningBackend): void {
  const app = initializeApp({ projectId: PROJECT_ID }, 'preload');
  void createBackend(config, getFirestore(app), gateway)
    .preloadDetails(signal)
    .catch((error: unknown) => {
      if (!signal.aborted) console.warn('The details were not preloaded:', error);
    })
    .finally(() => deleteApp(app));
}
