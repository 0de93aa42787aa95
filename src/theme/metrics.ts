import branding from '../../branding.json';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radii = { badge: 8, chip: 12, control: 16, card: 20, dock: 22, sheet: 24 } as const;

export const MIN_TARGET_SIZE = 44;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 4px rgba(26, 20, 12, 0.05)',
  cover: '0 2px 6px rgba(26, 20, 12, 0.18)',
  floating: '0 8px 24px rgba(16, 12, 8, 0.14)',
  primaryButton: `0 6px 16px ${branding.colors.light.primary}38`,
} as const;
