import type { Channels } from '../raster/bitmap';
import { createPlane, type Plane, type Size } from '../raster/plane';

import { enlarge } from './scale';
import { soften } from './soften';
import { lightnessOf } from './subject';

/** Where a line could be drawn, and which way it would run. */
export interface Ridges {
  strength: Plane;
  /** Of twice the angle across the line, which has no sign. At half size. */
  cosine: Plane;
  sine: Plane;
}

function createRidges(size: Size): Ridges {
  return {
    strength: createPlane(size),
    cosine: createPlane(size),
    sine: createPlane(size),
  };
}

/** The logarithm lets a seam in black cloth count as much as one in white. */
function toneOf(colours: Channels): Plane {
  const tone = soften(lightnessOf(colours));
  const { data } = tone;
  for (let at = 0; at < data.length; at++)
    data[at] = Math.log(data[at]! + 0.25);
  return tone;
}

/** Thin dark lines: seams, hems, pockets and folds. */
export function findCreases(colours: Channels, size: Size): Ridges {
  const tone = toneOf(colours);
  const { data, width } = tone;
  const ridges = createRidges(tone);
  for (let at = width + 1; at < data.length - width - 1; at++) {
    const across = data[at - 1]! - 2 * data[at]! + data[at + 1]!;
    const down = data[at - width]! - 2 * data[at]! + data[at + width]!;
    const above = data[at - width - 1]! - data[at - width + 1]!;
    const sine = (above + data[at + width + 1]! - data[at + width - 1]!) / 2;
    const cosine = across - down;
    // A dot curves both ways, and so scores nothing.
    const oneWay = Math.sqrt(cosine * cosine + sine * sine);
    ridges.strength.data[at] = Math.max(Math.min(oneWay, across + down), 0);
    ridges.cosine.data[at] = cosine;
    ridges.sine.data[at] = sine;
  }
  // Curvature is noisy, so a pen steers by its neighbourhood's.
  return {
    strength: enlarge(ridges.strength, size),
    cosine: soften(ridges.cosine),
    sine: soften(ridges.sine),
  };
}

/** Where one colour meets another. */
export function findBorders(flat: Channels, size: Size): Ridges {
  const { cosine, sine, strength } = createRidges(flat[0]);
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
  return { cosine, sine, strength: enlarge(strength, size) };
}
