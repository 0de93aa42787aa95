import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useDevice } from '../core/device/DeviceContext';
import { logError } from '../core/logError';
import type { ThemePreference } from '../features/settings/domain/settings';
import { paperThemes } from './themes';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

/** Sheets and dialogs render directly under this provider, so the contexts they read go above it. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? paperThemes.dark : paperThemes.light;
  const { systemUi } = useDevice();

  useEffect(() => {
    systemUi.setBackgroundColor(theme.colors.background).catch(logError('set the root view color'));
  }, [systemUi, theme]);

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
