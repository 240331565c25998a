import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 10, lg: 16, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** Cards are flat. Only what floats above them casts a shadow. */
export const shadow = {
  low: '0 1px 3px rgba(0, 0, 0, 0.14)',
  high: '0 8px 32px rgba(0, 0, 0, 0.22)',
} as const;

export const weights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const typography = {
  hero: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  largeTitle: {
    fontSize: 34,
    lineHeight: 41,
    fontWeight: '700',
    letterSpacing: -0.8,
  },
  figure: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  headline: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.4,
  },
  body: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '400',
    letterSpacing: -0.4,
  },
  callout: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '400',
    letterSpacing: -0.25,
  },
  footnote: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '400',
    letterSpacing: -0.1,
  },
  caption: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '500',
    letterSpacing: 0,
  },
} as const satisfies Record<string, TextStyle>;

/** The widest that a character of an amount gets in a row's type. */
export const DIGIT_WIDTH = 10.5;
