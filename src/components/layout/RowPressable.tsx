import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { ROW_INSET } from './Card';

interface RowPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A padded card row that is highlighted while pressed. */
export function RowPressable({ style, ...pressableProps }: RowPressableProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && { backgroundColor: colors.surfaceVariant },
        style,
      ]}
    />
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md,
  },
  /** Turns the columns of `row` into lines. */
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
});
