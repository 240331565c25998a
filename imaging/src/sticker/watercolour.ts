import { clamp, ramp } from '../maths/numbers';
import { type Channels, mapChannels } from '../raster/bitmap';
import { blur } from '../raster/blur';
import { createPlane, type Plane, sample } from '../raster/plane';

import { flatten } from './flatten';
import { paintPatches } from './patches';
import { enlarge, halve } from './scale';
import { lightnessOf, STICKER_SIDE, type Subject } from './subject';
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
/** Pigments part a little as they dry, into warmer and cooler pools. */
const SEPARATION = 0.012;

/** How much lighter each pixel is than those within about `reach` of it. */
function contrastOf(tone: Plane, reach: number): Plane {
  const contrast = blur(tone, reach);
  const { data } = contrast;
  for (let at = 0; at < data.length; at++)
    data[at] = tone.data[at]! - data[at]!;
  return contrast;
}

/** Lets the paper push a plane about. */
function wobbled(plane: Plane, shape: Plane): Plane {
  const { driftX, driftY } = wetPaper();
  const { data: cover, width, height } = shape;
  const moved = createPlane(shape);
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      if (cover[at] === 0) continue;
      const x = column + driftX[row * STICKER_SIDE + column]!;
      const y = row + driftY[row * STICKER_SIDE + column]!;
      moved.data[at] = sample(plane, x, y);
    }
  }
  return moved;
}

/** How many layers of pigment dry on each pixel. */
function layersOf(washes: Channels, { shape, depth }: Subject): Plane {
  const { settling } = wetPaper();
  const contrast = contrastOf(halve(lightnessOf(washes)), 1);
  const edges = wobbled(enlarge(contrast, shape), shape).data;
  const layers = wobbled(depth, shape);
  const { data, width, height } = layers;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const wet = data[at]!;
      const thickness =
        settling[row * STICKER_SIDE + column]! +
        WASH_EDGE * clamp(-edges[at]!, 0, 0.05) +
        OUTER_EDGE * ramp(wet, 1, 0.7);
      data[at] = clamp(thickness, 0.2, MOST_LAYERS) * ramp(wet, 0.5, 0.66);
    }
  }
  return layers;
}

/** Brushes the photo's seams and folds over a flat wash. */
function withFolds(wash: Plane, { data: folds }: Plane): Plane {
  const { data } = wash;
  for (let at = 0; at < data.length; at++)
    data[at]! += clamp(folds[at]!, FOLD.darker, FOLD.lighter);
  return wash;
}

/** Fine enough that the paper's grain hides the steps. */
const STEPS = { perColour: 256, perLayer: 64 };

/**
 * Each layer of pigment lets the same share of the light through. It is a
 * table because a power for each pixel would be the slowest step of all.
 */
const LIGHT_THROUGH = new Float32Array(
  STEPS.perColour * (STEPS.perLayer * MOST_LAYERS + 1),
).map((_, at) => {
  const colour = ((at % STEPS.perColour) + 0.5) / STEPS.perColour;
  return colour ** (Math.floor(at / STEPS.perColour) / STEPS.perLayer);
});

function dried(wash: Plane, { data: layers }: Plane, tint: number): Plane {
  const { flood } = wetPaper();
  const { data, width, height } = wash;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const parted = data[at]! + tint * flood[row * STICKER_SIDE + column]!;
      const colour =
        (clamp(parted, WASH.darkest, WASH.palest) * STEPS.perColour) | 0;
      const layer = (layers[at]! * STEPS.perLayer) | 0;
      data[at] = LIGHT_THROUGH[layer * STEPS.perColour + colour]!;
    }
  }
  return wash;
}

/** Translucent washes that dry darker at their edges, on grainy paper. */
export function watercolour(subject: Subject): Channels {
  const { colours, shape } = subject;
  const washes = paintPatches(flatten(colours), subject, PIGMENT);
  const layers = layersOf(washes, subject);
  const folds = enlarge(contrastOf(lightnessOf(colours), 3), shape);
  return mapChannels(washes, (wash, channel) =>
    dried(
      wobbled(withFolds(wash, folds), shape),
      layers,
      SEPARATION * (channel - 1),
    ),
  );
}
