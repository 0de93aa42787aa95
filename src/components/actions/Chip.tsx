import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { useDevice } from '../../core/device/DeviceContext';
import { radii, spacing } from '../../theme/metrics';
import { getMaxFontScale, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { COUNT_OVERLAP, CountBadge } from '../text/CountBadge';
import { Icon, type IconName } from '../text/Icon';

/** At font scale 1. A longer label is truncated, so that the next chip remains in view. */
const MAX_CHIP_WIDTH = 260;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A count on the chip's corner, hidden at 0. Name it in `accessibilityLabel`. */
  badgeCount?: number;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  badgeCount = 0,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  const colors = useColors();
  const { haptics } = useDevice();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * fontScale, width - 2 * spacing.gutter);
  const foreground = selected ? 'onPrimary' : 'onSurface';

  return (
    <View style={[{ maxWidth }, disabled && styles.disabled]}>
      <PaperChip
        mode="outlined"
        selected={selected}
        showSelectedCheck={false}
        disabled={disabled}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={getMaxFontScale('label')}
        icon={
          icon &&
          (() => (
            <View style={styles.icon}>
              <Icon name={icon} size={16} color={foreground} />
            </View>
          ))
        }
        onPress={() => {
          haptics.play('selection');
          onPress();
        }}
        textStyle={[styles.label, icon && styles.labelAfterIcon, { color: colors[foreground] }]}
        style={[
          styles.chip,
          {
            backgroundColor: selected ? colors.primary : colors.surface,
            borderColor: selected ? colors.primary : colors.outlineVariant,
          },
        ]}
      >
        {label}
        {trailingIcon && ' '}
        {trailingIcon && <Icon name={trailingIcon} size={13} color={foreground} />}
      </PaperChip>
      <CountBadge count={badgeCount} style={styles.count} />
    </View>
  );
}

/** Scrolls chips horizontally from edge to edge. Its parent must have the screen gutter as padding. */
export function ChipRow({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
  chip: { borderRadius: radii.chip + 2 },
  label: {
    ...typography.label,
    marginVertical: 11,
    marginLeft: spacing.md,
    marginRight: spacing.md,
  },
  icon: { marginLeft: 3 },
  labelAfterIcon: { marginLeft: 6 },
  count: { right: -spacing.xs },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginTop: -COUNT_OVERLAP },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: COUNT_OVERLAP },
});
