import { IS_OUTDATED } from './reportConditions.js';

export const WORKSPACE_CHECK_TASK = 'checkWorkspace';

// The job key collapses repeated requests for one workspace into one waiting job.
const enqueueChecks = (database, workspaceIdQuery, values = []) =>
  database.query(
    `SELECT graphile_worker.add_job(
       '${WORKSPACE_CHECK_TASK}', json_build_object('workspaceId', id), job_key := id::text, max_attempts := 8
     )
     FROM (${workspaceIdQuery}) AS selected (id)
     ORDER BY id`,
    values,
  );

export const enqueueWorkspaceCheck = (database, workspaceId) =>
  enqueueChecks(database, 'SELECT $1::uuid', [workspaceId]);

export const enqueueAllWorkspaceChecks = (database) =>
  enqueueChecks(database, 'SELECT id FROM workspaces WHERE data_end_date IS NOT NULL');

/** Enqueues a check of each workspace with a report that was started and has neither finished nor failed. */
export const enqueueInterruptedWorkspaceChecks = (database) =>
  enqueueChecks(database, `SELECT DISTINCT workspace_id FROM reports WHERE ${IS_OUTDATED} AND failure_message IS NULL`);
