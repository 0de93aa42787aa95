import { reloadAppAsync } from 'expo';

import { createFakeAppState } from '../../../../dev/device/fakeSystem';
import { setTimeZone } from '../../../../test/timeZone';
import { reloadOnTimeZoneChange } from './timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['America/New_York', 1],
  ['Europe/Berlin', 0],
])('after a launch in Berlin, a return in %s causes %d reloads', (timeZone, expectedCount) => {
  const appState = createFakeAppState();
  reloadOnTimeZoneChange(appState);
  appState.setStatus('background');
  setTimeZone(timeZone);

  appState.setStatus('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
