import { StyleSheet, View } from 'react-native';

import { type Tone, toneColorNames } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps) {
  const colors = useColors();
  const { foreground, container } = toneColorNames[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={size === 'large' ? 34 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: 13 },
  large: { width: 72, height: 72, borderRadius: 24 },
});
