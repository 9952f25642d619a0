import { once } from 'node:events';
import express from 'express';
import { createProxyMiddleware, debugProxyErrorsPlugin } from 'http-proxy-middleware';

// An unreachable upstream closes the browser's connection, as an unreachable server would, instead of replying 504.
function closeOnUpstreamError(proxy) {
  proxy.on('error', (error, request) => request.socket.destroy());
  proxy.on('proxyReq', (upstreamRequest, request, response) => {
    response.on('close', () => response.writableFinished || upstreamRequest.destroy());
  });
}

const createProxy = (options) =>
  createProxyMiddleware({ ...options, ejectPlugins: true, plugins: [debugProxyErrorsPlugin, closeOnUpstreamError] });

/**
 * Serves the dev page and the API on one origin, so that the API needs no CORS: `/api` is proxied to `apiUrl`, `/dev` is
 * `controlRouter`, and every other path comes from `bundlerUrl` or else from `exportDirectory`. Returns `{ url, stop }`.
 */
export async function startPageServer({ port = 0, apiUrl, controlRouter, bundlerUrl, exportDirectory }) {
  const page = express();
  page.use('/api', createProxy({ target: apiUrl }));
  page.use('/dev', controlRouter);
  if (bundlerUrl) {
    page.use(createProxy({ target: bundlerUrl, ws: true }));
  } else {
    page.use(express.static(exportDirectory));
    page.use((request, response) => response.sendFile('index.html', { root: exportDirectory }));
  }
  const server = page.listen(port, '127.0.0.1');
  await once(server, 'listening');
  function stop() {
    server.close();
    server.closeAllConnections();
  }
  return { url: `http://localhost:${server.address().port}`, stop };
}
