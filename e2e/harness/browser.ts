import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PhoneMetrics {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const REGULAR_PHONE: PhoneMetrics = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const NARROW_PHONE: PhoneMetrics = {
  viewport: { width: 320, height: 640 },
  insets: { top: 24, bottom: 0 },
};

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // With an emulated scale factor alone, Chromium snaps boxes to points; a phone snaps to pixels.
    args: ['--disable-background-networking', '--disable-gpu', '--force-device-scale-factor=2'],
  });
}

/** Opens a blank page with its own storage. `page.context().close()` releases it. */
export async function openPhonePage(
  browser: Browser,
  phone: PhoneMetrics,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: phone.viewport,
    hasTouch: true,
    isMobile: true,
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    ...options,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  return page;
}
