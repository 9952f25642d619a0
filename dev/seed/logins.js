const PASSWORD = 'daymark-demo';

/** `workspaceNames` lists the user's memberships. Without `scenarioGroups`, every scenario is granted. */
export const LOGINS = [
  {
    email: 'viewer@example.com',
    displayName: 'Demo Viewer',
    description: 'One workspace',
    workspaceNames: ['US Retail'],
  },
  {
    email: 'director@example.com',
    displayName: 'Demo Director',
    description: 'Two workspaces',
    workspaceNames: ['US Retail', 'Europe Wholesale'],
  },
  {
    email: 'limited@example.com',
    displayName: 'Demo Sales Rep',
    description: 'Sales scenarios only',
    workspaceNames: ['US Retail'],
    scenarioGroups: ['Sales'],
  },
  { email: 'noaccess@example.com', displayName: 'Demo Newcomer', description: 'No workspace', workspaceNames: [] },
].map((login) => ({ ...login, password: PASSWORD }));
