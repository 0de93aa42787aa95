import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { CardList } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import type { IconName } from '../../../components/text/Icon';
import type { ListSectionName } from '../../../features/accounts/application/accountView';
import type { AccountOverview } from '../../../features/accounts/domain/accountOverview';
import { getSectionAvailability } from '../../../features/accounts/domain/syncNotices';
import { sumFeeCents } from '../../../features/fees/domain/feeList';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import { spacing } from '../../../theme/metrics';
import { RENEWAL_BAR_HEIGHT } from '../loans/RenewalBar';

const sectionNames: Record<ListSectionName, string> = {
  loans: 'Ausleihen',
  reservations: 'Vorbestellungen',
  fees: 'Gebühren',
};

const emptyStates: Record<ListSectionName, { icon: IconName; title: string; message: string }> = {
  loans: {
    icon: 'library-outline',
    title: 'Keine Ausleihen',
    message: 'Was Sie ausleihen, steht hier mit seiner Rückgabefrist.',
  },
  reservations: {
    icon: 'bookmark-outline',
    title: 'Keine Vorbestellungen',
    message: 'Suchen Sie einen Titel im Katalog und tippen Sie auf „Vorbestellen“.',
  },
  fees: {
    icon: 'checkmark-done-outline',
    title: 'Keine offenen Gebühren',
    message: 'Es ist alles beglichen.',
  },
};

interface ListFooterProps {
  overviews: readonly AccountOverview[];
  section: ListSectionName;
  isEmpty: boolean;
}

/** What follows the rows, or replaces them: the loading and empty states, and the section's notes. */
export function ListFooter({ overviews, section, isEmpty }: ListFooterProps) {
  const navigation = useNavigation();
  const library = useLibrary();
  const availability = getSectionAvailability(overviews, section);
  const sectionName = sectionNames[section];

  return (
    <View
      style={[
        styles.footer,
        !isEmpty && styles.afterRows,
        section === 'loans' && !isEmpty && styles.aboveBar,
      ]}
    >
      {availability === 'loading' && (
        <SkeletonRows
          accessibilityLabel={`${sectionName} werden geladen`}
          rowCount={isEmpty ? 3 : 1}
          coverSize="compact"
        />
      )}
      {isEmpty && availability === 'loaded' && <EmptyState {...emptyStates[section]} />}
      {isEmpty && availability === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={`${sectionName} nicht geladen`}
          message="Sie erscheinen hier, sobald das Konto abgerufen werden kann."
        />
      )}
      {section === 'fees' && library?.paymentNote && sumFeeCents(overviews) > 0 ? (
        <Banner
          tone="info"
          icon="wallet-outline"
          title="So bezahlen Sie"
          message={library.paymentNote}
        />
      ) : null}
      {section === 'loans' && availability !== 'loading' && library?.capabilities.loanHistory && (
        <CardList>
          <ListRow
            icon="time-outline"
            title="Frühere Ausleihen"
            description="Was Sie schon zurückgegeben haben"
            accessibilityLabel="Frühere Ausleihen"
            onPress={() => navigation.navigate('LoanHistory')}
          />
        </CardList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  afterRows: { paddingTop: spacing.md },
  aboveBar: { paddingBottom: RENEWAL_BAR_HEIGHT },
});
