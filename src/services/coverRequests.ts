import axios from 'axios';
import { Platform } from 'react-native';

import type { NetworkLog } from './networkLog';
import { CONSTANT_HEADERS } from './requestPolicy';

const REQUEST_TIMEOUT_MS = 20_000;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

/** On a phone, the caller knows whether a request was sent. On web, `observeCoverRequests` records it. */
export function recordNativeCoverRequest(networkLog: NetworkLog, url: string): void {
  if (Platform.OS !== 'web') networkLog.recordRequest({ purpose: 'cover', method: 'GET', url });
}

/** Records the cover requests that the browser's HTTP cache did not answer. */
export function observeCoverRequests(networkLog: NetworkLog, coverUrl: string): void {
  if (Platform.OS !== 'web') return;
  new PerformanceObserver((list) => {
    for (const { name: url, transferSize } of list.getEntries() as PerformanceResourceTiming[])
      if (url.startsWith(coverUrl) && transferSize > 0)
        networkLog.recordRequest({ purpose: 'cover', method: 'GET', url });
  }).observe({ type: 'resource' });
}

/** Resolves with no bytes when the server has no such cover. */
export async function downloadCover(networkLog: NetworkLog, url: string): Promise<Uint8Array<ArrayBuffer>> {
  recordNativeCoverRequest(networkLog, url);
  const { status, headers, data } = await axios.get<ArrayBuffer>(url, {
    responseType: 'arraybuffer',
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    headers: CONSTANT_HEADERS,
    validateStatus: null,
  });
  // The content type excludes the pages of a proxy or of the hosting platform.
  const contentType = String(headers['content-type']);
  if (status === HTTP_OK && contentType.startsWith('image/')) return new Uint8Array(data);
  if (status === HTTP_NOT_FOUND && contentType.startsWith('application/json')) return new Uint8Array();
  throw new Error(`Cover request failed with status=${status}, contentType=${contentType}`);
}
