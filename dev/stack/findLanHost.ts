import { networkInterfaces } from 'node:os';

import { OperatorError } from '../../functions/src/OperatorError';

/** Returns DEV_LAN_HOST, or else this computer's first IPv4 address that is not loopback. */
export function findLanHost(): string {
  const lanHost =
    process.env.DEV_LAN_HOST ||
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!lanHost) throw new OperatorError('--lan needs a network connection, or an address in DEV_LAN_HOST.');
  return lanHost;
}
