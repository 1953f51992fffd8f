import { once } from 'node:events';
import { constants } from 'node:os';

import { OperatorError } from '../../functions/src/OperatorError';

/** Owns the servers and subprocesses of one script. */
export interface Scope {
  /** Aborts when the script ends, fails or receives a termination signal. */
  signal: AbortSignal;
  /** Cleanups run in the reverse order of their registration. */
  addCleanup: (cleanup: () => unknown) => void;
  /** Ends the script with `error`, for a failure that no caller awaits. */
  reportFailure: (error: unknown) => void;
}

/** Runs `main`, then every cleanup, then exits. An `OperatorError` is printed as one line. */
export function runInScope(main: (scope: Scope) => Promise<void>): void {
  const controller = new AbortController();
  const cleanups: (() => unknown)[] = [];

  function reportFailure(error: unknown) {
    // An error after the abort is a consequence of the shutdown.
    if (controller.signal.aborted) return;
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
    controller.abort();
  }

  // The listeners stay registered, so that a second Ctrl-C cannot interrupt the cleanups.
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signalName, () => {
      process.exitCode ??= 128 + constants.signals[signalName];
      controller.abort();
    });
  }
  process.on('uncaughtException', reportFailure);

  void once(controller.signal, 'abort').then(async () => {
    while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(console.error);
    process.exit();
  });

  main({ signal: controller.signal, addCleanup: (cleanup) => cleanups.push(cleanup), reportFailure }).then(
    () => controller.abort(),
    reportFailure,
  );
}
