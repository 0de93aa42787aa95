import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DueBadge } from '../../../components/account/DueBadge';
import { MediaRowContent } from '../../../components/account/MediaRowContent';
import { Checkbox } from '../../../components/forms/Checkbox';
import { RowPressable } from '../../../components/layout/RowPressable';
import { FormatBadge } from '../../../components/media/FormatBadge';
import { AppText } from '../../../components/text/AppText';
import { BadgeRow } from '../../../components/text/Badge';
import type { IconName } from '../../../components/text/Icon';
import { IconText } from '../../../components/text/IconText';
import type { Loan } from '../../../core/api/generated/types.gen';
import { formatDate, type CalendarDate } from '../../../core/format/dates';
import { joinParts } from '../../../core/format/text';
import { getItemKey } from '../../../features/accounts/domain/accountOverview';
import { formatNames } from '../../../features/catalog/domain/formats';
import {
  isLoanSelected,
  type RenewalStore,
} from '../../../features/loans/application/renewalStore';
import { describeDueDate } from '../../../features/loans/domain/dueDate';
import {
  describeRenewalCount,
  getNotRenewableReason,
  type OwnedLoan,
} from '../../../features/loans/domain/loanList';
import { resolveOutcome, type RenewalOutcome } from '../../../features/loans/domain/renewal';
import type { Tone } from '../../../theme/colors';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/metrics';

interface LoanRowProps extends OwnedLoan {
  showsOwner: boolean;
  today: CalendarDate;
  renewalStore: RenewalStore;
}

type StatusLine = { icon: IconName; tone: Tone; text: string };

function getStatusLine(loan: Loan, outcome: RenewalOutcome | undefined): StatusLine | null {
  const resolvedOutcome = outcome && resolveOutcome(outcome, loan);
  switch (resolvedOutcome?.status) {
    case 'renewed':
      return {
        icon: 'checkmark-circle',
        tone: 'success',
        text: `Verlängert bis ${formatDate(resolvedOutcome.dueDate)}`,
      };
    case 'refused':
      return { icon: 'close-circle', tone: 'error', text: resolvedOutcome.reason };
    case 'unconfirmed':
      return {
        icon: 'warning',
        tone: 'warning',
        text: `Nicht bestätigt. ${resolvedOutcome.reason}`,
      };
    case undefined: {
      const reason = getNotRenewableReason(loan);
      return reason === null ? null : { icon: 'lock-closed', tone: 'neutral', text: reason };
    }
  }
}

/** A tap on the row opens the details. Only the checkbox selects, and neither renews. */
export const LoanRow = memo(function LoanRow({
  account,
  item,
  showsOwner,
  today,
  renewalStore,
}: LoanRowProps) {
  const navigation = useNavigation();
  const loan = { account, item };
  const isSelected = useStore(renewalStore, (state) => isLoanSelected(state, loan));
  const statusLine = getStatusLine(
    item,
    useStore(renewalStore, (state) => state.outcomes[getItemKey(loan)]),
  );
  const ownerName = showsOwner ? account.displayName : undefined;
  const dueDate = formatDate(item.dueDate);
  const stateParts = [
    ownerName,
    `fällig am ${dueDate}`,
    describeDueDate(item.dueDate, today),
    statusLine?.text,
  ];

  return (
    <View>
      <RowPressable
        aria-label={joinParts(
          [
            item.title,
            formatNames[item.format].singular,
            ...stateParts,
            describeRenewalCount(item),
          ],
          ', ',
        )}
        accessibilityHint="Öffnet die Details"
        onPress={() =>
          navigation.navigate('LoanDetail', { accountId: account.id, loanId: item.id })
        }
        style={styles.row}
      >
        <MediaRowContent media={item} ownerName={ownerName}>
          <BadgeRow>
            <FormatBadge format={item.format} />
            <DueBadge dueDate={item.dueDate} today={today} />
          </BadgeRow>
          <AppText variant="secondary" color="onSurfaceVariant">
            {joinParts([`bis ${dueDate}`, describeRenewalCount(item)])}
          </AppText>
          {statusLine && <IconText {...statusLine} />}
        </MediaRowContent>
      </RowPressable>
      <View style={styles.checkbox}>
        <Checkbox
          checked={isSelected}
          disabled={!item.renewable}
          accessibilityLabel={joinParts(
            [`${item.title} zum Verlängern auswählen`, ...stateParts],
            ', ',
          )}
          onToggle={() => renewalStore.setSelected([loan], !isSelected)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: MIN_TARGET_SIZE + spacing.xs },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
  },
});
