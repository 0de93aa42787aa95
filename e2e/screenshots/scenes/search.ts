import type { Page } from 'playwright-core';

import {
  getByName,
  press,
  scrollToEnd,
  searchFor,
  setOnline,
  waitForText,
} from '../../harness/actions';
import type { Scene } from '../scene';
import { addLongTitles, addSecondPage, removeCopies } from './catalogData';

async function showResults(page: Page, query = 'Krimi') {
  await searchFor(page, query);
  await getByName(page, 'heading', /Treffer$/).waitFor();
}

async function selectFormat(page: Page, name: RegExp) {
  await press(page, /^Format/);
  await press(page, name, 'radio');
}

async function recordRecentSearches(page: Page) {
  await showResults(page, 'Vulkane');
  await showResults(page, 'Petersen');
  await showResults(page);
  await selectFormat(page, /^E-Book/);
  await page.reload();
  await waitForText(page, 'Zuletzt gesucht');
}

async function openSheet(page: Page, chipName: RegExp) {
  await showResults(page);
  await press(page, chipName);
  await page.getByRole('radio').first().waitFor();
}

const waitForNewTitles = (page: Page) =>
  getByName(page, 'button', /^Neu: /)
    .first()
    .waitFor();

export const searchScenes: Scene[] = [
  { name: 'search-first-launch', narrow: true, act: waitForNewTitles },
  {
    name: 'search-recent',
    narrow: true,
    arrange: (api) => api.state.titles.reverse(),
    act: (page) => recordRecentSearches(page).then(() => waitForNewTitles(page)),
  },
  {
    name: 'search-home-loading',
    arrange: (api) => api.hold('all'),
    act: (page) => waitForText(page, 'Neu im Bestand'),
  },
  {
    name: 'search-home-error',
    arrange: (api) => api.fail('all'),
    act: (page) => waitForText(page, 'Erneut versuchen'),
  },
  { name: 'search-home-filtered', act: (page) => selectFormat(page, /^Hörbuch/) },
  {
    name: 'search-suggestions',
    act: async (page) => {
      await page.getByLabel('Suchbegriff').fill('der');
      await getByName(page, 'button', /^Nach Nebel/).waitFor();
    },
  },
  { name: 'search-results', narrow: true, act: (page) => showResults(page) },
  {
    name: 'search-results-long',
    narrow: true,
    arrange: addLongTitles,
    act: (page) => showResults(page),
  },
  {
    name: 'search-corrected',
    arrange: (api) =>
      api.respondWith('searchCatalog', {
        titles: api.state.titles.slice(0, 4).map(({ title }) => title),
        hasMore: false,
        totalCount: 4,
        formatCounts: [],
        correctedQuery: 'Krimi',
      }),
    act: (page) => showResults(page, 'Krmi'),
  },
  {
    name: 'search-load-more',
    arrange: addSecondPage,
    act: (page) => showResults(page).then(() => scrollToEnd(page, /^Lenz ermittelt, Fall 16/)),
  },
  {
    name: 'search-load-more-error',
    arrange: addSecondPage,
    act: async (page, api) => {
      await showResults(page);
      api.fail('searchCatalog');
      await press(page, 'Mehr laden');
      await scrollToEnd(page, 'Erneut versuchen');
    },
  },
  { name: 'search-no-copies', arrange: removeCopies, act: (page) => showResults(page, 'e') },
  { name: 'search-sheet-format', narrow: true, act: (page) => openSheet(page, /^Format/) },
  { name: 'search-sheet-type', act: (page) => openSheet(page, /^Suchen in/) },
  { name: 'search-sheet-branch', act: (page) => openSheet(page, /^Standort/) },
  { name: 'search-sheet-sort', act: (page) => openSheet(page, /^Sortierung/) },
  {
    name: 'search-loading',
    arrange: (api) => api.hold('searchCatalog'),
    act: (page) => searchFor(page, 'Krimi').then(() => waitForText(page, 'Suche läuft')),
  },
  {
    name: 'search-no-hits',
    narrow: true,
    act: async (page) => {
      await selectFormat(page, /^DVD/);
      await showResults(page, 'Vulkane');
    },
  },
  {
    name: 'search-error',
    arrange: (api) => api.fail('searchCatalog'),
    act: (page) => searchFor(page, 'Krimi').then(() => waitForText(page, 'Erneut versuchen')),
  },
  {
    name: 'search-timeout',
    arrange: (api) => api.hold('searchCatalog'),
    act: async (page, api) => {
      await searchFor(page, 'Krimi');
      await api.waitForRequests('searchCatalog');
      await page.clock.fastForward(15_000);
      await waitForText(page, 'Erneut versuchen');
    },
  },
  {
    name: 'search-offline',
    act: (page) => recordRecentSearches(page).then(() => setOnline(page, false)),
  },
  {
    name: 'search-new-titles',
    act: (page) =>
      press(page, 'Alle neuen Titel anzeigen').then(() =>
        getByName(page, 'button', /^Inselbaumeister/).waitFor(),
      ),
  },
  {
    name: 'search-browse',
    act: (page) => press(page, 'Stöbern: Bücher').then(() => waitForText(page, /\d Treffer/)),
  },
  {
    name: 'demo-search-home',
    backend: 'demo-library',
    act: (page) => recordRecentSearches(page).then(() => waitForNewTitles(page)),
  },
  {
    name: 'demo-search-results',
    backend: 'demo-library',
    narrow: true,
    act: (page) => showResults(page),
  },
];
