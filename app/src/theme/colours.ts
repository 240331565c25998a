import type { CategoryColour } from '@almirah/core/schemas';

/** Every text colour keeps 4.5:1 on the page, on a card and on its soft twin. */
export const LIGHT = {
  page: '#F2F2F6',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  sheet: '#F2F2F6',
  fill: '#E4E4E9',
  thumb: '#FFFFFF',
  canvas: '#F5F1EA',
  lift: 'rgba(70, 50, 20, 0.22)',
  separator: '#C7C7C9',
  rule: '#C7C7C9B3',
  scrim: 'rgba(0, 0, 0, 0.36)',
  text: '#000000',
  secondary: '#6C6C70',
  onFill: '#606065',
  faint: '#8E8E92',
  accent: '#5756CE',
  accentSoft: '#E4E3F7',
  onAccent: '#FFFFFF',
  onHue: '#FFFFFF',
  destructive: '#C9302C',
  destructiveSoft: '#FCEBEA',
  warning: '#9A5700',
  warningSoft: '#FCEFD9',
  positive: '#1E7536',
  positiveSoft: '#E1F3E4',
};

export type Colours = typeof LIGHT;

export const DARK: Colours = {
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  sheet: '#101012',
  fill: '#28282B',
  thumb: '#5A5A5F',
  canvas: '#3A3835',
  lift: 'rgba(255, 255, 255, 0.24)',
  separator: '#3E3E40',
  rule: '#3E3E40B3',
  scrim: 'rgba(0, 0, 0, 0.62)',
  text: '#FFFFFF',
  secondary: '#98989F',
  onFill: '#A8A8AF',
  faint: '#76767C',
  accent: '#9C9BF7',
  accentSoft: '#2E2D45',
  onAccent: '#111126',
  onHue: '#FFFFFF',
  destructive: '#FF6961',
  destructiveSoft: '#3B1D1C',
  warning: '#F5B14F',
  warningSoft: '#362913',
  positive: '#6BD183',
  positiveSoft: '#18311F',
};

/** `faint` is for glyphs only: it is too pale for text. */
export type Tone =
  | 'text'
  | 'secondary'
  | 'onFill'
  | 'faint'
  | 'accent'
  | 'onAccent'
  | 'destructive'
  | 'warning'
  | 'positive';

export type Hue = CategoryColour;

export const HUES: Record<Hue, string> = {
  blue: '#3478F6',
  brown: '#9D8563',
  green: '#65C466',
  indigo: '#5756CE',
  amber: '#F09A37',
  red: '#EA4459',
  purple: '#A357D7',
  teal: '#59ADC4',
  grey: '#8E8E92',
};
