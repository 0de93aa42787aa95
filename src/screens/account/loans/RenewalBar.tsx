import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDialog } from '../../../components/account/useDialog';
import { Button } from '../../../components/actions/Button';
import { BottomScrim, SCRIM_OVERHANG } from '../../../components/layout/BottomScrim';
import { useBottomInset } from '../../../components/layout/Screen';
import { useIsOnline } from '../../../core/device/DeviceContext';
import {
  isLoanSelected,
  type RenewalStore,
} from '../../../features/loans/application/renewalStore';
import type { OwnedLoan } from '../../../features/loans/domain/loanList';
import { spacing } from '../../../theme/metrics';
import { RenewalDialog } from './RenewalDialog';

/** The space that the list keeps free, so that its end scrolls clear of the button. */
export const RENEWAL_BAR_HEIGHT = 68;

interface RenewalBarProps {
  loans: readonly OwnedLoan[];
  showsOwner: boolean;
  renewalStore: RenewalStore;
}

/** The floating "Verlängern (n)" button. Offline it stays visible, to show that it is disabled. */
export function RenewalBar({ loans, showsOwner, renewalStore }: RenewalBarProps) {
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + SCRIM_OVERHANG;
  const state = useStore(renewalStore);
  const selectedLoans = loans.filter((loan) => isLoanSelected(state, loan));
  // The dialog keeps the loans as they were shown, also if a sync changes them meanwhile.
  const dialog = useDialog<readonly OwnedLoan[]>();

  return (
    <>
      {(selectedLoans.length > 0 || !isOnline) && (
        <View style={[styles.bar, { paddingBottom }]}>
          <BottomScrim />
          <Button
            label={`Verlängern (${selectedLoans.length})`}
            disabled={!isOnline}
            onPress={() => dialog.open(selectedLoans)}
          />
        </View>
      )}
      {dialog.subject && (
        <RenewalDialog
          loans={dialog.subject}
          showsOwner={showsOwner}
          visible={dialog.isOpen}
          onClose={dialog.close}
          onOutcomes={renewalStore.recordOutcomes}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.gutter },
});
