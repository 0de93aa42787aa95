import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the web export on loopback and forwards every other request to `apiUrl`. */
export async function startWebServer(exportDirectory: string, apiUrl: string): Promise<WebServer> {
  const serveFile = sirv(exportDirectory, { dotfiles: true });
  const proxy = createProxyServer({ target: apiUrl });
  const server = createServer((request, response) =>
    serveFile(
      request,
      response,
      () => void proxy.web(request, response).catch(() => response.destroy()),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
