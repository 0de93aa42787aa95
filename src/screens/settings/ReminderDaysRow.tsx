import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/actions/IconButton';
import { rowStyles } from '../../components/layout/RowPressable';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../core/format/numbers';
import { MAX_REMINDER_DAYS, MIN_REMINDER_DAYS } from '../../features/settings/domain/settings';
import { spacing } from '../../theme/metrics';

interface ReminderDaysRowProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

function describeDayCount(dayCount: number): string {
  return dayCount === 0 ? 'Am Rückgabetag' : `${formatCount(dayCount, 'Tag', 'Tage')} vorher`;
}

export function ReminderDaysRow({ dayCount, onChange }: ReminderDaysRowProps) {
  function changeDayCount(newDayCount: number) {
    onChange(newDayCount);
    AccessibilityInfo.announceForAccessibility(describeDayCount(newDayCount));
  }

  return (
    <View style={[rowStyles.row, styles.row]}>
      <AppText variant="bodyStrong" style={styles.label}>
        {describeDayCount(dayCount)}
      </AppText>
      <IconButton
        icon="remove"
        accessibilityLabel="Einen Tag später erinnern"
        disabled={dayCount <= MIN_REMINDER_DAYS}
        onPress={() => changeDayCount(dayCount - 1)}
      />
      <IconButton
        icon="add"
        accessibilityLabel="Einen Tag früher erinnern"
        disabled={dayCount >= MAX_REMINDER_DAYS}
        onPress={() => changeDayCount(dayCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 10 },
  label: { flex: 1 },
});
