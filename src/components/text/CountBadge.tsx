import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from './AppText';

/** The distance that the badge extends above its parent. */
export const COUNT_OVERLAP = 6;

interface CountBadgeProps {
  count: number;
  /** Sets the horizontal position. */
  style: StyleProp<ViewStyle>;
}

/** A count that overlaps the top edge of its parent. Hidden at 0 and from screen readers. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors.error, borderColor: colors.surface }, style]}
    >
      <AppText variant="badge" color="onError" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -COUNT_OVERLAP,
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
