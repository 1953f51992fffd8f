import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { LOOPBACK_HOST } from './addresses';
import type { Scope } from './runInScope';

export async function serveHttp(
  scope: Scope,
  listener: RequestListener,
  port: number,
  bindHost = LOOPBACK_HOST,
) {
  // A client that reuses a connection just as the default 5-second timeout closes it gets ECONNRESET.
  const server = createServer({ keepAliveTimeout: 120_000 }, listener).listen(port, bindHost);
  scope.addCleanup(() => server.close().closeAllConnections());
  await once(server, 'listening');
}
