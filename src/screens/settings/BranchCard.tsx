import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showToast } from '../../components/feedback/toast';
import { CardList, ROW_INSET } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { RowPressable } from '../../components/layout/RowPressable';
import { AppText } from '../../components/text/AppText';
import { Badge, BadgeRow } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { IconText } from '../../components/text/IconText';
import type { Branch, ClosingPeriod } from '../../core/api/generated/types.gen';
import { useDevice } from '../../core/device/DeviceContext';
import { joinParts } from '../../core/format/text';
import { createMailUrl, createPhoneUrl } from '../../features/library/domain/branches';
import {
  formatClosureDates,
  getOpeningStatus,
  listUpcomingClosures,
  type LocalDateTime,
} from '../../features/library/domain/openingHours';
import { spacing } from '../../theme/metrics';
import { OpeningHoursTable } from './OpeningHoursTable';

const MAX_CLOSURE_COUNT = 5;

interface BranchCardProps {
  branch: Branch;
  now: LocalDateTime;
  /** False if the library system supplies no hours. */
  supportsOpeningHours: boolean;
  isInitiallyExpanded: boolean;
}

export function BranchCard({
  branch,
  now,
  supportsOpeningHours,
  isInitiallyExpanded,
}: BranchCardProps) {
  const { linking } = useDevice();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { name, address, phone, email } = branch;
  const status =
    supportsOpeningHours && branch.openingHours.length > 0 ? getOpeningStatus(branch, now) : null;
  const closures = supportsOpeningHours
    ? listUpcomingClosures(branch, now.date).slice(0, MAX_CLOSURE_COUNT)
    : [];
  const isExpandable = Boolean(status || closures.length > 0 || phone || email);

  function openContactUrl(url: string, contact: string) {
    linking
      .openUrl(url)
      .catch(() =>
        showToast({ tone: 'error', title: 'Keine passende App gefunden', message: contact }),
      );
  }

  return (
    <CardList>
      <RowPressable
        aria-expanded={isExpanded}
        disabled={!isExpandable}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.summary}>
          <AppText variant="title">{name}</AppText>
          {address ? (
            <AppText variant="secondary" color="onSurfaceVariant">
              {joinParts(address.split('\n'), ', ')}
            </AppText>
          ) : null}
          {status && (
            <View style={styles.status}>
              <BadgeRow>
                <Badge
                  label={status.text}
                  tone={status.isOpen ? 'success' : 'neutral'}
                  icon={status.isOpen ? 'checkmark-circle' : 'time-outline'}
                />
              </BadgeRow>
            </View>
          )}
        </View>
        {isExpandable && (
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="onSurfaceVariant"
          />
        )}
      </RowPressable>
      {isExpanded && status && <OpeningHoursTable branch={branch} today={now.date} />}
      {isExpanded && closures.length > 0 && <Closures closures={closures} />}
      {isExpanded && phone ? (
        <ListRow
          icon="call-outline"
          title="Anrufen"
          description={phone}
          accessibilityLabel={`${name} anrufen, ${phone}`}
          onPress={() => openContactUrl(createPhoneUrl(phone), phone)}
        />
      ) : null}
      {isExpanded && email ? (
        <ListRow
          icon="mail-outline"
          title="E-Mail schreiben"
          description={email}
          accessibilityLabel={`E-Mail an ${name} schreiben`}
          onPress={() => openContactUrl(createMailUrl(email), email)}
        />
      ) : null}
    </CardList>
  );
}

function Closures({ closures }: { closures: readonly ClosingPeriod[] }) {
  return (
    <View style={styles.closures}>
      <AppText variant="secondaryStrong">Schließtage</AppText>
      {closures.map((closure, index) => (
        <IconText
          key={index}
          icon="calendar-outline"
          text={joinParts([formatClosureDates(closure), closure.reason])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  status: { marginTop: spacing.xs },
  closures: { gap: spacing.xs, paddingHorizontal: ROW_INSET, paddingVertical: spacing.md },
});
