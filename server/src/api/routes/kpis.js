import { z } from 'zod';
import { kpiReplySchema } from '../../scenarios/replySchemas.js';
import { getKpisJson } from '../../services/kpis.js';
import { sendJsonText } from '../jsonText.js';
import { idSchema, periodSchema } from '../requestSchemas.js';

export function registerKpiRoutes(api, context) {
  api.get(
    '/kpis',
    {
      schema: {
        summary: "Get a workspace's four KPIs for a period",
        querystring: z.object({
          ws: idSchema,
          period: periodSchema,
          granularity: z.enum(['day', 'month']).optional().describe('Applies to `12m`, whose default is `month`'),
        }),
        response: { 200: kpiReplySchema },
      },
    },
    sendJsonText(({ sessionId, query: { ws, period, granularity } }) =>
      getKpisJson(context, { sessionId, workspaceId: ws, period, granularity }),
    ),
  );
}
