import { type Channels, mapChannels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import { clamp, ramp } from '../raster/numbers';
import { mapPlane, type Plane, sample } from '../raster/plane';

import { flatten } from './flatten';
import { noise } from './noise';
import { paintPatches } from './patches';
import { lightnessOf, type Subject } from './subject';

const PIGMENT = { saturation: 1.5, contrast: 1.25, darkest: 0.13 };
/** How much of the photo's own shading shows through the flat washes. */
const DETAIL = 0.45;
/** In pixels: how far the paper's tooth pushes a wet edge about. */
const WOBBLE = 1.1;

// How much each effect thickens the pigment, after Bousseau and others (2006).
const WASH_EDGE = 7;
const OUTER_EDGE = 0.6;
const UNEVEN_FLOW = 0.15;
const BLOOM = 0.24;
const GRAIN = 0.06;
/** Pigments part a little as they dry, into warmer and cooler pools. */
const SEPARATION = 0.06;

/** Translucent washes that dry darker at their edges, on grainy paper. */
export function watercolour({ colours, shape, depth }: Subject): Channels {
  const { width } = shape;
  const driftX = noise(shape, 7, 1).data;
  const driftY = noise(shape, 7, 2).data;
  const wobble = (plane: Plane): Plane =>
    mapPlane(plane, (_, at) =>
      sample(
        plane,
        (at % width) + WOBBLE * driftX[at]!,
        ((at / width) | 0) + WOBBLE * driftY[at]!,
      ),
    );

  const flat = flatten(colours);
  const washes = mapChannels(paintPatches(flat, shape, PIGMENT), wobble);
  const tone = lightnessOf(washes);
  const toneNearby = blur(tone, 2).data;
  const shading = lightnessOf(flat);
  const shadingNearby = blur(shading, 8).data;
  const wet = wobble(depth).data;
  const pools = noise(shape, 70, 3).data;
  const blooms = noise(shape, 46, 4).data;
  const paper = noise(shape, 2, 5).data;

  const density = mapPlane(tone, (value, at) => {
    const washEdge = clamp(toneNearby[at]! - value, 0, 0.05);
    // Where water crept back in, it pushed the pigment out to a ragged rim.
    const flood = blooms[at]! + 0.1 * driftX[at]! + 0.04 * paper[at]!;
    const bloom = 0.5 * ramp(flood, 0.3, 0.85) - 1.5 * ramp(flood, 0.85, 1.15);
    const thickness =
      1 +
      WASH_EDGE * washEdge +
      OUTER_EDGE * ramp(wet[at]!, 1, 0.7) +
      UNEVEN_FLOW * pools[at]! +
      BLOOM * bloom * ramp(pools[at]!, 1, -1) +
      GRAIN * paper[at]!;
    return Math.max(thickness, 0.2) * ramp(wet[at]!, 0.5, 0.66);
  });

  return mapChannels(washes, (plane, channel) =>
    mapPlane(plane, (wash, at) => {
      const detail = 2 * DETAIL * (shading.data[at]! - shadingNearby[at]!);
      const warmth = SEPARATION * (channel - 1) * blooms[at]!;
      // Even white cloth gets a pale wash, or it would vanish into the paper.
      const colour = clamp(wash + detail, 0.05, 0.93);
      return Math.exp(Math.log(colour) * density.data[at]! * (0.9 + warmth));
    }),
  );
}
