import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../core/device/DeviceContext';
import { useAccountServices } from '../features/accounts/application/AccountsContext';
import type { RootStackParamList } from './routes';

/** Opens the target of a tapped notification. `navigation` is null until the navigator is ready. */
export function useNotificationNavigation(
  navigation: NavigationContainerRef<RootStackParamList> | null,
): void {
  const { notifications } = useDevice();
  const { view } = useAccountServices();

  useEffect(() => {
    if (navigation === null) {
      return undefined;
    }
    return notifications.subscribeToTaps((target) => {
      if (target.screen === 'title') {
        navigation.navigate('TitleDetail', { titleId: target.titleId });
      } else {
        view.setState({ selectedId: target.accountId, section: target.screen });
        navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
      }
    });
  }, [navigation, notifications, view]);
}
