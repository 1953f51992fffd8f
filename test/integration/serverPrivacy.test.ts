import { inspect } from 'node:util';
import { gunzipSync, gzipSync } from 'node:zlib';

import { http as registerHttpFunction } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type DocumentReference, type Firestore, getFirestore } from 'firebase-admin/firestore';
import * as platformLogger from 'firebase-functions/logger';

import { SEARCH_CONTENT_TYPE } from '@mitacho/core/catalogue/catalogueApi';

import { createFullRecords } from '../../dev/fake-providers/catalogue/createFullRecords';
import { createFakeProviders } from '../../dev/fake-providers/createFakeProviders';
import { getFakeProviderEnvironment } from '../../dev/fake-providers/getFakeProviderEnvironment';
import { loadSampleData } from '../../dev/fake-providers/samples/loadSampleData';
import { createBackend } from '../../functions/src/createBackend';
import { buildFunctionsConfig } from '../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../fakes/startHttpServer';

jest.mock('firebase-functions/logger');

const ANIME_ID = 52991;
const MARKER_KEYWORD = 'しるしkeywordmarker';
const CLIENT_HEADERS = {
  Authorization: 'Bearer headermarker',
  Cookie: 'id=headermarker',
  Referer: 'https://headermarker.invalid/',
  'User-Agent': 'headermarker',
  'Accept-Language': 'headermarker',
  'X-Forwarded-For': '203.0.113.77',
};
const HEADER_PATTERN = /headermarker|203\.0\.113\.77/;
const REQUEST_DATA_PATTERN = new RegExp(`keywordmarker|${HEADER_PATTERN.source}`, 'i');

const app = initializeApp({ projectId: 'demo-mitacho-privacy' });
const firestore = getFirestore(app);
const interceptProviderRequest = jest.fn<void, Parameters<express.RequestHandler>>();
const logSinks = [
  ...Object.values(platformLogger).filter((value) => jest.isMockFunction(value)),
  ...(['log', 'info', 'warn', 'error', 'debug'] as const).map((method) => jest.spyOn(console, method)),
  jest.spyOn(process.stdout, 'write'),
  jest.spyOn(process.stderr, 'write'),
] as unknown as jest.Mock[];
let providerServer: HttpServer;

const serializeValue = (value: unknown) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
const readLogs = () => serializeValue(logSinks.map((sink): unknown => sink.mock.calls));
const createInstance = () =>
  createBackend(buildFunctionsConfig(getFakeProviderEnvironment(providerServer.url)), firestore);

/** Returns the path and the decompressed fields of every document below `parent`. */
async function readDocuments(parent: Firestore | DocumentReference = firestore): Promise<string> {
  const texts: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const fields = Object.entries<unknown>((await reference.get()).data() ?? {}).flat();
      const values = fields.map((value) =>
        Buffer.isBuffer(value) ? gunzipSync(value).toString() : serializeValue(value),
      );
      texts.push(reference.path, ...values, await readDocuments(reference));
    }
  }
  return texts.join('\n');
}

/** Serves a new instance behind the framework that Cloud Functions runs, whose body parsers come first. */
function startInstance(): Promise<HttpServer> {
  const { apiApp, coverApp } = createInstance();
  registerHttpFunction('serveApi', express().use('/cover', coverApp).use(apiApp));
  // Express logs an unhandled error unless its app was created with NODE_ENV=test.
  const environment = jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV: 'production' });
  const frameworkServer = getTestServer('serveApi');
  environment.restore();
  return startHttpServer((request, response) => frameworkServer.emit('request', request, response));
}

/** Sends the markers to every endpoint of a new instance, and returns the status of each path. */
async function sendMarkerRequests(
  searchContentType: string = SEARCH_CONTENT_TYPE,
): Promise<Record<string, number>> {
  const server = await startInstance();
  const requests: [path: string, body?: object | string][] = [
    ['/search', { keyword: MARKER_KEYWORD }],
    ['/search?invalid', { keyword: MARKER_KEYWORD, season: MARKER_KEYWORD }],
    ['/search?malformed', '[keywordmarker'],
    ['/search?large', { keyword: MARKER_KEYWORD.repeat(1_000) }],
    [`/anime/${ANIME_ID}`],
    [`/detail/${ANIME_ID}`],
    ['/detail/keywordmarker'],
    ['/preview', { animeId: ANIME_ID, kind: 'OP', order: 1, song: '勇者' }],
    ['/preview?unknown', { animeId: ANIME_ID, kind: 'OP', order: 1, song: MARKER_KEYWORD }],
    ['/schedule'],
    ['/search-facets'],
    ['/popular-anime'],
    [`/cover/${ANIME_ID}`],
    ['/keywordmarker'],
  ];
  const statuses: Record<string, number> = {};
  for (const [path, body] of requests) {
    const response = await fetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...CLIENT_HEADERS,
        'Content-Type': path.startsWith('/search') ? searchContentType : 'application/json',
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    await response.arrayBuffer();
    statuses[path] = response.status;
  }
  await server.close();
  return statuses;
}

async function expectNoRequestData() {
  expect(readLogs()).not.toMatch(REQUEST_DATA_PATTERN);
  expect(readLogs()).not.toContain(String(ANIME_ID));
  expect(REQUEST_DATA_PATTERN.exec(await readDocuments())?.[0]).toBeUndefined();
  const providerHeaders = interceptProviderRequest.mock.calls.flatMap(([request]) => request.rawHeaders);
  expect(providerHeaders.join()).not.toMatch(HEADER_PATTERN);
}

beforeAll(async () => {
  const works = loadSampleData(Date.now()).works.filter(({ animeId }) => animeId === ANIME_ID);
  const providers = createFakeProviders({ catalogueRecords: createFullRecords(works) });
  const intercept: express.RequestHandler = (request, response, next) =>
    interceptProviderRequest(request, response, next);
  providerServer = await startHttpServer(express().use(express.json(), intercept, providers));
});

beforeEach(async () => {
  for (const collection of await firestore.listCollections()) await firestore.recursiveDelete(collection);
  interceptProviderRequest.mockImplementation((_request, _response, next) => next());
  await createInstance().refreshCatalogue();
  jest.clearAllMocks();
});

afterAll(async () => {
  await providerServer.close();
  await firestore.terminate();
  await deleteApp(app);
});

it('logs, stores and forwards no request data when every provider answers', async () => {
  expect(await sendMarkerRequests()).toMatchObject({
    '/search': 200,
    '/search?malformed': 400,
    '/search?large': 413,
    [`/detail/${ANIME_ID}`]: 200,
    '/preview': 200,
    [`/cover/${ANIME_ID}`]: 200,
  });
  expect(
    serializeValue(
      interceptProviderRequest.mock.calls.map(([request]): unknown => [request.url, request.body]),
    ),
  ).not.toContain(MARKER_KEYWORD);
  await expectNoRequestData();
});

it.each<[string, express.RequestHandler]>([
  ['fail and quote the request', ({ url, body }, response) => response.status(500).json([url, body])],
  ['return the request as their data', ({ url, body }, response) => response.json({ data: [url, body] })],
  ['report an exhausted quota', (_request, response) => response.sendStatus(429)],
  ['reset the connection', (request) => request.socket.destroy()],
])('logs and stores no request data when the providers %s', async (name, handleRequest) => {
  interceptProviderRequest.mockImplementation(handleRequest);
  const statuses = await sendMarkerRequests();
  expect(statuses['/search']).toBe(200);
  // An exhausted quota gives a detail with `retryAfterSeconds`.
  expect(statuses[`/detail/${ANIME_ID}`]).toBe(name.includes('quota') ? 200 : 502);
  expect(readLogs()).toContain('Provider request failed');
  await expectNoRequestData();
});

it('detects that the platform logs a malformed application/json search, which the app never sends', async () => {
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  expect(await sendMarkerRequests('application/json')).toMatchObject({
    '/search': 200,
    '/search?malformed': 400,
  });
  await expect(expectNoRequestData()).rejects.toThrow('keywordmarker');
});

it('does not log the message of an unexpected error', async () => {
  const error = new Error(`Cannot read ${ANIME_ID}\n    at ${MARKER_KEYWORD}`);
  const getAll = jest.spyOn(firestore, 'getAll').mockRejectedValue(error);
  const statuses = await sendMarkerRequests().finally(() => getAll.mockRestore());
  expect(statuses['/search']).toBe(503);
  expect(readLogs()).toContain('Request failed');
  await expectNoRequestData();
});

it.each<[string, () => unknown]>([
  ['log', () => platformLogger.warn(new Error('Failed', { cause: { data: MARKER_KEYWORD } }))],
  ['document', () => firestore.doc('parents/1/children/1').set({ body: gzipSync(MARKER_KEYWORD) })],
])('detects a keyword that is injected in a %s', async (_name, injectKeyword) => {
  await injectKeyword();
  await expect(expectNoRequestData()).rejects.toThrow('keywordmarker');
});
