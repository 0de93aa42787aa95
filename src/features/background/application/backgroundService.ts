import type { ApiClient } from '../../../core/api/apiClient';
import { combineSubscriptions } from '../../../core/combineSubscriptions';
import { createCoalescedTask } from '../../../core/createCoalescedTask';
import type { DeviceServices, Unsubscribe } from '../../../core/device/deviceServices';
import type { AccountServices } from '../../accounts/application/accountServices';
import type { NotificationSource } from '../../reminders/application/notificationSource';
import type { ReminderService } from '../../reminders/application/reminderService';
import type { WishlistService } from '../../wishlist/application/wishlistService';
import { createAccountNotifier } from './accountNotifier';
import { createWishlistNotifier } from './wishlistNotifier';

interface BackgroundDependencies {
  api: ApiClient;
  device: DeviceServices;
  accounts: AccountServices;
  wishlist: WishlistService;
  reminders: ReminderService;
  source: NotificationSource;
}

/** Syncs without a screen and reports changes. It never renews or reserves. */
export function createBackgroundService(dependencies: BackgroundDependencies) {
  const { device, accounts, wishlist, reminders, source } = dependencies;
  const notifyAccountChanges = createAccountNotifier(dependencies);
  const notifyAvailableTitles = createWishlistNotifier(dependencies);

  /** The task stays registered while a store is unreadable, because its content is unknown. */
  const updateRegistration = createCoalescedTask('register the background task', async () => {
    const cards = accounts.store.getState();
    const entries = wishlist.entries.getState();
    const hasWork = cards.value.length > 0 || entries.value.some((entry) => entry.isWatched);
    if (hasWork || (cards.status === 'ready' && entries.status === 'ready')) {
      await device.backgroundTasks.setEnabled(hasWork);
    }
  });

  async function syncAccounts(): Promise<void> {
    await accounts.sync.syncAll();
    await Promise.all([reminders.reconcile(), notifyAccountChanges()]);
  }

  async function runSync(): Promise<void> {
    await Promise.all([syncAccounts(), notifyAvailableTitles()]);
  }

  /** Reports the changes that a sync in the foreground finds, too. */
  function start(): Unsubscribe {
    void notifyAccountChanges();
    void notifyAvailableTitles();
    void updateRegistration();
    return combineSubscriptions([
      source.subscribe(notifyAccountChanges),
      device.appState.subscribe((status) => status === 'active' && notifyAvailableTitles()),
      accounts.store.subscribe(updateRegistration),
      wishlist.entries.subscribe(updateRegistration),
    ]);
  }

  return { runSync, start };
}
