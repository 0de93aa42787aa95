import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaRowContent } from '../../../components/account/MediaRowContent';
import { TextLink } from '../../../components/actions/TextLink';
import { showErrorToast } from '../../../components/feedback/showErrorToast';
import { showToast } from '../../../components/feedback/toast';
import { ROW_INSET } from '../../../components/layout/Card';
import { RowPressable } from '../../../components/layout/RowPressable';
import { useIsCompactWidth } from '../../../components/layout/useCompactLayout';
import { coverDimensions } from '../../../components/media/coverDimensions';
import { AppText } from '../../../components/text/AppText';
import { Badge, BadgeRow, type BadgeProps } from '../../../components/text/Badge';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { useToday } from '../../../core/device/useToday';
import { joinParts } from '../../../core/format/text';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import { resumeReservation } from '../../../features/reservations/application/reservationActions';
import {
  describeMissedPickup,
  describeReservationFee,
  describeReservationStage,
  getReservationStage,
  isCancellable,
  type OwnedReservation,
  type ReservationStage,
} from '../../../features/reservations/domain/reservationList';
import { spacing } from '../../../theme/metrics';

const stageStyles: Record<ReservationStage, Pick<BadgeProps, 'tone' | 'icon'>> = {
  ready_for_pickup: { tone: 'success', icon: 'bag-check' },
  in_transit: { tone: 'info', icon: 'bus' },
  queued: { tone: 'neutral', icon: 'hourglass-outline' },
  paused: { tone: 'warning', icon: 'pause-circle' },
  expired: { tone: 'error', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

const MISSED_PICKUP_STYLE = { tone: 'warning', icon: 'warning' } as const;

interface ReservationActionProps extends OwnedReservation {
  onCancel: (reservation: OwnedReservation) => void;
  onPause: (reservation: OwnedReservation) => void;
}

export const ReservationRow = memo(function ReservationRow({
  showsOwner,
  ...props
}: ReservationActionProps & { showsOwner: boolean }) {
  const navigation = useNavigation();
  const { account, item } = props;
  const ownerName = showsOwner ? account.displayName : undefined;
  const missedPickup = describeMissedPickup(item, useToday());
  const stage = missedPickup ?? describeReservationStage(item);
  const stageStyle = missedPickup ? MISSED_PICKUP_STYLE : stageStyles[getReservationStage(item)];
  const details = [item.pickupBranchName, item.fee !== null && describeReservationFee(item.fee)];

  return (
    <View>
      <RowPressable
        aria-label={joinParts([item.title, ownerName, stage, ...details], ', ')}
        accessibilityHint="Öffnet den Titel im Katalog"
        onPress={() => navigation.navigate('TitleDetail', { titleId: item.titleId })}
      >
        <MediaRowContent media={item} ownerName={ownerName}>
          <BadgeRow>
            <Badge label={stage} {...stageStyle} />
          </BadgeRow>
          <AppText variant="secondary" color="onSurfaceVariant">
            {joinParts(details)}
          </AppText>
        </MediaRowContent>
      </RowPressable>
      <ReservationActions {...props} />
    </View>
  );
});

function ReservationActions({ onCancel, onPause, ...reservation }: ReservationActionProps) {
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const { item } = reservation;
  const isPauseSupported = useLibrary()?.capabilities.reservationPause === true;
  const canResume = isPauseSupported && item.paused;
  const canPause = isPauseSupported && item.pausable && !item.paused;
  const resumption = useAsyncAction(() =>
    resumeReservation(services, reservation).then(
      () => showToast({ tone: 'success', title: 'Vorbestellung läuft wieder' }),
      showErrorToast('Fortsetzen nicht möglich'),
    ),
  );
  const disabled = !isOnline || resumption.isPending;

  if (!canResume && !canPause && !isCancellable(item)) {
    return null;
  }
  return (
    <View style={[styles.actions, !isCompact && styles.besideCover]}>
      {canPause && (
        <TextLink
          label="Pausieren"
          icon="pause"
          accessibilityLabel={`${item.title} pausieren`}
          disabled={disabled}
          onPress={() => onPause(reservation)}
        />
      )}
      {canResume && (
        <TextLink
          label="Fortsetzen"
          icon="play"
          accessibilityLabel={`${item.title} fortsetzen`}
          disabled={disabled}
          onPress={resumption.run}
        />
      )}
      {isCancellable(item) && (
        <TextLink
          label="Stornieren"
          icon="close"
          accessibilityLabel={`${item.title} stornieren`}
          disabled={disabled}
          onPress={() => onCancel(reservation)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.md,
    paddingLeft: ROW_INSET - 2,
  },
  besideCover: { marginLeft: coverDimensions.compact.width + spacing.md },
});
