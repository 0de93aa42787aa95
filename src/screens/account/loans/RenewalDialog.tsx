import { StyleSheet, View } from 'react-native';

import { OwnerLabel } from '../../../components/account/OwnerLabel';
import { useAccountToast } from '../../../components/account/useAccountToast';
import type { DialogProps } from '../../../components/account/useDialog';
import { Banner } from '../../../components/feedback/Banner';
import { CardList } from '../../../components/layout/Card';
import { rowStyles } from '../../../components/layout/RowPressable';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { AppText } from '../../../components/text/AppText';
import { useDevice, useIsOnline } from '../../../core/device/DeviceContext';
import { formatCents, formatMoney, parseCents } from '../../../core/format/money';
import { formatCount } from '../../../core/format/numbers';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import { getItemKey } from '../../../features/accounts/domain/accountOverview';
import { renewLoans } from '../../../features/loans/application/renewLoans';
import type { OwnedLoan } from '../../../features/loans/domain/loanList';
import {
  sumRenewalFeeCents,
  summarizeOutcomes,
  type RenewalOutcomes,
} from '../../../features/loans/domain/renewal';
import { spacing } from '../../../theme/metrics';

interface RenewalDialogProps extends DialogProps {
  loans: readonly OwnedLoan[];
  showsOwner: boolean;
  onOutcomes: (outcomes: RenewalOutcomes) => void;
}

export function RenewalDialog({
  loans,
  showsOwner,
  visible,
  onClose,
  onOutcomes,
}: RenewalDialogProps) {
  const services = useAccountServices();
  const { haptics } = useDevice();
  const showAccountToast = useAccountToast();
  const isOnline = useIsOnline();
  const feeCents = sumRenewalFeeCents(loans);

  const renewal = useAsyncAction(async () => {
    const outcomes = await renewLoans(services, loans);
    const summary = summarizeOutcomes(Object.values(outcomes));
    onOutcomes(outcomes);
    onClose();
    haptics.play(summary.tone);
    showAccountToast(summary);
  });

  return (
    <ConfirmDialog
      visible={visible}
      icon="refresh"
      title={`${formatCount(loans.length, 'Medium', 'Medien')} verlängern?`}
      message="Die neue Frist legt die Bibliothek fest."
      confirmLabel={feeCents > 0 ? 'Gebührenpflichtig verlängern' : 'Jetzt verlängern'}
      loading={renewal.isPending}
      confirmDisabled={!isOnline}
      onConfirm={renewal.run}
      onCancel={onClose}
    >
      {feeCents > 0 && (
        <Banner tone="primary" icon="cash-outline" title={`Gebühr: ${formatCents(feeCents)}`} />
      )}
      <CardList style={styles.list}>
        {loans.map((loan) => (
          <View key={getItemKey(loan)} accessible style={[rowStyles.row, styles.row]}>
            <View style={styles.text}>
              <OwnerLabel name={showsOwner ? loan.account.displayName : undefined} />
              <AppText variant="label" numberOfLines={2}>
                {loan.item.title}
              </AppText>
            </View>
            {parseCents(loan.item.renewalFee) > 0 && (
              <AppText variant="label">{formatMoney(loan.item.renewalFee)}</AppText>
            )}
          </View>
        ))}
      </CardList>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.xs },
  row: { minHeight: 44, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
