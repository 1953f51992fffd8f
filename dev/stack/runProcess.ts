import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import type { Options } from 'execa';

import { REPOSITORY_ROOT } from './paths';
import type { Scope } from './runInScope';
import { TOOL_ENVIRONMENT } from '../toolEnvironment';

interface ProcessOptions extends Pick<Options, 'cwd' | 'env' | 'forceKillAfterDelay'> {
  /** Receives stdout and stderr. Without it, they go to the terminal. */
  onOutputLine?: (line: string) => void;
}

/** Runs a command from node_modules or PATH and returns its exit code. The end of `scope` stops it. */
export async function runProcess(
  scope: Scope,
  [command, ...commandArguments]: [string, ...string[]],
  { onOutputLine, env, ...options }: ProcessOptions = {},
): Promise<number> {
  // tsx compiles a static import to `require`, which one of execa's dependencies does not support.
  const { execa } = await import('execa');
  scope.signal.throwIfAborted();
  const outputMode = onOutputLine ? 'pipe' : 'inherit';
  const subprocess = execa(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    preferLocal: true,
    env: { ...TOOL_ENVIRONMENT, ...env },
    stdio: ['ignore', outputMode, outputMode],
    all: true,
    buffer: false,
    reject: false,
    // The terminal's Ctrl-C must not reach it too: on a second signal, the Firebase CLI leaves Java running.
    detached: process.platform !== 'win32',
    cancelSignal: scope.signal,
    ...options,
  });
  scope.addCleanup(() => subprocess);
  if (onOutputLine && subprocess.all)
    createInterface(subprocess.all).on('line', (line) => onOutputLine(stripVTControlCharacters(line)));
  return (await subprocess).exitCode ?? 1;
}
