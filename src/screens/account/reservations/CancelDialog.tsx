import { ErrorBanner } from '../../../components/account/ErrorBanner';
import type { DialogProps } from '../../../components/account/useDialog';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { isRefusal } from '../../../core/api/apiError';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { formatMoney } from '../../../core/format/money';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import { cancelReservation } from '../../../features/reservations/application/reservationActions';
import type { OwnedReservation } from '../../../features/reservations/domain/reservationList';

export function CancelDialog({
  reservation,
  visible,
  onClose,
}: DialogProps & { reservation: OwnedReservation }) {
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const { title, fee, feeCharged } = reservation.item;
  const cancellation = useAsyncAction(async () => {
    await cancelReservation(services, reservation);
    onClose();
    showToast({ tone: 'success', title: 'Vorbestellung storniert' });
  });

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      icon="bookmark-outline"
      title="Vorbestellung stornieren?"
      message={`Sie geben Ihren Platz in der Warteliste für „${title}“ auf.`}
      confirmLabel="Stornieren"
      cancelLabel="Behalten"
      loading={cancellation.isPending}
      confirmDisabled={!isOnline}
      onConfirm={cancellation.run}
      onCancel={onClose}
    >
      {feeCharged && (
        <Banner
          tone="warning"
          icon="cash-outline"
          title={
            fee === null
              ? 'Eine schon berechnete Gebühr wird nicht erstattet.'
              : `Die Gebühr von ${formatMoney(fee)} wird nicht erstattet.`
          }
        />
      )}
      <ErrorBanner
        title={
          isRefusal(cancellation.error) ? 'Stornieren nicht möglich' : 'Stornierung nicht bestätigt'
        }
        error={cancellation.error}
      />
    </ConfirmDialog>
  );
}
