import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorSchema } from './errorReplies.js';

const SECURITY_REQUIREMENTS = { session: [{ accessToken: [] }], device: [{ deviceToken: [] }], none: [] };

function transformRoute({ schema, route, ...otherArguments }) {
  const completeSchema = {
    ...schema,
    security: SECURITY_REQUIREMENTS[route.config?.authentication ?? 'session'],
    response: { ...schema?.response, default: errorSchema },
  };
  return jsonSchemaTransform({ ...otherArguments, route, schema: completeSchema });
}

/** Serves /openapi.json, which describes the routes that are registered after this call. */
export async function registerOpenApi(api) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Daymark API', version: '1.0.0' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          deviceToken: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: transformRoute,
  });

  api.get(
    '/openapi.json',
    {
      config: { authentication: 'none' },
      schema: { summary: 'This document', response: { 200: z.looseObject({ openapi: z.string() }) } },
    },
    () => api.swagger(),
  );
}
