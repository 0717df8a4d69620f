import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown, start-up).
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// node-postgres raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded|Query read timeout|is not queryable/;

const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';
const UNDEFINED_TABLE = '42P01';

/** Returns the driver's error for a failed query, whose wrapper quotes every bound parameter. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function getErrorCode(queryError: unknown): string {
  const error = unwrapQueryError(queryError);
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isConnectionError(queryError: unknown): boolean {
  const error = unwrapQueryError(queryError);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error && error.syscall === 'connect') return true;
  return (
    CONNECTION_ERROR_CODE.test(getErrorCode(error)) || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** Whether PostgreSQL cancelled the statement at its `lock_timeout` or `statement_timeout`. */
export function isStatementTimeoutError(queryError: unknown): boolean {
  return [LOCK_NOT_AVAILABLE, QUERY_CANCELED].includes(getErrorCode(queryError));
}

export function isMissingTableError(queryError: unknown): boolean {
  return getErrorCode(queryError) === UNDEFINED_TABLE;
}
