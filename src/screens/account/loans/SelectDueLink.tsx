import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TextLink } from '../../../components/actions/TextLink';
import { useToday } from '../../../core/device/useToday';
import {
  isLoanSelected,
  type RenewalStore,
} from '../../../features/loans/application/renewalStore';
import { listRenewableDueLoans, type OwnedLoan } from '../../../features/loans/domain/loanList';
import { spacing } from '../../../theme/metrics';

interface SelectDueLinkProps {
  loans: readonly OwnedLoan[];
  renewalStore: RenewalStore;
}

export function SelectDueLink({ loans, renewalStore }: SelectDueLinkProps) {
  const dueLoans = listRenewableDueLoans(loans, useToday());
  const areAllSelected = useStore(renewalStore, (state) =>
    dueLoans.every((loan) => isLoanSelected(state, loan)),
  );
  if (dueLoans.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <TextLink
        label={areAllSelected ? 'Auswahl aufheben' : 'Alle fälligen auswählen'}
        onPress={() => renewalStore.setSelected(areAllSelected ? loans : dueLoans, !areAllSelected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target replaces the gaps above and below it.
  container: { alignItems: 'flex-end', marginVertical: -spacing.md, paddingRight: 2 },
});
