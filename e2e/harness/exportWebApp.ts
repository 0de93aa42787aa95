import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '../../scripts/stack/paths';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

/** The export that all browser flows share. */
export const FLOW_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist-web');

/** Exports the dev entry for the browser. Without `EXPO_PUBLIC_*` values it calls its own origin. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  const publicVariables = Object.keys(process.env).filter((name) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        ...Object.fromEntries(publicVariables.map((name) => [name, undefined])),
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
}
