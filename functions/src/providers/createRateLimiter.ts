import PQueue from 'p-queue';

import { MINUTE_MS } from '@mitacho/core/duration';

import type { RateLimit } from '../config';
import { REQUEST_PRIORITIES } from './ProviderTransport';

interface PermitOptions {
  /** Removes the waiting entry from the queue. It must not abort after the permit has been granted. */
  signal: AbortSignal;
  priority: number;
}

/** Resolves, when one request may start, with the function to call after its response. */
export type AcquirePermit = (options: PermitOptions) => Promise<() => void>;

/** Grants `permitCount` permits. One that was used for a request returns `holdMs` after its release. */
function createSemaphore(permitCount: number, holdMs: number) {
  const queue = new PQueue({ concurrency: permitCount });
  return (options: PermitOptions) =>
    new Promise<(wasUsed: boolean) => void>((grantPermit, reject) => {
      const holdPermit = () =>
        new Promise<void>((returnPermit) =>
          grantPermit((wasUsed) =>
            wasUsed && holdMs > 0 ? setTimeout(returnPermit, holdMs).unref() : returnPermit(),
          ),
        );
      queue.add(holdPermit, options).catch(reject);
    });
}

/**
 * Each window is measured from the response, which follows the request's arrival. Network delays therefore
 * cannot move more than the limit into one of the provider's windows.
 */
function createSemaphores(rateLimit: RateLimit, share: number) {
  return [
    createSemaphore(Math.ceil(rateLimit.requestsPerMinute * share), MINUTE_MS),
    createSemaphore(Math.ceil(rateLimit.requestsPerSecond * share), 1_000),
    createSemaphore(Math.ceil(rateLimit.concurrency * share), rateLimit.gapAfterResponseMs),
  ];
}

export function createRateLimiter(rateLimit: RateLimit): AcquirePermit {
  const semaphores = createSemaphores(rateLimit, 1);
  // Priority alone would let background requests use up a minute's quota just before a viewer needs it.
  const spareSemaphores = [...createSemaphores(rateLimit, 0.5), ...semaphores];

  return async (options) => {
    const releases: ((wasUsed: boolean) => void)[] = [];
    const releasePermits = (wasUsed: boolean) => releases.forEach((releasePermit) => releasePermit(wasUsed));
    try {
      for (const acquirePermit of options.priority > REQUEST_PRIORITIES.prefetch
        ? semaphores
        : spareSemaphores)
        releases.push(await acquirePermit(options));
    } catch (error) {
      releasePermits(false);
      throw error;
    }
    return () => releasePermits(true);
  };
}
