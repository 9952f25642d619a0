export const workspaces = {
  title: 'Choose a workspace',
  signedInAs: 'Signed in as %{email}',
  accessLost: 'You no longer have access to the workspace that you were using.',
};
