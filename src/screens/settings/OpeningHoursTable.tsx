import { StyleSheet, View } from 'react-native';

import { ROW_INSET } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { Branch } from '../../core/api/generated/types.gen';
import type { CalendarDate } from '../../core/format/dates';
import { listWeeklyHours } from '../../features/library/domain/openingHours';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

export function OpeningHoursTable({ branch, today }: { branch: Branch; today: CalendarDate }) {
  const colors = useColors();
  return (
    <View style={styles.table}>
      {listWeeklyHours(branch, today).map(({ name, isToday, periods }) => {
        const variant = isToday ? 'bodyStrong' : 'body';
        const color = periods.length > 0 || isToday ? 'onSurface' : 'onSurfaceVariant';
        return (
          <View
            key={name}
            accessible
            style={[styles.day, isToday && { backgroundColor: colors.surfaceVariant }]}
          >
            <AppText variant={variant} color={color}>
              {name}
            </AppText>
            <AppText variant={variant} color={color} style={styles.hours}>
              {periods.join('\n') || 'geschlossen'}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: ROW_INSET - spacing.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  hours: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
