import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppEnvironment } from './src/composition/createServices';
import { ServiceProviders } from './src/composition/ServiceProviders';
import { useServices } from './src/composition/useServices';
import { AppShell } from './src/navigation/AppShell';

export function App({ device, config }: AppEnvironment) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent device={device} config={config} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(environment: AppEnvironment) {
  const services = useServices(environment);

  useEffect(() => services?.device.systemUi.hideSplashScreen(), [services]);

  if (services === null) {
    return null;
  }
  return (
    <ServiceProviders services={services}>
      <AppShell />
    </ServiceProviders>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
