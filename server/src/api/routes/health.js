import { z } from 'zod';
import { assertSchemaIsCurrent } from '../../services/schemaCheck.js';

const config = { authentication: 'none' };
const response = { 200: z.object({ status: z.literal('ok') }) };

export function registerHealthRoutes(api, context) {
  api.get('/health', { config, schema: { summary: 'The process is running', response } }, () => ({ status: 'ok' }));

  api.get(
    '/ready',
    { config, schema: { summary: 'The database is reachable and its schema matches this release', response } },
    async () => {
      await assertSchemaIsCurrent(context);
      return { status: 'ok' };
    },
  );
}
