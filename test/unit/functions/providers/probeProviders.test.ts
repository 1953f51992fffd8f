import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';

import { createFakeProviders } from '../../../../dev/fake-providers/createFakeProviders';
import { getFakeProviderEnvironment } from '../../../../dev/fake-providers/getFakeProviderEnvironment';
import type { Environment } from '../../../../functions/src/config';
import * as adapterModule from '../../../../functions/src/providers/createAdapters';
import * as clientModule from '../../../../functions/src/providers/createProviderClient';
import { probeProviders } from '../../../../functions/src/providers/probeProviders';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

const SOURCE_DIRECTORY = join(__dirname, '../../../../functions/src');
/** These send the requests of the other modules. */
const TRANSPORT_MODULES = ['providers/createProviderClient.ts', 'providers/sendHttpRequest.ts'];

let server: HttpServer;

const runProbes = (overrides?: Environment) =>
  probeProviders(buildFunctionsConfig({ ...getFakeProviderEnvironment(server.url), ...overrides }));

beforeAll(async () => {
  server = await startHttpServer(createFakeProviders());
});
afterAll(() => server.close());

afterEach(() => jest.restoreAllMocks());

/** Replaces each method of `target` with one that first calls `onCall`. */
function observeMethods<Target extends object>(target: Target, onCall: (method: string) => void): Target {
  for (const [name, value] of Object.entries(target)) {
    if (typeof value !== 'function') continue;
    Reflect.set(target, name, (...parameters: unknown[]): unknown => {
      onCall(name);
      return (value as (...parameters: unknown[]) => unknown).apply(target, parameters);
    });
  }
  return target;
}

it('calls every method of every adapter, and each succeeds', async () => {
  const uncalledMethods = new Set<string>();
  const { createAdapters } = adapterModule;
  const spy = jest.spyOn(adapterModule, 'createAdapters').mockImplementation((...parameters) => {
    const adapters = createAdapters(...parameters);
    for (const adapter of Object.values<object | undefined>(adapters)) {
      for (const method of Object.keys(adapter ?? {})) uncalledMethods.add(method);
      observeMethods(adapter ?? {}, (method) => uncalledMethods.delete(method));
    }
    return adapters;
  });
  expect((await runProbes()).filter(({ outcome }) => outcome !== 'ok')).toEqual([]);
  expect(spy).toHaveBeenCalledTimes(1);
  expect([...uncalledMethods]).toEqual([]);
});

it('reaches every module of the functions that sends a request', async () => {
  const stackTraces: unknown[] = [];
  const recordStackTrace = () => stackTraces.push(new Error().stack);
  const { createProviderClient } = clientModule;
  jest
    .spyOn(clientModule, 'createProviderClient')
    .mockImplementation((...parameters) =>
      observeMethods(createProviderClient(...parameters), recordStackTrace),
    );
  const observedAxios = observeMethods(
    { get: axios.get.bind(axios), request: axios.request.bind(axios) },
    recordStackTrace,
  );
  jest.spyOn(axios, 'get').mockImplementation(observedAxios.get);
  jest.spyOn(axios, 'request').mockImplementation(observedAxios.request);
  await runProbes();

  const sendingModules = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts') && !TRANSPORT_MODULES.includes(path))
    // It forwards the adapters' requests, and has no query of its own.
    .filter((path) => path !== join('gateway', 'createRemoteGateway.ts'))
    .filter((path) =>
      /\b(?:requestJson|requestText|sendHttpRequest|fetch)\(|from 'axios'/.test(
        readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'),
      ),
    );
  expect(sendingModules).toContain(join('providers', 'annict', 'createAnnictProvider.ts'));
  expect(sendingModules.filter((path) => !stackTraces.join().includes(path))).toEqual([]);
});

it('names the cause of each failure', async () => {
  const results = await runProbes({
    COVER_HOSTS: 'images.invalid',
    PROVIDER_TOKENS: '{"community":"wrong-token"}',
    BROADCAST_BASE_URL: `${server.url}/wrong-path`,
    MUSIC_BASE_URL: '',
  });
  expect(
    Object.fromEntries(results.map(({ method, outcome, detail }) => [method, `${outcome}: ${detail}`])),
  ).toMatchObject({
    fetchCoverImage: `failed: COVER_HOSTS lacks ${server.url}`,
    getWorkDetail: 'failed: Request to provider=community failed with kind=http-error, status=401',
    getChannels: 'failed: Request to provider=broadcast failed with kind=not-found, status=404',
    getFullTitle: 'ok: itemCount=1',
    searchTracks: 'skipped: MUSIC_BASE_URL is not set',
  });
});
