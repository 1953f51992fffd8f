import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { readCatalogueFile } from './fake-providers/catalogue/readCatalogueFile';
import { watchFunctions } from './functions/buildDevFunctions';
import { getAddresses, PORT_OFFSETS } from './stack/addresses';
import { findLanHost } from './stack/findLanHost';
import { CACHE_DIRECTORY } from './stack/paths';
import { checkPrerequisites } from './stack/prerequisites';
import { readPortOffset } from './stack/readPortOffset';
import { runInScope } from './stack/runInScope';
import { serveWebExport } from './stack/serveWebExport';
import { startBackend, type BackendOptions } from './stack/startBackend';
import { startExpo } from './stack/startExpo';
import { startPreload } from './stack/startPreload';
import { readLocalEnvironment } from '../functions/scriptSupport';
import { OperatorError } from '../functions/src/OperatorError';

function parseFlags() {
  const flag = { type: 'boolean' } as const;
  try {
    return parseArgs({ options: { live: flag, lan: flag, export: flag, 'backend-only': flag } }).values;
  } catch {
    throw new OperatorError('Usage: npm run dev -- [--live] [--lan] [--export | --backend-only]');
  }
}

async function readProviderOptions(
  isLive = false,
): Promise<Pick<BackendOptions, 'live' | 'catalogueRecords'>> {
  if (isLive)
    return {
      live: { environment: await readLocalEnvironment(), dataDirectory: join(CACHE_DIRECTORY, 'live-data') },
    };
  const filePath = process.env.DEV_CATALOGUE_FILE;
  return filePath ? { catalogueRecords: readCatalogueFile(filePath) } : {};
}

runInScope(async (scope) => {
  const flags = parseFlags();
  const portOffset = readPortOffset(PORT_OFFSETS.dev);
  const { ports, apiUrl } = getAddresses(portOffset);
  const lanHost = flags.lan ? findLanHost() : undefined;
  const backendOptions = { portOffset, lanHost, ...(await readProviderOptions(flags.live)) };

  if (flags['backend-only']) {
    await startBackend(scope, backendOptions);
    console.log(`\nThe backend is ready: ${apiUrl}`);
  } else {
    await checkPrerequisites(ports);
    if (!flags.export) await watchFunctions(scope, portOffset);
    const [backend] = await Promise.all([
      startBackend(scope, backendOptions),
      flags.export ? serveWebExport(scope, portOffset) : startExpo(scope, portOffset, lanHost),
    ]);
    console.log(`\nMitacho is ready: http://localhost:${ports.app}`);
    if (!flags.export) {
      startPreload(scope, backend);
      if (lanHost) console.log(`On a phone, open exp://${lanHost}:${ports.app} in Expo Go.`);
    }
  }

  console.log('Press Ctrl-C to stop.');
  // From here on, a signal is the normal way to end.
  process.exitCode = 0;
  scope.addCleanup(() => console.log('\nStopping…'));
  await once(scope.signal, 'abort');
});
