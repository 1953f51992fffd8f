import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { pick } from 'es-toolkit';
import { build, type BuildOptions, type Metafile } from 'esbuild';

import { dependencies, version } from './package.json';

// The Firebase CLI and the runtime load these two packages themselves.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

interface BuildPaths {
  entryPoint: string;
  outputDirectory: string;
}

export function getEsbuildOptions({ entryPoint, outputDirectory }: BuildPaths) {
  return {
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  } satisfies BuildOptions;
}

/** Bundles `entryPoint` into a directory that installs and loads without the rest of the repository. */
export async function buildFunctions(paths: BuildPaths): Promise<Metafile> {
  const { metafile } = await build({ ...getEsbuildOptions(paths), metafile: true });
  const manifest = {
    name: 'mitacho-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(dependencies, EXTERNAL_PACKAGES),
  };
  await writeFile(join(paths.outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  return metafile;
}
