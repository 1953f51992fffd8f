import { delay } from 'es-toolkit';
import PQueue from 'p-queue';

import { MINUTE_MS } from '@mitacho/core/duration';

import type { RateLimit } from '../config';

interface PermitOptions {
  /** Removes the waiting entry from the queue. It must not abort after the permit has been granted. */
  signal: AbortSignal;
  priority: number;
}

/** Resolves, when one request may start, with the function to call after its response. */
export type AcquirePermit = (options: PermitOptions) => Promise<() => void>;

export function createRateLimiter(rateLimit: RateLimit): AcquirePermit {
  const { requestsPerSecond, requestsPerMinute, concurrency, gapAfterResponseMs } = rateLimit;
  const concurrencyQueue = new PQueue({ concurrency });
  const minuteQueue = new PQueue({ interval: MINUTE_MS, intervalCap: requestsPerMinute, strict: true });
  const secondQueue = new PQueue({ interval: 1_000, intervalCap: requestsPerSecond, strict: true });

  return (options) =>
    new Promise((grantPermit, reject) => {
      concurrencyQueue
        .add(async () => {
          await minuteQueue.add(() => undefined, options);
          await secondQueue.add(() => undefined, options);
          await new Promise<void>((releasePermit) => grantPermit(releasePermit));
          if (gapAfterResponseMs > 0) await delay(gapAfterResponseMs);
        }, options)
        .catch(reject);
    });
}
