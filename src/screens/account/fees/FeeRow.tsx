import { StyleSheet, View } from 'react-native';

import { OwnerLabel } from '../../../components/account/OwnerLabel';
import { rowStyles } from '../../../components/layout/RowPressable';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../core/format/dates';
import { formatCents, formatMoney, parseCents } from '../../../core/format/money';
import { joinParts } from '../../../core/format/text';
import type { OwnedFee } from '../../../features/fees/domain/feeList';
import { spacing } from '../../../theme/metrics';

export function FeeRow({ account, item, showsOwner }: OwnedFee & { showsOwner: boolean }) {
  return (
    <View accessible style={rowStyles.row}>
      <View style={styles.text}>
        <OwnerLabel name={showsOwner ? account.displayName : undefined} />
        <View style={styles.headline}>
          <AppText variant="title" style={styles.reason}>
            {item.reason}
          </AppText>
          <AppText
            variant="title"
            color={parseCents(item.amount) < 0 ? 'success' : 'onSurface'}
            style={styles.amount}
          >
            {formatMoney(item.amount)}
          </AppText>
        </View>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
          {joinParts([formatDate(item.date), item.description])}
        </AppText>
      </View>
    </View>
  );
}

export function FeeTotalRow({ cents }: { cents: number }) {
  return (
    <View accessible style={rowStyles.row}>
      <AppText variant="title" style={styles.text}>
        {cents < 0 ? 'Guthaben' : 'Gesamt'}
      </AppText>
      <AppText variant="display" color={cents < 0 ? 'success' : 'onSurface'}>
        {formatCents(Math.abs(cents))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  reason: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
