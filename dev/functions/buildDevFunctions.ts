import { join } from 'node:path';

import { buildFunctions } from '../../functions/buildFunctions';
import { getFunctionsDirectory } from '../stack/paths';

/** A running Functions emulator reloads the bundle after this has rewritten it. */
export async function buildDevFunctions(portOffset: number): Promise<void> {
  await buildFunctions({
    entryPoint: join(__dirname, 'index.ts'),
    outputDirectory: getFunctionsDirectory(portOffset),
  });
}
