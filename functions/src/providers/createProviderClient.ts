import { attempt, clamp } from 'es-toolkit';
import type { z } from 'zod';

import type { ProviderConfig } from '../config';
import { createRateLimiter } from './createRateLimiter';
import { ProviderError } from './ProviderError';
import { sendHttpRequest } from './sendHttpRequest';

const DEFAULT_RETRY_AFTER_SECONDS = 30;
const MAX_RETRY_AFTER_SECONDS = 3_600;

export interface ProviderRequestOptions {
  /** Cancels the request, whether it is queued or in flight. */
  signal?: AbortSignal;
  /** A queued request with a greater value starts first. The default is 0. */
  priority?: number;
  /** A request that is still queued after this time fails as `rate-limited`. The default is 5 s. */
  maxQueueWaitMs?: number;
  /** Bounds the time from sending to the last byte. The default is 7 s. */
  timeoutMs?: number;
}

export interface ProviderRequest extends ProviderRequestOptions {
  /** Appended to the provider's base URL. */
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Makes the request a POST with this JSON body. */
  body?: object;
}

/** Every method rejects with a `ProviderError`. */
export interface ProviderClient {
  requestText: (request: ProviderRequest) => Promise<string>;
  /** Parses the body as JSON, whatever its content type, and validates it against `schema`. */
  requestJson: <Body>(request: ProviderRequest, schema: z.ZodType<Body>) => Promise<Body>;
}

export interface ProviderClientOptions {
  headers?: Record<string, string>;
  /** The statuses with which the provider reports an exhausted quota. */
  rateLimitStatuses?: number[];
  maxResponseBytes?: number;
}

/** @param header A `Retry-After` value: a number of seconds or an HTTP date. */
function parseRetryAfterSeconds(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1_000;
  return Number.isNaN(seconds) ? undefined : clamp(Math.ceil(seconds), 1, MAX_RETRY_AFTER_SECONDS);
}

/** The client owns the provider's request queue, so a process creates one client per provider. */
export function createProviderClient(
  { name, baseUrl, userAgent, rateLimit }: ProviderConfig,
  { headers, rateLimitStatuses = [429], maxResponseBytes = 8_000_000 }: ProviderClientOptions = {},
): ProviderClient {
  const acquirePermit = createRateLimiter(rateLimit);
  let blockedUntilMs = 0;

  function assertNotBlocked() {
    const retryAfterSeconds = Math.ceil((blockedUntilMs - Date.now()) / 1_000);
    if (retryAfterSeconds > 0) throw new ProviderError(name, 'rate-limited', { retryAfterSeconds });
  }

  async function waitForPermit({ signal, priority = 0, maxQueueWaitMs = 5_000 }: ProviderRequestOptions) {
    const controller = new AbortController();
    const abortWait = () => controller.abort();
    const timer = setTimeout(abortWait, maxQueueWaitMs);
    signal?.addEventListener('abort', abortWait);
    try {
      signal?.throwIfAborted();
      return await acquirePermit({ signal: controller.signal, priority });
    } catch {
      if (signal?.aborted) throw new ProviderError(name, 'cancelled');
      throw new ProviderError(name, 'rate-limited', { retryAfterSeconds: Math.ceil(maxQueueWaitMs / 1_000) });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortWait);
    }
  }

  async function sendRequest({ path, query, body, signal, timeoutMs = 7_000 }: ProviderRequest) {
    // Another response may have started a block while this request was queued.
    assertNotBlocked();
    const response = await sendHttpRequest(name, {
      url: baseUrl + path,
      method: body ? 'POST' : 'GET',
      params: query,
      data: body,
      headers: { ...headers, 'User-Agent': userAgent },
      signal,
      timeoutMs,
      maxResponseBytes,
    });
    const { status } = response;
    if (status === 200) return new TextDecoder().decode(response.data);

    const retryAfterSeconds = parseRetryAfterSeconds(response.headers['retry-after']);
    if (!rateLimitStatuses.includes(status))
      throw new ProviderError(name, status === 404 ? 'not-found' : 'http-error', {
        status,
        retryAfterSeconds,
      });
    const blockSeconds = retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
    blockedUntilMs = Math.max(blockedUntilMs, Date.now() + blockSeconds * 1_000);
    throw new ProviderError(name, 'rate-limited', { status, retryAfterSeconds: blockSeconds });
  }

  async function requestText(request: ProviderRequest): Promise<string> {
    assertNotBlocked();
    const releasePermit = await waitForPermit(request);
    return sendRequest(request).finally(releasePermit);
  }

  return {
    requestText,
    async requestJson(request, schema) {
      const text = await requestText(request);
      const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
      const result = syntaxError ? undefined : schema.safeParse(json);
      if (!result?.success) throw new ProviderError(name, 'invalid-response');
      return result.data;
    },
  };
}
