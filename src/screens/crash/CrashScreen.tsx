import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/feedback/EmptyState';
import { useDevice } from '../../core/device/DeviceContext';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** Replaces the whole app after a rendering error, so it cannot use the navigator. */
export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { systemUi } = useDevice();
  const colors = useColors();

  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Etwas ist schiefgelaufen"
          message="Bitte starten Sie die App neu. Ihre Ausweise und Ihre Merkliste bleiben erhalten."
          action={{ label: 'App neu starten', variant: 'primary', onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
