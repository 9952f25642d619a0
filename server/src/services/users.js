import { isValidEmail, normalizeEmail } from '@daymark/common/email';
import { z } from 'zod';
import { runInTransaction } from '../core/database.js';
import { createNotFoundError, OperationError } from '../core/errors.js';
import { hashPassword } from '../core/passwords.js';
import { nameSchema, parseField } from '../core/validation.js';
import { deleteAccountCounters } from '../repositories/loginCounters.js';
import { deleteUserSessions } from '../repositories/sessions.js';
import {
  deleteUserRow,
  findUser,
  insertUser,
  selectUsers,
  updateDisabledFlag,
  updatePasswordHash,
} from '../repositories/users.js';

const emailSchema = z.string().refine(isValidEmail, 'must have the form name@example.com').transform(normalizeEmail);

const passwordSchema = z
  .string()
  .min(8, 'must have at least 8 characters')
  .max(1024, 'must have at most 1024 characters')
  .refine((password) => !/[\p{Cc}\ufffd]/u.test(password), 'must be one line of UTF-8 text without control characters');

/** Returns why `password` cannot be set, or undefined if it can. */
export function findPasswordError(password) {
  const issue = passwordSchema.safeParse(password).error?.issues[0];
  return issue && `The password ${issue.message}.`;
}

function hashNewPassword(password) {
  const message = findPasswordError(password);
  if (message) throw new OperationError('invalid_request', message);
  return hashPassword(password);
}

const createDuplicateError = (email) =>
  new OperationError(
    'already_exists',
    `A user with the e-mail address ${email} already exists. To change the password, use "user set-password".`,
  );

/** Returns the normalized `{ email, displayName }`, or throws if no new user can have them. */
export async function validateNewUser({ pool }, { email, displayName }) {
  const fields = {
    email: parseField(`The e-mail address "${email}"`, emailSchema, email),
    displayName: parseField('The user name', nameSchema, displayName),
  };
  if (await findUser(pool, fields.email)) throw createDuplicateError(fields.email);
  return fields;
}

export async function createUser(context, { password, ...typedFields }) {
  const fields = await validateNewUser(context, typedFields);
  const user = await insertUser(context.pool, { ...fields, passwordHash: await hashNewPassword(password) });
  if (!user) throw createDuplicateError(fields.email);
  return user;
}

/** Returns `{ id, email, displayName, isDisabled }`. */
export async function resolveUser({ pool }, email) {
  const user = await findUser(pool, normalizeEmail(email));
  if (!user) throw createNotFoundError(`No user has the e-mail address "${email}". See "user list".`);
  return user;
}

export const listUsers = ({ pool }) => selectUsers(pool);

/** Replaces the password, revokes every session of `user` and resets the account's failed-login counters. */
export async function setPassword({ pool }, { user, password }) {
  const passwordHash = await hashNewPassword(password);
  await runInTransaction(pool, async (client) => {
    await updatePasswordHash(client, { userId: user.id, passwordHash });
    await deleteUserSessions(client, user.id);
    await deleteAccountCounters(client, user.email);
  });
}

/** Blocks logins and revokes every session, so that enabling the user again revives none. */
export function disableUser({ pool }, userId) {
  return runInTransaction(pool, async (client) => {
    const user = await updateDisabledFlag(client, { userId, isDisabled: true });
    await deleteUserSessions(client, userId);
    return user;
  });
}

export const enableUser = ({ pool }, userId) => updateDisabledFlag(pool, { userId, isDisabled: false });

export const deleteUser = ({ pool }, userId) => deleteUserRow(pool, userId);
