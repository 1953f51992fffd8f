import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import type { ProviderConfig } from '../config';
import { createDirectTransport } from './createDirectTransport';
import { ProviderError } from './ProviderError';
import type { ProtocolOptions, ProviderRequest, ProviderRequestOptions } from './ProviderTransport';

export type { ProviderRequest, ProviderRequestOptions };

/** Every method rejects with a `ProviderError`. */
export interface ProviderClient {
  requestText: (request: ProviderRequest) => Promise<string>;
  /** Parses the body as JSON, whatever its content type, and validates it against `schema`. */
  requestJson: <Body>(request: ProviderRequest, schema: z.ZodType<Body>) => Promise<Body>;
}

export function createProviderClient(config: ProviderConfig, options?: ProtocolOptions): ProviderClient {
  const sendRequest = config.transport ?? createDirectTransport(config).sendRequest;
  const requestText = (request: ProviderRequest) => sendRequest({ ...options, ...request });

  return {
    requestText,
    async requestJson(request, schema) {
      const text = await requestText(request);
      const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
      const result = syntaxError ? undefined : schema.safeParse(json);
      if (!result?.success) throw new ProviderError(config.name, 'invalid-response');
      return result.data;
    },
  };
}
