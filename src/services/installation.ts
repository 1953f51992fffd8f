import { Platform } from 'react-native';

/** How the app itself is kept on the device. A phone's system does this, so only the web has work to do. */
export interface InstallationService {
  /** Asks the browser to keep the stored data, and resolves to true when it refuses. */
  isStorageEvictable: () => Promise<boolean>;
  /** Removes the service worker and every cache. The next visit installs them again. */
  removeOfflineFiles: () => Promise<void>;
}

/** A browser has these APIs only in a secure context. */
function getServiceWorkers(): ServiceWorkerContainer | undefined {
  return Platform.OS === 'web' ? navigator.serviceWorker : undefined;
}

/** Keeps the worker's downloads from delaying the first screen. */
const REGISTRATION_DELAY_MS = 1_000;

/** After a failure, the next visit registers again. */
export function registerServiceWorker(): void {
  const serviceWorkers = getServiceWorkers();
  if (!serviceWorkers) return;
  setTimeout(
    () => void serviceWorkers.register('/service-worker.js').catch(() => undefined),
    REGISTRATION_DELAY_MS,
  );
}

export const deviceInstallation: InstallationService = {
  // `persisted()` would repeat an earlier refusal, although installing the app changes the browser's answer.
  isStorageEvictable: async () => Platform.OS === 'web' && !(await navigator.storage?.persist()),
  async removeOfflineFiles() {
    const serviceWorkers = getServiceWorkers();
    if (!serviceWorkers) return;
    await (await serviceWorkers.getRegistration())?.unregister();
    await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
  },
};
