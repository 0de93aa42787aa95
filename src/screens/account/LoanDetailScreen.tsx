import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { DueBadge } from '../../components/account/DueBadge';
import { Button } from '../../components/actions/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardList } from '../../components/layout/Card';
import { FactRow } from '../../components/layout/FactRow';
import { StackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { Cover } from '../../components/media/Cover';
import { FormatBadge } from '../../components/media/FormatBadge';
import { AppText } from '../../components/text/AppText';
import { BadgeRow } from '../../components/text/Badge';
import { useToday } from '../../core/device/useToday';
import { formatDate } from '../../core/format/dates';
import { formatMoney, parseCents } from '../../core/format/money';
import { useAccountOverviews } from '../../features/accounts/application/useAccountOverviews';
import {
  getNotRenewableReason,
  listLoans,
  type OwnedLoan,
} from '../../features/loans/domain/loanList';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

const LONG_TITLE_LENGTH = 60;

export function LoanDetailScreen({ route: { params } }: StackScreenProps<'LoanDetail'>) {
  const loan = listLoans(useAccountOverviews()).find(
    ({ account, item }) => account.id === params.accountId && item.id === params.loanId,
  );
  return (
    <ScrollScreen header={<StackHeader title="Ausleihe" />}>
      {loan ? (
        <LoanDetails {...loan} />
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nicht mehr ausgeliehen"
          message="Dieses Medium steht nicht mehr in Ihrem Konto."
        />
      )}
    </ScrollScreen>
  );
}

function LoanDetails({ account, item }: OwnedLoan) {
  const navigation = useNavigation();
  const today = useToday();
  const notRenewableReason = getNotRenewableReason(item);

  return (
    <View style={styles.content}>
      <View style={styles.hero}>
        <Cover {...item} size="shelf" />
        <View style={styles.heading}>
          <AppText
            variant={item.title.length > LONG_TITLE_LENGTH ? 'title' : 'heading'}
            role="heading"
            centered
          >
            {item.title}
          </AppText>
          {item.authors.length > 0 && (
            <AppText color="onSurfaceVariant" centered>
              {item.authors.join(', ')}
            </AppText>
          )}
        </View>
        <BadgeRow centered>
          <FormatBadge format={item.format} />
          <DueBadge dueDate={item.dueDate} today={today} />
        </BadgeRow>
      </View>
      {notRenewableReason === null ? (
        <Banner
          tone="neutral"
          icon="refresh"
          title="Verlängerbar"
          message="Haken Sie das Medium in Ihren Ausleihen an und tippen Sie auf „Verlängern“."
        />
      ) : (
        <Banner
          tone="neutral"
          icon="lock-closed"
          title="Verlängern nicht möglich"
          message={notRenewableReason}
        />
      )}
      <CardList>
        <FactRow label="Fällig am" value={formatDate(item.dueDate)} />
        <FactRow label="Ausgeliehen am" value={formatDate(item.loanDate)} />
        <FactRow
          label="Verlängerungen"
          value={
            item.renewalsMax === null
              ? `${item.renewalsUsed}`
              : `${item.renewalsUsed} von ${item.renewalsMax}`
          }
        />
        {parseCents(item.renewalFee) > 0 && (
          <FactRow label="Gebühr je Verlängerung" value={formatMoney(item.renewalFee)} />
        )}
        <FactRow label="Ausweis" value={account.displayName} />
      </CardList>
      <Button
        variant="tonal"
        icon="book-outline"
        label="Im Katalog ansehen"
        onPress={() => navigation.navigate('TitleDetail', { titleId: item.titleId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  heading: { alignSelf: 'stretch', gap: 2 },
});
