import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { rowStyles } from './RowPressable';
import { useIsCompactWidth } from './useCompactLayout';

/** A label and its value in a card, read as one element by screen readers. */
export function FactRow({ label, value }: { label: string; value: string }) {
  const isCompact = useIsCompactWidth();
  return (
    <View accessible style={[rowStyles.row, isCompact ? rowStyles.stacked : styles.row]}>
      <AppText variant="secondary" color="onSurfaceVariant" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <AppText selectable style={!isCompact && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', gap: spacing.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
