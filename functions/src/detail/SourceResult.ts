import { logWarning } from '../logger';
import { ProviderError } from '../providers/ProviderError';

/** A longer pause is an outage, which no viewer waits for. */
const MAX_RETRY_AFTER_SECONDS = 120;

export interface SourceResult<Value> {
  /** Null when the source failed or has nothing for the title. */
  value: Value | null;
  isFailed: boolean;
  error?: unknown;
}

export async function settleSource<Value>(promise: Promise<Value | null>): Promise<SourceResult<Value>> {
  try {
    return { value: await promise, isFailed: false };
  } catch (error) {
    logWarning('Detail source failed', error);
    return { value: null, isFailed: true, error };
  }
}

function getErrorRetrySeconds(error: unknown): number {
  if (error instanceof ProviderError)
    return error.kind === 'rate-limited' ? (error.retryAfterSeconds ?? 1) : Infinity;
  // The deadline passed while the source was loading, and the next request joins or repeats that load.
  return error instanceof DOMException && error.name === 'TimeoutError' ? 1 : Infinity;
}

/** Returns when to ask again for the `sources` that are only busy, or undefined when none is. */
export function getRetryAfterSeconds(sources: SourceResult<unknown>[]): number | undefined {
  const seconds = Math.min(...sources.map(({ error }) => getErrorRetrySeconds(error)));
  return seconds <= MAX_RETRY_AFTER_SECONDS ? seconds : undefined;
}
