import type { Page } from 'playwright-core';

import { openTab, searchFor, waitForText } from '../../harness/actions';
import type { Scene } from '../scene';

/** Makes `Intl.NumberFormat` throw, which the result count calls while it renders. */
async function crashWhileRendering(page: Page) {
  await page.getByLabel('Suchbegriff').waitFor();
  await page.evaluate(
    `Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null })`,
  );
  await searchFor(page, 'Krimi');
  await waitForText(page, 'App neu starten');
}

async function openTabWithUnreadableStorage(page: Page, tabName: 'Merkliste' | 'Konto') {
  await page.addInitScript(
    `Storage.prototype.getItem = () => { throw new Error('read failed'); };`,
  );
  await page.reload();
  await openTab(page, tabName);
  await waitForText(page, 'Es wurde nichts gelöscht');
}

export const failureScenes: Scene[] = [
  { name: 'crash', act: crashWhileRendering },
  { name: 'wishlist-unreadable', act: (page) => openTabWithUnreadableStorage(page, 'Merkliste') },
  { name: 'account-unreadable', act: (page) => openTabWithUnreadableStorage(page, 'Konto') },
];
