import { randomUUID } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { createUnauthorizedError } from './errors.js';

const ALGORITHM = 'HS256';
const LIFETIME_MS = 15 * 60_000;

export function signAccessToken({ config, clock }, { userId, sessionId }) {
  const issuedAt = clock.now();
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM, typ: 'JWT' })
    .setJti(randomUUID())
    .setSubject(userId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(new Date(issuedAt.getTime() + LIFETIME_MS))
    .sign(Buffer.from(config.jwtSecret));
}

/** Returns `{ sessionId, expiresAtMs }`, or throws 401. It does not check that the session still exists. */
export async function verifyAccessToken({ config, clock }, accessToken) {
  try {
    const { payload } = await jwtVerify(accessToken, Buffer.from(config.jwtSecret), {
      algorithms: [ALGORITHM],
      requiredClaims: ['sid', 'exp'],
      currentDate: clock.now(),
    });
    return { sessionId: payload.sid, expiresAtMs: payload.exp * 1000 };
  } catch (error) {
    throw error instanceof errors.JOSEError ? createUnauthorizedError() : error;
  }
}
