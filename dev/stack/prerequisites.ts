import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';

import { OperatorError } from '../../functions/src/OperatorError';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((directory) => join(directory, command))
    .find(existsSync);
}

export function findChromium(): string {
  const chromiumPath = process.env.CHROMIUM_PATH || CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath || !existsSync(chromiumPath))
    throw new OperatorError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

async function isPortInUse(port: number): Promise<boolean> {
  // This tries both 127.0.0.1 and ::1. Binding is no test: macOS allows it beside a wildcard listener.
  const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** @throws OperatorError naming the first missing tool or busy port. */
export async function checkPrerequisites(portsByName: Record<string, number>): Promise<void> {
  if (!findExecutable('firebase'))
    throw new OperatorError(
      'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools".',
    );
  // macOS has a `java` command even when no runtime is installed, so the command has to run.
  if (spawnSync('java', ['-version']).status !== 0)
    throw new OperatorError('Java is not on PATH. The Firestore emulator needs it; install JDK 21.');
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port))
      throw new OperatorError(
        `Port ${port} (${name}) is in use. Stop the process that uses it, or move every port with DEV_PORT_OFFSET.`,
      );
  }
}
