import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { checkSourcePaths, PLATFORMS, readExportedBundles } from './bundles/exportedBundle';
import { createLicenseList } from './bundles/licenseList';

const OUTPUT_DIRECTORY = 'dist';
const LICENSE_LIST_PATH = 'src/features/settings/infrastructure/licenses.json';

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // `--clear` is required: Metro's cache keeps earlier values of EXPO_PUBLIC_* variables.
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      '--source-maps',
      '--clear',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      stdio: 'inherit',
      env: {
        EXPO_PUBLIC_API_URL: 'https://app.library.example',
        EXPO_PUBLIC_PORTAL_URL: 'https://portal.library.example',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
      },
    },
  );
}

const formatSize = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

const { values } = parseArgs({ options: { 'update-licenses': { type: 'boolean' } } });

exportBundles();
const bundles = readExportedBundles(OUTPUT_DIRECTORY);
for (const bundle of bundles) {
  checkSourcePaths(bundle);
  console.log(
    `${bundle.platform}: ${formatSize(bundle.bytecodeSize)} of Hermes bytecode, ${formatSize(bundle.assetSize)} of assets`,
  );
}

const licenseList = createLicenseList(bundles.flatMap(({ sourcePaths }) => sourcePaths));
if (values['update-licenses']) {
  writeFileSync(LICENSE_LIST_PATH, licenseList);
} else if (readFileSync(LICENSE_LIST_PATH, 'utf8') !== licenseList) {
  throw new Error(`${LICENSE_LIST_PATH} is stale: run "npm run export -- --update-licenses"`);
}
