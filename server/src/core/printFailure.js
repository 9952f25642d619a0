import { isConnectionError } from './database.js';
import { OperationError } from './errors.js';
import { escapeControlCharacters } from './terminalText.js';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function describeFailure(error) {
  if (error instanceof OperationError) return error.message;
  if (isConnectionError(error)) {
    return `Cannot reach the database (${error.message || error.code}). Check DATABASE_URL and that PostgreSQL is running.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `The database refused the request (${error.message}). The role in DATABASE_URL must own the database and its tables.`;
  }
  return error.stack;
}

/** Prints `error` to stderr, with a stack trace only if it is unexpected, and sets a non-zero exit code. */
export function printFailure(error) {
  console.error(escapeControlCharacters(describeFailure(error)));
  process.exitCode = 1;
}
