import { watch } from 'node:fs';
import { join } from 'node:path';

import { debounce } from 'es-toolkit';

import { buildDevFunctions } from './buildDevFunctions';
import { REPOSITORY_ROOT } from '../stack/paths';
import type { Scope } from '../stack/runInScope';

const SOURCE_DIRECTORIES = ['functions/src', 'packages/core/src'];
const DEBOUNCE_MS = 300;

export function watchFunctions({ signal }: Scope, portOffset: number): void {
  const scheduleRebuild = debounce(
    () => {
      buildDevFunctions(portOffset).then(
        () => console.log('Rebuilt the functions.'),
        // esbuild has already printed the error.
        () => console.error('The functions did not compile. The emulator keeps the previous build.'),
      );
    },
    DEBOUNCE_MS,
    { signal },
  );
  for (const directory of SOURCE_DIRECTORIES)
    watch(join(REPOSITORY_ROOT, directory), { recursive: true, signal }, scheduleRebuild).on(
      'error',
      console.error,
    );
}
