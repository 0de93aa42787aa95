import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  underlined?: boolean;
  disabled?: boolean;
}

/** A compact text action without horizontal padding, for section headers, rows and banners. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  underlined,
  disabled,
}: TextLinkProps) {
  const labelColor = disabled ? 'outline' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      {icon && <Icon inline name={icon} size={16} color={labelColor} />}
      <AppText
        variant="label"
        color={labelColor}
        style={[styles.label, underlined && styles.underlined]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
