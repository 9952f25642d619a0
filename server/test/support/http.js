/** Sends `requestLine`, such as "GET /ready", to `server.url`. Returns `{ status, body }` with the body parsed. */
export async function sendJson(server, requestLine, { headers, body } = {}) {
  const [method, path] = requestLine.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
}
