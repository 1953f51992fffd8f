import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import type { ProviderName } from '../config';
import { ProviderError, type ProviderErrorKind } from './ProviderError';

interface HttpRequest extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'headers'> {
  url: string;
  timeoutMs: number;
  maxResponseBytes: number;
  signal?: AbortSignal;
}

/**
 * Sends one request and resolves with its response, whatever the status. Redirects are not followed,
 * so a request reaches only the host in `url`.
 *
 * @throws ProviderError in place of the axios error, which holds the whole request.
 */
export async function sendHttpRequest(
  provider: ProviderName,
  { timeoutMs, maxResponseBytes, signal, ...request }: HttpRequest,
): Promise<AxiosResponse<Buffer>> {
  // The axios `timeout` option does not bound the time that a body takes to arrive.
  const timeoutSignal = AbortSignal.timeout(timeoutMs);

  function getErrorKind(error: unknown): ProviderErrorKind {
    if (signal?.aborted) return 'cancelled';
    if (timeoutSignal.aborted) return 'timeout';
    return isAxiosError(error) && error.message.startsWith('maxContentLength')
      ? 'response-too-large'
      : 'unreachable';
  }

  try {
    return await axios.request<Buffer>({
      ...request,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      responseType: 'arraybuffer',
      maxContentLength: maxResponseBytes,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch (error) {
    throw new ProviderError(provider, getErrorKind(error));
  }
}
