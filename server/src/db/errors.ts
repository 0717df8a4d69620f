import { unwrapQueryError } from '../lib/logger.js';

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown, start-up).
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// node-postgres raises these without a code.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|timeout exceeded|is not queryable/;

export function isConnectionError(queryError: unknown): boolean {
  const error = unwrapQueryError(queryError);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error && error.syscall === 'connect') return true;
  const code = 'code' in error ? String(error.code) : '';
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isMissingTableError(error: Error): boolean {
  return 'code' in error && error.code === '42P01';
}
