import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Button } from '../actions/Button';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { useOverlayRegistration } from './OverlayHost';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks both actions. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Scrolling content below the message. */
  children?: ReactNode;
}

/** Built on Paper's `Modal`, because its `Dialog` gives the backdrop a fixed English label. */
export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Abbrechen',
  destructive,
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * 0.8;
  useOverlayRegistration(visible);

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onCancel}
        dismissable={!loading}
        overlayAccessibilityLabel="Dialog schließen"
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-label={title} aria-hidden={!visible} style={{ maxHeight }}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && <IconTile icon={icon} tone={destructive ? 'error' : 'primary'} />}
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" disabled={loading} onPress={onCancel} />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.xl, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: 20, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs, paddingHorizontal: 20, paddingVertical: spacing.md },
});
