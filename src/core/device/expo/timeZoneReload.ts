import { reloadAppAsync } from 'expo';

import { logError } from '../../logError';
import type { AppState } from '../deviceServices';

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Hermes caches the UTC offset of `Date` for the life of its runtime, and React Native never resets
 * that cache. Without a new runtime, today's date and the reminders would stay in the previous zone.
 */
export function reloadOnTimeZoneChange(appState: AppState): void {
  const launchTimeZone = getTimeZone();
  appState.subscribe((status) => {
    if (status === 'active' && getTimeZone() !== launchTimeZone) {
      reloadAppAsync('The time zone has changed').catch(logError('reload the app'));
    }
  });
}
