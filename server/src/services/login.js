import { isValidEmail, normalizeEmail } from '@daymark/common/email';
import { OperationError } from '../core/errors.js';
import { hashToken } from '../core/opaqueTokens.js';
import { verifyPassword } from '../core/passwords.js';
import { findCredentials } from '../repositories/users.js';
import { runInLoginQueue } from './loginQueue.js';
import { admitAttempt, getNetworkSource, recordFailure, recordSuccess } from './loginThrottle.js';
import { startSession } from './sessions.js';

/** Runs in the login queue, so that queued logins with the correct password do not count as attempts. */
async function checkPassword(context, { attempt, password, passwordHash }) {
  await admitAttempt(context, attempt);
  const isCorrect = await verifyPassword(password, passwordHash);
  await (isCorrect ? recordSuccess(context, attempt) : recordFailure(context, attempt));
  return isCorrect;
}

/**
 * Starts a session. An unknown address, a disabled user and a wrong password take the same steps and get the same
 * error. A `deviceId` that has logged in to this account before is rate-limited apart from its `ipAddress`.
 */
export async function logIn(context, { email: typedEmail, password, deviceId, ipAddress }) {
  const email = normalizeEmail(typedEmail);
  const deviceHash = deviceId ? hashToken(deviceId) : null;
  const credentials = isValidEmail(email) ? await findCredentials(context.pool, { email, deviceHash }) : undefined;
  const { userId, passwordHash, isKnownDevice } = credentials ?? {};
  const networkSource = getNetworkSource(ipAddress);
  const attempt = { email, source: isKnownDevice ? `device ${deviceId}` : networkSource };

  const isCorrect = await runInLoginQueue(networkSource, () =>
    checkPassword(context, { attempt, password, passwordHash }),
  );
  const session = isCorrect && (await startSession(context, { userId, passwordHash, deviceHash }));
  if (!session) throw new OperationError('bad_credentials', 'Email or password incorrect', { statusCode: 401 });
  return session;
}
