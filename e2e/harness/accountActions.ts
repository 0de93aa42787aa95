import type { Page } from 'playwright-core';

import { getByName, openTab, press } from './actions';

export interface Login {
  cardNumber: string;
  password: string;
  nickname?: string;
}

/** Fills in the open sign-in form and submits it. */
export async function submitLogin(
  page: Page,
  { cardNumber, password, nickname }: Login,
): Promise<void> {
  await getByName(page, 'textbox', 'Ausweisnummer').fill(cardNumber);
  await page.getByLabel('Passwort', { exact: true }).fill(password);
  if (nickname !== undefined) {
    await getByName(page, 'textbox', 'Name (optional)').fill(nickname);
  }
  await press(page, 'Anmelden');
}

/** Adds the cards on the Account tab, which then shows the last one. */
export async function addCards(page: Page, ...logins: Login[]): Promise<void> {
  const managerButton = getByName(page, 'button', 'Ausweise verwalten');
  await openTab(page, 'Konto');
  await getByName(page, 'heading', 'Konto').waitFor();
  for (const login of logins) {
    // The chip row moves while it scrolls to a new card, so its add button can miss a click.
    const hasCard = await managerButton.isVisible();
    if (hasCard) {
      await managerButton.click();
    }
    await getByName(page, 'button', 'Ausweis hinzufügen').click();
    await submitLogin(page, login);
    if (hasCard) {
      await getByName(page, 'heading', 'Ausweise').waitFor();
      await press(page, 'Zurück');
    }
    await managerButton.waitFor();
  }
}

export function toggleLoan(page: Page, title: string): Promise<void> {
  return press(page, new RegExp(`^${title} zum Verlängern auswählen`), 'checkbox');
}

export async function renewSelectedLoans(page: Page): Promise<void> {
  await press(page, /^Verlängern \(/);
  await press(page, / verlängern$/);
}
