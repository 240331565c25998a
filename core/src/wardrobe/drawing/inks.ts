import { SWATCHES, type Traits } from '../../catalogue';
import type { Colour } from '../../schemas';

/** Materials that keep their colour whatever the cloth is dyed. */
const FITTINGS = {
  ivory: '#f6f2e9',
  pebble: '#cfc8ba',
  brass: '#c9a35a',
  steel: '#b9bdc4',
  tan: '#c79b68',
  wood: '#4a3428',
  jet: '#232127',
};

/** Shadows lean to violet, as they do in daylight; pure black looks dirty. */
const SHADOW = '#15101f';
const DARK_BELOW = 0.24;
const PALE_ABOVE = 0.66;

type Dye =
  | 'cloth'
  | 'trim'
  | 'inside'
  | 'edge'
  | 'deep'
  | 'seam'
  | 'thread'
  | 'light'
  | 'contrast';
export type Ink = Dye | keyof typeof FITTINGS;
export type Inks = Record<Ink, string>;

/** Every tone that a drawing needs, derived from its one colour. */
export function inksFor(colour: Colour, shade?: Traits['shade']): Inks {
  const cloth = dyed(SWATCHES[colour], shade);
  const brightness = brightnessOf(cloth);
  const dark = brightness < DARK_BELOW;
  const pale = brightness > PALE_ABOVE;
  // The same shadow shows far more on pale cloth than on dark.
  const depth = 1.25 - 0.72 * brightness;
  const shaded = (amount: number): string =>
    mix(cloth, SHADOW, Math.min(1, amount * depth));
  return {
    ...FITTINGS,
    cloth,
    trim: shaded(0.05),
    inside: shaded(0.42),
    edge: shaded(0.46),
    deep: dark ? '#000000' : shaded(0.9),
    seam: dark ? mix(cloth, '#000000', 0.55) : shaded(0.42),
    thread: pale ? shaded(0.4) : mix(cloth, '#ffffff', 0.3),
    light: mix(cloth, '#ffffff', 0.2 + 0.65 * brightness),
    contrast: pale ? SWATCHES.navy : FITTINGS.ivory,
  };
}

/** A "light black jacket" is light to wear, so only middling colours take a shade. */
function dyed(swatch: string, shade?: Traits['shade']): string {
  const brightness = brightnessOf(swatch);
  if (!shade || brightness < DARK_BELOW) return swatch;
  if (shade === 'light') return mix(swatch, '#ffffff', 0.5);
  return mix(swatch, '#101014', brightness > PALE_ABOVE ? 0.2 : 0.55);
}

function channels(hex: string): number[] {
  return [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
}

function brightnessOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

function mix(from: string, to: string, amount: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, index) =>
    Math.round(value + ((target[index] ?? 0) - value) * amount),
  );
  return `#${mixed.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}
