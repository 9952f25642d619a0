import { z } from 'zod';
import { acknowledgeMessage, registerDevice } from '../../services/push.js';
import { createPushDispatcher } from '../../services/pushDispatcher.js';
import { idSchema } from '../requestSchemas.js';

const MAX_TIMEOUT_SECONDS = 25;

export const messageSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  body: z.string(),
  reportId: z.uuid(),
  workspaceId: z.uuid(),
});

const registrationSchema = {
  summary: 'Turn notifications on or off for a device',
  body: z.object({
    deviceId: z.string().regex(/^[ -~]{1,200}$/, 'must be 1 to 200 printable ASCII characters'),
    enabled: z.boolean(),
  }),
  response: { 200: z.object({ deviceToken: z.string() }) },
};

const pollSchema = {
  summary: "Wait for the device's messages",
  querystring: z.object({
    timeoutSeconds: z.coerce.number().min(0).max(MAX_TIMEOUT_SECONDS).default(MAX_TIMEOUT_SECONDS),
  }),
  response: { 200: z.array(messageSchema) },
};

const acknowledgementSchema = {
  summary: 'Acknowledge a message',
  params: z.object({ id: idSchema }),
  response: { 204: z.null() },
};

export function registerPushRoutes(api, context) {
  const dispatcher = createPushDispatcher(context);
  api.addHook('preClose', dispatcher.close);

  api.put('/push/registration', { schema: registrationSchema }, (request) =>
    registerDevice(context, { ...request.body, sessionId: request.sessionId }),
  );

  api.get(
    '/push/messages',
    { config: { authentication: 'device' }, schema: pollSchema },
    ({ bearerToken, query, signal }) =>
      dispatcher.waitForMessages({ deviceToken: bearerToken, timeoutSeconds: query.timeoutSeconds, signal }),
  );

  api.delete(
    '/push/messages/:id',
    { config: { authentication: 'device' }, schema: acknowledgementSchema },
    async (request, reply) => {
      await acknowledgeMessage(context, { deviceToken: request.bearerToken, messageId: request.params.id });
      return reply.code(204).send();
    },
  );
}
