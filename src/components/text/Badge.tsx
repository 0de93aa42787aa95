import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, toneColorNames } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A border instead of a fill, for facts that are not a status. */
  outlined?: boolean;
}

export function Badge({ label, icon, tone = 'neutral', outlined }: BadgeProps) {
  const colors = useColors();
  const { foreground, container } = toneColorNames[tone];
  const frame = outlined
    ? { borderColor: colors.outlineVariant }
    : { borderColor: colors[container], backgroundColor: colors[container] };

  return (
    <View style={[styles.badge, frame]}>
      {icon && <Icon inline name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function BadgeRow({ children, centered }: { children: ReactNode; centered?: boolean }) {
  return <View style={[styles.row, centered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
});
