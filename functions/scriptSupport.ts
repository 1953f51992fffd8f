import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import type { Environment } from './src/config';
import { OperatorError } from './src/OperatorError';

export const ENVIRONMENT_FILE_PATH = join(__dirname, '.env');
const LOCAL_SECRETS_FILE_PATH = join(__dirname, '.secret.local');

export async function readEnvironmentFile(filePath = ENVIRONMENT_FILE_PATH): Promise<Environment> {
  if (!existsSync(filePath))
    throw new OperatorError(`${filePath} is missing; start from functions/.env.example`);
  return parseEnv(await readFile(filePath, 'utf8'));
}

/** Reads the operator's settings and, when the file exists, the local copy of the secret. */
export async function readLocalEnvironment(): Promise<Environment> {
  const secrets = existsSync(LOCAL_SECRETS_FILE_PATH)
    ? await readEnvironmentFile(LOCAL_SECRETS_FILE_PATH)
    : {};
  return { ...(await readEnvironmentFile()), ...secrets };
}

/** Prints an `OperatorError` as one line, without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exitCode = 1;
  });
}
