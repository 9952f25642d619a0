const DEFAULT_TIMEOUT_MS = 10_000;
const ERROR_KINDS_BY_STATUS = { 401: 'unauthorized', 404: 'notFound', 429: 'rateLimited' };
const OFFLINE_RESULT = { error: { kind: 'offline' } };

function buildUrl(apiUrl, path, params = {}) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => (value ?? null) !== null)).toString();
  return `${apiUrl.replace(/\/+$/, '')}${path}${query && `?${query}`}`;
}

/** Returns the parsed value, or undefined if `text` is not JSON. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readResponse(response) {
  const { ok, status, headers } = response;
  const body = parseJson(await response.text());
  if (status === 204) return { data: null };
  if (ok && body !== undefined) return { data: body };
  // A reply without the API's error code comes from a proxy or captive portal, so it must not end a session or drop a snapshot.
  const kind = (body?.code && ERROR_KINDS_BY_STATUS[status]) || 'server';
  const retryAfterSeconds = Number(headers.get('Retry-After')) || undefined;
  return { error: { kind, status, code: body?.code, retryAfterSeconds } };
}

/**
 * Sends one JSON request to the API and resolves to `{ data }` or `{ error: { kind, status, code } }`; it never rejects.
 * `kind` is `offline` after a network failure, `timeoutMs` without a complete reply, or an abort through `signal`.
 */
export async function sendRequest(
  { apiUrl, network },
  { path, method = 'GET', params, body, token, timeoutMs = DEFAULT_TIMEOUT_MS, signal },
) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  // On Android, the `text()` of Expo's fetch never settles once the connection is lost or aborted.
  const abortResult = new Promise((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(OFFLINE_RESULT)),
  );
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await network.fetch(buildUrl(apiUrl, path, params), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return await Promise.race([readResponse(response), abortResult]);
  } catch {
    return OFFLINE_RESULT;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Reduces an error of `sendRequest` to the kinds that screens distinguish: `offline`, `notFound` or `server`. */
export const getErrorKind = ({ kind }) => (kind === 'offline' || kind === 'notFound' ? kind : 'server');
