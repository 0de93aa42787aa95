import { type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { CardList } from '../layout/Card';
import { rowStyles } from '../layout/RowPressable';
import { coverDimensions, type CoverSize } from '../media/coverDimensions';

interface SkeletonProps {
  /** Names what is loading, such as "Treffer werden geladen". */
  accessibilityLabel: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses a layout of `SkeletonBlock`s and presents it to screen readers as one progress indicator. */
export function Skeleton({ accessibilityLabel, children, style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = radii.badge }: SkeletonBlockProps) {
  const colors = useColors();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.outlineVariant }} />
  );
}

/** The loading state of a card of rows with covers. */
export function SkeletonRows({
  accessibilityLabel,
  rowCount = 5,
  coverSize = 'row',
}: {
  accessibilityLabel: string;
  rowCount?: number;
  coverSize?: CoverSize;
}) {
  return (
    <Skeleton accessibilityLabel={accessibilityLabel}>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={rowStyles.row}>
            <SkeletonBlock {...coverDimensions[coverSize]} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '80%' : '62%'} height={16} />
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width={140} height={22} />
            </View>
          </View>
        ))}
      </CardList>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 6 },
});
