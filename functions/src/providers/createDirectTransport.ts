import { clamp } from 'es-toolkit';

import type { ProviderConfig } from '../config';
import { createRateLimiter } from './createRateLimiter';
import { ProviderError } from './ProviderError';
import {
  DEFAULT_QUEUE_WAIT_MS,
  DEFAULT_TIMEOUT_MS,
  type ProviderHealth,
  type ProviderRequestOptions,
  type ProviderTransport,
} from './ProviderTransport';
import { sendHttpRequest } from './sendHttpRequest';

const DEFAULT_RETRY_AFTER_SECONDS = 30;
const FIRST_BLOCK_SECONDS = 3_600;
const MAX_PAUSE_SECONDS = 86_400;
export const DEFAULT_MAX_RESPONSE_BYTES = 8_000_000;

/** @param header A `Retry-After` value: a number of seconds or an HTTP date. */
function parseRetryAfterSeconds(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1_000;
  return Number.isNaN(seconds) ? undefined : clamp(Math.ceil(seconds), 1, MAX_PAUSE_SECONDS);
}

/** Owns the provider's whole quota, so a deployment has one for each provider, in the gateway. */
export function createDirectTransport({ name, baseUrl, userAgent, rateLimit }: ProviderConfig) {
  const acquirePermit = createRateLimiter(rateLimit);
  let pausedUntilMs = 0;
  let blockCount = 0;
  let lastOutcome: ProviderHealth = { state: 'unknown' };

  const getPauseSeconds = () => Math.ceil((pausedUntilMs - Date.now()) / 1_000);

  function assertNotPaused() {
    const retryAfterSeconds = getPauseSeconds();
    if (retryAfterSeconds > 0) throw new ProviderError(name, 'rate-limited', { retryAfterSeconds });
  }

  /** Doubles with each block that follows a pause. The concurrent responses of one block count once. */
  function recordBlock(): number {
    if (blockCount === 0 || getPauseSeconds() <= 0) blockCount += 1;
    return Math.min(FIRST_BLOCK_SECONDS * 2 ** (blockCount - 1), MAX_PAUSE_SECONDS);
  }

  async function waitForPermit(options: ProviderRequestOptions) {
    const { signal, priority = 0, maxQueueWaitMs = DEFAULT_QUEUE_WAIT_MS } = options;
    const controller = new AbortController();
    const abortWait = () => controller.abort();
    const timer = setTimeout(abortWait, maxQueueWaitMs);
    signal?.addEventListener('abort', abortWait);
    try {
      signal?.throwIfAborted();
      return await acquirePermit({ signal: controller.signal, priority });
    } catch {
      if (signal?.aborted) throw new ProviderError(name, 'cancelled');
      throw new ProviderError(name, 'rate-limited', { retryAfterSeconds: 1 });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortWait);
    }
  }

  const fetchText: ProviderTransport = async (request) => {
    const { path, query, body, signal, headers, rateLimitStatuses = [429], blockStatuses = [] } = request;
    const response = await sendHttpRequest(name, {
      url: baseUrl + path,
      method: body ? 'POST' : 'GET',
      params: query,
      data: body,
      headers: { ...headers, 'User-Agent': userAgent },
      signal,
      timeoutMs: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxResponseBytes: request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES,
    });
    const { status } = response;
    if (status === 200) return new TextDecoder().decode(response.data);

    const retryAfterSeconds = parseRetryAfterSeconds(response.headers['retry-after']);
    const isBlock = blockStatuses.includes(status);
    if (!isBlock && !rateLimitStatuses.includes(status))
      throw new ProviderError(name, status === 404 ? 'not-found' : 'http-error', {
        status,
        retryAfterSeconds,
      });
    const pauseSeconds = retryAfterSeconds ?? (isBlock ? recordBlock() : DEFAULT_RETRY_AFTER_SECONDS);
    pausedUntilMs = Math.max(pausedUntilMs, Date.now() + pauseSeconds * 1_000);
    throw new ProviderError(name, 'rate-limited', { status, retryAfterSeconds: pauseSeconds });
  };

  function recordOutcome(error?: ProviderError) {
    if (error?.kind === 'cancelled') return;
    const isFailure = error && error.kind !== 'not-found';
    lastOutcome = isFailure
      ? { state: 'failing', errorKind: error.kind, status: error.status }
      : { state: 'ok' };
    if (!isFailure) blockCount = 0;
  }

  const sendRequest: ProviderTransport = async (request) => {
    assertNotPaused();
    const releasePermit = await waitForPermit(request);
    try {
      // Another response may have started a pause while this request was queued.
      assertNotPaused();
      const text = await fetchText(request).catch((error: ProviderError) => {
        recordOutcome(error);
        throw error;
      });
      recordOutcome();
      return text;
    } finally {
      releasePermit();
    }
  };

  function getHealth(): ProviderHealth {
    const retryAfterSeconds = getPauseSeconds();
    return retryAfterSeconds > 0 ? { ...lastOutcome, state: 'paused', retryAfterSeconds } : lastOutcome;
  }

  return { sendRequest, getHealth };
}
