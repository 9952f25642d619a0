import { z } from 'zod';
import { reportPageSchema, reportSchema } from '../../reports/reportSchema.js';
import {
  getReportJson,
  getReportPageJson,
  markReportRead,
  REPORT_CURSOR_PATTERN,
} from '../../services/reportReading.js';
import { sendJsonText } from '../jsonText.js';
import { idSchema } from '../requestSchemas.js';

const reportRequestSchemas = {
  params: z.object({ id: idSchema }),
  querystring: z.object({ ws: idSchema.optional() }),
};

const toReportRequest = ({ sessionId, params, query }) => ({ sessionId, reportId: params.id, workspaceId: query.ws });

export function registerReportRoutes(api, context) {
  api.get(
    '/reports',
    {
      schema: {
        summary: "List a workspace's ready reports, newest first",
        querystring: z.object({
          ws: idSchema,
          filter: z.enum(['all', 'unread', 'high']).optional(),
          cursor: z.string().regex(REPORT_CURSOR_PATTERN, 'must be a nextCursor value').optional(),
        }),
        response: { 200: reportPageSchema },
      },
    },
    sendJsonText(({ sessionId, query: { ws, filter, cursor } }) =>
      getReportPageJson(context, { sessionId, workspaceId: ws, filter, cursor }),
    ),
  );

  api.get(
    '/reports/:id',
    { schema: { summary: 'Get a report', ...reportRequestSchemas, response: { 200: reportSchema } } },
    sendJsonText((request) => getReportJson(context, toReportRequest(request))),
  );

  api.post(
    '/reports/:id/read',
    { schema: { summary: 'Mark a report read', ...reportRequestSchemas, response: { 204: z.null() } } },
    async (request, reply) => {
      await markReportRead(context, toReportRequest(request));
      return reply.code(204).send();
    },
  );
}
