import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase } from './database';
import { findFreeAddress } from './network';
import { createProcessGroup } from './processGroup';
import { startServices } from './startServices';

export type Stack = { apiUrl: string; kohaUrl: string; stop: () => Promise<void> };

/** Starts the server and the fake Koha on loopback, with a database that `stop` drops. */
export async function startStack({ label }: { label: string }): Promise<Stack> {
  const databaseName = `leselicht_${label}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'leselicht-'));
  const processes = createProcessGroup();

  async function stop(): Promise<void> {
    await processes.stopProcesses();
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true });
  }

  try {
    const listenAddress = await findFreeAddress();
    const settings = { databaseUrl, dataDirectory, listenAddress };
    const { apiUrl, kohaUrl } = await startServices(processes, settings);
    return { apiUrl, kohaUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
