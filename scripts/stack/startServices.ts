import path from 'node:path';

import { findFreeAddress, waitForService } from './network';
import { CACHE_DIRECTORY, DEMO_LIBRARY_DIRECTORY, SERVER_DIRECTORY } from './paths';
import type { ProcessGroup } from './processGroup';

const BINARY_DIRECTORY = path.join(CACHE_DIRECTORY, 'bin');
const KOHA_CLIENT_ID = 'leselicht-dev';
const KOHA_CLIENT_SECRET = 'leselicht-dev-secret';
const DEV_SESSION_SECRET = 'session-secret-for-development-only';

export type ServiceSettings = {
  databaseUrl: string;
  dataDirectory: string;
  listenAddress: string;
};

export type Services = {
  apiUrl: string;
  kohaUrl: string;
  /** Settles when the server or the fake Koha exits. */
  exit: Promise<void>;
};

/** Builds and starts the fake Koha and the server, and loads the demo catalog. */
export async function startServices(
  processes: ProcessGroup,
  settings: ServiceSettings,
): Promise<Services> {
  await processes.runProcess(
    'go',
    ['build', '-o', BINARY_DIRECTORY + path.sep, './cmd/leselicht', './dev/fakekoha/cmd/fakekoha'],
    { cwd: SERVER_DIRECTORY },
  );

  const kohaAddress = await findFreeAddress();
  const kohaUrl = `http://${kohaAddress}`;
  const kohaExit = processes.runProcess(path.join(BINARY_DIRECTORY, 'fakekoha'), [
    `-listen=${kohaAddress}`,
    `-library=${DEMO_LIBRARY_DIRECTORY}`,
    `-client-id=${KOHA_CLIENT_ID}`,
    `-client-secret=${KOHA_CLIENT_SECRET}`,
  ]);
  await waitForService(kohaUrl, kohaExit, () => true);

  const server = path.join(BINARY_DIRECTORY, 'leselicht');
  const env = buildServerEnvironment(settings, kohaUrl);
  await processes.runProcess(server, ['sync', '--full'], { env });
  const exit = Promise.race([kohaExit, processes.runProcess(server, ['serve'], { env })]);
  const apiUrl = `http://${settings.listenAddress.replace(/^(0\.0\.0\.0|\[::\])?:/, '127.0.0.1:')}`;
  await waitForService(`${apiUrl}/readyz`, exit, (response) => response.ok);
  return { apiUrl, kohaUrl, exit };
}

function buildServerEnvironment(settings: ServiceSettings, kohaUrl: string): NodeJS.ProcessEnv {
  return {
    LOG_LEVEL: 'warn',
    SESSION_SECRET: DEV_SESSION_SECRET,
    LIBRARY_CONFIG: path.join(DEMO_LIBRARY_DIRECTORY, 'library.yaml'),
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    DATA_DIRECTORY: settings.dataDirectory,
    LISTEN_ADDRESS: settings.listenAddress,
    KOHA_URL: kohaUrl,
    KOHA_OPAC_URL: kohaUrl,
    KOHA_CLIENT_ID,
    KOHA_CLIENT_SECRET,
  };
}
