import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { joinParts } from '../../core/format/text';
import { radii, shadows, spacing } from '../../theme/metrics';
import { paperThemes } from '../../theme/themes';
import { useColors } from '../../theme/useColors';
import { TextLink } from '../actions/TextLink';
import { rowStyles } from '../layout/RowPressable';
import { useIsCompactWidth } from '../layout/useCompactLayout';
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

const SLIDE_DURATION_MS = 220;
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

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({
  props: { tone, title, message, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const colors = useColors();
  const isCompact = useIsCompactWidth();
  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.card,
        isCompact && rowStyles.stacked,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      {!isCompact && <IconTile icon={toneIcons[tone]} tone={tone} />}
      <View style={!isCompact && styles.text}>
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

/** A toast is dark in both themes, so that it stands out from the cards that it covers. */
const toastConfig: ToastConfig = {
  card: (params) => (
    <PaperThemeProvider theme={paperThemes.dark}>
      <ToastCard {...params} />
    </PaperThemeProvider>
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      animationConfig={{ type: 'timing', duration }}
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
    marginHorizontal: spacing.xl,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
