import { createNotFoundError } from '../core/errors.js';
import { deleteMembership, selectMembers, upsertMembership } from '../repositories/memberships.js';
import { resolveUser } from './users.js';

/** Adds the user to the workspace, or sets the `role` of an existing member. */
export async function addMember(context, { workspaceId, email, role }) {
  const user = await resolveUser(context, email);
  const membership = { workspaceId, userId: user.id };
  return { ...membership, email: user.email, role: await upsertMembership(context.pool, { ...membership, role }) };
}

export async function removeMember(context, { workspaceId, email }) {
  const user = await resolveUser(context, email);
  const membership = { workspaceId, userId: user.id };
  if (!(await deleteMembership(context.pool, membership))) {
    throw createNotFoundError(`${user.email} is not a member of this workspace. See "member list".`);
  }
  return { ...membership, email: user.email };
}

export const listMembers = ({ pool }, workspaceId) => selectMembers(pool, workspaceId);
