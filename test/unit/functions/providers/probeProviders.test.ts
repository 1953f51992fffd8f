import { createFakeProviders } from '../../../../dev/fake-providers/createFakeProviders';
import { getFakeProviderEnvironment } from '../../../../dev/fake-providers/getFakeProviderEnvironment';
import type { Environment } from '../../../../functions/src/config';
import { probeProviders } from '../../../../functions/src/providers/probeProviders';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';

const serveProviders = createFakeProviders();
let server: HttpServer;
let requestCount = 0;

const runProbes = (overrides?: Environment) =>
  probeProviders(buildFunctionsConfig({ ...getFakeProviderEnvironment(server.url), ...overrides }));

beforeAll(async () => {
  server = await startHttpServer((request, response) => {
    requestCount += 1;
    serveProviders(request, response);
  });
});
afterAll(() => server.close());

it('sends one request to each provider', async () => {
  requestCount = 0;
  expect((await runProbes()).filter(({ outcome }) => outcome !== 'ok')).toEqual([]);
  expect(requestCount).toBe(5);
});

it('names the cause of each failure', async () => {
  const results = await runProbes({
    COVER_HOSTS: 'images.invalid',
    PROVIDER_TOKENS: '{"community":"wrong-token"}',
    BROADCAST_BASE_URL: `${server.url}/wrong-path`,
    MUSIC_BASE_URL: '',
  });
  expect(results.map(({ outcome, detail }) => `${outcome}: ${detail}`)).toEqual([
    `failed: COVER_HOSTS lacks ${server.url}`,
    expect.stringMatching(/^failed: .*status=401/),
    expect.stringMatching(/^failed: .*status=404/),
    expect.stringMatching(/^ok: /),
    'skipped: MUSIC_BASE_URL is not set',
  ]);
});
