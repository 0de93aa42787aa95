import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { DEFAULT_START_TIME } from '../../dev/device/createFakeDevice';
import { startFakeApi } from '../../dev/fake-api/startFakeApi';
import { openPhonePage, type PhoneMetrics, REGULAR_PHONE } from '../harness/browser';
import { startWebServer } from '../harness/startWebServer';
import type { Scene } from './scene';

/** Long enough for the fade of a sheet or dialog, which reduced motion leaves on. */
const ANIMATION_DURATION_MS = 500;

export interface CaptureOptions {
  browser: Browser;
  phone: PhoneMetrics;
  exportDirectory: string;
  outputDirectory: string;
  /** The URL of the real server. Empty if no selected scene needs it. */
  demoApiUrl: string;
}

/** Draws a clock and a home indicator, so that a picture shows what they would cover. */
function createSystemBarStyle({ insets }: PhoneMetrics): string {
  return `
    html { color-scheme: light dark; }
    body::before, body::after { position: fixed; z-index: 9999; pointer-events: none; }
    body::before { content: '9:41'; top: 0; left: 36px; color: CanvasText; font: 600 15px/${insets.top}px Inter, system-ui; }
    body::after { content: ''; bottom: 8px; left: 33%; right: 33%; height: ${insets.bottom > 0 ? 5 : 0}px; border-radius: 3px; background: CanvasText; }
  `;
}

async function writeScreenshots(
  page: Page,
  scene: Scene,
  { phone, outputDirectory }: CaptureOptions,
) {
  await page.addStyleTag({ content: createSystemBarStyle(phone) });
  await page.mouse.move(0, 0);
  // Scrolling a target into view can also scroll the document, which a phone does not have.
  await page.evaluate(() => document.body.scrollIntoView());
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const isRegularPhone = phone === REGULAR_PHONE;
  for (const colorScheme of isRegularPhone ? (['light', 'dark'] as const) : (['light'] as const)) {
    await page.emulateMedia({ colorScheme });
    await page.clock.runFor(ANIMATION_DURATION_MS);
    const variant = isRegularPhone ? colorScheme : 'narrow';
    await page.screenshot({
      path: path.join(outputDirectory, `${scene.name}.${variant}.png`),
      animations: 'disabled',
    });
  }
}

async function renderScene(
  scene: Scene,
  options: CaptureOptions,
  backend: { url: string; time: Date; act: (page: Page) => Promise<unknown> },
) {
  const server = await startWebServer(options.exportDirectory, backend.url);
  const page = await openPhonePage(options.browser, options.phone, {
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  try {
    await page.clock.install({ time: backend.time });
    await page.addInitScript(`window.configurePreview = ${scene.configureDevice?.toString()};`);
    await page.goto(server.url);
    await backend.act(page);
    await writeScreenshots(page, scene, options);
  } catch (error) {
    await page.screenshot({ path: path.join(options.outputDirectory, `${scene.name}.failed.png`) });
    throw error;
  } finally {
    await page.context().close();
    await server.close();
  }
}

export async function captureScene(scene: Scene, options: CaptureOptions): Promise<void> {
  if (scene.backend === 'demo-library') {
    await renderScene(scene, options, {
      url: options.demoApiUrl,
      time: new Date(),
      act: scene.act,
    });
    return;
  }
  const time = new Date(DEFAULT_START_TIME);
  const api = await startFakeApi({ getNow: () => time });
  try {
    scene.arrange?.(api);
    await renderScene(scene, options, { url: api.url, time, act: (page) => scene.act(page, api) });
  } finally {
    await api.close();
  }
}
