import { sendRequest } from '../http.js';
import { createTaskQueue } from '../taskQueue.js';

const TOKEN_NAME = 'deviceToken';
const SHOWN_IDS_KEY = 'push.shownMessageIds';
const MAX_SHOWN_ID_COUNT = 50;
const REPLY_TIMEOUT_SECONDS = 10;

/** Owns the device token, and shows each of the device's messages once, whichever poll receives it. */
export function createMessageInbox({ apiUrl, keychain, network, notificationCenter, storage }) {
  // Serializes the open app, the background task and sign-out. No task in it waits for the network.
  const runExclusively = createTaskQueue();

  /** Resolves to `shown`, `duplicate`, or `tokenChanged` if `token` was deleted or replaced during the poll. */
  const showOnce = (message, token) =>
    runExclusively(async () => {
      if ((await keychain.getToken(TOKEN_NAME)) !== token) return 'tokenChanged';
      const shownIds = (await storage.getItem(SHOWN_IDS_KEY))?.split(',') ?? [];
      if (shownIds.includes(message.id)) return 'duplicate';
      // If the app dies between these two steps, the repeat has the same identifier and replaces the first notification.
      await notificationCenter.showMessage(message);
      const recentIds = [...shownIds, message.id].slice(-MAX_SHOWN_ID_COUNT);
      // Full storage must not prevent the acknowledgement, or the message would repeat on every poll.
      await storage.setItem(SHOWN_IDS_KEY, recentIds.join(',')).catch(() => {});
      return 'shown';
    });

  /** Polls once, then shows and acknowledges each message. Resolves to null, or to the kind of the request error. */
  async function deliverMessages({ timeoutSeconds, signal, onMessage }) {
    const token = await keychain.getToken(TOKEN_NAME);
    if (!token) return 'unauthorized';
    const sendAsDevice = (request) => sendRequest({ apiUrl, network }, { ...request, token });
    const timeoutMs = (timeoutSeconds + REPLY_TIMEOUT_SECONDS) * 1000;
    const { data, error } = await sendAsDevice({
      path: '/push/messages',
      params: { timeoutSeconds },
      timeoutMs,
      signal,
    });
    if (error) return error.kind;

    for (const message of data) {
      const outcome = await showOnce(message, token);
      if (outcome === 'tokenChanged') return null;
      if (outcome === 'shown') onMessage?.(message);
      const acknowledgement = await sendAsDevice({ path: `/push/messages/${message.id}`, method: 'DELETE' });
      if (acknowledgement.error) return acknowledgement.error.kind;
    }
    return null;
  }

  return {
    deliverMessages,
    open: (token) => runExclusively(() => keychain.setToken(TOKEN_NAME, token)),
    close: () =>
      runExclusively(() =>
        Promise.allSettled([
          keychain.deleteToken(TOKEN_NAME),
          storage.removeItem(SHOWN_IDS_KEY),
          notificationCenter.dismissAll(),
        ]),
      ),
  };
}
