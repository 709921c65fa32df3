export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
} as const;

export const radii = {
  tile: 12,
  control: 14,
  card: 16,
  sheet: 28,
  pill: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px #0F172A0A' },
  raised: { boxShadow: '0 8px 24px #0F172A2E' },
} as const;

export const MIN_TOUCH_TARGET = 44;

/** Without the top safe-area inset. */
export const MIN_HEADER_HEIGHT = 52;
