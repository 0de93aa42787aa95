import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDevice } from '../../core/device/DeviceContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 110;

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button surface that shrinks and dims while pressed, and gives haptic feedback on release. */
export function ScalePressable({ onPress, style, ...pressableProps }: ScalePressableProps) {
  const { haptics } = useDevice();
  const scaleDelta = useReducedMotion() ? 0 : 0.03;
  const progress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() * 0.15,
    transform: [{ scale: 1 - progress.get() * scaleDelta }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressStyle]}
      onPressIn={() => progress.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => progress.set(withTiming(0, { duration: PRESS_DURATION_MS }))}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
    />
  );
}
