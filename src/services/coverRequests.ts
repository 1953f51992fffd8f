import axios from 'axios';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { readCachedImage } from './cachedImages';
import type { NetworkLog } from './networkLog';
import { CONSTANT_HEADERS } from './requestPolicy';

const REQUEST_TIMEOUT_MS = 20_000;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

/** The covers that an image has loaded since launch, and that are therefore in the HTTP cache. */
const browserCachedUrls = new Set<string>();

/** On a phone, the caller knows whether a request was sent. On web, `observeCoverRequests` records it. */
export function recordNativeCoverRequest(networkLog: NetworkLog, url: string): void {
  if (Platform.OS !== 'web') networkLog.recordRequest({ purpose: 'cover', method: 'GET', url });
}

/** Records the cover requests that the browser's HTTP cache did not answer, failed ones included. */
export function observeCoverRequests(networkLog: NetworkLog, coverUrl: string): void {
  if (Platform.OS !== 'web') return;
  new PerformanceObserver((list) => {
    const entries = list.getEntries() as PerformanceResourceTiming[];
    for (const { name: url, initiatorType, transferSize, responseStart } of entries) {
      if (!url.startsWith(coverUrl)) continue;
      if (initiatorType === 'img' && responseStart > 0) browserCachedUrls.add(url);
      if (transferSize > 0 || (responseStart === 0 && navigator.onLine))
        networkLog.recordRequest({ purpose: 'cover', method: 'GET', url });
    }
  }).observe({ type: 'resource' });
}

/** Resolves with no bytes when the server has no such cover. */
async function downloadCover(networkLog: NetworkLog, url: string): Promise<Uint8Array<ArrayBuffer>> {
  recordNativeCoverRequest(networkLog, url);
  const { status, headers, data } = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    headers: CONSTANT_HEADERS,
    validateStatus: null,
    // In the HTTP cache, this response would make a public list omit its request for the same cover.
    ...(Platform.OS === 'web' && { adapter: 'fetch', fetchOptions: { cache: 'no-store' } }),
  });
  // The content type excludes the pages of a proxy or of the hosting platform.
  const contentType = String(headers['content-type']);
  if (status === HTTP_OK && contentType.startsWith('image/')) return new Uint8Array(data);
  if (status === HTTP_NOT_FOUND && contentType.startsWith('application/json')) return new Uint8Array();
  throw new Error(`Cover request failed with status=${status}, contentType=${contentType}`);
}

/** Prefers a cached copy of `url` or `alternativeUrl`, so that adding a displayed title sends no request. */
export async function loadCover(networkLog: NetworkLog, url: string, alternativeUrl: string) {
  for (const cachedUrl of new Set([url, alternativeUrl])) {
    if (Platform.OS === 'web' && !browserCachedUrls.has(cachedUrl)) continue;
    const bytes = await readCachedImage(cachedUrl).catch(() => undefined);
    if (bytes?.length) return bytes;
  }
  return downloadCover(networkLog, url);
}

/** Resolves with false when the cover is not in the image cache afterwards. */
export async function prefetchCover(networkLog: NetworkLog, url: string): Promise<boolean> {
  if (Platform.OS !== 'web' && (await Image.getCachePathAsync(url))) return true;
  recordNativeCoverRequest(networkLog, url);
  return Image.prefetch(url, { cachePolicy: 'disk', headers: CONSTANT_HEADERS });
}
