import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** The distance that the scrim extends above its parent. */
export const SCRIM_OVERHANG = spacing.md;

/** Fills a floating bar's frame and fades out the content that scrolls beneath it. */
export function BottomScrim() {
  const { background } = useColors();
  return (
    <View style={styles.scrim}>
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      <View style={[styles.fill, { backgroundColor: background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, top: -SCRIM_OVERHANG, pointerEvents: 'none' },
  fade: { height: SCRIM_OVERHANG + spacing.xs },
  fill: { flex: 1 },
});
