import { StyleSheet, View } from 'react-native';

import { type Tone, toneColorNames } from '../../theme/colors';
import { typography } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** One line of status text behind a small icon, such as a field error or a renewal result. */
export function IconText({ icon, text, tone = 'neutral' }: IconTextProps) {
  const { foreground } = toneColorNames[tone];
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon inline name={icon} size={15} color={foreground} />
      </View>
      <AppText
        variant={tone === 'neutral' ? 'secondary' : 'secondaryStrong'}
        color={foreground}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: {
    alignSelf: 'flex-start',
    minHeight: typography.secondary.lineHeight,
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
