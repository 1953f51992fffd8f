import axios, { isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import type { z } from 'zod';

import { apiErrorResponseSchema } from '@mitacho/core/catalogue/apiError';

import type { RequestOptions } from './animeApi';
import { ApiError } from './ApiError';
import type { NetworkLog, RequestPurpose } from '../network/NetworkLog';

const REQUEST_TIMEOUT_MS = 20_000;
const RATE_LIMIT_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1_000;
const HTTP_TOO_MANY_REQUESTS = 429;

export interface ApiConnection {
  apiUrl: string;
  headers: Record<string, string> | undefined;
  networkLog: NetworkLog;
}

export interface ApiRequest<Result> extends RequestOptions {
  purpose: RequestPurpose;
  path: string;
  body?: object;
  schema: z.ZodType<Result>;
}

function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error) || !error.response) return new ApiError('network');
  // The hosting platform sends its own 429 responses, without the API's error body.
  if (error.response.status === HTTP_TOO_MANY_REQUESTS) return new ApiError('rate-limited');
  const { data } = apiErrorResponseSchema.safeParse(error.response.data);
  return new ApiError(data?.error.code ?? 'unavailable', data?.error.message);
}

export async function sendApiRequest<Result>(
  { apiUrl, headers, networkLog }: ApiConnection,
  request: ApiRequest<Result>,
): Promise<Result> {
  const { purpose, path, body, schema, signal, onRateLimit } = request;
  const url = apiUrl + path;
  const method = body ? 'POST' : 'GET';
  // React Native sends cookies unless withCredentials is false.
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, withCredentials: false, headers });
  axiosRetry(client, {
    retries: RATE_LIMIT_RETRY_COUNT,
    retryCondition: (error) => error.response?.status === HTTP_TOO_MANY_REQUESTS,
    retryDelay: (retryCount) => FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1),
    shouldResetTimeout: true,
    onRetry: () => onRateLimit?.(),
  });
  // An interceptor runs once per attempt, so retries are recorded too.
  client.interceptors.request.use((config) => {
    if (!signal?.aborted)
      networkLog.recordRequest({ purpose, method, url, body: body && JSON.stringify(body) });
    return config;
  });

  const response = await client
    .request<unknown>({ url, method, signal, data: body })
    .catch((error: unknown) => Promise.reject(convertToApiError(error)));
  const result = schema.safeParse(response.data);
  if (!result.success)
    throw new ApiError('invalid-response', `Response of ${purpose} does not match its schema`);
  return result.data;
}
