import { clamp, ramp } from '../maths/numbers';
import type { Size } from '../maths/points';
import {
  type Bitmap,
  type Channels,
  coloursOf,
  createBitmap,
  packed,
} from '../raster/bitmap';
import { blur } from '../raster/blur';
import { rgb } from '../raster/colour';
import { sample } from '../raster/plane';
import { colourAt, type Pixels, pixelsOf } from '../raster/sampler';

import { lightnessOf } from './measure';
import { paintPatches } from './patches';
import { enlarge, halveBitmap } from './scale';
import { STICKER_SIDE, type Subject } from './subject';
import { wetPaper } from './wetPaper';

const PIGMENT = { saturation: 1.45, contrast: 1.2, darkest: 0.14 };
/** Even white cloth gets a pale wash, or it would vanish into the paper. */
const WASH = { darkest: 0.08, palest: 0.92 };
/** How far a fold may darken or lighten its wash. More brings the photo back. */
const FOLD = { darker: -0.1, lighter: 0.06 };

// How much each kind of edge thickens the pigment.
const WASH_EDGE = 9;
const OUTER_EDGE = 0.9;
const MOST_LAYERS = 3;
/** From this depth the outline has no effect. */
const DEEP = 0.995;
/** Pigments part a little as they dry, into warmer and cooler pools. */
const SEPARATION = 0.012;

/** How much lighter each pixel is than those within about `reach` of it. */
function contrastOf(half: Channels, reach: number, size: Size): Float32Array {
  const tone = lightnessOf(half);
  const contrast = blur(tone, reach);
  const { data } = contrast;
  for (let at = 0; at < data.length; at++)
    data[at] = tone.data[at]! - data[at]!;
  return enlarge(contrast, size).data;
}

/** How many layers of pigment dry on a pixel. */
function layersOf(settling: number, contrast: number, depth: number): number {
  const thickness =
    settling +
    WASH_EDGE * clamp(-contrast, 0, 0.05) +
    OUTER_EDGE * ramp(depth, 1, 0.7);
  return clamp(thickness, 0.2, MOST_LAYERS) * ramp(depth, 0.5, 0.66);
}

/** Fine enough that the paper's grain hides the steps. */
const STEPS = { perColour: 256, perLayer: 64 };

/**
 * Each layer of pigment lets the same share of the light through. It is a
 * table because a power for each pixel would be the slowest step of all.
 */
const LIGHT_THROUGH = new Uint8ClampedArray(
  STEPS.perColour * (STEPS.perLayer * MOST_LAYERS + 1),
).map((_, at) => {
  const colour = ((at % STEPS.perColour) + 0.5) / STEPS.perColour;
  return 255 * colour ** (Math.floor(at / STEPS.perColour) / STEPS.perLayer);
});

/** One channel of a wash, as a byte, after it is made this much lighter. */
function dried(level: number, lighter: number, layer: number): number {
  const colour = clamp(level / 255 + lighter, WASH.darkest, WASH.palest);
  return LIGHT_THROUGH[((layer + colour) * STEPS.perColour) | 0]!;
}

/** The flat paints, and how much lighter than its surroundings each pixel is in them and in the photo. */
interface Washes {
  washes: Pixels;
  edges: Float32Array;
  folds: Float32Array;
}

function paintRow(
  pixels: Int32Array,
  row: number,
  { shape, depth }: Subject,
  { washes, edges, folds }: Washes,
): void {
  const { driftX, driftY, flood, settling } = wetPaper();
  for (let column = 0; column < shape.width; column++) {
    const at = row * shape.width + column;
    if (shape.data[at] === 0) continue;
    const onPaper = row * STICKER_SIDE + column;
    const x = column + driftX[onPaper]!;
    const y = row + driftY[onPaper]!;
    const near = ((y + 0.5) | 0) * shape.width + ((x + 0.5) | 0);
    const layers = layersOf(
      settling[onPaper]!,
      edges[near]!,
      depth.data[near]! < DEEP ? sample(depth, x, y) : 1,
    );
    const layer = (layers * STEPS.perLayer) | 0;
    const wash = colourAt(washes, (x * 256 + 128) | 0, (y * 256 + 128) | 0);
    const fold = clamp(folds[near]!, FOLD.darker, FOLD.lighter);
    const cooler = SEPARATION * flood[onPaper]!;
    pixels[at] = rgb(
      dried(wash & 255, fold - cooler, layer),
      dried((wash >> 8) & 255, fold, layer),
      dried((wash >> 16) & 255, fold + cooler, layer),
    );
  }
}

/** Translucent washes that dry darker at their edges, on grainy paper. */
export function watercolour(subject: Subject): Bitmap {
  const { colours, shape } = subject;
  const patches = paintPatches(subject, PIGMENT);
  const washes = {
    washes: pixelsOf(patches),
    edges: contrastOf(coloursOf(halveBitmap(patches)), 1, shape),
    folds: contrastOf(colours, 3, shape),
  };
  const page = createBitmap(shape);
  const pixels = packed(page);

  for (let row = 0; row < shape.height; row++)
    paintRow(pixels, row, subject, washes);
  return page;
}
