import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isConnectionError, isStatementTimeoutError } from '../db/errors.js';
import { PROBLEM_MEDIA_TYPE, ProblemError, toProblemBody } from './problem.js';

/** Express and its body parser mark an error in the request with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new ProblemError(code, error.message);
  }
  if (isConnectionError(error)) {
    return new ProblemError('database_unavailable', 'The database is unreachable; retry shortly');
  }
  if (isStatementTimeoutError(error)) {
    return new ProblemError('database_unavailable', 'The database is busy; retry shortly');
  }
  return new ProblemError('internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const body = toProblemBody(toProblem(error));
    if (body.status >= 500) logger.error({ error }, 'Request failed');
    response
      .status(body.status)
      .set('Cache-Control', 'no-store')
      .type(PROBLEM_MEDIA_TYPE)
      .json(body);
  };
}
