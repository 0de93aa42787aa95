import type { Page } from 'playwright-core';

import type { FakeApi } from '../../../dev/fake-api/startFakeApi';
import { press, waitForText } from '../../harness/actions';
import type { Scene } from '../scene';
import { addAccountDetails } from './accountData';

export type Step = (page: Page, api: FakeApi) => Promise<unknown>;

export function tap(name: string | RegExp, role?: Parameters<typeof press>[2]): Step {
  return (page) => press(page, name, role);
}

export function showText(text: string | RegExp): Step {
  return (page) => waitForText(page, text);
}

export function changeApi(change: (api: FakeApi) => void): Step {
  return async (_page, api) => change(api);
}

/** A scene that runs `steps` in order against the fake API with detailed account data. */
export function createScene(
  name: string,
  steps: Step[],
  options: { narrow?: boolean } = {},
): Scene {
  return {
    name,
    ...options,
    arrange: addAccountDetails,
    async act(page: Page, api: FakeApi) {
      for (const step of steps) {
        await step(page, api);
      }
    },
  };
}
