import { isConnectionError } from './database.js';
import { OperationError } from './errors.js';
import { escapeControlCharacters } from './terminalText.js';

function describeFailure(error) {
  if (error instanceof OperationError) return error.message;
  if (isConnectionError(error)) {
    return `Cannot reach the database (${error.message || error.code}). Check DATABASE_URL and that PostgreSQL is running.`;
  }
  return error.stack;
}

/** Prints `error` to stderr, with a stack trace only if it is unexpected, and sets a non-zero exit code. */
export function printFailure(error) {
  console.error(escapeControlCharacters(describeFailure(error)));
  process.exitCode = 1;
}
