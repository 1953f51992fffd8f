import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { PROJECT_ID } from './addresses';
import { getStackDirectory } from './paths';
import type { Scope } from './runInScope';
import { runProcess } from './runProcess';
import { waitUntil } from './waitUntil';
import { OperatorError } from '../../functions/src/OperatorError';

const STOP_TIMEOUT_MS = 90_000;
/** Matches what a function logs, and the CLI's errors. Its other output goes only to the log file. */
const FORWARDED_LINE_PATTERN = /^(>|⬢ +(functions|firestore)|Error:)|downloading/;

export function getEmulatorLogPath(portOffset: number): string {
  return join(getStackDirectory(portOffset), 'emulators.log');
}

/** @param dataDirectory If set, the emulators import their data from it and export to it on exit. */
export async function startEmulators(
  scope: Scope,
  portOffset: number,
  dataDirectory?: string,
): Promise<void> {
  const commandArguments = ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    commandArguments.push('--import', dataDirectory, '--export-on-exit');
  }

  const logPath = getEmulatorLogPath(portOffset);
  const logStream = createWriteStream(logPath);
  let isReady = false;
  void runProcess(scope, ['firebase', ...commandArguments], {
    cwd: getStackDirectory(portOffset),
    env: {
      // The emulator starts one process for each concurrent request, by default up to 50.
      FUNCTIONS_EMULATOR_PARALLEL: '12',
      // In seconds. It limits both function discovery and the start of a worker, and cannot be disabled.
      FUNCTIONS_DISCOVERY_TIMEOUT: '86400',
    },
    forceKillAfterDelay: STOP_TIMEOUT_MS,
    onOutputLine(line) {
      logStream.write(`${line}\n`);
      if (FORWARDED_LINE_PATTERN.test(line)) console.log(line);
      // The CLI keeps running after this error, so the first search would be retried forever.
      if (!isReady && line.includes('Failed to load function definition'))
        scope.reportFailure(new OperatorError(`The functions failed to load. See ${logPath}.`));
      isReady ||= line.includes('All emulators ready');
    },
  }).then(() => scope.reportFailure(new OperatorError(`The emulators exited. See ${logPath}.`)));

  await waitUntil(() => Promise.resolve(isReady), `the emulators (see ${logPath})`);
}
