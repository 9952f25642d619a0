import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { createUnavailableError } from '../core/errors.js';

const MAX_QUEUE_LENGTH = 500;
// Argon2 runs on libuv's four threads, as do JWT signatures and DNS. Logins get at most half of the threads and cores.
const CONCURRENCY = availableParallelism() >= 4 ? 2 : 1;

const sharedQueue = pLimit(CONCURRENCY);
const queuesBySource = new Map();

function enqueueOperation(queue, operation) {
  if (queue.pendingCount >= MAX_QUEUE_LENGTH) throw createUnavailableError('The login queue is full');
  return queue(operation);
}

/**
 * Runs `operation()` when a password check is allowed to start, or throws 503. Each `networkSource` has a queue of its
 * own before the shared one, so that a flood from one source delays and refuses only that source.
 */
export async function runInLoginQueue(networkSource, operation) {
  const entry = queuesBySource.get(networkSource) ?? { queue: pLimit(CONCURRENCY), callerCount: 0 };
  queuesBySource.set(networkSource, entry);
  entry.callerCount += 1;
  try {
    return await enqueueOperation(entry.queue, () => enqueueOperation(sharedQueue, operation));
  } finally {
    entry.callerCount -= 1;
    if (entry.callerCount === 0) queuesBySource.delete(networkSource);
  }
}
