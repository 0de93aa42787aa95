import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  createErrorReply,
  createJsonReply,
  PROXY_HTML_REPLY,
  type Reply,
} from '../../../dev/fake-api/replies';
import { createTestEnvironment } from '../../../test/testEnvironment';
import { createApiClient } from './apiClient';

async function createClient() {
  const environment = await createTestEnvironment();
  const { config, device } = environment;
  return { ...environment, client: createApiClient({ config, clock: device.clock }) };
}

const HTML_SUCCESS_REPLY: Reply = {
  status: 200,
  contentType: 'text/html',
  text: '<title>WLAN</title>',
};

test('sends the text of a query unchanged', async () => {
  const { api, client } = await createClient();
  const q = 'C++ & Böll #1 100% ?a=b';

  await client.searchCatalog({ q, format: undefined });

  expect(api.getRequests('searchCatalog')[0]?.query).toEqual({ q });
});

test('sends an id with reserved characters as one path segment', async () => {
  const { api, client } = await createClient();

  await expect(client.getTitle('a/b?c')).rejects.toMatchObject({ problem: { code: 'not_found' } });

  expect(api.getRequests('getTitle')[0]?.id).toBe('a/b?c');
});

test('ignores unknown fields of a reply', async () => {
  const { api, client } = await createClient();
  api.respondWith('listSuggestions', { suggestions: [], addedLater: 1 });

  await expect(client.listSuggestions({ q: 'a' })).resolves.toEqual({ suggestions: [] });
});

test("passes on the server's error with its status, code and message", async () => {
  const { api, client } = await createClient();
  api.fail('getLibrary', createErrorReply(429, 'too_many_requests', 'Bitte warten.'));

  await expect(client.getLibrary()).rejects.toMatchObject({
    problem: { kind: 'server', status: 429, code: 'too_many_requests', message: 'Bitte warten.' },
  });
});

test.each<[string, Reply, string]>([
  ['a closed connection', 'disconnect', 'connection'],
  ['HTML with status 403', PROXY_HTML_REPLY, 'connection'],
  ['HTML with status 200', HTML_SUCCESS_REPLY, 'connection'],
  ["a proxy's own error JSON", createJsonReply({ error: 'denied' }, 401), 'connection'],
  ['JSON that violates the schema', createJsonReply({ name: 7 }), 'invalid_reply'],
])('classifies %s', async (_description, reply, kind) => {
  const { api, client } = await createClient();
  api.fail('getLibrary', reply);

  await expect(client.getLibrary()).rejects.toMatchObject({ problem: { kind } });
});

test('does not take a Wi-Fi login page for a successful cancellation', async () => {
  const { api, client } = await createClient();
  api.fail('cancelReservation', HTML_SUCCESS_REPLY);

  await expect(client.cancelReservation('token', '1')).rejects.toMatchObject({
    problem: { kind: 'connection' },
  });
});

test('tells a cancellation from a timeout', async () => {
  const { api, client } = await createClient();
  const controller = new AbortController();
  api.hold('getLibrary');
  const reply = client.getLibrary(controller.signal);
  await api.waitForRequests('getLibrary');

  controller.abort();

  await expect(reply).rejects.toMatchObject({ problem: { kind: 'cancelled' } });
});

test('times out after 15 s while the body is still arriving', async () => {
  const { config, device } = await createClient();
  const server = createServer((_request, response) => response.writeHead(200).write('{"name":'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const reply = createApiClient({
    config: { ...config, apiUrl },
    clock: device.clock,
  }).getLibrary();
  await fetchSpy.mock.results[0]?.value;
  fetchSpy.mockRestore();

  device.clock.advance(15_000);

  await expect(reply).rejects.toMatchObject({ problem: { kind: 'timeout' } });
  server.close().closeAllConnections();
});
