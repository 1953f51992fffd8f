import type { IncomingMessage, RequestListener } from 'node:http';

import { createApp } from '../../../../functions/src/api/createApp';
import { createCoverRouter } from '../../../../functions/src/covers/createCoverRouter';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { createMemoryCatalogueStore } from '../../../fakes/createMemoryCatalogueStore';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

jest.mock('firebase-functions/logger');

let imageServer: HttpServer;
let unlistedServer: HttpServer;
let coverServer: HttpServer;
const serveImage = jest.fn<void, Parameters<RequestListener>>();
const serveUnlistedImage = jest.fn<void, Parameters<RequestListener>>((_request, response) => response.end());

function setImageResponse(status: number, headers: Record<string, string>, body?: string) {
  serveImage.mockImplementation((request: IncomingMessage, response) =>
    response.writeHead(status, headers).end(body ?? request.url),
  );
}

beforeEach(async () => {
  imageServer = await startHttpServer(serveImage);
  unlistedServer = await startHttpServer(serveUnlistedImage);
  const buildSources = (url: string) => ({ small: `${url}/small`, large: `${url}/large` });
  const store = createMemoryCatalogueStore({
    titles: [],
    covers: [
      [1, buildSources(imageServer.url)],
      [2, buildSources(unlistedServer.url)],
      [3, buildSources(`${imageServer.url}@${new URL(unlistedServer.url).host}`)],
      [4, buildSources('not a URL')],
    ],
  });
  coverServer = await startHttpServer(
    createApp([createCoverRouter(buildFunctionsConfig({ COVER_HOSTS: imageServer.url }), store)]),
  );
});
beforeEach(() => serveImage.mockReset());
afterEach(() => Promise.all([imageServer, unlistedServer, coverServer].map((server) => server.close())));

it.each([
  ['/1', '/small'],
  ['/1?size=large', '/large'],
])('serves %s with long-lived cache headers and no header of the image host', async (path, expectedBody) => {
  setImageResponse(200, { 'Content-Type': 'image/webp', 'Set-Cookie': 'id=1', ETag: '"1"' });
  const response = await fetch(coverServer.url + path);
  expect(await response.text()).toBe(expectedBody);
  const headerNames = ['Content-Type', 'Cache-Control', 'X-Content-Type-Options', 'Set-Cookie', 'ETag'];
  expect(headerNames.map((name) => response.headers.get(name))).toEqual([
    'image/webp',
    'public, max-age=2592000, immutable',
    'nosniff',
    null,
    null,
  ]);
});

it('forwards no header or query parameter of the client', async () => {
  setImageResponse(200, { 'Content-Type': 'image/png' });
  const headerNames = ['Cookie', 'Authorization', 'User-Agent', 'Accept-Language', 'X-Forwarded-For'];
  await fetch(`${coverServer.url}/1?url=marker`, {
    headers: headerNames.map((name): [string, string] => [name, 'marker']),
  });
  const [request] = serveImage.mock.calls[0]!;
  expect([request.url, ...request.rawHeaders].join()).not.toContain('marker');
});

it.each([
  ['/2', 404],
  ['/3', 404],
  ['/4', 404],
  ['/999', 404],
  ['/1?size=huge', 400],
  ['/1e0', 400],
  ['/%E0%A4', 400],
  [`/${encodeURIComponent('https://images.invalid/1.jpg')}`, 400],
])('answers %s with %i and fetches nothing', async (path, expectedStatus) => {
  const response = await fetch(coverServer.url + path);
  expect([response.status, response.headers.get('Cache-Control')]).toEqual([expectedStatus, 'no-store']);
  expect([...serveImage.mock.calls, ...serveUnlistedImage.mock.calls]).toEqual([]);
});

it('follows no redirect', async () => {
  setImageResponse(302, { Location: unlistedServer.url });
  expect((await fetch(`${coverServer.url}/1`)).status).toBe(502);
  expect(serveUnlistedImage).not.toHaveBeenCalled();
});

it.each([
  ['image/svg+xml', 10],
  ['text/html', 10],
  ['image/png', 0],
  ['image/png', 3_000_001],
])('refuses %s of %i bytes', async (contentType, byteCount) => {
  setImageResponse(200, { 'Content-Type': contentType }, 'x'.repeat(byteCount));
  expect((await fetch(`${coverServer.url}/1`)).status).toBe(502);
});

it('fetches a cover once for 30 concurrent requests and a later one', async () => {
  setImageResponse(200, { 'Content-Type': 'image/webp' });
  const getStatus = async () => (await fetch(`${coverServer.url}/1`)).status;
  const statuses = [...(await Promise.all(Array.from({ length: 30 }, getStatus))), await getStatus()];
  expect(statuses).toEqual(Array(31).fill(200));
  expect(serveImage).toHaveBeenCalledTimes(1);
});

it('does not cache a failure', async () => {
  setImageResponse(200, { 'Content-Type': 'image/webp' });
  serveImage.mockImplementationOnce((_request, response) => void response.writeHead(500).end());
  expect((await fetch(`${coverServer.url}/1`)).status).toBe(502);
  expect((await fetch(`${coverServer.url}/1`)).status).toBe(200);
});
