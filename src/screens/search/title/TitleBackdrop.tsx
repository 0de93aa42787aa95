import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getCoverGradient } from '../../../components/media/coverDesign';
import { coverDimensions } from '../../../components/media/coverDimensions';
import { useCoverSource } from '../../../components/media/useCoverSource';
import type { TitleSummary } from '../../../features/catalog/domain/titles';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';
import { useHeaderHeight } from './TitleHeader';

interface TitleBackdropProps {
  title: TitleSummary;
  scrollOffset: SharedValue<number>;
}

/** The cover's colors behind the content. It scrolls up with the content, but never down. */
export function TitleBackdrop({ title, scrollOffset }: TitleBackdropProps) {
  const { background } = useColors();
  const source = useCoverSource(title.coverUrl);
  const [tint] = getCoverGradient(title.id);
  const height = useHeaderHeight() + coverDimensions.hero.height + spacing.xl;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.backdrop, { height }, scrollStyle]}>
      <View style={[styles.wash, { backgroundColor: tint }]}>
        {source && <Image source={source} blurRadius={40} alt="" style={styles.image} />}
      </View>
      <LinearGradient colors={[`${background}00`, background]} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  wash: { flex: 1, opacity: 0.4, overflow: 'hidden' },
  // Enlarged, because a blurred image fades out at its edges.
  image: { flex: 1, transform: [{ scale: 1.5 }] },
});
