export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = {
  small: 10,
  control: 14,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

/** Minimum sizes: controls grow with their text. */
export const sizes = {touch: 48, input: 52, button: 54} as const;

/** Values of the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.05), 0 6px 18px rgba(16, 24, 40, 0.06)',
  control: '0 1px 3px rgba(16, 24, 40, 0.06)',
  accent: '0 8px 18px rgba(8, 76, 143, 0.26)',
  bar: '0 -6px 20px rgba(16, 24, 40, 0.08)',
  focus: '0 0 0 3px rgba(10, 98, 181, 0.16)',
} as const;

/** Milliseconds. */
export const durations = {short: 140, medium: 240} as const;
