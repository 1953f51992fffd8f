import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW, type ManifestEntry } from 'workbox-build';

/** Workbox leaves out files above 2 MB by default, and the entry script is larger. */
const MAX_FILE_BYTE_COUNT = 10_000_000;

/** Writes the service worker that keeps every file of the web export in `outputDirectory` for offline use. */
export async function addServiceWorker(outputDirectory: string): Promise<void> {
  // During a deployment, a host can answer with the previous index.html, or with index.html for a script or a
  // font. The cache would keep that response until the next release. Some hosts recompress images.
  function addIntegrity<Entry extends ManifestEntry>(entry: Entry): Entry {
    if (entry.url.endsWith('.png')) return entry;
    const digest = createHash('sha256')
      .update(readFileSync(join(outputDirectory, entry.url)))
      .digest('base64');
    return { ...entry, integrity: `sha256-${digest}` };
  }

  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default ignores assets/node_modules, which holds the icon font.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTE_COUNT,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    manifestTransforms: [(entries) => ({ manifest: entries.map(addIntegrity) })],
    swDest: join(outputDirectory, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: 'index.html',
    clientsClaim: true,
    // An update waits until every tab is closed. No page reloads during an edit or loses a lazy chunk,
    // and two releases never write to the storage at the same time.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
