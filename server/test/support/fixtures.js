import { randomBytes } from 'node:crypto';
import { logIn } from '../../src/services/login.js';
import { addMember } from '../../src/services/members.js';
import { createUser } from '../../src/services/users.js';
import { createWorkspace } from '../../src/services/workspaces.js';

const generateSuffix = () => randomBytes(4).toString('hex');

export const createBearerHeaders = (token) => ({ authorization: `Bearer ${token}` });

export const createTestWorkspace = (context, overrides) =>
  createWorkspace(context, { name: `Workspace ${generateSuffix()}`, companyName: 'Example Ltd', ...overrides });

/** Creates a user who is a member of `workspaces`. Returns `{ id, email, displayName, password }`. */
export async function createTestUser(context, ...workspaces) {
  const password = `password-${generateSuffix()}`;
  const user = await createUser(context, {
    email: `user-${generateSuffix()}@example.com`,
    displayName: 'Test User',
    password,
  });
  for (const workspace of workspaces) await addMember(context, { workspaceId: workspace.id, email: user.email });
  return { ...user, password };
}

/** Starts a session. Returns the login reply with `email`, `password` and the request `headers`. */
export async function createTestSession(context, { email, password }) {
  const session = await logIn(context, { email, password, ipAddress: '127.0.0.1' });
  return { ...session, email, password, headers: createBearerHeaders(session.accessToken) };
}

/** Returns the `createTestSession` result for a new member of `workspaces`. */
export const createSignedInMember = async (context, ...workspaces) =>
  createTestSession(context, await createTestUser(context, ...workspaces));
