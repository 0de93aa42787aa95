import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isRefusal } from '../../core/api/apiError';
import type { FeeQuote } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import { parseCents } from '../../core/format/money';
import {
  isFeeChangedError,
  type ReservationForm,
} from '../../features/reservations/application/useReservationForm';
import { describeReservationFee } from '../../features/reservations/domain/reservationList';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { ErrorBanner } from '../account/ErrorBanner';
import { Button } from '../actions/Button';
import { Banner, OfflineBanner } from '../feedback/Banner';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const isChargeable = (quote: FeeQuote | null) => quote !== null && parseCents(quote.fee) > 0;

/** The fee stays directly above the confirm button, however long the choices are. */
export function ReservationFooter({ form }: { form: ReservationForm }) {
  const { error, isPending, run } = form.submission;
  return (
    <>
      {isFeeChangedError(error) ? (
        <Banner
          tone="warning"
          icon="warning"
          title="Die Gebühr hat sich geändert"
          message="Bitte bestätigen Sie erneut."
        />
      ) : (
        <ErrorBanner
          title={isRefusal(error) ? 'Vorbestellung nicht möglich' : 'Vorbestellung nicht bestätigt'}
          error={error}
        />
      )}
      <FeeStatus form={form} />
      <Button
        label={isChargeable(form.quote) ? 'Gebührenpflichtig bestätigen' : 'Bestätigen'}
        disabled={!form.canSubmit}
        loading={isPending}
        onPress={run}
      />
    </>
  );
}

function FeeStatus({ form: { quote, quoteQuery, isCopyMissing } }: { form: ReservationForm }) {
  const colors = useColors();
  if (!useIsOnline()) {
    return <OfflineBanner message="Vorbestellen ist gerade nicht möglich." />;
  }
  if (quote !== null) {
    return <FeePanel quote={quote} />;
  }
  if (quoteQuery.isError && !quoteQuery.isFetching) {
    return (
      <ErrorBanner
        title="Gebühr nicht abrufbar"
        error={quoteQuery.error}
        onRetry={() => void quoteQuery.refetch()}
      />
    );
  }
  return (
    <View style={[styles.panel, styles.pendingPanel, { borderColor: colors.outlineVariant }]}>
      {isCopyMissing ? (
        <Icon name="information-circle-outline" size={22} color="onSurfaceVariant" />
      ) : (
        <ActivityIndicator color={colors.onSurfaceVariant} aria-hidden />
      )}
      <AppText variant="bodyStrong" color="onSurfaceVariant" style={styles.text}>
        {isCopyMissing ? 'Bitte wählen Sie eine Ausgabe.' : 'Gebühr wird abgefragt …'}
      </AppText>
    </View>
  );
}

function FeePanel({ quote }: { quote: FeeQuote }) {
  const colors = useColors();
  const hasFee = isChargeable(quote);
  const feeText = `Gebühr: ${describeReservationFee(quote.fee)}`;
  useAnnouncement(feeText);

  return (
    <View
      accessible
      style={[
        styles.panel,
        { backgroundColor: hasFee ? colors.primaryContainer : colors.successContainer },
      ]}
    >
      <Icon
        name={hasFee ? 'cash-outline' : 'gift-outline'}
        size={22}
        color={hasFee ? 'primary' : 'success'}
      />
      <View style={styles.text}>
        <AppText variant="title">{feeText}</AppText>
        {hasFee && (
          <AppText variant="secondary">
            {quote.chargedOnPickup
              ? 'Fällt erst bei der Abholung an.'
              : 'Fällt sofort an, auch wenn Sie stornieren.'}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  // Unfilled, so that it does not look like a second disabled button.
  pendingPanel: { borderWidth: 1 },
  text: { flex: 1 },
});
