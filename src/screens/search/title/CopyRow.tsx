import { StyleSheet, View } from 'react-native';

import { AvailabilityBadge } from '../../../components/catalog/AvailabilityBadge';
import { rowStyles } from '../../../components/layout/RowPressable';
import { AppText } from '../../../components/text/AppText';
import type { Copy } from '../../../core/api/generated/types.gen';
import { joinParts } from '../../../core/format/text';
import { spacing } from '../../../theme/metrics';

export function CopyRow({ copy }: { copy: Copy }) {
  const location = joinParts([copy.shelfMark, copy.volume]);
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{copy.branchName}</AppText>
        {location ? (
          <AppText variant="secondary" color="onSurfaceVariant">
            {location}
          </AppText>
        ) : null}
      </View>
      <AvailabilityBadge status={copy.status} dueDate={copy.dueDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The badge moves below the text when both do not fit on one line.
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6, columnGap: spacing.xs },
  text: { maxWidth: '100%' },
});
