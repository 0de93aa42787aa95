/** `npm run dev`: the fake Koha, the server and Expo. Arguments go to `expo start`. */
import path from 'node:path';

import { startPreviewProxy } from '../dev/startPreviewProxy';
import { createDatabase, getConfiguredDatabaseName } from './stack/database';
import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from './stack/paths';
import { createProcessGroup } from './stack/processGroup';
import { startServices } from './stack/startServices';

const DEFAULT_DATABASE_NAME = 'leselicht_dev';
/** All interfaces, so that a phone on the same network reaches the server. */
const DEFAULT_LISTEN_ADDRESS = '0.0.0.0:8080';

const processes = createProcessGroup();

async function runDevelopmentStack(): Promise<void> {
  const databaseUrl = await createDatabase(getConfiguredDatabaseName() ?? DEFAULT_DATABASE_NAME);
  console.log('Building the server and loading the demo library…');
  const services = await startServices(processes, {
    databaseUrl,
    dataDirectory: process.env.DATA_DIRECTORY || path.join(CACHE_DIRECTORY, 'dev-data'),
    listenAddress: process.env.LISTEN_ADDRESS || DEFAULT_LISTEN_ADDRESS,
  });
  console.log(`Server:    ${services.apiUrl}`);
  console.log(`Fake Koha: ${services.kohaUrl}`);
  console.log('Logins:    dev/README.md');

  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_DEV_SERVER_PORT: new URL(services.apiUrl).port,
    EXPO_PUBLIC_PREVIEW_API_URL: await startPreviewProxy(services.apiUrl),
  };
  const expoExit = processes.runProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
    { cwd: PROJECT_DIRECTORY, env, stdio: 'inherit' },
  );
  await Promise.race([services.exit, expoExit]);
}

async function stopAndExit(status: number): Promise<void> {
  await processes.stopProcesses();
  process.exit(status);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAndExit(0));
}

runDevelopmentStack().then(
  () => stopAndExit(0),
  (error: Error) => {
    console.error(error.message);
    return stopAndExit(1);
  },
);
