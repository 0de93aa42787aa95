import assert from 'node:assert/strict';
import { after, before, type TestContext } from 'node:test';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { type Stack, startStack } from '../../scripts/stack/startStack';
import { launchBrowser, openPhonePage, REGULAR_PHONE } from './browser';
import { FLOW_EXPORT_DIRECTORY } from './exportWebApp';
import { startWebServer } from './startWebServer';

/** Launches one browser for a test file. The result opens a fresh install against `apiUrl`. */
export function setUpBrowser() {
  let browser: Browser;
  before(async () => {
    browser = await launchBrowser();
  });
  after(() => browser.close());

  /** The test fails if the page throws an uncaught error. */
  return async function openApp(
    test: TestContext,
    apiUrl: string,
    options?: BrowserContextOptions,
  ): Promise<Page> {
    const server = await startWebServer(FLOW_EXPORT_DIRECTORY, apiUrl);
    const page = await openPhonePage(browser, REGULAR_PHONE, options);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    test.after(async () => {
      await page.context().close();
      await server.close();
      assert.deepEqual(pageErrors, []);
    });
    await page.goto(server.url);
    return page;
  };
}

/** Starts the real server, MySQL database and fake Koha that the tests of one file share. */
export function setUpFlows() {
  const openApp = setUpBrowser();
  let stack: Stack | undefined;
  before(async () => {
    stack = await startStack({ label: 'flow' });
  });
  after(() => stack?.stop());

  function getStack(): Stack {
    assert.ok(stack, 'the stack has not started');
    return stack;
  }

  return {
    getStack,
    openApp: (test: TestContext, options?: BrowserContextOptions) =>
      openApp(test, getStack().apiUrl, options),
  };
}
