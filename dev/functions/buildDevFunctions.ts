import { join } from 'node:path';

import { context, type Plugin } from 'esbuild';

import { buildFunctions, getEsbuildOptions } from '../../functions/buildFunctions';
import { getFunctionsDirectory } from '../stack/paths';
import type { Scope } from '../stack/runInScope';

const getBuildPaths = (portOffset: number) => ({
  entryPoint: join(__dirname, 'index.ts'),
  outputDirectory: getFunctionsDirectory(portOffset),
});

const rebuildReporter: Plugin = {
  name: 'rebuild-reporter',
  setup(build) {
    let isFirstBuild = true;
    build.onEnd(({ errors }) => {
      // esbuild has already printed the errors.
      if (errors.length > 0)
        console.error('The functions did not compile. The emulator keeps the previous build.');
      else if (!isFirstBuild) console.log('Rebuilt the functions.');
      isFirstBuild = false;
    });
  },
};

/** A running Functions emulator reloads the bundle after this has rewritten it. */
export async function buildDevFunctions(portOffset: number): Promise<void> {
  await buildFunctions(getBuildPaths(portOffset));
}

/** Not `fs.watch`: on Linux, its recursive mode loses a file that an editor has saved by renaming. */
export async function watchFunctions({ addCleanup }: Scope, portOffset: number): Promise<void> {
  const watcher = await context({
    ...getEsbuildOptions(getBuildPaths(portOffset)),
    plugins: [rebuildReporter],
  });
  addCleanup(() => watcher.dispose());
  await watcher.watch();
}
