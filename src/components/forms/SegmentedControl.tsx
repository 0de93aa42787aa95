import { Pressable, StyleSheet, View } from 'react-native';

import { useDevice } from '../../core/device/DeviceContext';
import { MIN_TARGET_SIZE, radii, shadows, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { tabListProps } from '../actions/tabListProps';
import { useIsCompactWidth } from '../layout/useCompactLayout';
import { AppText } from '../text/AppText';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const { haptics } = useDevice();
  const isCompact = useIsCompactWidth();

  return (
    <View
      {...tabListProps}
      style={[
        styles.track,
        !isCompact && styles.inlineTrack,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => {
              haptics.play('selection');
              onChange(segment.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              isSelected && { backgroundColor: colors.surface, boxShadow: shadows.card },
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} centered>
              {segment.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.control },
  // Segments with long counts wrap instead of clipping their labels.
  inlineTrack: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: '27%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  pressed: { opacity: 0.7 },
});
