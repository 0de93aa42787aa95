import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDevice } from '../../core/device/DeviceContext';
import { useColors } from '../../theme/useColors';
import { RowPressable } from '../layout/RowPressable';
import { ListRowContent } from '../layout/ListRow';
import type { IconName } from '../text/Icon';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, because Paper's is smaller than the minimum target size. */
export function SwitchRow({ value, onValueChange, disabled, ...content }: SwitchRowProps) {
  const colors = useColors();
  const { haptics } = useDevice();
  const thumbOffset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 150 }) }],
  }));

  return (
    <RowPressable
      role="switch"
      aria-checked={value}
      aria-label={content.title}
      accessibilityHint={content.description}
      disabled={disabled}
      onPress={() => {
        haptics.play('selection');
        onValueChange(!value);
      }}
    >
      <ListRowContent {...content} />
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.outline },
          disabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onGradient }, slideStyle]} />
      </View>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: THUMB_SIZE / 2 + THUMB_INSET },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
  disabled: { opacity: 0.4 },
});
