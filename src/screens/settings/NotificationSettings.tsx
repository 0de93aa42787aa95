import { StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { showErrorToast } from '../../components/feedback/showErrorToast';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { CardList } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AppText } from '../../components/text/AppText';
import { useDevice } from '../../core/device/DeviceContext';
import { logError } from '../../core/logError';
import { useNotificationPermission } from '../../features/reminders/application/RemindersContext';
import { spacing } from '../../theme/metrics';
import { ReminderDaysRow } from './ReminderDaysRow';
import { useSettingsForm } from './useSettingsForm';

type SwitchSetting =
  'reminderEnabled' | 'notifyReservationReady' | 'notifyRenewalBlocked' | 'notifyTitleAvailable';

export function NotificationSettings() {
  const { linking } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const { settings, saveSettings } = useSettingsForm();

  function bindSwitch(name: SwitchSetting) {
    return {
      value: settings[name],
      onValueChange: (isEnabled: boolean) => {
        saveSettings({ [name]: isEnabled });
        if (isEnabled) {
          requestPermission().catch(logError('request the notification permission'));
        }
      },
    };
  }

  if (permission === 'denied') {
    const openAppSettings = () =>
      void linking.openAppSettings().catch(showErrorToast('Einstellungen nicht geöffnet'));
    return (
      <>
        <SectionHeader title="Erinnerungen" />
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Mitteilungen sind nicht erlaubt"
          message="Damit die App Sie an Rückgaben erinnern kann, erlauben Sie Mitteilungen in den Einstellungen Ihres Geräts."
          actions={[{ label: 'Geräteeinstellungen öffnen', onPress: openAppSettings }]}
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader title="Erinnerungen" />
      <CardList>
        <SwitchRow
          icon="alarm-outline"
          title="An Rückgabe erinnern"
          description="Um 09:00 Uhr, für alle Ausweise"
          {...bindSwitch('reminderEnabled')}
        />
        {settings.reminderEnabled && (
          <ReminderDaysRow
            dayCount={settings.reminderDays}
            onChange={(reminderDays) => saveSettings({ reminderDays })}
          />
        )}
      </CardList>
      <SectionHeader title="Mitteilungen" />
      <CardList>
        <SwitchRow
          icon="bag-check-outline"
          title="Abholbereit"
          description="Ihre Vorbestellung ist da"
          {...bindSwitch('notifyReservationReady')}
        />
        <SwitchRow
          icon="lock-closed-outline"
          title="Nicht mehr verlängerbar"
          description="Jemand wartet auf Ihr Medium"
          {...bindSwitch('notifyRenewalBlocked')}
        />
        <SwitchRow
          icon="notifications-outline"
          title="Wieder im Regal"
          description="Für beobachtete Titel"
          {...bindSwitch('notifyTitleAvailable')}
        />
      </CardList>
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.note}>
        Wann die App im Hintergrund nachsieht, entscheidet Ihr Telefon. Mitteilungen können sich
        deshalb verspäten oder ausbleiben.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: 2 },
});
