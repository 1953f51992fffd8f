import { Router } from 'express';

import { createApp } from '../../../../functions/src/api/createApp';
import { buildFunctionsConfig } from '../../../fakes/backendBuilders';
import { startHttpServer } from '../../../fakes/startHttpServer';

it.each([
  ['https://app.invalid', 200, 'https://app.invalid'],
  ['https://beta.invalid', 200, 'https://beta.invalid'],
  [undefined, 200, 'https://app.invalid'],
  ['https://app.invalid.other.invalid', 400, null],
  ['http://app.invalid', 400, null],
  ['null', 400, null],
])('answers the origin %s with status %i and allows %s', async (origin, expectedStatus, expectedHeader) => {
  const { webOrigins } = buildFunctionsConfig({ WEB_ORIGINS: 'https://App.invalid/, beta.invalid' });
  const router = Router().get('/', (_request, response) => void response.end());
  const server = await startHttpServer(createApp([router], webOrigins));
  const { status, headers } = await fetch(server.url, { headers: origin ? { Origin: origin } : {} });
  await server.close();
  expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([expectedStatus, expectedHeader]);
});
