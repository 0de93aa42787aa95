import type { TextStyle } from 'react-native';

export const typography = {
  screenTitle: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.8 },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0 },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;

/** Large text grows less than body text, as in the system's own type scales, so that its words fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
