import { z } from 'zod';
import { listSessionWorkspaces } from '../../services/workspaces.js';

export const workspaceListSchema = z.array(
  z.object({
    id: z.uuid(),
    name: z.string(),
    companyName: z.string(),
    currency: z.string(),
    timeZone: z.string(),
    platformUrl: z.string().nullable(),
  }),
);

export function registerWorkspaceRoutes(api, context) {
  api.get(
    '/workspaces',
    { schema: { summary: "List the user's workspaces", response: { 200: workspaceListSchema } } },
    (request) => listSessionWorkspaces(context, request.sessionId),
  );
}
