import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Returns host:port of a loopback port that was free a moment ago. */
export async function findFreeAddress(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return `127.0.0.1:${port}`;
}

/** Polls `url` until its reply passes `isReady`. Rejects if `processExit` settles first. */
export async function waitForService(
  url: string,
  processExit: Promise<void>,
  isReady: (response: Response) => boolean,
): Promise<void> {
  const failure = processExit.then(() => {
    throw new Error(`The process behind ${url} exited before it was ready.`);
  });
  const checkReadiness = () => fetch(url).then(isReady, () => false);
  while (!(await Promise.race([failure, checkReadiness()]))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
