import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { joinParts } from '../../core/format/text';
import { radii, shadows, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { TextLink } from '../actions/TextLink';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';

const toneIcons = {
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
} as const satisfies Record<string, IconName>;

interface ToastContent {
  tone: keyof typeof toneIcons;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

const VISIBILITY_MS = 4500;
const VISIBILITY_WITH_ACTION_MS = 8000;
/** Clears the dock, and the action bar of a stack screen. */
const BOTTOM_OFFSET = 80;

/** Shows a toast in place of the current one and announces it to screen readers. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(joinParts([content.title, content.message], '. '));
}

function ToastCard({
  props: { tone, title, message, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const colors = useColors();
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors[tone] }]}
    >
      <IconTile icon={toneIcons[tone]} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? (
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={4}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <TextLink
          label={action.label}
          disabled={!isVisible}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { card: (params) => <ToastCard {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, spacing.md) + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
