import { isConnectionError, isMissingTableError, unwrapQueryError } from '../db/errors.js';
import { OperatorError } from './errors.js';
import { escapeControlCharacters } from './terminalText.js';

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
}

/** Returns one line for a failure that an operator can fix, and the stack for any other. */
export function describeFailure(failure: unknown): string {
  const error = unwrapQueryError(failure);
  if (!(error instanceof Error)) return String(error);
  if (error instanceof OperatorError) return escapeControlCharacters(error.message);
  if (isMissingTableError(error)) return 'The database is not migrated; run "npm run migrate"';
  if (isConnectionError(error)) {
    return `PostgreSQL at DATABASE_URL is unreachable: ${error.message}`;
  }
  // A system call or PostgreSQL refused: the message is complete, and the stack adds nothing.
  return 'syscall' in error || 'severity' in error ? error.message : (error.stack ?? error.message);
}

/** Runs a process's main function. A failure is printed to stderr and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
