import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { coverDimensions } from '../../components/media/coverDimensions';
import { AppText } from '../../components/text/AppText';
import { Icon, type IconName } from '../../components/text/Icon';
import { coverGradients, coverOverlays } from '../../theme/coverColors';
import { shadows, spacing } from '../../theme/metrics';

/** An illustration of the portal's three kinds of media. */
export function CoverFan() {
  return (
    <View aria-hidden style={styles.fan}>
      <FanCover icon="headset" label="Hören" gradient={coverGradients[0]} style={styles.left} />
      <FanCover icon="book" label="Lesen" gradient={coverGradients[1]} style={styles.center} />
      <FanCover
        icon="newspaper"
        label="Blättern"
        gradient={coverGradients[5]}
        style={styles.right}
      />
    </View>
  );
}

interface FanCoverProps {
  icon: IconName;
  label: string;
  gradient: readonly [string, string];
  style: ViewStyle;
}

function FanCover({ icon, label, gradient, style }: FanCoverProps) {
  return (
    <View style={[styles.cover, style]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        <View style={styles.disc}>
          <Icon name={icon} size={32} color="onGradient" />
        </View>
        <AppText variant="title" color="onGradient" allowFontScaling={false}>
          {label}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const { width, height, radius } = coverDimensions.shelf;

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  cover: { width, height, borderRadius: radius, overflow: 'hidden', boxShadow: shadows.floating },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: coverOverlays.motif,
  },
  left: {
    transform: [{ translateX: 23 }, { translateY: 6 }, { rotate: '-8deg' }, { scale: 0.76 }],
  },
  center: { zIndex: 1 },
  right: {
    transform: [{ translateX: -23 }, { translateY: 6 }, { rotate: '8deg' }, { scale: 0.76 }],
  },
});
