import { Platform } from 'react-native';

import type { FirebaseConnection } from '@/sync/firebase/FirebaseConnection';

/**
 * Replaces the system's defaults, which reveal the OS version and the language list.
 * A browser controls both headers itself.
 */
export const CONSTANT_HEADERS = Platform.select<Record<string, string>>({
  native: { 'User-Agent': 'Mitacho', 'Accept-Language': 'ja' },
});

function formatOrigins(urls: string[]): string {
  return urls.map((url) => new URL(url).origin).join(' ');
}

/**
 * Makes a browser refuse requests and images for any other host. The policy in `index.html` cannot name
 * these hosts, because they are build settings. A browser enforces both policies.
 */
export function applyConnectionPolicy(functionsUrl: string, firebase: FirebaseConnection): void {
  if (Platform.OS !== 'web') return;
  const { identityUrl, tokenUrl, firestoreUrl } = firebase;
  const metaElement = document.createElement('meta');
  metaElement.httpEquiv = 'Content-Security-Policy';
  metaElement.content = [
    `connect-src 'self' ${formatOrigins([functionsUrl, identityUrl, tokenUrl, firestoreUrl])}`,
    `img-src 'self' data: blob: ${formatOrigins([functionsUrl])}`,
  ].join('; ');
  document.head.append(metaElement);
}
