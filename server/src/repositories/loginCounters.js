import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../core/opaqueTokens.js';

const WINDOW_SECONDS = 15 * 60;

// Hashing bounds the key's length, and keeps text typed into the e-mail field out of the database.
const hashKeyPart = (text) => (text === undefined ? 'any' : hashToken(text).toString('hex'));

const getCounterKey = ({ email, source }) => `${hashKeyPart(email)}:${hashKeyPart(source)}`;

// Only the counters of the limiter are used: services/loginThrottle.js holds the limits.
const createLimiter = (pool) =>
  new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'login_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: 1,
    duration: WINDOW_SECONDS,
  });

/** Atomically increments `counter`, which is `{ email, source }` or either of the two. */
export async function incrementCounter(pool, counter) {
  const { consumedPoints, msBeforeNext } = await createLimiter(pool).penalty(getCounterKey(counter));
  return { count: consumedPoints, remainingMs: msBeforeNext };
}

export async function readCounter(pool, counter) {
  const result = await createLimiter(pool).get(getCounterKey(counter));
  return result?.consumedPoints ?? 0;
}

export const deleteCounter = (pool, counter) => createLimiter(pool).delete(getCounterKey(counter));

export async function deleteAccountCounters(database, email) {
  await database.query('DELETE FROM login_counters WHERE starts_with(key, $1)', [hashKeyPart(email)]);
}

export const deleteExpiredCounters = (pool) => createLimiter(pool).clearExpired(Date.now());
