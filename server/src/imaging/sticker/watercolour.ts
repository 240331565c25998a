import { type Channels, mapChannels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import { clamp, ramp } from '../raster/numbers';
import { createPlane, sample } from '../raster/plane';

import { flatten } from './flatten';
import { noise } from './noise';
import { paintPatches } from './patches';
import { lightnessOf, type Subject } from './subject';

const PIGMENT = { saturation: 1.45, contrast: 1.2, darkest: 0.14 };
/** How strongly the photo's seams and folds are brushed over the flat washes. */
const DETAIL = 1;
/** In pixels: how far the paper's tooth pushes a wet edge about. */
const WOBBLE = 1;
/** Even white cloth gets a pale wash, or it would vanish into the paper. */
const PALEST = 0.92;

// How much each effect thickens the pigment.
const WASH_EDGE = 8;
const OUTER_EDGE = 0.9;
const UNEVEN_FLOW = 0.17;
const BLOOM = 0.26;
const GRAIN = 0.055;
/** Pigments part a little as they dry, into warmer and cooler pools. */
const SEPARATION = 0.012;

/** Translucent washes that dry darker at their edges, on grainy paper. */
export function watercolour({ colours, shape, depth }: Subject): Channels {
  const flat = flatten(colours);
  const washes = paintPatches(flat, shape, PIGMENT);
  const tone = lightnessOf(washes);
  const toneNearby = blur(tone, 2);
  const shading = blur(lightnessOf(colours), 1);
  const shadingNearby = blur(shading, 6);
  const driftX = noise(shape, 3, 1);
  const driftY = noise(shape, 3, 2);
  const pools = noise(shape, 36, 3);
  const floods = noise(shape, 24, 4);
  const paper = noise(shape, 1.3, 5);

  const painting = mapChannels(colours, createPlane);
  function paint(at: number, column: number, row: number): void {
    const x = column + WOBBLE * driftX(column, row);
    const y = row + WOBBLE * driftY(column, row);
    const pool = pools(x, y);
    const grain = paper(column, row);
    const wet = sample(depth, x, y);
    // Where water crept back in, it pushed the pigment out to a ragged rim.
    const flood = floods(x, y) + 0.08 * (x - column) + 0.04 * grain;
    const bloom = 0.7 * ramp(flood, 0.4, 0.9) - 1.7 * ramp(flood, 0.9, 1.15);
    const thickness =
      0.95 +
      WASH_EDGE *
        clamp(sample(toneNearby, x, y) - sample(tone, x, y), 0, 0.05) +
      OUTER_EDGE * ramp(wet, 1, 0.7) +
      UNEVEN_FLOW * pool +
      BLOOM * bloom * ramp(pool, 1, -1) +
      GRAIN * grain;
    const density = Math.max(thickness, 0.2) * ramp(wet, 0.5, 0.66);
    const fold = sample(shading, x, y) - sample(shadingNearby, x, y);
    const detail = DETAIL * clamp(fold, -0.1, 0.06);

    for (let channel = 0; channel < 3; channel++) {
      const wash =
        sample(washes[channel]!, x, y) + SEPARATION * (channel - 1) * flood;
      const colour = clamp(wash + detail, 0.08, PALEST);
      // Each layer of pigment lets the same share of the light through.
      painting[channel]!.data[at] = Math.exp(Math.log(colour) * density);
    }
  }

  for (let row = 0, at = 0; row < shape.height; row++) {
    for (let column = 0; column < shape.width; column++, at++) {
      if (shape.data[at]! > 0) paint(at, column, row);
    }
  }
  return painting;
}
