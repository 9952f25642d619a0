import ipaddr from 'ipaddr.js';
import { OperationError } from '../core/errors.js';
import { deleteCounter, incrementCounter, readCounter } from '../repositories/loginCounters.js';

// Only a pair of account and source is ever blocked. Many failures of a whole account or a whole source reduce the
// limit of its pairs, but never to zero, so that failures from elsewhere cannot lock a user out.
const ATTEMPT_LIMIT = 10;
const REDUCED_ATTEMPT_LIMIT = 3;
const FAILURE_COUNT_THRESHOLD = 50;

/** Returns the rate-limited unit of `ipAddress`: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function getNetworkSource(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

async function hasReachedFailureThreshold(pool, { email, source }) {
  const failureCounts = [await readCounter(pool, { email }), await readCounter(pool, { source })];
  return Math.max(...failureCounts) >= FAILURE_COUNT_THRESHOLD;
}

/** Counts `attempt`, `{ email, source }`, or throws 429. Counting before the password check bounds parallel guesses. */
export async function admitAttempt({ pool }, attempt) {
  const { count, remainingMs } = await incrementCounter(pool, attempt);
  if (count <= REDUCED_ATTEMPT_LIMIT) return;
  if (count <= ATTEMPT_LIMIT && !(await hasReachedFailureThreshold(pool, attempt))) return;
  const retrySeconds = Math.max(1, Math.ceil(remainingMs / 1000));
  throw new OperationError('rate_limited', `Too many failed logins; retry in ${retrySeconds} seconds`, {
    statusCode: 429,
    headers: { 'retry-after': String(retrySeconds) },
  });
}

export async function recordFailure({ pool }, { email, source }) {
  await incrementCounter(pool, { email });
  await incrementCounter(pool, { source });
}

export const recordSuccess = ({ pool }, attempt) => deleteCounter(pool, attempt);
