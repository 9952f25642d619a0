export const workspaces = {
  title: 'Choose a workspace',
  subtitle: 'You can change it later in Account',
  signedInAs: 'Signed in as %{email}',
  accessLost: 'You no longer have access to the workspace that you were using.',
};
