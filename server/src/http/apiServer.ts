import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { Duplex } from 'node:stream';

import type { Settings } from '../settings.js';
import { PROBLEM_MEDIA_TYPE, ProblemError, toProblemBody } from './problem.js';

/** Longer than the idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Answers a request that never reaches Express, such as one with a URL over Node's 16 KB. */
function answerUnparsableRequest(error: Error, socket: Duplex): void {
  if (!socket.writable) {
    socket.destroy();
    return;
  }
  const body = toProblemBody(new ProblemError('invalid_request', error.message));
  socket.end(
    `HTTP/1.1 ${body.status} ${body.title}\r\nContent-Type: ${PROBLEM_MEDIA_TYPE}\r\n` +
      `Connection: close\r\n\r\n${JSON.stringify(body)}`,
    () => socket.destroy(),
  );
}

export async function startApiServer(
  app: RequestListener,
  { PORT, HOST }: Pick<Settings, 'PORT' | 'HOST'>,
): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.on('clientError', answerUnparsableRequest);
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
