import { createBearerHeaders } from '../support/fixtures.js';
import { sendJson } from '../support/http.js';

/**
 * Resumes the stored session of `credentials` and logs in anew. Returns `{ sessionReplies, getReply }`, where the
 * former are those replies without their tokens, and `getReply(path)` sends a GET as that user.
 */
export async function openUserClient(api, { login, refreshToken, deviceToken }) {
  const refreshReply = await sendJson(api, 'POST /auth/refresh', { body: { refreshToken } });
  const loginReply = await sendJson(api, 'POST /auth/login', { body: login });
  return {
    sessionReplies: [refreshReply, loginReply].map(({ status, body: { user, workspaces } }) => ({
      status,
      user,
      workspaces,
    })),
    getReply(path) {
      const token = path.startsWith('/push/') ? deviceToken : refreshReply.body.accessToken;
      return sendJson(api, `GET ${path}`, { headers: createBearerHeaders(token) });
    },
  };
}
