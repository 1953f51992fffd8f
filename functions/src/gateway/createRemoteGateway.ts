import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import { gatewayHealthSchema, gatewayResponseSchema } from './gatewayProtocol';
import type { ProviderGateway } from './ProviderGateway';
import type { ProviderName } from '../config';
import { OperatorError } from '../OperatorError';
import { DEFAULT_MAX_RESPONSE_BYTES } from '../providers/createDirectTransport';
import { ProviderError } from '../providers/ProviderError';
import { DEFAULT_QUEUE_WAIT_MS, DEFAULT_TIMEOUT_MS } from '../providers/ProviderTransport';
import { sendHttpRequest } from '../providers/sendHttpRequest';

const COLD_START_TIMEOUT_MS = 10_000;

interface GatewayCall {
  path: string;
  data?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** @param getAuthorization Returns the header value with which the platform admits this process to the function at `url`. */
export function createRemoteGateway(
  url: string,
  getAuthorization?: () => Promise<string | null>,
): ProviderGateway {
  async function callGateway<Body>(provider: ProviderName, call: GatewayCall, schema: z.ZodType<Body>) {
    const { path, data, timeoutMs = 0, signal } = call;
    const response = await sendHttpRequest(provider, {
      url: url + path,
      method: data ? 'POST' : 'GET',
      data,
      headers: getAuthorization && { Authorization: await getAuthorization() },
      signal,
      timeoutMs: timeoutMs + COLD_START_TIMEOUT_MS,
      // JSON escapes enlarge the provider's body.
      maxResponseBytes: 4 * DEFAULT_MAX_RESPONSE_BYTES,
    });
    const { status } = response;
    if (status === 401 || status === 403)
      throw new OperatorError(`callProvider returned status=${status}; grant roles/run.invoker`);
    // The platform answers 429 when the one instance has no free request slot.
    if (status === 429) throw new ProviderError(provider, 'rate-limited', { retryAfterSeconds: 5 });
    const [, body] = attempt(() => schema.parse(JSON.parse(response.data.toString())));
    if (status !== 200 || !body) throw new ProviderError(provider, 'unreachable', { status });
    return body;
  }

  return {
    async sendRequest(provider, { signal, ...request }) {
      const { maxQueueWaitMs = DEFAULT_QUEUE_WAIT_MS, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
      const result = await callGateway(
        provider,
        { path: '/requests', data: { ...request, provider }, timeoutMs: maxQueueWaitMs + timeoutMs, signal },
        gatewayResponseSchema,
      );
      if ('error' in result) throw new ProviderError(provider, result.error.kind, result.error);
      return result.text;
    },
    getHealth: () => callGateway('catalogue', { path: '/health' }, gatewayHealthSchema),
  };
}
