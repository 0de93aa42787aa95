import { useDevice } from '../../core/device/DeviceContext';
import type { TitleSummary } from '../../features/catalog/domain/titles';
import { useNotificationPermission } from '../../features/reminders/application/RemindersContext';
import {
  useSettings,
  useUpdateSettings,
} from '../../features/settings/application/SettingsContext';
import { useWishlistService } from '../../features/wishlist/application/WishlistContext';
import { showErrorToast } from '../feedback/showErrorToast';
import { showToast } from '../feedback/toast';

/** Returns a function that sets a title's watch flag and says whether a notification can arrive. */
export function useTitleWatch(): (title: TitleSummary, isWatched: boolean) => void {
  const wishlist = useWishlistService();
  const { linking } = useDevice();
  const { requestPermission } = useNotificationPermission();
  const { notifyTitleAvailable } = useSettings();
  const updateSettings = useUpdateSettings();

  function showDisabledToast(message: string, enableNotifications: () => Promise<void>) {
    const onPress = () => void enableNotifications().catch(showErrorToast('Nicht eingeschaltet'));
    showToast({
      tone: 'warning',
      title: 'Mitteilungen sind aus',
      message,
      action: { label: 'Einschalten', onPress },
    });
  }

  async function watchTitle(title: TitleSummary) {
    await wishlist.addTitle(title);
    await wishlist.setWatched(title.id, true);
    if ((await requestPermission()) !== 'granted') {
      showDisabledToast('Erlauben Sie sie in den Einstellungen Ihres Geräts.', () =>
        linking.openAppSettings(),
      );
    } else if (!notifyTitleAvailable) {
      showDisabledToast('Für die Merkliste sind sie abgeschaltet.', () =>
        updateSettings({ notifyTitleAvailable: true }),
      );
    } else {
      showToast({
        tone: 'success',
        title: 'Titel wird beobachtet',
        message: 'Sie erhalten eine Mitteilung, wenn er wieder im Regal steht.',
      });
    }
  }

  return (title, isWatched) => {
    (isWatched ? watchTitle(title) : wishlist.setWatched(title.id, false)).catch(
      showErrorToast('Nicht gespeichert'),
    );
  };
}
