import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../../components/account/ErrorBanner';
import { Banner } from '../../../components/feedback/Banner';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { CardList } from '../../../components/layout/Card';
import { IconText } from '../../../components/text/IconText';
import { useAsyncAction } from '../../../core/useAsyncAction';
import {
  useAccountServices,
  useIsLockEnabled,
} from '../../../features/accounts/application/AccountsContext';
import { spacing } from '../../../theme/metrics';

export function LockSetting() {
  const { lock } = useAccountServices();
  const isEnabled = useIsLockEnabled();
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
  const change = useAsyncAction(async (value: boolean) => {
    setIsPasscodeMissing((await lock.setEnabled(value)) === 'passcode_not_set');
  });

  return (
    <View style={styles.content}>
      <CardList>
        <SwitchRow
          icon="finger-print"
          title="Konto schützen"
          description="Mit Fingerabdruck, Gesicht oder Gerätecode"
          value={isEnabled}
          onValueChange={change.run}
        />
      </CardList>
      {isPasscodeMissing && (
        <Banner
          tone="warning"
          icon="keypad"
          title="Kein Gerätecode eingerichtet"
          message="Richten Sie zuerst in den Einstellungen des Geräts einen Code ein."
        />
      )}
      <ErrorBanner title="Einstellung nicht gespeichert" error={change.error} />
      <IconText
        icon="lock-closed-outline"
        text="Gilt für alle Ausweise: beim Start und nach einer Minute im Hintergrund. Mitteilungen nennen dann weder Titel noch Namen."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
