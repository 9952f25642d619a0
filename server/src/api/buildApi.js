import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createNotFoundError } from '../core/errors.js';
import { registerAuthentication } from './authentication.js';
import { registerConnectionDraining } from './connectionDraining.js';
import { sendErrorReply, sendParserErrorReply } from './errorReplies.js';
import { registerOpenApi } from './openApi.js';
import { RequestLogController } from './RequestLogController.js';
import { registerAuthRoutes } from './routes/auth.js';
import { registerHealthRoutes } from './routes/health.js';
import { registerKpiRoutes } from './routes/kpis.js';
import { registerLinkRoutes } from './routes/links.js';
import { registerPushRoutes } from './routes/push.js';
import { registerReportRoutes } from './routes/reports.js';
import { registerScenarioRoutes } from './routes/scenarios.js';
import { registerWorkspaceRoutes } from './routes/workspaces.js';

const MAX_BODY_BYTES = 16_384;
const REQUEST_TIMEOUT_MS = 30_000;

function registerRoutes(api, context) {
  registerHealthRoutes(api, context);
  registerAuthRoutes(api, context);
  registerWorkspaceRoutes(api, context);
  registerKpiRoutes(api, context);
  registerScenarioRoutes(api, context);
  registerReportRoutes(api, context);
  registerPushRoutes(api, context);
  registerLinkRoutes(api, context);
}

/** Accepts only JSON. An empty body counts as absent, since many clients send the JSON content type on every request. */
function registerBodyParser(api) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Returns the Fastify instance, not yet listening. */
export async function buildApi(context) {
  const api = Fastify({
    loggerInstance: context.logger,
    logController: new RequestLogController(),
    childLoggerFactory: (logger) => logger,
    trustProxy: context.config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // With Node's defaults for these two, the request timeout takes effect only after 60 to 90 s.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    // Fastify's own 503 has another body format, and the pool stays open until the last request ends.
    return503OnClosing: false,
    frameworkErrors: sendErrorReply,
    clientErrorHandler: sendParserErrorReply,
  });
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API and are checked by the tests; parsing each reply would cost throughput.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(sendErrorReply);
  api.setNotFoundHandler(() => {
    throw createNotFoundError('No route matches the method and path');
  });
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  registerBodyParser(api);
  registerAuthentication(api, context);
  registerConnectionDraining(api);
  await registerOpenApi(api);
  registerRoutes(api, context);
  return api;
}
