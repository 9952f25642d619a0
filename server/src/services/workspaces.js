import { isUniqueViolation, runInTransaction } from '../core/database.js';
import { createNotFoundError, OperationError } from '../core/errors.js';
import {
  deleteWorkspaceRow,
  findWorkspace,
  insertWorkspace,
  selectSessionWorkspaces,
  selectWorkspaces,
  updateWorkspaceRow,
} from '../repositories/workspaces.js';
import { scheduleReportsAfterCurrencyChange } from './reportSchedule.js';
import { parseWorkspaceFields } from './workspaceFields.js';

function rethrowSaveError(error, name) {
  if (!isUniqueViolation(error)) throw error;
  throw new OperationError('already_exists', `A workspace named "${name}" already exists. Choose another name.`);
}

export async function createWorkspace({ pool }, { currency = 'USD', timeZone = 'UTC', ...otherFields }) {
  const fields = parseWorkspaceFields({ currency, timeZone, ...otherFields });
  return insertWorkspace(pool, fields).catch((error) => rethrowSaveError(error, fields.name));
}

export async function updateWorkspace({ pool }, { workspaceId, ...changes }) {
  const fields = parseWorkspaceFields(changes);
  return runInTransaction(pool, async (client) => {
    const workspace = await updateWorkspaceRow(client, { id: workspaceId, ...fields });
    if (fields.currency) await scheduleReportsAfterCurrencyChange(client, { workspaceId, currency: fields.currency });
    return workspace;
  }).catch((error) => rethrowSaveError(error, fields.name));
}

export const deleteWorkspace = ({ pool }, workspaceId) => deleteWorkspaceRow(pool, workspaceId);

/** Returns the workspace with this id or, ignoring case, this name. */
export async function resolveWorkspace({ pool }, nameOrId) {
  const workspace = await findWorkspace(pool, nameOrId.trim().normalize());
  if (!workspace) throw createNotFoundError(`No workspace has the name or id "${nameOrId}". See "workspace list".`);
  return workspace;
}

export const listWorkspaces = ({ pool }) => selectWorkspaces(pool);

export const listSessionWorkspaces = ({ pool }, sessionId) => selectSessionWorkspaces(pool, sessionId);
