import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After',
};

/**
 * Forwards to the server at `apiUrl` and adds the CORS headers that only a browser needs.
 * Returns the proxy's loopback URL. The proxy does not keep the process alive.
 */
export async function startPreviewProxy(apiUrl: string): Promise<string> {
  const proxy = createServer((request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const { method, headers, url: path } = request;
    const upstreamRequest = createRequest(apiUrl, { method, headers, path }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, { ...reply.headers, ...CORS_HEADERS });
      reply.pipe(response);
    });
    request.pipe(upstreamRequest.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}
