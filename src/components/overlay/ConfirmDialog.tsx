import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Button } from '../actions/Button';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { OverlayBody } from './OverlayBody';
import { useOverlayRegistration } from './OverlayHost';

const MAX_WIDTH = 440;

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
  confirmDisabled?: boolean;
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
  confirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const maxHeight = windowSize.height * 0.8;
  const width = Math.min(windowSize.width - 2 * spacing.xl, MAX_WIDTH);
  useOverlayRegistration(visible, title);

  const actions = (
    <View style={styles.actions}>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" disabled={loading} onPress={onCancel} />
    </View>
  );

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={loading ? undefined : onCancel}
        dismissable={!loading}
        overlayAccessibilityLabel="Dialog schließen"
        contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface }]}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-hidden={!visible}
          style={[styles.panel, { maxHeight }]}
        >
          <OverlayBody contentStyle={styles.content} footer={actions}>
            {icon && <IconTile icon={icon} tone={destructive ? 'error' : 'primary'} />}
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            {children}
          </OverlayBody>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radii.sheet },
  panel: { borderRadius: radii.sheet, overflow: 'hidden' },
  content: { gap: 10, padding: 20, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs, paddingHorizontal: 20, paddingVertical: spacing.md },
});
