import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { AccountChips } from '../../components/account/AccountChips';
import { ErrorBanner } from '../../components/account/ErrorBanner';
import { MediaRowContent } from '../../components/account/MediaRowContent';
import { Button } from '../../components/actions/Button';
import { OfflineBanner } from '../../components/feedback/Banner';
import { EmptyState, ErrorState } from '../../components/feedback/EmptyState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { CardRow } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { RowPressable } from '../../components/layout/RowPressable';
import { Screen, useScrollContentStyle } from '../../components/layout/Screen';
import { FormatBadge } from '../../components/media/FormatBadge';
import { AppText } from '../../components/text/AppText';
import { BadgeRow } from '../../components/text/Badge';
import { IconText } from '../../components/text/IconText';
import type { PastLoan } from '../../core/api/generated/types.gen';
import { formatDate } from '../../core/format/dates';
import { getUserMessage } from '../../core/userError';
import { useAccounts } from '../../features/accounts/application/AccountsContext';
import { useAccountChoice } from '../../features/accounts/application/useAccountOverviews';
import { useLoanHistory } from '../../features/loans/application/useLoanHistory';
import { spacing } from '../../theme/metrics';

type HistoryQuery = ReturnType<typeof useLoanHistory>;

export function LoanHistoryScreen() {
  const accounts = useAccounts();
  const [overview, chooseAccount] = useAccountChoice();
  const accountId = overview?.account.id;
  return (
    <Screen header={<StackHeader title="Frühere Ausleihen" />}>
      {accountId !== undefined && (
        <>
          <View style={styles.chips}>
            <AccountChips accounts={accounts} selectedId={accountId} onSelect={chooseAccount} />
          </View>
          <HistoryList key={accountId} accountId={accountId} />
        </>
      )}
    </Screen>
  );
}

function HistoryList({ accountId }: { accountId: string }) {
  const query = useLoanHistory(accountId);
  const loans = query.data?.loans ?? [];
  return (
    <FlatList
      data={loans}
      keyExtractor={(loan) => loan.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === loans.length - 1}>
          <PastLoanRow loan={item} />
        </CardRow>
      )}
      contentContainerStyle={useScrollContentStyle()}
      ListEmptyComponent={<HistoryPlaceholder query={query} />}
      ListFooterComponent={loans.length > 0 ? <HistoryFooter query={query} /> : null}
    />
  );
}

function PastLoanRow({ loan }: { loan: PastLoan }) {
  const navigation = useNavigation();
  const { titleId } = loan;
  const period = `${formatDate(loan.loanDate)} bis ${formatDate(loan.returnDate)}`;
  return (
    <RowPressable
      aria-label={`${loan.title}, ausgeliehen vom ${period}`}
      disabled={titleId === null}
      onPress={() => titleId !== null && navigation.navigate('TitleDetail', { titleId })}
    >
      <MediaRowContent media={loan}>
        <BadgeRow>
          <FormatBadge format={loan.format} />
        </BadgeRow>
        <AppText variant="secondary" color="onSurfaceVariant">
          {period}
        </AppText>
      </MediaRowContent>
    </RowPressable>
  );
}

function HistoryPlaceholder({ query }: { query: HistoryQuery }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Keine Internetverbindung"
        message="Frühere Ausleihen werden nicht auf dem Gerät gespeichert und sind nur online zu sehen."
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Frühere Ausleihen nicht geladen"
        message={getUserMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (query.isPending) {
    return (
      <SkeletonRows accessibilityLabel="Frühere Ausleihen werden geladen" coverSize="compact" />
    );
  }
  return query.data.isKept ? (
    <EmptyState
      icon="time-outline"
      title="Noch keine früheren Ausleihen"
      message="Zurückgegebene Medien stehen hier, solange die Bibliothek sie speichert."
    />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      title="Kein Verlauf gespeichert"
      message="Nach Ihrer Datenschutzeinstellung speichert die Bibliothek nicht, was Sie ausgeliehen haben. Ändern können Sie das bei der Bibliothek."
    />
  );
}

function HistoryFooter({ query }: { query: HistoryQuery }) {
  return (
    <View style={styles.footer}>
      {query.isPaused && <OfflineBanner />}
      <ErrorBanner title="Weitere Ausleihen nicht geladen" error={query.error} />
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label="Mehr laden"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <IconText
        icon="shield-checkmark-outline"
        text="Nur die Bibliothek speichert diese Liste, nicht die App."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingTop: 6, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
