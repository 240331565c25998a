import { type Channels, mapChannels } from '../raster/bitmap';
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
  return ridges;
}

/** Where one colour meets another. */
export function findBorders(flat: Channels): Ridges {
  const ridges = createRidges(flat[0]);
  const { cosine, sine, strength } = ridges;
  for (const { data, width } of mapChannels(flat, plane => blur(plane, 1))) {
    for (let at = width; at < data.length - width; at++) {
      const across = data[at + 1]! - data[at - 1]!;
      const down = data[at + width]! - data[at - width]!;
      cosine.data[at]! += across * across - down * down;
      sine.data[at]! += 2 * across * down;
      strength.data[at]! += across * across + down * down;
    }
  }
  return { cosine, sine, strength: mapPlane(strength, Math.sqrt) };
}
