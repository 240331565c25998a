import { type Channels, channels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import { createPlane, type Plane } from '../raster/plane';

import { lightnessOf } from './measure';

/** Where a line could be drawn, and which way it would run, at half size. */
export interface Ridges {
  strength: Plane;
  /** Of twice the angle across the line, which has no sign. */
  cosine: Plane;
  sine: Plane;
}

/** Added to every lightness, so that the grain of a dark photo is no crease. */
const GRAIN = 0.25;

/** The logarithm lets a seam in black cloth count as much as one in white. */
function toneOf(colours: Channels): Plane {
  const tone = blur(lightnessOf(colours), 1);
  const { data } = tone;
  for (let at = 0; at < data.length; at++)
    data[at] = Math.log(data[at]! + GRAIN);
  return tone;
}

function blank(size: Plane): Ridges {
  const [strength, cosine, sine] = channels(() => createPlane(size));
  return { strength, cosine, sine };
}

function curvatureOf(tone: Plane): Ridges {
  const { data, width } = tone;
  const ridges = blank(tone);
  const { strength, cosine: cosines, sine: sines } = ridges;
  for (let at = width + 1; at < data.length - width - 1; at++) {
    const across = data[at - 1]! - 2 * data[at]! + data[at + 1]!;
    const down = data[at - width]! - 2 * data[at]! + data[at + width]!;
    const above = data[at - width - 1]! - data[at - width + 1]!;
    const sine = (above + data[at + width + 1]! - data[at + width - 1]!) / 2;
    const cosine = across - down;
    // A dot curves both ways, and so scores nothing.
    const oneWay = Math.sqrt(cosine * cosine + sine * sine);
    strength.data[at] = Math.max(Math.min(oneWay, across + down), 0);
    cosines.data[at] = cosine;
    sines.data[at] = sine;
  }
  return ridges;
}

/** Thin dark lines: seams, hems, pockets and folds. */
export function findCreases(colours: Channels): Ridges {
  const { strength, cosine, sine } = curvatureOf(toneOf(colours));
  // Curvature is noisy, so a pen steers by its neighbourhood's.
  return { strength, cosine: blur(cosine, 1), sine: blur(sine, 1) };
}

/** Where one colour meets another. */
export function findBorders(flat: Channels): Ridges {
  const ridges = blank(flat[0]);
  const { strength, cosine, sine } = ridges;
  const { width } = strength;
  for (let at = width + 1; at < strength.data.length - width - 1; at++) {
    let sideways = 0;
    let upright = 0;
    let slanted = 0;
    for (let channel = 0; channel < 3; channel++) {
      const { data } = flat[channel]!;
      const falling = data[at + width + 1]! - data[at - width - 1]!;
      const rising = data[at - width + 1]! - data[at + width - 1]!;
      const across = (falling + rising) / 2;
      const down = (falling - rising) / 2;
      sideways += across * across;
      upright += down * down;
      slanted += across * down;
    }
    cosine.data[at] = sideways - upright;
    sine.data[at] = 2 * slanted;
    strength.data[at] = Math.sqrt(sideways + upright);
  }
  return ridges;
}
