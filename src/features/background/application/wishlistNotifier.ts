import type { ApiClient } from '../../../core/api/apiClient';
import { createCoalescedTask } from '../../../core/createCoalescedTask';
import type { DeviceServices } from '../../../core/device/deviceServices';
import type { NotificationSource } from '../../reminders/application/notificationSource';
import { createNotificationText } from '../../reminders/domain/notificationText';
import type { WishlistService } from '../../wishlist/application/wishlistService';

interface NotifierDependencies {
  api: ApiClient;
  device: Pick<DeviceServices, 'network' | 'notifications'>;
  source: NotificationSource;
  wishlist: WishlistService;
}

/** Returns the task that reports each watched title that is on the shelf, and ends its watch. */
export function createWishlistNotifier({ api, device, source, wishlist }: NotifierDependencies) {
  const listWatchedEntries = () =>
    wishlist.entries.getState().value.filter((entry) => entry.isWatched);

  async function reportTitle(titleId: string): Promise<void> {
    // The member can end the watch or enable the lock while the request is under way.
    const entry = listWatchedEntries().find((candidate) => candidate.titleId === titleId);
    const context = source.getContext();
    if (entry === undefined || context === null) {
      return;
    }
    await wishlist.setWatched(titleId, false);
    await device.notifications.present({
      id: `title-available.${titleId}`,
      ...createNotificationText(
        { headline: 'Gemerkter Titel wieder verfügbar', lines: [entry.snapshotTitle] },
        context,
      ),
      target: { screen: 'title', titleId },
    });
  }

  return createCoalescedTask('check watched titles', async () => {
    const titleIds = listWatchedEntries().map((entry) => entry.titleId);
    if (
      titleIds.length === 0 ||
      !source.getContext()?.settings.notifyTitleAvailable ||
      !device.network.isOnline() ||
      (await device.notifications.getPermission()) !== 'granted'
    ) {
      return;
    }
    const { titles } = await api.listAvailability(titleIds);
    for (const { titleId, availability } of titles) {
      if (availability.status === 'available') {
        await reportTitle(titleId);
      }
    }
  });
}
