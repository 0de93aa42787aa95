import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../../components/feedback/Banner';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { joinParts } from '../../../core/format/text';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import type { ListSectionName } from '../../../features/accounts/application/accountView';
import type { AccountOverview } from '../../../features/accounts/domain/accountOverview';
import { listSyncNotices } from '../../../features/accounts/domain/syncNotices';
import { spacing } from '../../../theme/metrics';
import { ExpiryBanner } from '../card/ExpiryBanner';
import { SummaryCard } from './SummaryCard';
import { SyncNoticeBanner } from './SyncNoticeBanner';

interface ListHeaderProps {
  overviews: readonly AccountOverview[];
  section: ListSectionName;
  /** Stands between the section control and the rows. */
  action: ReactNode;
}

function labelWithCount(
  label: string,
  overviews: readonly AccountOverview[],
  section: 'loans' | 'reservations',
): string {
  const count = overviews.reduce((sum, { data }) => sum + (data[section]?.value.length ?? 0), 0);
  return joinParts([label, count], ' ');
}

export function ListHeader({ overviews, section, action }: ListHeaderProps) {
  const { view } = useAccountServices();
  const isOnline = useIsOnline();
  const showsOwner = overviews.length > 1;
  const notices = listSyncNotices(overviews, section).filter(
    (notice) => isOnline || notice.kind === 'password_required',
  );

  return (
    <View style={styles.header}>
      {!isOnline && (
        <OfflineBanner message="Verlängern, Vorbestellen und Stornieren sind gerade nicht möglich." />
      )}
      {notices.map((notice) => (
        <SyncNoticeBanner key={notice.key} notice={notice} showsOwner={showsOwner} />
      ))}
      {isOnline && notices.length === 0 && <SummaryCard overviews={overviews} />}
      {overviews.map((overview) => (
        <ExpiryBanner key={overview.account.id} overview={overview} showsOwner={showsOwner} />
      ))}
      <SegmentedControl
        value={section}
        onChange={(value) => view.setState({ section: value })}
        segments={[
          { value: 'loans', label: labelWithCount('Ausleihen', overviews, 'loans') },
          {
            value: 'reservations',
            label: labelWithCount('Vorbestellt', overviews, 'reservations'),
          },
          { value: 'fees', label: 'Gebühren' },
        ]}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
