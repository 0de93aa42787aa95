import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { rowStyles } from './RowPressable';

/** A label and its value in a card, read as one element by screen readers. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable style={styles.value}>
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
