import { useTheme } from 'react-native-paper';

import type { Colors } from './colors';
import type { PaperTheme } from './themes';

export function useColors(): Colors {
  return useTheme<PaperTheme>().colors;
}

export function useColorSchemeName(): 'light' | 'dark' {
  return useTheme().dark ? 'dark' : 'light';
}
