// Runs every *.check.ts module in this directory over recorded provider responses.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gunzipSync } from 'node:zlib';

import type { RecordingsCheck, RecordingsContext } from './RecordingsCheck';

const CHECK_SUFFIX = '.check.ts';
const USAGE = 'Usage: npm run test:recordings -- <directory> [check name...]';

function reportCheck(name: string, isPassed: boolean, value: string | number): void {
  console.log(`  ${isPassed ? 'pass' : 'FAIL'}  ${name}: ${value}`);
  if (!isPassed) process.exitCode = 1;
}

function createContext(directory: string): RecordingsContext {
  function readText(path: string): string {
    const bytes = readFileSync(join(directory, path));
    return (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  }

  return {
    directory,
    listFiles: (subdirectory) =>
      readdirSync(join(directory, subdirectory), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
        .sort(),
    readText,
    readJson: (path): unknown => JSON.parse(readText(path)),
    reportFigure: (name, value) => console.log(`        ${name}: ${value}`),
    reportCheck,
    reportShare(name, count, totalCount, minimumShare) {
      const share = count / totalCount;
      const figure = `${count} of ${totalCount} (${(share * 100).toFixed(2)}%)`;
      reportCheck(name, share >= minimumShare, `${figure}, minimum ${+(minimumShare * 100).toFixed(2)}%`);
    },
  };
}

async function runChecks([directory, ...selectedNames]: string[]): Promise<void> {
  if (!directory) throw new Error(USAGE);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`"${directory}" is not a directory. ${USAGE}`);
  }
  const checkNames = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(CHECK_SUFFIX))
    .map((fileName) => fileName.slice(0, -CHECK_SUFFIX.length));
  const unknownName = selectedNames.find((name) => !checkNames.includes(name));
  if (unknownName) throw new Error(`Unknown check "${unknownName}"; expected ${checkNames.join(', ')}.`);

  const context = createContext(resolve(directory));
  for (const checkName of selectedNames.length > 0 ? selectedNames : checkNames) {
    console.log(checkName);
    try {
      const moduleUrl = pathToFileURL(join(__dirname, checkName + CHECK_SUFFIX));
      const checkModule = (await import(moduleUrl.href)) as { default: RecordingsCheck };
      await checkModule.default(context);
    } catch (error) {
      reportCheck('runs to completion', false, error instanceof Error ? `${error.stack}` : String(error));
    }
  }
}

runChecks(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
