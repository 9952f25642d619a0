import { randomUUID } from 'node:crypto';
import { createBearerHeaders } from './fixtures.js';

/** Registers a device for `session` over HTTP. Returns its ids and the requests that its token allows. */
export async function registerTestDevice(apiUrl, session, { deviceId = randomUUID(), enabled = true } = {}) {
  const response = await fetch(`${apiUrl}/push/registration`, {
    method: 'PUT',
    headers: { ...session.headers, 'content-type': 'application/json' },
    body: JSON.stringify({ deviceId, enabled }),
  });
  if (!response.ok) throw new Error(`PUT /push/registration replied with status ${response.status}`);
  const { deviceToken } = await response.json();
  const headers = createBearerHeaders(deviceToken);

  /** Resolves to the messages, or to the status code of a failure. */
  async function pollMessages(timeoutSeconds = 0, { url = apiUrl, signal } = {}) {
    const reply = await fetch(`${url}/push/messages?timeoutSeconds=${timeoutSeconds}`, { headers, signal });
    const body = await reply.json();
    return reply.ok ? body : reply.status;
  }

  const acknowledgeMessage = async (id) =>
    (await fetch(`${apiUrl}/push/messages/${id}`, { method: 'DELETE', headers })).status;

  return { deviceId, deviceToken, headers, pollMessages, acknowledgeMessage };
}
