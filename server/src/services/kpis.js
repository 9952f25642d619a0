import { createNotFoundError } from '../core/errors.js';
import { findKpiReply } from '../repositories/periodRollups.js';
import { buildEmptyFigures, buildKpiReply } from '../scenarios/periodFigures.js';

/** Returns the JSON text of the KPIs of `workspaceId` for `period`. */
export async function getKpisJson({ pool, clock }, { sessionId, workspaceId, period, granularity }) {
  const { isMember, json } = await findKpiReply(pool, {
    sessionId,
    workspaceId,
    period,
    isDaily: granularity === 'day',
  });
  if (!isMember) throw createNotFoundError('Workspace not found');
  return json ?? JSON.stringify(buildKpiReply(buildEmptyFigures(period, clock.now())));
}
