import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../core/config/ConfigContext';
import { useAppStatus } from '../../core/device/DeviceContext';
import { useIsLockEnabled } from '../../features/accounts/application/AccountsContext';
import { useColors } from '../../theme/useColors';
import { EmptyState } from '../feedback/EmptyState';

/**
 * Covers the app while it is not active and the lock is enabled. It is also the first frame after
 * a return from the background, which is drawn before the lock timeout has been evaluated.
 */
export function PrivacyCover() {
  const colors = useColors();
  const { appName } = useConfig();
  const isActive = useAppStatus() === 'active';
  if (!useIsLockEnabled() || isActive) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <EmptyState icon="lock-closed-outline" title={`${appName} ist geschützt`} />
    </View>
  );
}
