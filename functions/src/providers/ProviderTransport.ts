import type { ProviderErrorKind } from './ProviderError';

/** Requests at `prefetch` and below use only spare quota: together at most half of each limit. */
export const REQUEST_PRIORITIES = { prefetch: -2, job: -3, preload: -4 } as const;
export const DEFAULT_QUEUE_WAIT_MS = 5_000;
export const DEFAULT_TIMEOUT_MS = 7_000;

export interface ProviderRequestOptions {
  /** Cancels the request, whether it is queued or in flight. */
  signal?: AbortSignal;
  /** A queued request with a greater value starts first. The default is 0. */
  priority?: number;
  /** A request that is still queued after this time fails as `rate-limited`. */
  maxQueueWaitMs?: number;
  /** Bounds the time from sending to the last byte. */
  timeoutMs?: number;
}

/** For data that a response can omit. */
export const PREFETCH_OPTIONS = { priority: REQUEST_PRIORITIES.prefetch, maxQueueWaitMs: 1_000 };
// No viewer waits for a job, so its requests can outlast a burst of viewers' requests.
export const JOB_OPTIONS = { priority: REQUEST_PRIORITIES.job, maxQueueWaitMs: 120_000 };
export const PRELOAD_OPTIONS = { ...JOB_OPTIONS, priority: REQUEST_PRIORITIES.preload };

export interface ProviderRequest extends ProviderRequestOptions {
  /** Appended to the provider's base URL. */
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Makes the request a POST with this JSON body. */
  body?: object;
}

/** What an adapter sets for all of its requests. */
export interface ProtocolOptions {
  headers?: Record<string, string>;
  /** The statuses with which the provider reports an exhausted quota. The default is 429. */
  rateLimitStatuses?: number[];
  /** The statuses with which the provider reports a block of the IP address, which lasts for hours. */
  blockStatuses?: number[];
  maxResponseBytes?: number;
}

/** Resolves with the body of a response with status 200, or rejects with a `ProviderError`. */
export type ProviderTransport = (request: ProviderRequest & ProtocolOptions) => Promise<string>;

/** Holds no count and no request time, which would describe the viewers' activity. */
export interface ProviderHealth {
  /** `unknown` until the process has sent a request. */
  state: 'unknown' | 'ok' | 'failing' | 'paused';
  errorKind?: ProviderErrorKind;
  status?: number;
  retryAfterSeconds?: number;
}
