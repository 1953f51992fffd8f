import axios, { isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import type { z } from 'zod';

import { type AnimeCache, animeCacheSchema, type CoverSize } from '@mitacho/core/catalogue/anime';
import {
  type AnimeDetail,
  animeDetailSchema,
  type PreviewRequest,
  type ThemeSong,
  themeSongSchema,
} from '@mitacho/core/catalogue/animeDetail';
import { apiErrorResponseSchema } from '@mitacho/core/catalogue/apiError';
import type { ApiErrorCode } from '@mitacho/core/catalogue/apiError';
import {
  type PopularAnime,
  popularAnimeSchema,
  SEARCH_CONTENT_TYPE,
  type SearchFacets,
  searchFacetsSchema,
  type SearchRequest,
  type SearchResponse,
  searchResponseSchema,
  type SeasonResponse,
  seasonResponseSchema,
} from '@mitacho/core/catalogue/catalogueApi';
import { parseLeniently } from '@mitacho/core/catalogue/parseLeniently';
import type { YearSeason } from '@mitacho/core/catalogue/season';
import {
  type TitleListManifest,
  titleListManifestSchema,
  type TitlePage,
  titlePageSchema,
} from '@mitacho/core/catalogue/titlePage';
import { type ScheduleResponse, scheduleResponseSchema } from '@mitacho/core/schedule/schedule';

import type { NetworkLog, RequestPurpose } from './networkLog';

export type RequestFailureCode = ApiErrorCode | 'network' | 'cancelled' | 'invalid-response';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: RequestFailureCode,
    message = `Request failed with code=${code}`,
  ) {
    super(message);
  }
}

export function getFailureCode(error: unknown): RequestFailureCode {
  return error instanceof ApiError ? error.code : 'unavailable';
}

const REQUEST_TIMEOUT_MS = 20_000;
const RATE_LIMIT_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1_000;
const HTTP_TOO_MANY_REQUESTS = 429;

interface ApiConnection {
  apiUrl: string;
  headers: Record<string, string> | undefined;
  networkLog: NetworkLog;
}

interface ApiRequest<Result> extends RequestOptions {
  purpose: RequestPurpose;
  path: string;
  body?: object;
  /** Set for a request that nobody waits for, whose retries would add to the load. */
  skipsRetries?: boolean;
  contentType?: string;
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

async function sendApiRequest<Result>(
  { apiUrl, headers, networkLog }: ApiConnection,
  request: ApiRequest<Result>,
): Promise<Result> {
  const { purpose, path, body, contentType = 'application/json', schema, signal, onRateLimit } = request;
  const url = apiUrl + path;
  const method = body ? 'POST' : 'GET';
  // React Native sends cookies unless withCredentials is false.
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, withCredentials: false, headers });
  axiosRetry(client, {
    retries: request.skipsRetries ? 0 : RATE_LIMIT_RETRY_COUNT,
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
    .request<unknown>({
      url,
      method,
      signal,
      data: body && JSON.stringify(body),
      headers: body && { 'Content-Type': contentType },
    })
    .catch((error: unknown) => Promise.reject(convertToApiError(error)));
  const result = parseLeniently(schema, response.data);
  if (!result.success)
    throw new ApiError('invalid-response', `Response of ${purpose} does not match its schema`);
  return result.data;
}

export interface RequestOptions {
  /** Cancels the request and its remaining retries. */
  signal?: AbortSignal;
  /** Called when an HTTP 429 response starts a backoff delay. */
  onRateLimit?: () => void;
}

/** The app's own endpoints. Every request rejects with an `ApiError`. */
export interface AnimeApi {
  searchAnime: (request: SearchRequest, options?: RequestOptions) => Promise<SearchResponse>;
  getSearchFacets: (options?: RequestOptions) => Promise<SearchFacets>;
  getPopularAnime: (options?: RequestOptions) => Promise<PopularAnime>;
  getSeason: (yearSeason: YearSeason, options?: RequestOptions) => Promise<SeasonResponse>;
  getTitleListManifest: (options?: RequestOptions) => Promise<TitleListManifest>;
  getTitlePage: (version: string, pageIndex: number, options?: RequestOptions) => Promise<TitlePage>;
  getTitleChanges: (date: string, options?: RequestOptions) => Promise<TitlePage>;
  /** Only for a title that the viewer opens: the request reveals `animeId`. */
  getAnime: (animeId: number, options?: RequestOptions) => Promise<AnimeCache>;
  getDetail: (animeId: number, options?: RequestOptions) => Promise<AnimeDetail>;
  getPreview: (request: PreviewRequest, options?: RequestOptions) => Promise<ThemeSong>;
  getSchedule: (options?: RequestOptions) => Promise<ScheduleResponse>;
  /** Built from the app's configuration, so that no response can direct an image request to another host. */
  getCoverUrl: (animeId: number, size: CoverSize) => string;
}

export function createAnimeApi({ coverUrl, ...connection }: ApiConnection & { coverUrl: string }): AnimeApi {
  const sendRequest = <Result>(request: ApiRequest<Result>) => sendApiRequest(connection, request);
  return {
    searchAnime: (body, options) =>
      sendRequest({
        ...options,
        purpose: 'search',
        path: '/search',
        body,
        contentType: SEARCH_CONTENT_TYPE,
        schema: searchResponseSchema,
      }),
    getSearchFacets: (options) =>
      sendRequest({
        ...options,
        purpose: 'searchFacets',
        path: '/search-facets',
        schema: searchFacetsSchema,
      }),
    getPopularAnime: (options) =>
      sendRequest({
        ...options,
        purpose: 'popularAnime',
        path: '/popular-anime',
        schema: popularAnimeSchema,
      }),
    getSeason: ({ year, season }, options) =>
      sendRequest({
        ...options,
        purpose: 'season',
        path: `/season/${year}/${season}`,
        schema: seasonResponseSchema,
      }),
    getTitleListManifest: (options) =>
      sendRequest({
        ...options,
        purpose: 'metadata',
        path: '/catalogue/manifest',
        schema: titleListManifestSchema,
      }),
    getTitlePage: (version, pageIndex, options) =>
      sendRequest({
        ...options,
        purpose: 'metadata',
        path: `/catalogue/${version}/${pageIndex}`,
        schema: titlePageSchema,
      }),
    getTitleChanges: (date, options) =>
      sendRequest({
        ...options,
        purpose: 'metadata',
        path: `/catalogue-changes/${date}`,
        schema: titlePageSchema,
      }),
    getAnime: (animeId, options) =>
      sendRequest({ ...options, purpose: 'detail', path: `/anime/${animeId}`, schema: animeCacheSchema }),
    getDetail: (animeId, options) =>
      sendRequest({ ...options, purpose: 'detail', path: `/detail/${animeId}`, schema: animeDetailSchema }),
    getPreview: ({ animeId, kind, order, song, isPrefetch }, options) =>
      sendRequest({
        ...options,
        purpose: 'previewLookup',
        path: '/preview',
        body: { animeId, kind, order, song, isPrefetch },
        skipsRetries: isPrefetch,
        schema: themeSongSchema,
      }),
    getSchedule: (options) =>
      sendRequest({ ...options, purpose: 'schedule', path: '/schedule', schema: scheduleResponseSchema }),
    getCoverUrl: (animeId, size) => `${coverUrl}/${animeId}?size=${size}`,
  };
}
