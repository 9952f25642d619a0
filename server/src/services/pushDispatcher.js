import { createUnauthorizedError } from '../core/errors.js';
import { hashToken } from '../core/opaqueTokens.js';
import { listenForMessages } from '../repositories/pushListener.js';
import { pollDeviceMessages } from '../repositories/pushMessages.js';

/**
 * Answers the long polls of one API process. A waiting poll holds no database connection. One outbox query runs at a
 * time, for all the polls that arrived or were woken since the previous query began.
 */
export function createPushDispatcher({ config, logger, pool }) {
  const openPolls = new Set();
  const queuedPolls = new Set();
  let isQuerying = false;
  let isClosed = false;
  let listener;

  async function answerPolls(polls) {
    try {
      const rows = await pollDeviceMessages(pool, { tokenHashes: polls.map((poll) => poll.tokenHash) });
      const messagesByIndex = new Map(rows.map((row) => [row.index, row.messages]));
      polls.forEach((poll, index) => {
        const messages = messagesByIndex.get(index);
        if (!messages) poll.reject(createUnauthorizedError());
        else if (messages.length > 0 || !poll.shouldWait) poll.resolve(messages);
      });
    } catch (error) {
      for (const poll of polls) poll.reject(error);
    }
  }

  async function queuePolls(polls) {
    for (const poll of polls) queuedPolls.add(poll);
    if (isQuerying) return;
    isQuerying = true;
    while (queuedPolls.size > 0) {
      const batch = [...queuedPolls];
      queuedPolls.clear();
      await answerPolls(batch);
    }
    isQuerying = false;
  }

  /** Returns the device's messages as soon as it has any, or `[]` after `timeoutSeconds` or when `signal` aborts. */
  async function waitForMessages({ deviceToken, timeoutSeconds, signal }) {
    const poll = { tokenHash: hashToken(deviceToken), shouldWait: timeoutSeconds > 0 && !isClosed };
    const result = new Promise((resolve, reject) => Object.assign(poll, { resolve, reject }));
    const endPoll = () => poll.resolve([]);
    let timer;
    if (poll.shouldWait) {
      timer = setTimeout(endPoll, timeoutSeconds * 1000);
      signal.addEventListener('abort', endPoll);
      listener ??= listenForMessages({
        databaseUrl: config.databaseUrl,
        logger,
        onWakeUp: () => queuePolls(openPolls),
      });
      // The poll is open before its first query, so a wake-up during that query queues it again.
      openPolls.add(poll);
    }
    queuePolls([poll]);
    try {
      return await result;
    } finally {
      clearTimeout(timer);
      openPolls.delete(poll);
      queuedPolls.delete(poll);
    }
  }

  /** Ends every waiting poll with `[]` and closes the listening connection. Later polls do not wait. */
  async function close() {
    isClosed = true;
    for (const poll of openPolls) poll.resolve([]);
    await listener?.stop();
  }

  return { waitForMessages, close };
}
