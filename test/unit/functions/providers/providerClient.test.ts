import type { IncomingMessage, RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import type { Environment } from '../../../../functions/src/config';
import { createProviderClient } from '../../../../functions/src/providers/createProviderClient';
import { createRateLimiter } from '../../../../functions/src/providers/createRateLimiter';
import {
  type ProtocolOptions,
  REQUEST_PRIORITIES,
} from '../../../../functions/src/providers/ProviderTransport';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

describe('createProviderClient', () => {
  let server: HttpServer;
  let requests: IncomingMessage[];

  async function createClient(listener: RequestListener, options?: ProtocolOptions, variables?: Environment) {
    requests = [];
    server = await startHttpServer((request, response) => {
      requests.push(request);
      listener(request, response);
    });
    const config = buildFunctionsConfig({ CATALOGUE_BASE_URL: `${server.url}/v4`, ...variables });
    return createProviderClient(config.providers.catalogue, options);
  }

  afterEach(() => server.close());

  it('encodes the query, identifies the operator and validates the body', async () => {
    const client = await createClient((_request, response) => response.end('\ufeff\n{"title":"葬送"}'));
    const body = await client.requestJson(
      { path: '/anime', query: { q: 'a&b=葬' } },
      z.object({ title: z.string() }),
    );
    expect(body).toEqual({ title: '葬送' });
    expect(requests[0]?.url).toBe('/v4/anime?q=a%26b%3D%E8%91%AC');
    expect(requests[0]?.headers['user-agent']).toContain('(+https://contact.invalid/)');
  });

  it.each<[string, RequestListener, object]>([
    ['404', (_request, response) => response.writeHead(404).end(), { kind: 'not-found' }],
    ['500', (_request, response) => response.writeHead(500).end(), { kind: 'http-error', status: 500 }],
    [
      'a redirect',
      (_request, response) => response.writeHead(302, { Location: '/other' }).end(),
      { status: 302 },
    ],
    ['HTML', (_request, response) => response.end('<html>'), { kind: 'invalid-response' }],
    ['another shape', (_request, response) => response.end('{"status":500}'), { kind: 'invalid-response' }],
    ['a reset connection', (request) => request.socket.destroy(), { kind: 'unreachable' }],
    ['a large body', (_request, response) => response.end('x'.repeat(2_000)), { kind: 'response-too-large' }],
    [
      'a body that is large after decompression',
      (_request, response) =>
        response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('x'.repeat(100_000))),
      { kind: 'response-too-large' },
    ],
  ])('reports %s without the request', async (_name, listener, expectedError) => {
    const client = await createClient(listener, { maxResponseBytes: 1_000 });
    const error = await client
      .requestJson({ path: '/anime', query: { q: 'marker' } }, z.object({ data: z.string() }))
      .catch((reason: unknown) => reason);
    expect(error).toMatchObject(expectedError);
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('marker');
    expect(requests).toHaveLength(1);
  });

  it('times out on a body that never ends', async () => {
    const client = await createClient((_request, response) => response.write('{'));
    await expect(client.requestText({ path: '/', timeoutMs: 100 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it('cancels a request in flight, and sends none with an aborted signal', async () => {
    const controller = new AbortController();
    const client = await createClient(() => controller.abort());
    const request = { path: '/', signal: controller.signal };
    await expect(client.requestText(request)).rejects.toMatchObject({ kind: 'cancelled' });
    await expect(client.requestText(request)).rejects.toMatchObject({ kind: 'cancelled' });
    expect(requests).toHaveLength(1);
  });

  it.each([429, 403])('sends nothing until Retry-After of status %i has passed', async (status) => {
    const client = await createClient(
      (_request, response) =>
        response.writeHead(requests.length === 1 ? status : 200, { 'Retry-After': '600' }).end('ok'),
      { rateLimitStatuses: [403, 429] },
    );
    await expect(client.requestText({ path: '/' })).rejects.toMatchObject({
      kind: 'rate-limited',
      retryAfterSeconds: 600,
    });
    await expect(client.requestText({ path: '/' })).rejects.toMatchObject({ kind: 'rate-limited' });
    expect(requests).toHaveLength(1);

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
    await expect(client.requestText({ path: '/' }).finally(() => clock.mockRestore())).resolves.toBe('ok');
  });

  it('pauses for an hour after a block, and twice as long after each further one, up to a day', async () => {
    const client = await createClient((_request, response) => response.writeHead(403).end(), {
      blockStatuses: [403],
    });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    for (const hours of [1, 2, 4, 8, 16, 24]) {
      await expect(client.requestText({ path: '/' })).rejects.toMatchObject({
        retryAfterSeconds: hours * 3_600,
      });
      clock.mockReturnValue(Date.now() + hours * 3_600_000 - 1_000);
      await expect(client.requestText({ path: '/' })).rejects.toMatchObject({ retryAfterSeconds: 1 });
      clock.mockReturnValue(Date.now() + 1_000);
    }
    clock.mockRestore();
    expect(requests).toHaveLength(6);
  });

  it('refuses a request that waits too long for the quota', async () => {
    const client = await createClient(
      (_request, response) => response.end('ok'),
      {},
      { CATALOGUE_REQUESTS_PER_MINUTE: '1' },
    );
    await client.requestText({ path: '/' });
    await expect(client.requestText({ path: '/', maxQueueWaitMs: 20 })).rejects.toMatchObject({
      kind: 'rate-limited',
    });
    expect(requests).toHaveLength(1);
  });
});

describe('createRateLimiter', () => {
  beforeEach(() => jest.useFakeTimers({ now: 1_000_000, doNotFake: ['queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  /** Queues one request per priority, each taking `durationMs`, and returns their start times. */
  async function getStartTimes(variables: Environment, priorities: number[], durationMs: number) {
    const acquirePermit = createRateLimiter(buildFunctionsConfig(variables).providers.catalogue.rateLimit);
    const queuedAtMs = Date.now();
    const startTimes = priorities.map(async (priority) => {
      setTimeout(await acquirePermit({ signal: new AbortController().signal, priority }), durationMs);
      return Date.now() - queuedAtMs;
    });
    await jest.advanceTimersByTimeAsync(120_000);
    return Promise.all(startTimes);
  }

  it('keeps both the limit per second and the limit per minute', async () => {
    const variables = { CATALOGUE_REQUESTS_PER_SECOND: '2', CATALOGUE_REQUESTS_PER_MINUTE: '3' };
    expect(await getStartTimes(variables, [0, 0, 0, 0], 10)).toEqual([0, 0, 1_010, 60_010]);
  });

  it('keeps half of the quota from background requests', async () => {
    const { preload } = REQUEST_PRIORITIES;
    const variables = { CATALOGUE_REQUESTS_PER_MINUTE: '4' };
    expect(await getStartTimes(variables, [preload, preload, preload, 0, 0], 10)).toEqual([
      0, 0, 60_010, 0, 0,
    ]);
  });

  it('measures the gap from the response, and starts the greater priority first', async () => {
    const variables = { CATALOGUE_CONCURRENCY: '1', CATALOGUE_GAP_AFTER_RESPONSE_MS: '1000' };
    expect(await getStartTimes(variables, [0, 0, 1], 300)).toEqual([0, 2_600, 1_300]);
  });
});
