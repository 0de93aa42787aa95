import type { Page } from 'playwright-core';

import {
  getByName,
  openTab,
  press,
  scrollToEnd,
  setOnline,
  waitForText,
} from '../../harness/actions';
import type { Scene } from '../scene';

/** Returns the steps that open the settings and then press each of `names`. */
function navigate(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of ['Einstellungen', ...names]) {
      await press(page, name);
    }
  };
}

const openBranches = navigate(/^Standorte/);

export const settingsScenes: Scene[] = [
  { name: 'emedia', narrow: true, act: (page) => openTab(page, 'E-Medien') },
  {
    name: 'emedia-offline',
    act: (page) => openTab(page, 'E-Medien').then(() => setOnline(page, false)),
  },
  { name: 'settings', narrow: true, act: navigate() },
  { name: 'settings-end', act: (page) => navigate()(page).then(() => scrollToEnd(page, /^Über/)) },
  {
    name: 'settings-permission-denied',
    configureDevice: ({ notifications }) => {
      notifications.permission = 'denied';
    },
    act: navigate(),
  },
  { name: 'about', narrow: true, act: navigate(/^Über/) },
  { name: 'about-licenses', act: navigate(/^Über/, /Lizenzen/) },
  { name: 'about-license', act: navigate(/^Über/, /Lizenzen/, /MIT$/) },
  {
    name: 'branches',
    narrow: true,
    arrange: (api) =>
      api.state.library.branches[0]?.closingDays.push({
        firstDate: '2027-03-26',
        lastDate: '2027-03-29',
        reason: 'Ostern',
      }),
    act: (page) => openBranches(page).then(() => waitForText(page, 'Montag')),
  },
  {
    name: 'branches-loading',
    arrange: (api) => api.hold('getLibrary'),
    act: (page) =>
      openBranches(page).then(() => getByName(page, 'progressbar', /^Standorte/).waitFor()),
  },
  {
    name: 'branches-error',
    arrange: (api) => api.fail('getLibrary'),
    act: (page) => openBranches(page).then(() => waitForText(page, 'Standorte nicht geladen')),
  },
  {
    name: 'branches-offline',
    configureDevice: ({ network }) => network.setOnline(false),
    act: openBranches,
  },
  {
    name: 'demo-branches',
    backend: 'demo-library',
    act: (page) => openBranches(page).then(() => waitForText(page, 'Montag')),
  },
];
