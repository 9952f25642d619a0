import { z } from 'zod';
import { scenarioDetailSchema, scenarioSchema } from '../../scenarios/replySchemas.js';
import { getScenarioJson, listScenariosJson, setFavorite } from '../../services/scenarioReading.js';
import { sendJsonText } from '../jsonText.js';
import { idSchema, periodSchema } from '../requestSchemas.js';

function registerFavoriteRoute(api, context, { method, summary, isFavorite }) {
  api.route({
    method,
    url: '/favorites/:scenarioId',
    schema: {
      summary,
      params: z.object({ scenarioId: idSchema }),
      querystring: z.object({ ws: idSchema.optional() }),
      response: { 204: z.null() },
    },
    async handler({ sessionId, params, query }, reply) {
      await setFavorite(context, { sessionId, workspaceId: query.ws, scenarioId: params.scenarioId, isFavorite });
      return reply.code(204).send();
    },
  });
}

export function registerScenarioRoutes(api, context) {
  api.get(
    '/scenarios',
    {
      schema: {
        summary: 'List the scenarios granted to the user',
        querystring: z.object({ ws: idSchema }),
        response: { 200: z.array(scenarioSchema) },
      },
    },
    sendJsonText(({ sessionId, query }) => listScenariosJson(context, { sessionId, workspaceId: query.ws })),
  );

  api.get(
    '/scenarios/:id',
    {
      schema: {
        summary: "Get a scenario with its widgets' data",
        params: z.object({ id: idSchema }),
        querystring: z.object({ ws: idSchema.optional(), period: periodSchema }),
        response: { 200: scenarioDetailSchema },
      },
    },
    sendJsonText(({ sessionId, params, query }) =>
      getScenarioJson(context, { sessionId, workspaceId: query.ws, scenarioId: params.id, period: query.period }),
    ),
  );

  registerFavoriteRoute(api, context, { method: 'PUT', summary: 'Star a scenario', isFavorite: true });
  registerFavoriteRoute(api, context, { method: 'DELETE', summary: 'Unstar a scenario', isFavorite: false });
}
