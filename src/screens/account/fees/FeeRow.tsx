import { StyleSheet, View } from 'react-native';

import { OwnerLabel } from '../../../components/account/OwnerLabel';
import { rowStyles } from '../../../components/layout/RowPressable';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../core/format/dates';
import { formatCents, formatMoney, parseCents } from '../../../core/format/money';
import { joinParts } from '../../../core/format/text';
import type { OwnedFee } from '../../../features/fees/domain/feeList';

export function FeeRow({ account, item, showsOwner }: OwnedFee & { showsOwner: boolean }) {
  return (
    <View accessible style={rowStyles.row}>
      <View style={styles.text}>
        <OwnerLabel name={showsOwner ? account.displayName : undefined} />
        <AppText variant="title">{item.reason}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {joinParts([item.description, formatDate(item.date)])}
        </AppText>
      </View>
      <AppText variant="title" color={parseCents(item.amount) < 0 ? 'success' : 'onSurface'}>
        {formatMoney(item.amount)}
      </AppText>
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
});
