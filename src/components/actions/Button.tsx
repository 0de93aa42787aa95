import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, radii, shadows, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { ScalePressable } from './ScalePressable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const variantColors: Record<ButtonVariant, { foreground: ColorName; container?: ColorName }> = {
  primary: { foreground: 'onPrimary', container: 'primary' },
  tonal: { foreground: 'primary', container: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', container: 'error' },
};

/** Unlike Paper's button, this one wraps its label at large font scales. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, container } = variantColors[variant];
  const labelColor = disabled ? 'onSurfaceVariant' : foreground;

  return (
    <ScalePressable
      onPress={onPress}
      disabled={disabled || loading}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      style={[
        styles.button,
        styles[variant],
        container && { backgroundColor: colors[disabled ? 'surfaceVariant' : container] },
        variant === 'primary' && !disabled && styles.raised,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !loading && <Icon name={icon} color={labelColor} />}
      <AppText variant="title" color={labelColor} centered style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { minHeight: 54 },
  destructive: { minHeight: 54 },
  tonal: { minHeight: 48 },
  text: { minHeight: MIN_TARGET_SIZE },
  raised: { boxShadow: shadows.primaryButton },
  label: { flexShrink: 1 },
});
