import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createAnimeApi } from '@/services/animeApi';
import { createNetworkLog } from '@/services/networkLog';

const EMPTY_RESULT = { results: [], totalCount: 0 };
/** Separates the backoff timers from the request timeout. */
const MAX_BACKOFF_MS = 10_000;
let server: Server;

/** The last of `responses` answers every further request. */
async function startApi(...responses: [status: number, body?: object][]) {
  let requestCount = 0;
  server = createServer((_request, response) => {
    const [status, body] = responses[Math.min(requestCount++, responses.length - 1)]!;
    response
      .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const networkLog = createNetworkLog();
  return {
    api: createAnimeApi({ apiUrl, coverUrl: apiUrl, headers: undefined, networkLog }),
    networkLog,
    getRequestCount: () => requestCount,
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close();
});

it('retries HTTP 429 after 1, 2 and 4 seconds, records each attempt, and then fails', async () => {
  const { api, networkLog } = await startApi([429]);
  const realSetTimeout = setTimeout;
  const backoffDelaysMs: number[] = [];
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs = 0) => {
    if (delayMs > MAX_BACKOFF_MS) return realSetTimeout(callback, delayMs);
    backoffDelaysMs.push(delayMs);
    return realSetTimeout(callback, 0);
  });
  const onRateLimit = jest.fn();

  await expect(api.searchAnime({ keyword: 'a' }, { onRateLimit })).rejects.toMatchObject({
    code: 'rate-limited',
  });

  expect(backoffDelaysMs).toEqual([1_000, 2_000, 4_000]);
  expect(onRateLimit).toHaveBeenCalledTimes(3);
  expect(networkLog.getRecords().map((record) => record.body)).toEqual(Array(4).fill('{"keyword":"a"}'));
});

it('sends no retry after cancellation', async () => {
  const { api, getRequestCount } = await startApi([429], [200, EMPTY_RESULT]);
  const controller = new AbortController();
  const onRateLimit = () => void setTimeout(() => controller.abort(), 10);
  await expect(
    api.searchAnime({ keyword: 'a' }, { signal: controller.signal, onRateLimit }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(getRequestCount()).toBe(1);
});

it.each([
  [502, { error: { code: 'provider-failed', message: '' } }, 'provider-failed'],
  [500, undefined, 'unavailable'],
  [200, { results: 'none' }, 'invalid-response'],
])('reports HTTP %i with %j as %s without a retry', async (status, body, code) => {
  const { api, getRequestCount } = await startApi([status, body]);
  await expect(api.searchAnime({ keyword: 'a' })).rejects.toMatchObject({ code });
  expect(getRequestCount()).toBe(1);
});
