import { StyleSheet, View } from 'react-native';

import { Cover } from '../../components/media/Cover';
import { spacing } from '../../theme/metrics';

/** An illustration of the portal's three kinds of media. The ids only select the colors. */
export function CoverFan() {
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <Cover titleId="listen" title="Hören" format="audiobook" coverUrl={null} size="shelf" />
      </View>
      <View style={styles.center}>
        <Cover
          titleId="read"
          title="Lesen, wo Sie wollen"
          format="ebook"
          coverUrl={null}
          size="shelf"
        />
      </View>
      <View style={styles.right}>
        <Cover titleId="browse" title="Blättern" format="magazine" coverUrl={null} size="shelf" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  left: {
    transform: [{ translateX: 34 }, { translateY: 4 }, { rotate: '-9deg' }, { scale: 0.84 }],
  },
  center: { zIndex: 1 },
  right: {
    transform: [{ translateX: -34 }, { translateY: 4 }, { rotate: '9deg' }, { scale: 0.84 }],
  },
});
