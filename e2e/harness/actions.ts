import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** A string `name` must equal the accessible name. */
export function getByName(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function press(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await getByName(page, role, name).first().click();
}

export async function openTab(
  page: Page,
  name: 'Suche' | 'Merkliste' | 'Konto' | 'E-Medien',
): Promise<void> {
  await press(page, new RegExp(`^${name}`), 'tab');
}

/** Waits for visible text. Screens lower in the navigation stack keep theirs in the document. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function searchFor(page: Page, query: string): Promise<void> {
  const field = page.getByLabel('Suchbegriff');
  await field.fill(query);
  await field.press('Enter');
}

/** Searches for a title from the search tab and opens its details. */
export async function openTitle(page: Page, title: string): Promise<void> {
  await searchFor(page, title);
  await getByName(page, 'heading', /Treffer$/).waitFor();
  await page.getByRole('button', { name: title }).first().click();
  await getByName(page, 'heading', title).waitFor();
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => window.previewControls.network.setOnline(value), isOnline);
}

/** Waits for the button called `name`, and scrolls the list that contains it to its end. */
export async function scrollToEnd(page: Page, name: string | RegExp): Promise<void> {
  await getByName(page, 'button', name).evaluate((button) => {
    for (let element = button.parentElement; element; element = element.parentElement) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

/** Swipes a finger left across `target`. The result lifts the finger. */
export async function swipeLeft(
  target: Locator,
  distance: number,
): Promise<() => Promise<unknown>> {
  const page = target.page();
  const box = await target.boundingBox();
  assert.ok(box, 'the swipe target is not visible');
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoint = {
      x: box.x + box.width * 0.8 - (distance * step) / stepCount,
      y: box.y + box.height / 2,
    };
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [touchPoint],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
