import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../actions/IconButton';
import { AppText } from '../text/AppText';
import { OverlayBody } from './OverlayBody';
import { useOverlayRegistration } from './OverlayHost';

const SLIDE_DISTANCE = 320;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False while a request is in flight that the member must see the result of. */
  dismissable?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its content renders in a portal, outside the navigation context. */
export function Sheet(props: SheetProps) {
  const { visible, onDismiss, title, dismissable = true } = props;
  useOverlayRegistration(visible, title);
  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  return (
    <Portal>
      <Modal
        visible={visible}
        // Paper reports VoiceOver's escape gesture even if the modal is not dismissable.
        onDismiss={dismissable ? onDismiss : undefined}
        dismissable={dismissable}
        overlayAccessibilityLabel="Abbrechen und schließen"
        style={styles.modal}
        contentContainerStyle={styles.modalContent}
      >
        <SheetPanel {...props} />
      </Modal>
    </Portal>
  );
}

function SheetPanel({
  visible,
  onDismiss,
  title,
  subtitle,
  footer,
  dismissable = true,
  children,
}: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(visible ? 0 : SLIDE_DISTANCE, { duration: 220 }));
  }, [offset, visible]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .enabled(dismissable)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE ? onDismiss() : offset.set(withTiming(0)),
    );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Pressable
        accessible={false}
        disabled={!dismissable}
        onPress={onDismiss}
        style={[styles.fill, { minHeight: insets.top + spacing.lg }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-hidden={!visible}
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            <View style={styles.header}>
              <View style={styles.headerText}>
                <AppText variant="heading" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText color="onSurfaceVariant" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon="close"
                accessibilityLabel="Schließen"
                disabled={!dismissable}
                onPress={onDismiss}
              />
            </View>
          </View>
        </GestureDetector>
        <OverlayBody
          contentStyle={styles.body}
          footer={footer ? <View style={styles.footer}>{footer}</View> : null}
        >
          {children}
        </OverlayBody>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // KeyboardAvoidingView measures itself relative to its parent, so both span the whole window.
  modalContent: { height: '100%' },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: spacing.sm, borderRadius: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  headerText: { flex: 1, paddingLeft: 2 },
  body: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
