import { SWATCHES } from '@almirah/core/catalogue';
import type { Colour } from '@almirah/core/schemas';

import { best, spaced } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import {
  brightnessOf,
  hex,
  mixed,
  OPAQUE,
  type Packed,
  rgb,
} from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';

import type { Cloth } from './cloth';

/** Added to every brightness, so that the grain of a dark photo has no hue. */
const NOISE = 90;
/** Shade changes brightness far more than hue: this much of each is still one dye. */
const SAME_DYE = { brightness: 0.17, hue: 0.06 };
/** A colour that is the one named counts this many times more, and half that at this distance. */
const NAMED = { boost: 3, reach: 1.8 };
/** A thing is remembered by its dye, not by its greys and shadows. */
const VIVID_BOOST = 4;
const CANDIDATES = 32;
/** In 256ths: one of a dab's five readings. */
const MIDDLE_SHARE = 51;

export function chromaOf(colour: Packed): number {
  const levels = [colour & 255, (colour >> 8) & 255, (colour >> 16) & 255];
  return (
    (Math.max(...levels) - Math.min(...levels)) / (brightnessOf(colour) + NOISE)
  );
}

/** Under 1, two colours may be one dye in different light. */
export function unlikeness(one: Packed, other: Packed): number {
  const first = brightnessOf(one) + NOISE;
  const second = brightnessOf(other) + NOISE;
  const green = ((one >> 8) & 255) / first - ((other >> 8) & 255) / second;
  const red = (one & 255) / first - (other & 255) / second - green;
  const blue =
    ((one >> 16) & 255) / first - ((other >> 16) & 255) / second - green;
  const light = (first - second) / (first + second) / SAME_DYE.brightness;
  return Math.sqrt(
    light * light + (red * red + blue * blue) / SAME_DYE.hue ** 2,
  );
}

export function meanColour(colours: readonly Packed[]): Packed {
  let [red, green, blue] = [0, 0, 0];
  for (const colour of colours) {
    red += colour & 255;
    green += (colour >> 8) & 255;
    blue += (colour >> 16) & 255;
  }
  const count = colours.length;
  return rgb(red / count, green / count, blue / count);
}

/** Reads the colour around a point of the mask, with a fine print blurred into it. */
export function dabberOf(
  cloth: Cloth,
  reach: number,
): (point: Point) => Packed {
  const texture = pixelsOf(cloth.texture);
  const step = (reach * cloth.pixelsPerCell * 256) | 0;
  const ends = (x: number, y: number, dx: number, dy: number): Packed =>
    mixed(
      colourAt(texture, x - dx, y - dy),
      colourAt(texture, x + dx, y + dy),
      128,
    );
  return point => {
    const at = cloth.toTexture(point);
    const x = (at[0] * 256) | 0;
    const y = (at[1] * 256) | 0;
    const around = mixed(ends(x, y, step, 0), ends(x, y, 0, step), 128);
    return mixed(around, colourAt(texture, x, y), MIDDLE_SHARE) | OPAQUE;
  };
}

/** The commonest dye among some colours, and the share of them that it is. */
export function commonest(
  colours: readonly Packed[],
  named?: Colour | null,
): { colour: Packed; share: number } {
  const expected = named && named !== 'multi' ? hex(SWATCHES[named]) : null;
  const dyes = spaced(0, colours.length - 1, CANDIDATES).map(at => {
    const seed = colours[Math.round(at)]!;
    const alike = colours.filter(colour => unlikeness(colour, seed) < 1);
    return {
      colour: meanColour(alike),
      share: alike.length / (colours.length || 1),
    };
  });
  return best(dyes, ({ colour, share }) => {
    const weight = share * (1 + VIVID_BOOST * chromaOf(colour));
    if (expected === null) return weight;
    const away = unlikeness(colour, expected) / NAMED.reach;
    return weight * (1 + NAMED.boost / (1 + away ** 4));
  });
}
