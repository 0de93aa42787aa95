import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { dependencies } from '../../package.json';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^((mit-)?licen[cs]e|notice)/i;

const manifestSchema = z.object({ name: z.string(), version: z.string(), license: z.string() });

function readLicense(packageDirectory: string) {
  const readFile = (name: string) => readFileSync(path.join(packageDirectory, name), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(readFile('package.json')));
  const text = readdirSync(packageDirectory)
    .filter((name) => LICENSE_FILE_PATTERN.test(name))
    .sort()
    .map((name) => readFile(name).replaceAll('\r\n', '\n').trim())
    .join('\n\n');
  return { ...manifest, text: text || `https://spdx.org/licenses/${manifest.license}.html` };
}

/** Lists the packages in `sourcePaths` and the direct dependencies, which add the native code. */
export function createLicenseList(sourcePaths: readonly string[]): string {
  const packageDirectories = new Set([
    ...sourcePaths.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  const licenses = new Map(
    [...packageDirectories]
      .map(readLicense)
      .map((entry) => [`${entry.name} ${entry.version}`, entry]),
  );
  const sortedLicenses = [...licenses.keys()].sort().map((key) => licenses.get(key));
  return `${JSON.stringify(sortedLicenses, null, 2)}\n`;
}
