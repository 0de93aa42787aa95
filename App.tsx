import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import type { Services } from './src/composition/createServices';
import { ServiceProviders } from './src/composition/ServiceProviders';
import { useRunningServices } from './src/composition/useRunningServices';
import { useSettings } from './src/features/settings/application/SettingsContext';
import { AppShell } from './src/navigation/AppShell';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface AppProps {
  /** Built by `createServices` from the device services and the configuration of the entry. */
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServiceProviders services={services}>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <RunningApp services={services} />
          </ErrorBoundary>
        </ServiceProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ services }: AppProps) {
  const isRunning = useRunningServices(services);

  useEffect(() => {
    if (isRunning) {
      services.device.systemUi.hideSplashScreen();
    }
  }, [isRunning, services]);

  // Screens apply the vertical insets themselves. The horizontal ones occur in landscape.
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.root}>
      {isRunning && <AppShell />}
    </SafeAreaView>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <ThemeProvider preference={useSettings().theme}>
      <CrashScreen onRestart={resetErrorBoundary} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
