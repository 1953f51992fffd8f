import * as logger from 'firebase-functions/logger';

import { OperatorError } from './OperatorError';
import { ProviderError } from './providers/ProviderError';

/** Accepts a string literal and rejects `string`, also inside a template, so no request value fits. */
type Literal<Text extends string> = object extends Record<Text, unknown> ? never : Text;

/** Aggregate figures. The key pattern excludes ids. */
type Metrics = Record<`${string}${'Count' | 'Ms' | 'Bytes'}`, number>;

/** Omits the message of an unknown error, which can quote a URL, a document path or a request body. */
function describeError(error: unknown): object {
  if (error instanceof ProviderError || error instanceof OperatorError) return { reason: error.message };
  if (!(error instanceof Error)) return {};
  const stackFrames = (error.stack ?? '')
    .split('\n')
    .filter((line) => /^ {4}at /.test(line) && !error.message.includes(line))
    .map((line) => line.trim());
  const code = 'code' in error ? error.code : undefined;
  // gRPC status numbers, Node codes such as ECONNRESET and Firebase codes such as auth/user-not-found.
  const isKnownCode =
    typeof code === 'number' || (typeof code === 'string' && /^(E[A-Z_]+|[a-z]+\/[a-z-]+)$/.test(code));
  return { errorName: error.name, errorCode: isKnownCode ? code : undefined, stackFrames };
}

export function logInfo<Message extends string>(message: Literal<Message>, metrics?: Metrics): void {
  logger.write({ ...metrics, severity: 'INFO', message });
}

/** Logs a failure that the caller recovers from. */
export function logWarning<Message extends string>(message: Literal<Message>, error?: unknown): void {
  logger.write({ ...describeError(error), severity: 'WARNING', message });
}

export function logError<Message extends string>(message: Literal<Message>, error?: unknown): void {
  logger.write({ ...describeError(error), severity: 'ERROR', message });
}

/** Runs `job` and replaces its error, because the platform logs the message of an uncaught one. */
export async function runLoggedJob<Message extends string>(
  failureMessage: Literal<Message>,
  job: () => Promise<unknown>,
): Promise<void> {
  await job().catch((error: unknown) => {
    logError(failureMessage, error);
    throw new Error(failureMessage);
  });
}
