import { pick } from 'es-toolkit';
import { type Express, Router } from 'express';

import { type GatewayRequest, gatewayRequestSchema, type GatewayResponse } from './gatewayProtocol';
import type { ProviderGateway } from './ProviderGateway';
import { createApp } from '../api/createApp';
import { parseRequest } from '../api/parseRequest';
import { createCoalescer } from '../cache/createCoalescer';
import { ProviderError } from '../providers/ProviderError';

/** Serves `gateway` to other processes. The platform authenticates them before a request arrives here. */
export function createGatewayApp(gateway: ProviderGateway): Express {
  const coalesceCall = createCoalescer<GatewayResponse>();

  async function callProvider({ provider, ...request }: GatewayRequest): Promise<GatewayResponse> {
    try {
      return { text: await gateway.sendRequest(provider, request) };
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      return { error: pick(error, ['kind', 'status', 'retryAfterSeconds']) };
    }
  }

  return createApp([
    Router()
      .post('/requests', async (request, response) => {
        const call = parseRequest(gatewayRequestSchema, request.body);
        // Several instances miss their caches together when many viewers open the same title.
        response.json(await coalesceCall(JSON.stringify(call), () => callProvider(call)));
      })
      .get('/health', async (_request, response) => {
        response.json(await gateway.getHealth());
      }),
  ]);
}
