import type {Tone} from '../types';

export const colors = {
  accent: '#0A62B5',
  accentText: '#0A5AA8',
  accentSoft: '#E1EFFD',
  accentBorder: '#9CC6F2',
  accentWash: '#F0F7FF',
  text: '#171C24',
  textSecondary: '#566070',
  textOnAccent: '#FFFFFF',
  textOnAccentSecondary: '#F7FBFF',
  page: '#F0F3F7',
  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.84)',
  cardBorder: '#FFFFFF',
  border: '#D3D9E2',
  divider: '#E3E7ED',
  track: '#CBD3DF',
  trackOnAccent: 'rgba(255, 255, 255, 0.32)',
  controlOff: '#8A94A4',
  disabled: '#DDE2EA',
  pass: '#16803C',
  fail: '#C62B1F',
  danger: '#B42318',
  dangerBorder: '#F3B4AE',
  backdrop: 'rgba(16, 24, 40, 0.45)',
  dark: '#07090D',
  darkOverlay: 'rgba(7, 9, 13, 0.68)',
  highlight: '#FFD54A',
  transparent: 'transparent',
} as const;

/** Each `text` has a contrast of at least 4.5:1 on its `fill` and on white. */
export const tones: Record<Tone, {text: string; fill: string}> = {
  blue: {text: colors.accentText, fill: colors.accentSoft},
  green: {text: '#11692F', fill: '#DDF5E5'},
  red: {text: colors.danger, fill: '#FDE6E4'},
  amber: {text: '#7A4A00', fill: '#FEF0CF'},
  gray: {text: '#475161', fill: '#E8EBF0'},
  violet: {text: '#5B35B8', fill: '#ECE6FD'},
  teal: {text: '#0B6660', fill: '#D8F3F1'},
  pink: {text: '#A3195B', fill: '#FCE4F0'},
};

export const gradients = {
  accent: {start: '#0F74D1', end: '#084C8F'},
  page: [
    {offset: 0, color: '#DFE8F4'},
    {offset: 0.22, color: colors.page},
    {offset: 0.55, color: '#F5F6F8'},
    {offset: 1, color: '#ECF3EE'},
  ],
  pageWash: '#B9D3F2',
} as const;

export const logoColors = {
  start: '#1284E8',
  end: gradients.accent.end,
  letter: '#FFFFFF',
  check: '#8CF0B4',
} as const;
