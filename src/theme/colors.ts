import branding from '../../branding.json';

export const lightColors = {
  background: '#FAF9F7',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EFEC',
  outline: '#8C8882',
  outlineVariant: '#E4E1DC',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#63605C',
  ...branding.colors.light,
  accent: branding.colors.accent,
  success: '#0B6E4A',
  successContainer: '#DDF4E9',
  warning: '#7A5200',
  warningContainer: '#FFF0BF',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDE4E1',
  info: '#1F56B3',
  infoContainer: '#E3EDFD',
  /** Text on the summary gradient and on generated covers, and the thumb of a switch. */
  onGradient: '#FFFFFF',
  backdrop: 'rgba(20, 18, 16, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#1E1F22',
  surface: '#2B2D31',
  surfaceVariant: '#383A40',
  outline: '#8A8F98',
  outlineVariant: '#3F4147',
  onSurface: '#F2F3F5',
  onSurfaceVariant: '#B5BAC1',
  ...branding.colors.dark,
  accent: branding.colors.accent,
  success: '#6FDCA8',
  successContainer: '#1C3D30',
  warning: '#F5CB5C',
  warningContainer: '#453A17',
  error: '#FF9C94',
  onError: '#2E0A07',
  errorContainer: '#4B2624',
  info: '#9DBEFF',
  infoContainer: '#23324F',
  onGradient: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const summaryGradient = [
  branding.colors.gradientStart,
  branding.colors.gradientEnd,
] as const;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'info';

/** The foreground and container color of each tone. */
export const toneColorNames: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
};
