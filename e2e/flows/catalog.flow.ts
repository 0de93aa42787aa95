import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';

import { getByName, openTab, press, searchFor, swipeLeft, waitForText } from '../harness/actions';
import { setUpFlows } from '../harness/setUpFlows';

const { openApp } = setUpFlows();

const FORMAT_IN_ROW_NAME = /, (Buch|E-Book|Hörbuch|DVD|Spiel|Zeitschrift|Musik-CD|Sonstiges), /;

const getTitleRows = (page: Page) => getByName(page, 'button', FORMAT_IN_ROW_NAME);

test('a visitor narrows a search to e-books', async (context) => {
  const page = await openApp(context);
  await searchFor(page, 'Krimi');
  await getByName(page, 'button', 'Mehr laden').waitFor();

  await press(page, /^Format/);
  await press(page, /^E-Book/, 'radio');
  await getByName(page, 'button', /, E-Book, Online$/)
    .first()
    .waitFor();

  const ebookCount = await getByName(page, 'button', /, E-Book, Online$/).count();
  assert.equal(await getTitleRows(page).count(), ebookCount);
});

test('a misspelled query is corrected, and the app says so', async (context) => {
  const page = await openApp(context);

  await searchFor(page, 'Kriminalromna');

  const notice = await page.getByText(/^Ergebnisse für/).textContent();
  assert.match(notice ?? '', /kriminalroman/i);
});

test('a saved title survives a restart, and a swipe removes it', async (context) => {
  const page = await openApp(context);
  await searchFor(page, 'Krimi');
  await getTitleRows(page).first().click();
  await press(page, / merken$/);
  await getByName(page, 'button', /von der Merkliste entfernen$/).waitFor();
  await page.reload();
  await openTab(page, 'Merkliste');
  await waitForText(page, /\d verfügbar/);

  const liftFinger = await swipeLeft(getTitleRows(page), 200);
  await liftFinger();

  await waitForText(page, 'Noch nichts gemerkt');
  assert.equal(await getTitleRows(page).count(), 0);
});
