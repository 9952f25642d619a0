import { LogController } from 'fastify';

/**
 * Logs one line per request: at `info` for a failure and at `debug` for a success. The line has the route's pattern
 * and no URL, header or body, so that no token or password can reach the log.
 */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const level = error || reply.statusCode >= 400 ? 'info' : 'debug';
    if (!request.log.isLevelEnabled(level)) return;
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log[level](fields, 'Request completed');
  }
}
