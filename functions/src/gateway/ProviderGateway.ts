import { compact, mapValues } from 'es-toolkit';

import type { FunctionsConfig, ProviderConfig, ProviderName } from '../config';
import { createDirectTransport } from '../providers/createDirectTransport';
import { ProviderError } from '../providers/ProviderError';
import type {
  ProtocolOptions,
  ProviderHealth,
  ProviderRequest,
  ProviderRequestOptions,
} from '../providers/ProviderTransport';

/** The owner of every provider's quota. All instances and jobs of a deployment use the same one. */
export interface ProviderGateway {
  sendRequest: (provider: ProviderName, request: ProviderRequest & ProtocolOptions) => Promise<string>;
  /** Omits the providers that are not configured. */
  getHealth: () => Promise<Partial<Record<ProviderName, ProviderHealth>>>;
}

/** Calls the providers from this process. */
export function createLocalGateway({ providers }: FunctionsConfig): ProviderGateway {
  const transports = mapValues(providers, (provider) => provider && createDirectTransport(provider));
  return {
    sendRequest: (provider, request) =>
      transports[provider]?.sendRequest(request) ??
      Promise.reject(new ProviderError(provider, 'unreachable')),
    getHealth: () => Promise.resolve(mapValues(transports, (transport) => transport?.getHealth())),
  };
}

/**
 * Returns a configuration whose adapters send through `gateway`, with `overrides` applied to each request.
 * Both `overrides.signal` and a request's own signal cancel it.
 */
export function connectProviders(
  config: FunctionsConfig,
  gateway: ProviderGateway,
  overrides?: ProviderRequestOptions,
): FunctionsConfig {
  const connectProvider = (provider: ProviderConfig): ProviderConfig => ({
    ...provider,
    transport: (request) =>
      gateway.sendRequest(provider.name, {
        ...request,
        ...overrides,
        signal: AbortSignal.any(compact([request.signal, overrides?.signal])),
      }),
  });
  const { catalogue, ...optionalProviders } = config.providers;
  return {
    ...config,
    providers: {
      catalogue: connectProvider(catalogue),
      ...mapValues(optionalProviders, (provider) => provider && connectProvider(provider)),
    },
  };
}
