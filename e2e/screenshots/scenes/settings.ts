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

/** Opens the settings and then presses each of `buttonNames`. */
async function openSettings(page: Page, ...buttonNames: RegExp[]) {
  for (const name of ['Einstellungen', ...buttonNames]) {
    await press(page, name);
  }
}

const openBranches = (page: Page) => openSettings(page, /^Standorte/);

export const settingsScenes: Scene[] = [
  { name: 'emedia', narrow: true, act: (page) => openTab(page, 'E-Medien') },
  {
    name: 'emedia-offline',
    act: (page) => openTab(page, 'E-Medien').then(() => setOnline(page, false)),
  },
  { name: 'settings', narrow: true, act: (page) => openSettings(page) },
  {
    name: 'settings-end',
    act: (page) => openSettings(page).then(() => scrollToEnd(page, /^Über/)),
  },
  {
    name: 'settings-permission-denied',
    configureDevice: ({ notifications }) => {
      notifications.permission = 'denied';
    },
    act: (page) => openSettings(page),
  },
  { name: 'about', narrow: true, act: (page) => openSettings(page, /^Über/) },
  { name: 'about-licenses', act: (page) => openSettings(page, /^Über/, /Lizenzen/) },
  { name: 'about-license', act: (page) => openSettings(page, /^Über/, /Lizenzen/, /MIT$/) },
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
