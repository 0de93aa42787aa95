import type { Page } from 'playwright-core';

import { createErrorReply } from '../../../dev/fake-api/replies';
import {
  getByName,
  openTitle,
  press,
  scrollToEnd,
  searchFor,
  setOnline,
  waitForText,
} from '../../harness/actions';
import type { Scene } from '../scene';
import { addLongTitles, LONG_TITLE } from './catalogData';

const TITLE = 'Tod im Weinberg';

async function showTitle(page: Page, title: string, expectedText: string | RegExp) {
  await openTitle(page, title);
  await waitForText(page, expectedText);
}

export const titleScenes: Scene[] = [
  {
    name: 'title-reservable',
    narrow: true,
    act: (page) => showTitle(page, TITLE, 'Exemplare').then(() => press(page, `${TITLE} merken`)),
  },
  {
    name: 'title-facts',
    narrow: true,
    act: (page) => openTitle(page, TITLE).then(() => scrollToEnd(page, 'Mehr zum Thema Krimi')),
  },
  {
    name: 'title-digital',
    act: (page) => showTitle(page, 'Die letzte Fähre', 'In E-Medien öffnen'),
  },
  {
    name: 'title-long',
    narrow: true,
    arrange: addLongTitles,
    act: (page) => showTitle(page, LONG_TITLE, 'Exemplare'),
  },
  {
    name: 'title-long-copies',
    narrow: true,
    arrange: addLongTitles,
    act: async (page) => {
      await openTitle(page, LONG_TITLE);
      await getByName(page, 'button', /^Alle 40/).evaluate((button) =>
        button.scrollIntoView({ block: 'end' }),
      );
    },
  },
  {
    name: 'title-long-facts',
    arrange: addLongTitles,
    act: (page) =>
      openTitle(page, LONG_TITLE).then(() => scrollToEnd(page, 'Mehr zum Thema Krimi')),
  },
  {
    name: 'title-sparse',
    arrange: addLongTitles,
    act: (page) =>
      searchFor(page, 'Krimi')
        .then(() => press(page, /^Es,/))
        .then(() => waitForText(page, 'Angaben')),
  },
  {
    name: 'title-mirrored-copies',
    arrange: (api) => api.state.titles.forEach((record) => (record.copiesLive = false)),
    act: (page) => showTitle(page, 'Der Garten der Stille', /^Stand:/),
  },
  {
    name: 'title-loading',
    arrange: (api) => api.hold('getTitle'),
    act: (page) => openTitle(page, TITLE),
  },
  {
    name: 'title-error',
    narrow: true,
    arrange: (api) => api.fail('getTitle'),
    act: (page) => showTitle(page, TITLE, 'Erneut versuchen'),
  },
  {
    name: 'title-missing',
    arrange: (api) =>
      api.fail('getTitle', createErrorReply(404, 'not_found', 'Diesen Titel gibt es nicht.')),
    act: (page) => showTitle(page, TITLE, 'Nicht mehr im Katalog'),
  },
  {
    name: 'title-offline',
    act: (page) => showTitle(page, TITLE, 'Exemplare').then(() => setOnline(page, false)),
  },
  {
    name: 'title-author-search',
    act: (page) =>
      openTitle(page, TITLE)
        .then(() => press(page, 'Mehr von Katrin Berger'))
        .then(() => getByName(page, 'heading', /Treffer$/).waitFor()),
  },
  {
    name: 'demo-title',
    backend: 'demo-library',
    act: (page) =>
      searchFor(page, 'Nebel über dem Watt')
        .then(() => press(page, /^Nebel über dem Watt.*, Buch, /))
        .then(() => waitForText(page, 'Angaben')),
  },
];
