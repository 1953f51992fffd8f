import express, { type Request, type Response } from 'express';

import { animeDetailSchema } from '@mitacho/core/catalogue/animeDetail';

import { createApp } from '../../../../functions/src/api/createApp';
import { createProviderCache } from '../../../../functions/src/cache/createProviderCache';
import { createCatalogueIndex } from '../../../../functions/src/catalogue/CatalogueIndex';
import { type Environment, PROVIDER_NAMES } from '../../../../functions/src/config';
import { createTitleSources } from '../../../../functions/src/createTitleSources';
import { createDetailRouter } from '../../../../functions/src/detail/createDetailRouter';
import { createPreviewRouter } from '../../../../functions/src/preview/createPreviewRouter';
import {
  createJikanClient,
  createJikanProvider,
} from '../../../../functions/src/providers/jikan/createJikanProvider';
import { buildCatalogueTitle, buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { createMemoryCacheStore } from '../../../fakes/createMemoryCacheStore';
import { type HttpServer, startHttpServer } from '../../../fakes/startHttpServer';
import { ANIME_ID, PROVIDER_BODIES, SEQUEL_ID } from '../providers/providerBodies';

export type Resource = keyof typeof PROVIDER_BODIES;
type Responder = (response: Response, request: Request) => unknown;

interface BackendOptions {
  environment?: Environment;
  titles?: typeof INDEXED_TITLES;
}

const coverSources = { small: 'https://images.invalid/s.jpg', large: 'https://images.invalid/l.jpg' };
const INDEXED_TITLES = [
  buildCatalogueTitle({ animeId: ANIME_ID, titleJa: '星の旅', episodesTotal: 3 }),
  buildCatalogueTitle({ animeId: SEQUEL_ID, titleJa: '星の旅 第2期', coverSources }),
];

const openServers: HttpServer[] = [];
afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Runs the endpoints and the real adapters against one loopback server that implements all five protocols. */
export async function startDetailBackend({ environment = {}, titles = INDEXED_TITLES }: BackendOptions = {}) {
  const requests: { resource: Resource; request: Request }[] = [];
  const responders: Partial<Record<Resource, Responder>> = {};
  const providerServer = await startHttpServer(
    express().use(express.json(), (request, response) => {
      const { operationName } = (request.body ?? {}) as { operationName?: string };
      const resource = (operationName ?? request.path.split('/').at(-1)) as Resource;
      requests.push({ resource, request });
      if (responders[resource]) responders[resource](response, request);
      else response.send(PROVIDER_BODIES[resource]);
    }),
  );

  const baseUrls = PROVIDER_NAMES.map(
    (name) => [`${name.toUpperCase()}_BASE_URL`, providerServer.url] as const,
  );
  const config = buildFunctionsConfig({ ...Object.fromEntries(baseUrls), ...environment });
  const index = createCatalogueIndex(titles);
  const catalogueClient = createJikanClient(config.providers.catalogue);
  const catalogueProvider = createJikanProvider(catalogueClient, config.cataloguePageSize);
  const context = {
    config,
    catalogueClient,
    catalogueProvider,
    getCatalogueIndex: jest.fn(() => Promise.resolve(index)),
  };
  const store = createMemoryCacheStore();
  const clock = { offsetMs: 0 };
  const sources = {
    ...context,
    ...createTitleSources(
      context,
      createProviderCache(store, () => Date.now() + clock.offsetMs),
    ),
  };
  const apiServer = await startHttpServer(
    createApp([createDetailRouter(sources), createPreviewRouter(sources)]),
  );
  openServers.push(providerServer, apiServer);

  const sendRequest = (path: string, body?: object) =>
    fetch(apiServer.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'Content-Type': 'application/json',
        'Accept-Language': 'client-marker',
        Cookie: 'client-marker',
      },
      body: JSON.stringify(body),
    });

  return {
    sources,
    store,
    clock,
    requests,
    responders,
    sendRequest,
    getDetail: async (animeId = ANIME_ID) =>
      animeDetailSchema.parse(await (await sendRequest(`/detail/${animeId}`)).json()),
    /** Returns the sorted resources requested since the previous call. */
    takeRequestedResources: () =>
      requests
        .splice(0)
        .map(({ resource }) => resource)
        .sort(),
    /** Replaces every earlier responder. */
    setFailingResources: (resources: Resource[], status = 500) => {
      for (const resource of Object.keys(PROVIDER_BODIES) as Resource[])
        responders[resource] = resources.includes(resource)
          ? (response) => response.sendStatus(status)
          : undefined;
    },
  };
}
