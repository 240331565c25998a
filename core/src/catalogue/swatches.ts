import type { Colour } from '../schemas';

/** Each colour as dyed cloth shows it, which is softer than a screen's primary. */
export const SWATCHES: Record<Colour, string> = {
  black: '#26262b',
  white: '#fbfbf9',
  cream: '#f0e5cc',
  grey: '#9a9ca1',
  beige: '#d3b992',
  brown: '#7d5236',
  navy: '#24345a',
  blue: '#5584b8',
  teal: '#25858a',
  green: '#35734d',
  olive: '#6f7141',
  yellow: '#ecc044',
  orange: '#dd7836',
  red: '#c43434',
  burgundy: '#7b2339',
  pink: '#eba9b0',
  purple: '#76539c',
  gold: '#cfa544',
  silver: '#c4c8cf',
  multi: '#d9675a',
};

export const MULTI_SWATCH = [
  SWATCHES.multi,
  SWATCHES.yellow,
  SWATCHES.teal,
  SWATCHES.purple,
] as const;
