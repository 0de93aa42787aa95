// Usage: npm run screenshots [-- PATTERN...]. Each PATTERN is a regular expression for scene names.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/stack/paths';
import { startStack } from '../../scripts/stack/startStack';
import { launchBrowser, NARROW_PHONE, REGULAR_PHONE } from '../harness/browser';
import { exportWebApp } from '../harness/exportWebApp';
import { type CaptureOptions, captureScene } from './captureScene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const WORKER_COUNT = 2;

/** Captures the scenes that it removes from `queue`. A failed scene does not stop the others. */
async function captureQueuedScenes(queue: Scene[], options: Omit<CaptureOptions, 'phone'>) {
  for (let scene = queue.shift(); scene; scene = queue.shift()) {
    try {
      for (const phone of scene.narrow ? [REGULAR_PHONE, NARROW_PHONE] : [REGULAR_PHONE]) {
        await captureScene(scene, { ...options, phone });
      }
      console.log(`captured ${scene.name}`);
    } catch (error) {
      console.error(`failed to capture ${scene.name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots(patterns: string[]) {
  const queue = SCENES.filter(({ name }) => new RegExp(patterns.join('|')).test(name));
  if (queue.length === 0) {
    throw new Error(`No scene name matches ${patterns.join(' or ')}.`);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  // Each run has its own export, so that several runs can overlap.
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'leselicht-web-'));
  const cleanups = [() => rm(exportDirectory, { recursive: true })];
  try {
    await exportWebApp(exportDirectory);
    const needsStack = queue.some(({ backend }) => backend === 'demo-library');
    const stack = needsStack ? await startStack({ label: 'screenshots' }) : undefined;
    cleanups.push(async () => stack?.stop());
    const browser = await launchBrowser();
    cleanups.push(() => browser.close());

    const options = {
      browser,
      exportDirectory,
      outputDirectory: OUTPUT_DIRECTORY,
      demoApiUrl: stack?.apiUrl ?? '',
    };
    await Promise.all(
      Array.from({ length: WORKER_COUNT }, () => captureQueuedScenes(queue, options)),
    );
  } finally {
    await Promise.all(cleanups.map((cleanUp) => cleanUp()));
  }
}

void captureScreenshots(process.argv.slice(2));
