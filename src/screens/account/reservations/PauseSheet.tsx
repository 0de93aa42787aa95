import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../../components/account/ErrorBanner';
import type { DialogProps } from '../../../components/account/useDialog';
import { Button } from '../../../components/actions/Button';
import { showToast } from '../../../components/feedback/toast';
import { RadioRow } from '../../../components/forms/RadioRow';
import { TextField } from '../../../components/forms/TextField';
import { CardList } from '../../../components/layout/Card';
import { Sheet } from '../../../components/overlay/Sheet';
import { AppText } from '../../../components/text/AppText';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { useToday } from '../../../core/device/useToday';
import { addCalendarDays, formatDate } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import { pauseReservation } from '../../../features/reservations/application/reservationActions';
import { createPauseDateSchema } from '../../../features/reservations/domain/pauseDate';
import type { OwnedReservation } from '../../../features/reservations/domain/reservationList';
import { spacing } from '../../../theme/metrics';

const WEEK_COUNTS = [1, 2, 4];
const DEFAULT_WEEK_COUNT = 2;

export function PauseSheet({
  reservation,
  visible,
  onClose,
}: DialogProps & { reservation: OwnedReservation }) {
  const services = useAccountServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const formatDateAfter = (weekCount: number) => formatDate(addCalendarDays(today, 7 * weekCount));
  const [dateText, setDateText] = useState(formatDateAfter(DEFAULT_WEEK_COUNT));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: until, error: dateError } = createPauseDateSchema(today).safeParse(dateText);

  const pause = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (until !== undefined) {
      await pauseReservation(services, reservation, until);
      onClose();
      showToast({ tone: 'success', title: 'Vorbestellung pausiert' });
    }
  });

  return (
    <Sheet
      visible={visible}
      onDismiss={onClose}
      dismissable={!pause.isPending}
      title="Pause einlegen"
      subtitle={reservation.item.title}
      footer={
        <>
          <ErrorBanner title="Pausieren nicht möglich" error={pause.error} />
          <Button
            label="Pausieren"
            disabled={!isOnline}
            loading={pause.isPending}
            onPress={pause.run}
          />
        </>
      }
    >
      <View style={styles.content}>
        <TextField
          label="Pausieren bis"
          placeholder="TT.MM.JJJJ"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          value={dateText}
          onChangeText={setDateText}
          error={isSubmitted ? dateError?.issues[0]?.message : undefined}
        />
        <CardList>
          {WEEK_COUNTS.map((weekCount) => (
            <RadioRow
              key={weekCount}
              label={formatCount(weekCount, 'Woche', 'Wochen')}
              detail={`bis ${formatDateAfter(weekCount)}`}
              selected={dateText === formatDateAfter(weekCount)}
              onPress={() => setDateText(formatDateAfter(weekCount))}
            />
          ))}
        </CardList>
        <AppText variant="secondary" color="onSurfaceVariant">
          Sie behalten Ihren Platz in der Warteliste. Während der Pause wird nichts für Sie
          bereitgelegt.
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
