import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './colors';

export type PaperTheme = MD3Theme & { colors: Colors };

/** Overrides every tinted Material color role, so that none of Paper's default purple remains. */
function createPaperTheme(isDark: boolean, colors: Colors, inverse: Colors): PaperTheme {
  return {
    // Paper's Babel plugin cannot resolve `MD3DarkTheme`, so importing it bundles every component.
    ...PaperDefaultTheme,
    dark: isDark,
    colors: {
      ...PaperDefaultTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.info,
      onTertiary: colors.surface,
      tertiaryContainer: colors.infoContainer,
      onTertiaryContainer: colors.info,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

function createNavigationTheme(base: NavigationTheme, colors: Colors): NavigationTheme {
  return {
    ...base,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(false, lightColors, darkColors),
  dark: createPaperTheme(true, darkColors, lightColors),
};

export const navigationThemes = {
  light: createNavigationTheme(DefaultTheme, lightColors),
  dark: createNavigationTheme(DarkTheme, darkColors),
};
