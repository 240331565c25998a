import type { Channels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import { createPlane, mapPlane, type Plane, type Size } from '../raster/plane';

import { lightnessOf } from './subject';

/** Where a line could be drawn, and which way it would run. */
export interface Ridges {
  strength: Plane;
  /** Cosine and sine of twice the angle across the line, which has no sign. */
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

/** Thin dark lines: seams, hems, pockets and folds. */
export function findCreases(colours: Channels): Ridges {
  // The logarithm lets a seam in black cloth count as much as one in white.
  const tone = mapPlane(blur(lightnessOf(colours), 2), value =>
    Math.log(value + 0.25),
  );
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
    ...ridges,
    cosine: blur(ridges.cosine, 1),
    sine: blur(ridges.sine, 1),
  };
}

/** Where one colour meets another. */
export function findBorders(flat: Channels): Ridges {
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
  return { cosine, sine, strength: blur(strength, 1) };
}
