import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, removeMember } from '../../src/services/members.js';
import { createUser, resolveUser } from '../../src/services/users.js';
import { resolveWorkspace, updateWorkspace } from '../../src/services/workspaces.js';
import { createTestSession, createTestUser, createTestWorkspace } from '../support/fixtures.js';
import { runAdmin, runAdminJson } from '../support/processes.js';
import { createTestContext } from '../support/testContext.js';

let context;

beforeAll(async () => {
  context = await createTestContext();
});

afterAll(() => context.dispose());

const runJson = (commandLine, options) => runAdminJson(context, commandLine.split(' '), options);

async function expectFailure(commandLine, expectedMessage) {
  const { exitCode, stdout, stderr } = await runAdmin(context, commandLine.split(' '));
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
}

test('a workspace is created, updated by id and deleted by name after confirmation', async () => {
  const workspace = await runJson(
    'workspace create --name Retail --company Acme --platform-url https://bi.example.com',
  );
  expect(workspace).toMatchObject({ name: 'Retail', companyName: 'Acme', currency: 'USD', timeZone: 'UTC' });

  const updatedWorkspace = await runJson(`workspace update --workspace ${workspace.id} --currency eur --platform-url=`);
  expect(updatedWorkspace).toEqual({ ...workspace, currency: 'EUR', platformUrl: null });

  await expectFailure('--json workspace delete --workspace retail', 'Pass --yes');
  expect(await runJson('workspace list')).toContainEqual(updatedWorkspace);
  await runJson('workspace delete --workspace retail --yes');
  await expect(resolveWorkspace(context, 'Retail')).rejects.toThrow('No workspace has the name or id "Retail"');
});

test('a user is created, given a new password, disabled, enabled and deleted', async () => {
  const email = 'dana@example.com';
  const logInWith = (password) => createTestSession(context, { email, password });
  await expectFailure(`user create --email ${email} --name Dana`, 'Pass --password-stdin');
  await expectFailure('user create --email dana --name Dana', 'must have the form name@example.com');
  const user = await runJson('user create --email Dana@Example.com --name Dana --password-stdin', {
    input: ' first password \r\n',
  });
  expect(user).toEqual({
    id: (await logInWith(' first password ')).user.id,
    email,
    displayName: 'Dana',
    isDisabled: false,
  });

  await runJson(`user set-password --email ${email} --password-stdin`, { input: 'second password' });
  expect(await runJson(`user disable --email ${email}`)).toEqual({ ...user, isDisabled: true });
  await expect(logInWith('second password')).rejects.toThrow('Email or password incorrect');
  expect(await runJson(`user enable --email ${email}`)).toEqual(user);
  await logInWith('second password');

  await runJson(`user delete --email ${email} --yes`);
  await expect(resolveUser(context, email)).rejects.toThrow(`No user has the e-mail address "${email}"`);
});

test('a member is added, keeps the role when added again, and is removed', async () => {
  const { id: workspaceId } = await createTestWorkspace(context);
  const { email } = await createTestUser(context);

  await runJson(`member add --workspace ${workspaceId} --email ${email} --role admin`);
  await addMember(context, { workspaceId, email });
  expect(await runJson(`member list --workspace ${workspaceId}`)).toMatchObject([{ email, role: 'admin' }]);

  await runJson(`member remove --workspace ${workspaceId} --email ${email}`);
  await expect(removeMember(context, { workspaceId, email })).rejects.toThrow(`${email} is not a member`);
  expect(await addMember(context, { workspaceId, email })).toMatchObject({ role: 'viewer' });
});

test('duplicate workspace names and e-mail addresses are refused, ignoring case', async () => {
  const { name } = await createTestWorkspace(context);
  const { id: workspaceId } = await createTestWorkspace(context);
  const user = await createTestUser(context);
  await expect(createTestWorkspace(context, { name: name.toUpperCase() })).rejects.toThrow('already exists');
  await expect(updateWorkspace(context, { workspaceId, name })).rejects.toThrow('already exists');
  await expect(createUser(context, { ...user, email: user.email.toUpperCase() })).rejects.toThrow('already exists');
});

test.each([
  [{ email: 'lee' }, 'name@example.com'],
  [{ displayName: ' ' }, 'must not be empty'],
  [{ password: 'short' }, 'at least 8 characters'],
  [{ password: 'first line\nsecond line' }, 'one line'],
])('a user with %j is refused', async (overrides, expectedMessage) => {
  const fields = { email: 'lee@example.com', displayName: 'Lee', password: 'valid password', ...overrides };
  await expect(createUser(context, fields)).rejects.toThrow(expectedMessage);
});

test('control characters are escaped in tables and in errors', async () => {
  const user = await createTestUser(context);
  await context.pool.query('UPDATE users SET display_name = $2 WHERE id = $1', [user.id, 'Eve\u001b[2J\nadmin']);
  expect((await runAdmin(context, ['user', 'list'])).stdout).toContain('Eve\\u001b[2J\\nadmin  enabled');
  await expectFailure('member list --workspace \u001b]0;title', '"\\u001b]0;title"');
});
