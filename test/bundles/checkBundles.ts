import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sumBy } from 'es-toolkit';

import { exerciseBundle } from './exerciseBundle';
import { type Bundle, findBundleViolations, findMissingSources } from './findBundleViolations';
import { formatBundleError } from './formatBundleError';
import { REPOSITORY_ROOT } from '../../dev/stack/paths';
import { TOOL_ENVIRONMENT } from '../../dev/toolEnvironment';

const NATIVE_PLATFORMS = ['ios', 'android'];
const PLATFORMS = [...NATIVE_PLATFORMS, 'web'];
const MAX_FIRST_WEB_LOAD_KILOBYTES = 780;
const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, '.cache/bundles');
const SCRIPT_DIRECTORY = join(OUTPUT_DIRECTORY, '_expo/static/js');

function exportApp(): void {
  // Metro's cache, in the temporary directory, would carry these inlined settings into a release export.
  const temporaryDirectory = join(tmpdir(), 'mitacho-bundle-check');
  mkdirSync(temporaryDirectory, { recursive: true });
  // Bytecode cannot be searched for text.
  const exportArguments = ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...TOOL_ENVIRONMENT,
      TMPDIR: temporaryDirectory,
      TEMP: temporaryDirectory,
      EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example',
      EXPO_PUBLIC_FIREBASE_API_KEY: 'example-api-key',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
    },
  });
}

function readBundles(platform: string): Bundle[] {
  const bundleDirectory = join(SCRIPT_DIRECTORY, platform);
  const indexHtml = readFileSync(join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const readText = (fileName: string) => readFileSync(join(bundleDirectory, fileName), 'utf8');
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => ({
      name: `${platform}/${fileName}`,
      code: readText(fileName),
      sources: (JSON.parse(readText(`${fileName}.map`)) as { sources: string[] }).sources,
      isFirstWebLoad: indexHtml.includes(`/${platform}/${fileName}`),
    }));
}

function checkPlatform(platform: string): string[] {
  const bundles = readBundles(platform);
  const initialBundles = bundles.filter((bundle) => platform !== 'web' || bundle.isFirstWebLoad);
  if (initialBundles.length === 0) return [`${platform}: no bundle is loaded at launch`];
  const sourceCount = sumBy(bundles, ({ sources }) => sources.length);
  const gzipKilobytes = Math.round(sumBy(initialBundles, ({ code }) => gzipSync(code).length) / 1_000);
  console.log(`${platform}: ${sourceCount} source files, ${gzipKilobytes} kB (gzip) at launch`);
  const exceedsBudget = platform === 'web' && gzipKilobytes > MAX_FIRST_WEB_LOAD_KILOBYTES;
  return [
    ...(exceedsBudget ? [`web: the first load exceeds ${MAX_FIRST_WEB_LOAD_KILOBYTES} kB (gzip)`] : []),
    ...findMissingSources(bundles).map((prefix) => `${platform}: no source starts with ${prefix}`),
    ...bundles.flatMap(findBundleViolations),
  ];
}

async function main(): Promise<void> {
  exportApp();
  const violations = PLATFORMS.flatMap(checkPlatform);
  for (const { name, code } of NATIVE_PLATFORMS.flatMap(readBundles)) {
    try {
      await exerciseBundle({ name, code });
      console.log(`${name}: launch, import, statistics and relaunch pass`);
    } catch (error) {
      violations.push(`${name}: ${formatBundleError(error, name, join(SCRIPT_DIRECTORY, `${name}.map`))}`);
    }
  }
  console.log(violations.length > 0 ? violations.join('\n') : 'The production bundles pass every check.');
  process.exitCode = violations.length > 0 ? 1 : 0;
}

void main();
