import { createFunctions } from '../../functions/src/createFunctions';
import { createRemoteGateway } from '../../functions/src/gateway/createRemoteGateway';
import { createLocalGateway } from '../../functions/src/gateway/ProviderGateway';

// The start script writes the providers' addresses and tokens to `.env.local` beside this bundle.
// No secret is declared, because the emulator would request it from Secret Manager.
module.exports = createFunctions({
  environment: process.env,
  // The emulator starts a process for each concurrent request, whatever `maxInstances` is. The start script
  // therefore serves the gateway for real providers. The fake providers have no quota to share.
  connectGateway: (config) =>
    process.env.GATEWAY_URL ? createRemoteGateway(process.env.GATEWAY_URL) : createLocalGateway(config),
});
