import type { RequestHandler } from 'express';

/** Stands for the development server in stored picture addresses and in `PUBLIC_BASE_URL`. */
export const PLACEHOLDER_ORIGIN = 'http://development-server.example';

/**
 * Replaces the placeholder in each response with the origin by which that client reached the
 * server. No one address would do: the browser preview uses localhost, and a phone uses a network
 * address that can change between starts.
 */
export const substituteRequestOrigin: RequestHandler = (request, response, next) => {
  const origin = URL.parse(`${request.protocol}://${request.host}`)?.origin ?? PLACEHOLDER_ORIGIN;
  // A compressed body could not be searched for the placeholder.
  request.headers['accept-encoding'] = 'identity';
  const send = response.send.bind(response);
  response.send = (body: unknown) =>
    send(typeof body === 'string' ? body.replaceAll(PLACEHOLDER_ORIGIN, origin) : body);
  next();
};
