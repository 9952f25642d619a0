import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { isConnectionError } from '../core/database.js';
import { createUnavailableError, OperationError } from '../core/errors.js';

export const errorSchema = z.object({ code: z.string(), message: z.string() }).describe('An error');

const CLIENT_ERROR_CODES = {
  408: 'request_timeout',
  413: 'request_too_large',
  414: 'request_too_large',
  415: 'unsupported_media_type',
  431: 'request_too_large',
};
const PARSER_ERROR_STATUS_CODES = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

const createClientError = (statusCode, message) =>
  new OperationError(CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request', message, { statusCode });

function toOperationError(error, request) {
  if (error instanceof OperationError) return error;
  if (error.statusCode === 413) {
    return createClientError(413, `The body exceeds the request size limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 415) return createClientError(415, 'Content-Type must be application/json');
  if (error.statusCode >= 400 && error.statusCode < 500) return createClientError(error.statusCode, error.message);
  if (isConnectionError(error)) {
    request.log.warn({ reason: error.message || error.code }, 'Database unreachable');
    return createUnavailableError('The database is unreachable');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'Unexpected error');
  return new OperationError('internal_error', 'Internal server error', { statusCode: 500 });
}

/** Replies with `{ code, message }`. The details of an unexpected error go only to the log. */
export function sendErrorReply(error, request, reply) {
  const { statusCode, headers, code, message } = toOperationError(error, request);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(statusCode)
    .headers({ 'cache-control': 'no-store', ...headers })
    .send({ code, message });
}

/** Answers a request that Node's HTTP parser rejected, for which there is only a socket. */
export function sendParserErrorReply(error, socket) {
  const statusCode = PARSER_ERROR_STATUS_CODES[error.code] ?? 400;
  const { code, message } = createClientError(statusCode, STATUS_CODES[statusCode]);
  const body = JSON.stringify({ code, message });
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${message}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Cache-Control: no-store',
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
