import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** The height that the dock, or else the home indicator, covers at the bottom of the screen. */
export function useBottomInset(): number {
  const dockHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return dockHeight ?? insets.bottom;
}

/** The `contentContainerStyle` of a screen's list: gutters, and room to scroll clear of the dock. */
export function useScrollContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: useBottomInset() + spacing.lg,
  };
}

interface ScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Stays fixed below the content, and so directly above an open keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: background, top safe area, keyboard avoidance and entrance animation. */
export function Screen({ header, footer, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <Animated.View entering={FadeInDown.duration(240)} style={styles.fill}>
        {children}
      </Animated.View>
      {footer}
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({
  header,
  footer,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenProps & ScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        {...scrollViewProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
