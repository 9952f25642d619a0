import express from 'express';
import { publishHighReport } from './publishHighReport.js';

/** Returns the routes behind the dev page's panel. `logins` is empty for a database that the seed does not own. */
export function createControlRouter(context, { logins }) {
  const router = express.Router();
  router.get('/logins', (request, response) => {
    response.json(logins.map(({ email, password, description }) => ({ email, password, description })));
  });
  router.post('/reports', express.json(), async (request, response) => {
    const report = await publishHighReport(context, request.body?.workspaceId);
    if (report) response.json({ reportId: report.id, workspaceId: report.workspaceId });
    else response.status(409).json({ code: 'no_high_period', message: 'No week in the data moved by 10% or more' });
  });
  return router;
}
