import { combineSubscriptions } from '../../../core/combineSubscriptions';
import type { DeviceServices, Unsubscribe } from '../../../core/device/deviceServices';
import type { AccountServices } from '../../accounts/application/accountServices';
import { isLockEnabled } from '../../accounts/domain/account';
import type { SettingsStore } from '../../settings/application/settingsStore';
import type { NotificationContext } from '../domain/notificationContext';

interface SourceDependencies {
  device: Pick<DeviceServices, 'appState' | 'clock'>;
  accounts: Pick<AccountServices, 'store' | 'cache'>;
  settings: SettingsStore;
}

export type NotificationSource = ReturnType<typeof createNotificationSource>;

/** Combines the stores on which notifications depend. */
export function createNotificationSource({ device, accounts, settings }: SourceDependencies) {
  /** Returns null while the cards or settings are unreadable, because defaults would be wrong. */
  function getContext(): NotificationContext | null {
    const accountState = accounts.store.getState();
    const settingsState = settings.getState();
    if (accountState.status !== 'ready' || settingsState.status !== 'ready') {
      return null;
    }
    return {
      cards: accountState.value.map((account) => {
        const data = accounts.cache.getState()[account.id];
        return {
          account,
          isReadable: data !== undefined,
          loans: data?.loans?.value ?? null,
          reservations: data?.reservations?.value ?? null,
        };
      }),
      settings: settingsState.value,
      isLockEnabled: isLockEnabled(accountState.value),
      now: device.clock.now(),
    };
  }

  /** Also reports activation: the time zone or the permission may have changed meanwhile. */
  function subscribe(listener: () => void): Unsubscribe {
    return combineSubscriptions([
      accounts.store.subscribe(listener),
      accounts.cache.subscribe(listener),
      settings.subscribe(listener),
      device.appState.subscribe((status) => status === 'active' && listener()),
    ]);
  }

  return { getContext, subscribe };
}
