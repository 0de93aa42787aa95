import type { Page } from 'playwright-core';

import { addCards } from '../../harness/accountActions';
import { getByName, press, waitForText } from '../../harness/actions';
import type { Scene } from '../scene';

const password = 'lindenau';

async function showDemoFamily(page: Page) {
  await addCards(
    page,
    { cardNumber: 'A0048213', password, nickname: 'Anna' },
    { cardNumber: 'K0048214', password, nickname: 'Jonas' },
    { cardNumber: 'K0048215', password, nickname: 'Mia' },
  );
  await press(page, /^Anna/);
  await waitForText(page, /€ offen/);
}

async function showDemoSection(page: Page, cardNumber: string, section: RegExp, text: string) {
  await addCards(page, { cardNumber, password });
  await press(page, section, 'tab');
  await waitForText(page, text);
}

export const demoAccountScenes: Scene[] = [
  {
    name: 'demo-account-loans',
    backend: 'demo-library',
    act: (page) => showDemoFamily(page).then(() => press(page, 'Alle fälligen auswählen')),
  },
  {
    name: 'demo-account-barcode',
    backend: 'demo-library',
    act: async (page) => {
      await showDemoFamily(page);
      await press(page, 'Ausweis anzeigen');
      await getByName(page, 'img', /^Strichcode/).waitFor();
    },
  },
  {
    name: 'demo-account-expired',
    backend: 'demo-library',
    act: (page) => showDemoSection(page, 'A0032950', /^Vorbestellt 1/, 'Ausweis abgelaufen'),
  },
  {
    name: 'demo-account-credit',
    backend: 'demo-library',
    act: (page) => showDemoSection(page, 'A0027764', /^Gebühren/, 'Guthaben'),
  },
];
