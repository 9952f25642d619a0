import { z } from 'zod';
import { logIn } from '../../services/login.js';
import { refreshSession, revokeSession } from '../../services/sessions.js';
import { workspaceListSchema } from './workspaces.js';

const config = { authentication: 'none' };

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.uuid(), email: z.string(), displayName: z.string() }),
  workspaces: workspaceListSchema,
});

const loginSchema = {
  summary: 'Start a session',
  body: z.object({
    email: z.string(),
    password: z.string(),
    deviceId: z.string().nullish().describe('A random id. A device that has logged in before has its own rate limit.'),
  }),
  response: { 200: sessionSchema },
};

const refreshSchema = {
  summary: 'Exchange a refresh token for new tokens',
  body: z.object({ refreshToken: z.string() }),
  response: { 200: sessionSchema },
};

const logoutSchema = {
  summary: 'Revoke a session and its push registration',
  body: z.object({
    refreshToken: z.string(),
    deviceId: z.string().nullish().describe('Ignored: the session identifies the registration.'),
  }),
  response: { 204: z.null() },
};

export function registerAuthRoutes(api, context) {
  api.post('/auth/login', { config, schema: loginSchema }, (request) =>
    logIn(context, { ...request.body, ipAddress: request.ip }),
  );

  api.post('/auth/refresh', { config, schema: refreshSchema }, (request) => refreshSession(context, request.body));

  api.post('/auth/logout', { config, schema: logoutSchema }, async (request, reply) => {
    await revokeSession(context, request.body);
    return reply.code(204).send();
  });
}
