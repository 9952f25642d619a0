import { createTestDevice } from '../support/testDevice.js';

const createReply = (status, body) => ({
  ok: status < 300,
  status,
  headers: new Map(),
  text: async () => JSON.stringify(body),
});

/** The push routes for one device, in memory. `failures` maps an HTTP method to the status with which it fails. */
function createPushApi() {
  let wakePolls = [];
  let sequenceNumber = 0;
  const api = {
    deviceToken: null,
    messages: [],
    polls: [],
    failures: {},

    sendAuthorized: jest.fn(async () => {
      api.deviceToken = `token-${(sequenceNumber += 1)}`;
      return { data: { deviceToken: api.deviceToken } };
    }),

    publishMessage({ reportId = 'report', body = 'Sales rose 10%' } = {}) {
      const id = `message-${(sequenceNumber += 1)}`;
      api.messages.push({ id, title: 'US Retail', body, reportId, workspaceId: 'workspace' });
      wakePolls.forEach((wakePoll) => wakePoll());
      wakePolls = [];
    },

    async fetch(address, { method, headers, signal }) {
      const url = new URL(address);
      const timeoutSeconds = Number(url.searchParams.get('timeoutSeconds'));
      if (method === 'GET') api.polls.push({ timeoutSeconds, signal, sentAt: Date.now() });
      if (api.failures[method]) return createReply(api.failures[method], { code: 'unavailable' });
      if (headers.Authorization !== `Bearer ${api.deviceToken}`) return createReply(401, { code: 'unauthorized' });
      if (method === 'DELETE') {
        api.messages = api.messages.filter(({ id }) => url.pathname !== `/push/messages/${id}`);
        return createReply(204);
      }
      if (api.messages.length === 0 && timeoutSeconds > 0) {
        await new Promise((resolve, reject) => {
          wakePolls.push(resolve);
          setTimeout(resolve, timeoutSeconds * 1000);
          signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
        });
      }
      return createReply(200, [...api.messages]);
    },
  };
  return api;
}

/** Returns the real PushService on the simulated modules. Passing an earlier result relaunches that phone. */
export function createTestPhone({ api = createPushApi(), storage } = {}) {
  const device = createTestDevice({ api, storage });
  const { push } = device.services;
  const handlers = { onMessage: jest.fn(), onPermissionLoss: jest.fn() };
  return {
    ...device,
    ...handlers,
    push,
    system: device.controls.push,
    getSystemState: device.controls.push.state.get,
    async enableNotifications() {
      await push.requestPermission();
      return push.register('device', api.sendAuthorized);
    },
    startPolling({ isResumedSession = false } = {}) {
      push.startPolling({ deviceId: 'device', isResumedSession, sendAuthorized: api.sendAuthorized, ...handlers });
      return jest.advanceTimersByTimeAsync(0);
    },
  };
}
