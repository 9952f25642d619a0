/**
 * An expected failure whose `message` is safe to show to the caller. The API replies with `statusCode`, `headers` and
 * `{ code, message }`; the CLI prints `message`.
 */
export class OperationError extends Error {
  constructor(code, message, { statusCode = 400, headers, cause } = {}) {
    super(message, { cause });
    this.name = 'OperationError';
    this.code = code;
    this.statusCode = statusCode;
    this.headers = headers;
  }
}

export const createNotFoundError = (message) => new OperationError('not_found', message, { statusCode: 404 });

export const createUnauthorizedError = () =>
  new OperationError('unauthorized', 'The bearer token is missing, expired or revoked', { statusCode: 401 });

export const createConfigurationError = (problem) =>
  new OperationError('invalid_configuration', `Invalid configuration. ${problem}`);

export const createUnavailableError = (message) =>
  new OperationError('unavailable', message, { statusCode: 503, headers: { 'retry-after': '5' } });
