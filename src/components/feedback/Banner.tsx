import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, toneColorNames } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { TextLink, type TextLinkProps } from '../actions/TextLink';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions?: readonly TextLinkProps[];
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, actions = [], style }: BannerProps) {
  const colors = useColors();
  const { foreground, container } = toneColorNames[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="label" color={foreground} style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" color={foreground} style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextLink key={action.label} color={foreground} underlined {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** `message` says what is unavailable on this screen. */
export function OfflineBanner({ message, style }: Pick<BannerProps, 'message' | 'style'>) {
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title="Keine Internetverbindung"
      message={message}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  title: { fontWeight: '700' },
  message: { fontWeight: '400' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
});
