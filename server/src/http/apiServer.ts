import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import type { Settings } from '../settings.js';

/** Longer than the idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export async function startApiServer(
  app: RequestListener,
  { PORT, HOST }: Pick<Settings, 'PORT' | 'HOST'>,
): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(PORT, HOST), 'listening');
  return server;
}

/** Stops accepting connections, and resolves once the requests in progress are answered. */
export async function stopApiServer(server: Server): Promise<void> {
  // `close` leaves open each keep-alive connection that is busy at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
