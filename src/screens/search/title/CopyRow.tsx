import { StyleSheet, View } from 'react-native';

import { AvailabilityBadge } from '../../../components/catalog/AvailabilityBadge';
import { rowStyles } from '../../../components/layout/RowPressable';
import { useIsCompactWidth } from '../../../components/layout/useCompactLayout';
import { AppText } from '../../../components/text/AppText';
import type { Copy } from '../../../core/api/generated/types.gen';
import { formatDate } from '../../../core/format/dates';
import { joinParts } from '../../../core/format/text';

export function CopyRow({ copy }: { copy: Copy }) {
  const location = joinParts([copy.shelfMark, copy.volume]);
  const isCompact = useIsCompactWidth();
  return (
    <View accessible style={[rowStyles.row, isCompact && rowStyles.stacked]}>
      <View style={!isCompact && styles.text}>
        <AppText variant="bodyStrong">{copy.branchName}</AppText>
        {location ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {location}
          </AppText>
        ) : null}
      </View>
      <View style={isCompact ? styles.stackedStatus : styles.status}>
        <AvailabilityBadge status={copy.status} dueDate={null} />
        {copy.status === 'on_loan' && copy.dueDate ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            bis {formatDate(copy.dueDate)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  status: { alignItems: 'flex-end', gap: 2, maxWidth: '44%' },
  stackedStatus: { alignItems: 'flex-start', gap: 2 },
});
