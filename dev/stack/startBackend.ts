import { compact, omit } from 'es-toolkit';

import { getAddresses, getEmulatorEnvironment, LOOPBACK_HOST, type StackAddresses } from './addresses';
import { buildCatalogueIndex } from './buildCatalogueIndex';
import { checkPrerequisites } from './prerequisites';
import type { Scope } from './runInScope';
import { serveHttp } from './serveHttp';
import { startEmulators } from './startEmulators';
import { warmUpFunctions } from './warmUpFunctions';
import { writeEmulatorConfig } from './writeEmulatorConfig';
import { loadConfig, type Environment, type FunctionsConfig } from '../../functions/src/config';
import { createGatewayApp } from '../../functions/src/gateway/createGatewayApp';
import { createLocalGateway, type ProviderGateway } from '../../functions/src/gateway/ProviderGateway';
import { createFakeProviders, type FakeProviderOptions } from '../fake-providers/createFakeProviders';
import { getFakeProviderEnvironment } from '../fake-providers/getFakeProviderEnvironment';
import { buildDevFunctions } from '../functions/buildDevFunctions';
import { TOOL_ENVIRONMENT } from '../toolEnvironment';

export interface BackendOptions extends FakeProviderOptions {
  portOffset: number;
  /** This computer's address on the local network. Without it, every server listens on loopback only. */
  lanHost?: string;
  /** Uses the providers of `environment`, and keeps the emulators' data in `dataDirectory`. */
  live?: { environment: Environment; dataDirectory: string };
}

export interface RunningBackend extends StackAddresses {
  /** The configuration of the emulated functions, for a caller that creates its own instance. */
  config: FunctionsConfig;
  /** With real providers, the emulated functions share this gateway's quotas. */
  gateway: ProviderGateway;
}

/** Starts the fake providers and the emulators, and resolves when a search succeeds. */
export async function startBackend(scope: Scope, options: BackendOptions): Promise<RunningBackend> {
  const { portOffset, lanHost, live } = options;
  const addresses = getAddresses(portOffset);
  const bindHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  // Responses contain these two addresses, so the app's device must be able to reach them.
  const { coverUrl, fakeProvidersUrl } = getAddresses(portOffset, lanHost ?? 'localhost');
  const functionsEnvironment = {
    ...(live?.environment ?? getFakeProviderEnvironment(fakeProvidersUrl)),
    COVER_BASE_URL: coverUrl,
    WEB_ORIGINS: compact(['localhost', LOOPBACK_HOST, lanHost])
      .map((host) => `http://${host}:${addresses.ports.app}`)
      .join(','),
    ...(live && { GATEWAY_URL: `http://${LOOPBACK_HOST}:${addresses.ports.gateway}` }),
  };
  const config = loadConfig(functionsEnvironment);
  const gateway = createLocalGateway(config);

  await checkPrerequisites(omit(addresses.ports, ['app']));
  Object.assign(process.env, TOOL_ENVIRONMENT, getEmulatorEnvironment(addresses));

  console.log('Starting the Firebase emulators…');
  if (live) await serveHttp(scope, createGatewayApp(gateway), addresses.ports.gateway, LOOPBACK_HOST);
  else await serveHttp(scope, createFakeProviders(options), addresses.ports.fakeProviders, bindHost);
  await buildDevFunctions(portOffset);
  await writeEmulatorConfig({ portOffset, bindHost, functionsEnvironment });
  await startEmulators(scope, portOffset, live?.dataDirectory);
  await buildCatalogueIndex(config);
  await warmUpFunctions(addresses);
  return { ...addresses, config, gateway };
}
