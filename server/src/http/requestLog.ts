import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

function getRouteTemplate(request: Request): string | undefined {
  return (request.route as { path: string } | undefined)?.path;
}

/** Logs the route template only: a URL, header or address could identify a device. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: getRouteTemplate(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
