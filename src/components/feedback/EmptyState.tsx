import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Button } from '../actions/Button';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; variant?: 'primary' | 'tonal'; loading?: boolean };
  secondaryAction?: { label: string; onPress: () => void };
}

/** Fills the remaining height of its parent and centers itself in it. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText variant="heading" role="heading" centered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" centered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  icon?: IconName;
}

export function ErrorState({
  title,
  message,
  onRetry,
  icon = 'alert-circle-outline',
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Erneut versuchen', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 184, marginTop: spacing.md },
});
