import type { Page } from 'playwright-core';

import type { FakeApi } from '../../../dev/fake-api/startFakeApi';
import { createWishlistEntry } from '../../../src/features/wishlist/domain/wishlist';
import { createWishlistFile } from '../../../src/features/wishlist/domain/wishlistFile';
import {
  getByName,
  openTab,
  press,
  setOnline,
  swipeLeft,
  waitForText,
} from '../../harness/actions';
import type { Scene } from '../scene';
import { addLongTitles } from './catalogData';

async function importFile(page: Page, content: string) {
  await openTab(page, 'Merkliste');
  await page.evaluate((text) => (window.previewControls.sharing.pickedFileContent = text), content);
  await press(page, 'Aus Datei importieren');
}

async function showWishlist(page: Page, api: FakeApi, titleIds = ['1', '5', '6', '2', '8']) {
  const now = new Date();
  const entries = api.state.titles
    .filter(({ title }) => titleIds.includes(title.id))
    .map(({ title }) => createWishlistEntry(title, title.id, now));
  await importFile(page, createWishlistFile(entries, now).content);
  await waitForText(page, /\d verfügbar/);
  await page.clock.fastForward(5000);
}

async function reopenWishlist(page: Page) {
  await openTab(page, 'Suche');
  await openTab(page, 'Merkliste');
}

async function filterByBranch(page: Page, name: RegExp) {
  await press(page, /^Jetzt im Regal/);
  await press(page, name, 'radio');
}

const swipeRow = (page: Page, distance: number) =>
  swipeLeft(getByName(page, 'button', /^Der Garten der Stille,/), distance);

export const wishlistScenes: Scene[] = [
  { name: 'wishlist-empty', narrow: true, act: (page) => openTab(page, 'Merkliste') },
  { name: 'wishlist-titles', narrow: true, act: (page, api) => showWishlist(page, api) },
  {
    name: 'wishlist-long',
    narrow: true,
    arrange: addLongTitles,
    act: (page, api) => showWishlist(page, api, ['101', '102', '103', '104']),
  },
  {
    name: 'wishlist-on-shelf',
    narrow: true,
    act: (page, api) => showWishlist(page, api).then(() => filterByBranch(page, /Nord/)),
  },
  {
    name: 'wishlist-none-on-shelf',
    act: (page, api) => showWishlist(page, api, ['1']).then(() => filterByBranch(page, /Nord/)),
  },
  {
    name: 'wishlist-sheet-branch',
    act: (page, api) => showWishlist(page, api).then(() => press(page, /^Jetzt im Regal/)),
  },
  {
    name: 'wishlist-sheet-file',
    act: (page, api) => showWishlist(page, api).then(() => press(page, /^Merkliste sichern/)),
  },
  {
    name: 'wishlist-swipe',
    act: (page, api) => showWishlist(page, api).then(() => swipeRow(page, 130)),
  },
  {
    name: 'wishlist-undo',
    act: async (page, api) => {
      await showWishlist(page, api);
      const liftFinger = await swipeRow(page, 200);
      await liftFinger();
      await waitForText(page, 'Rückgängig');
    },
  },
  {
    name: 'wishlist-watched',
    act: async (page, api) => {
      await showWishlist(page, api);
      await press(page, 'Tod im Weinberg beobachten', 'switch');
      await waitForText(page, 'Titel wird beobachtet');
    },
  },
  {
    name: 'wishlist-missing-title',
    act: async (page, api) => {
      await showWishlist(page, api);
      api.state.titles = api.state.titles.filter(({ title }) => title.id !== '5');
      await reopenWishlist(page);
      await waitForText(page, 'Nicht mehr im Katalog');
    },
  },
  {
    name: 'wishlist-error',
    act: async (page, api) => {
      await showWishlist(page, api);
      api.fail('listAvailability');
      await reopenWishlist(page);
      await waitForText(page, 'Erneut versuchen');
    },
  },
  {
    name: 'wishlist-offline',
    act: (page, api) => showWishlist(page, api).then(() => setOnline(page, false)),
  },
  {
    name: 'wishlist-wrong-file',
    act: (page) =>
      importFile(page, 'Einkaufsliste').then(() => waitForText(page, 'Nichts importiert')),
  },
];
