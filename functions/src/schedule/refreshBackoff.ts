import { random } from 'es-toolkit';
import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '@mitacho/core/duration';

import type { ProviderCache } from '../cache/ProviderCache';
import { ProviderError } from '../providers/ProviderError';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * MINUTE_MS;
const MAX_JITTER_FACTOR = 1.25;
/** After this many consecutive failures, attempts pause for `PAUSE_MS`. */
const MAX_ATTEMPT_COUNT = 12;
const PAUSE_MS = HOUR_MS;

/** Stored, so that every instance and the job share one count. */
const BACKOFF_LOOKUP = {
  key: 'schedule-backoff',
  schema: z.object({ failureCount: z.int(), retryAtMs: z.number() }),
};
const NO_BACKOFF = { failureCount: 0, retryAtMs: 0 };

export async function readBackoff(cache: ProviderCache) {
  return (await cache.getStored(BACKOFF_LOOKUP))?.value ?? NO_BACKOFF;
}

function getDelayMs(failureCount: number, { retryAfterSeconds = 0 }: ProviderError): number {
  const baseDelayMs =
    failureCount >= MAX_ATTEMPT_COUNT
      ? PAUSE_MS
      : Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max(Math.round(baseDelayMs * random(1, MAX_JITTER_FACTOR)), retryAfterSeconds * 1_000);
}

/** Runs `loadValue`. A provider failure lengthens the stored backoff, and a success ends it. */
export async function recordAttempt<Value>(
  cache: ProviderCache,
  loadValue: () => Promise<Value>,
): Promise<Value> {
  const previous = await readBackoff(cache);
  try {
    const value = await loadValue();
    if (previous.failureCount > 0) await cache.setValue(BACKOFF_LOOKUP.key, NO_BACKOFF);
    return value;
  } catch (error) {
    if (error instanceof ProviderError) {
      const failureCount = previous.failureCount + 1;
      await cache.setValue(BACKOFF_LOOKUP.key, {
        failureCount,
        retryAtMs: Date.now() + getDelayMs(failureCount, error),
      });
    }
    throw error;
  }
}
