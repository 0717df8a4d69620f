import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { unwrapQueryError } from '../db/errors.js';

// An allowlist: other properties, such as PostgreSQL's `detail`, can quote a device id.
function serializeError(loggedError: unknown): object {
  const error = unwrapQueryError(loggedError);
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Log an error as `logger.error({ error }, 'message')`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
