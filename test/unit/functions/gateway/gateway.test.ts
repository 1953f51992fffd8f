import { range } from 'es-toolkit';
import express from 'express';

import { createGatewayApp } from '../../../../functions/src/gateway/createGatewayApp';
import { createRemoteGateway } from '../../../../functions/src/gateway/createRemoteGateway';
import { connectProviders, createLocalGateway } from '../../../../functions/src/gateway/ProviderGateway';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

const AUTHORIZATION = 'Bearer id-token';
let providerServer: HttpServer;
let gatewayServer: HttpServer;
let providerRequests: express.Request[];

const connectInstance = (authorization = AUTHORIZATION) =>
  createRemoteGateway(gatewayServer.url, () => Promise.resolve(authorization));

beforeEach(async () => {
  providerRequests = [];
  providerServer = await startHttpServer(
    express().use(express.json(), (request, response) => {
      providerRequests.push(request);
      response.status(Number(request.query.status ?? 200)).send('応答');
    }),
  );
  const config = buildFunctionsConfig({
    CATALOGUE_BASE_URL: providerServer.url,
    CATALOGUE_REQUESTS_PER_MINUTE: '4',
  });
  // The first handler stands in for the platform's check of the ID token.
  gatewayServer = await startHttpServer(
    express()
      .use((request, response, next) =>
        request.headers.authorization === AUTHORIZATION ? next() : void response.sendStatus(403),
      )
      .use(createGatewayApp(createLocalGateway(config))),
  );
});
afterEach(() => Promise.all([providerServer.close(), gatewayServer.close()]));

it("forwards the adapter's request, and not the ID token", async () => {
  const request = {
    path: '/a',
    query: { q: '葬', page: undefined },
    body: { id: 1 },
    headers: { 'X-Server-Key': 'key' },
  };
  expect(await connectInstance().sendRequest('catalogue', request)).toBe('応答');
  expect(providerRequests).toMatchObject([
    { url: '/a?q=%E8%91%AC', body: { id: 1 }, headers: { 'x-server-key': 'key' } },
  ]);
  expect(providerRequests[0]?.headers.authorization).toBeUndefined();
});

it('shares one quota between three instances', async () => {
  const results = await Promise.allSettled(
    range(3).flatMap((instanceIndex) => {
      const { sendRequest } = connectInstance();
      return range(4).map((index) =>
        sendRequest('catalogue', { path: `/${instanceIndex}/${index}`, maxQueueWaitMs: 50 }),
      );
    }),
  );
  expect(providerRequests).toHaveLength(4);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(8).fill({ reason: { kind: 'rate-limited' } }),
  );
});

it("applies one instance's block to the others, and reports it", async () => {
  expect(await connectInstance().getHealth()).toEqual({ catalogue: { state: 'unknown' } });
  for (const status of [403, 200])
    await expect(
      connectInstance().sendRequest('catalogue', { path: '/', query: { status }, blockStatuses: [403] }),
    ).rejects.toMatchObject({ kind: 'rate-limited' });
  expect(providerRequests).toHaveLength(1);
  expect(await connectInstance().getHealth()).toMatchObject({ catalogue: { state: 'paused', status: 403 } });
});

it.each([
  ['job', AbortSignal.abort(), new AbortController().signal],
  ['request', new AbortController().signal, AbortSignal.abort()],
])('sends nothing once the signal of the %s has aborted', async (_owner, jobSignal, requestSignal) => {
  const { providers } = connectProviders(buildFunctionsConfig(), connectInstance(), { signal: jobSignal });
  await expect(providers.catalogue.transport?.({ path: '/', signal: requestSignal })).rejects.toMatchObject({
    kind: 'cancelled',
  });
  expect(providerRequests).toEqual([]);
});

it('refuses a path without a leading slash', async () => {
  await expect(connectInstance().sendRequest('catalogue', { path: '?page=1' })).rejects.toMatchObject({
    status: 400,
  });
  expect(providerRequests).toEqual([]);
});

it('names the missing role when the platform refuses the token', async () => {
  await expect(connectInstance('Bearer other').sendRequest('catalogue', { path: '/' })).rejects.toThrow(
    'roles/run.invoker',
  );
});
